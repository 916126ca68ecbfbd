import { useMemo } from 'react';
import type { Viewport } from '../../lib/camera';
import { affordableHighlight } from '../../lib/shapeBudget';
import type { ParcelLookup } from '../useParcelLookup';
import { paintHighlight } from './paint';

const NONE = paintHighlight([], 'unclassified');

/** The parcel in the sheet, outlined in its class colour. */
export function useHighlight({ state, verdict }: ParcelLookup, viewport: Viewport | null) {
  const outline = state?.parcel?.shape?.outline;
  const parcelClass = verdict?.shown;
  const affordable = useMemo(
    () => outline && viewport && affordableHighlight(outline, viewport),
    [outline, viewport],
  );
  return useMemo(
    () => (affordable && parcelClass ? paintHighlight(affordable, parcelClass) : NONE),
    [affordable, parcelClass],
  );
}
