import type { LatLon } from './geo';

/** One position reading. Null means that the phone does not know. */
export interface Fix extends LatLon {
  accuracyM: number;
  /** Epoch milliseconds. */
  time: number;
  /** Android measures from the ellipsoid, which reads about 50 m above Spain's contour lines. */
  altitude: { metres: number; above: 'sea' | 'ellipsoid' } | null;
  speedMps: number | null;
  /** Direction of travel, clockwise from north. */
  course: number | null;
}

const WORST_ACCURACY_M = 50;
/** Phones blur a position to a kilometre or more when precise location is withheld. */
const APPROXIMATE_M = 1000;

/** GPS is wider than a track, so a public parcel this near counts as beside the user. */
export const reachOf = ({ accuracyM }: Fix) => Math.min(20, Math.max(10, accuracyM));

export function qualityOf({ accuracyM }: Fix): 'good' | 'weak' | 'approximate' {
  if (accuracyM <= WORST_ACCURACY_M) {
    return 'good';
  }
  return accuracyM < APPROXIMATE_M ? 'weak' : 'approximate';
}
