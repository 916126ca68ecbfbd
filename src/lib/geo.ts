import CheapRuler from 'cheap-ruler';

export interface LatLon {
  latitude: number;
  longitude: number;
}

/** GeoJSON order. */
export type Position = [longitude: number, latitude: number];

export type Bounds = [west: number, south: number, east: number, north: number];

/** Takes in Ceuta, Melilla and the Canaries. */
const SPAIN: Bounds = [-18.5, 27, 4.6, 44.5];

export const toPosition = (point: LatLon): Position => [point.longitude, point.latitude];

export const toLatLon = (position: Position): LatLon => ({
  latitude: position[1],
  longitude: position[0],
});

export const boundsAt = ({ latitude, longitude }: LatLon): Bounds => [
  longitude,
  latitude,
  longitude,
  latitude,
];

export const overlaps = (a: Bounds, b: Bounds) =>
  a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

export const encloses = (outer: Bounds, inner: Bounds) =>
  outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];

export const isInSpain = (point: LatLon) => encloses(SPAIN, boundsAt(point));

export const centreOf = ([west, south, east, north]: Bounds): LatLon => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
});

export const rulerAt = (point: LatLon) => new CheapRuler(point.latitude, 'meters');

export const boundsAround = (point: LatLon, metres: number): Bounds =>
  rulerAt(point).bufferPoint(toPosition(point), metres);

/** Adds a share of the box's own size to each side. */
export function widen([west, south, east, north]: Bounds, share: number): Bounds {
  const across = (east - west) * share;
  const up = (north - south) * share;
  return [west - across, south - up, east + across, north + up];
}

export function boundsOf(lines: Position[][]): Bounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const line of lines) {
    for (const position of line) {
      // Indexed and without Math calls: this runs for every imported vertex, in an interpreter.
      const longitude = position[0];
      const latitude = position[1];
      west = longitude < west ? longitude : west;
      east = longitude > east ? longitude : east;
      south = latitude < south ? latitude : south;
      north = latitude > north ? latitude : north;
    }
  }
  return [west, south, east, north];
}
