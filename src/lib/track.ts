import type { LatLon } from './geo';
import type { ParcelClass } from './parcelClass';
import { tidy } from './text';

export type Ground = ParcelClass | 'unknown';

export interface TrackPoint extends LatLon {
  seq: number;
  /** Rises after every pause. The gap between segments is neither counted nor drawn. */
  segment: number;
  altM: number | null;
  accuracyM: number;
  time: number;
  /** The class that field mode showed here. */
  ground: Ground;
  /** What this point added to the distance. */
  stepM: number;
}

export type MetresByGround = Partial<Record<Ground, number>>;

export const LONGEST_TRACK_NAME = 60;

export type NameFault = 'emptyName' | 'longName';

export function readTrackName(typed: string): { name: string; fault: NameFault | null } {
  const name = tidy(typed);
  if (!name) {
    return { name, fault: 'emptyName' };
  }
  return { name, fault: [...name].length > LONGEST_TRACK_NAME ? 'longName' : null };
}
