import CompassHeading from 'react-native-compass-heading';
import { wrapHeading } from '../../src/lib/heading';
import type { Compass } from '../../src/ports/location';

const LEAST_CHANGE_DEGREES = 2;

// The port reports a missing or broken compass by staying silent.
const staySilent = () => {};

export const compass: Compass = {
  watch(onHeading) {
    CompassHeading.start(LEAST_CHANGE_DEGREES, ({ heading }: { heading: number }) =>
      onHeading(wrapHeading(heading)),
    ).catch(staySilent);
    return () => CompassHeading.stop().catch(staySilent);
  },
};
