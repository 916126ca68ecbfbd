import { rulerAt, toLatLon } from '../../src/lib/geo';
import { SAMPLE_WALK, SAMPLE_VIEW } from '../sample/plan';
import type { SimulatedPhone } from './simulatedPhone';

const SPEED_MPS = 3;

/** Sends a fix a second, to and fro along the sample walk. Returns the way to stop. */
export function startWalk(phone: SimulatedPhone): () => void {
  const ruler = rulerAt(SAMPLE_VIEW);
  const route = [...SAMPLE_WALK, ...SAMPLE_WALK.toReversed()];
  let metres = 0;
  const timer = setInterval(() => {
    metres = (metres + SPEED_MPS) % ruler.lineDistance(route);
    const here = ruler.along(route, metres);
    phone.heading.setState(ruler.bearing(here, ruler.along(route, metres + 15)));
    phone.sendFix({
      ...toLatLon(ruler.offset(here, 3 * Math.sin(metres / 17), 3 * Math.cos(metres / 23))),
      accuracyM: 6,
      time: Date.now(),
      altitude: { metres: 640 + 12 * Math.sin(metres / 300), above: 'sea' },
      speedMps: SPEED_MPS,
      course: null,
    });
  }, 1000);
  return () => clearInterval(timer);
}
