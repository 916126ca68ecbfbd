import type { LatLon } from './geo';
import { toUtm } from './utm';

export const COORDINATE_FORMATS = ['latlon', 'utm'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** With decimal points in every language, so that other apps read what is copied. */
export function writeCoordinates(point: LatLon, format: CoordinateFormat): string {
  if (format === 'latlon') {
    return `${point.latitude.toFixed(6)}, ${point.longitude.toFixed(6)}`;
  }
  const { zone, easting, northing } = toUtm(point);
  return `${zone}N ${easting.toFixed(1)} ${northing.toFixed(1)} ETRS89`;
}
