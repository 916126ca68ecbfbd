import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import polylabel from 'polylabel';
import simplify from 'simplify-js';
import { type Bounds, type LatLon, type Position, rulerAt, toLatLon, toPosition } from './geo';

/** An outer ring, then its holes. */
export type Polygon = Position[][];

/** The coordinates of a GeoJSON MultiPolygon. */
export type Outline = Polygon[];

const SMALLEST_RING = 4;

export const toGeometry = (coordinates: Outline) => ({
  type: 'MultiPolygon' as const,
  coordinates,
});

export const covers = (outline: Outline, point: LatLon) =>
  booleanPointInPolygon(toPosition(point), toGeometry(outline));

export function countVertices(outline: Outline): number {
  let count = 0;
  for (const polygon of outline) {
    for (const ring of polygon) {
      count += ring.length;
    }
  }
  return count;
}

/** Exact within `reachM`. Edges further off are skipped, so the answer may then be Infinity. */
export function metresToEdge(outline: Outline, point: LatLon, reachM: number): number {
  const ruler = rulerAt(point);
  const from = toPosition(point);
  const [, south, , north] = ruler.bufferPoint(from, reachM);
  let nearest = Infinity;
  for (const ring of outline.flat()) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1] as Position;
      const end = ring[index] as Position;
      if ((start[1] >= south || end[1] >= south) && (start[1] <= north || end[1] <= north)) {
        nearest = Math.min(nearest, ruler.pointToSegmentDistance(from, start, end));
      }
    }
  }
  return nearest;
}

export function squareMetres(polygon: Polygon): number {
  const corner = polygon[0]?.[0];
  return corner ? rulerAt(toLatLon(corner)).area(polygon) : 0;
}

/** A point well inside the largest piece. A centroid would miss a winding track. */
export function pointInside(outline: Outline): LatLon {
  const largest = outline.reduce((a, b) => (squareMetres(b) > squareMetres(a) ? b : a));
  const search = (precision: number) => toLatLon(polylabel(largest, precision));
  // The fine search is slow on a long road, and only a sliver needs it.
  const rough = search(2e-4);
  return covers([largest], rough) && metresToEdge([largest], rough, 1) > 0.3 ? rough : search(2e-6);
}

export const simplifyLine = (line: Position[], toleranceDegrees: number): Position[] =>
  simplify(
    line.map(position => ({ x: position[0], y: position[1] })),
    toleranceDegrees,
  ).map(({ x, y }) => [x, y]);

/** A ring thinner than the tolerance is tried again more finely, so no track vanishes. */
function simplifyRing(ring: Position[], tolerance: number): Position[] {
  if (ring.length <= SMALLEST_RING + 1 || tolerance < 1e-8) {
    return ring;
  }
  const simpler = simplifyLine(ring, tolerance);
  return simpler.length >= SMALLEST_RING ? simpler : simplifyRing(ring, tolerance / 4);
}

export const simplifyOutline = (outline: Outline, toleranceDegrees: number): Outline =>
  outline.map(polygon => polygon.map(ring => simplifyRing(ring, toleranceDegrees)));

export const clipOutline = (outline: Outline, bounds: Bounds): Outline =>
  (bboxClip(toGeometry(outline), bounds).geometry.coordinates as Outline).filter(
    polygon => polygon.length > 0,
  );
