import type { LatLon } from '../lib/geo';

export type PlaceKind =
  | 'region'
  | 'province'
  | 'municipality'
  | 'settlement'
  | 'road'
  | 'address'
  | 'place';

export interface Place {
  /** Opaque to the app. */
  id: string;
  name: string;
  kind: PlaceKind;
  municipality: string | null;
  province: string | null;
  point: LatLon | null;
}

export interface Gazetteer {
  search(name: string, signal: AbortSignal): Promise<Place[]>;
  /** Asks again for a place that came without a position. Null if there is none. */
  locate(place: Place, signal: AbortSignal): Promise<LatLon | null>;
}
