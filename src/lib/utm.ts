import proj4, { type Converter } from 'proj4';
import type { LatLon } from './geo';

export interface UtmPoint {
  zone: number;
  easting: number;
  northing: number;
}

const FIRST_ZONE = 28;
const LAST_ZONE = 31;
const ETRS89 = '+proj=longlat +ellps=GRS80 +no_defs';

// Building a converter costs twenty times more than using one.
const converters: Converter[] = [];
const converterFor = (zone: number) =>
  (converters[zone] ??= proj4(ETRS89, `+proj=utm +zone=${zone} +ellps=GRS80 +units=m +no_defs`));

export const isSpanishUtm = ({ zone, easting, northing }: UtmPoint) =>
  zone >= FIRST_ZONE &&
  zone <= LAST_ZONE &&
  easting >= 100_000 &&
  easting <= 900_000 &&
  northing < 10_000_000;

export function fromUtm({ zone, easting, northing }: UtmPoint): LatLon {
  const { x, y } = converterFor(zone).inverse({ x: easting, y: northing });
  return { latitude: y, longitude: x };
}

/** The west of El Hierro lies past zone 28, yet is mapped in it. */
const zoneAt = ({ longitude }: LatLon) =>
  Math.min(LAST_ZONE, Math.max(FIRST_ZONE, Math.floor((longitude + 180) / 6) + 1));

export function toUtm(point: LatLon, zone = zoneAt(point)): UtmPoint {
  const { x, y } = converterFor(zone).forward({ x: point.longitude, y: point.latitude });
  return { zone, easting: x, northing: y };
}
