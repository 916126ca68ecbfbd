import { degreesPerDp, mercator, type Viewport } from './camera';
import { type Bounds, boundsOf, overlaps, type Position, toPosition, widen } from './geo';
import { groundBetween } from './odometer';
import { simplifyLine } from './outline';
import type { Ground, TrackPoint } from './track';

/** A run of a track over one class of land. */
export interface Stretch {
  id: number;
  segment: number;
  ground: Ground;
  line: Position[];
  bounds: Bounds;
}

const MOST_STRETCHES = 200;
export const SKETCH_SIDE = 100;

export function splitIntoStretches(points: TrackPoint[]): Stretch[] {
  const runs: Omit<Stretch, 'bounds'>[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous?.segment !== point.segment) {
      return;
    }
    const ground = groundBetween(previous, point);
    const run = runs.at(-1);
    if (run?.segment === point.segment && run.ground === ground) {
      run.line.push(toPosition(point));
    } else {
      runs.push({
        id: point.seq,
        segment: point.segment,
        ground,
        line: [toPosition(previous), toPosition(point)],
      });
    }
  });
  return runs.map(run => ({ ...run, bounds: boundsOf([run.line]) }));
}

const spanOf = ([west, south, east, north]: Bounds) => Math.max(east - west, north - south);

/** Each segment as one unbroken line. */
export function joinBySegment(stretches: Stretch[]): Position[][] {
  const segments = new Map<number, Position[][]>();
  for (const { segment, line } of stretches) {
    const lines = segments.get(segment) ?? [];
    lines.push(line);
    segments.set(segment, lines);
  }
  return [...segments.values()].map(lines => lines.flat());
}

/** Each line is a native view, so a crowded view leaves its shortest stretches for a closer zoom. */
export function stretchesInView(stretches: Stretch[], view: Viewport): Stretch[] {
  const reach = widen(view.bounds, 0.5);
  return stretches
    .filter(stretch => overlaps(stretch.bounds, reach))
    .sort((a, b) => spanOf(b.bounds) - spanOf(a.bounds))
    .slice(0, MOST_STRETCHES)
    .map(stretch => ({
      ...stretch,
      line: simplifyLine(stretch.line, degreesPerDp(view.zoom) / 2),
    }));
}

/** A few dozen points in a square, with y downwards, for a thumbnail. */
export function sketchOf(points: TrackPoint[]): Position[][] {
  const lines = joinBySegment(splitIntoStretches(points)).map(line =>
    line.map(position => mercator.forward(position)),
  );
  const bounds = boundsOf(lines);
  const scale = SKETCH_SIDE / (spanOf(bounds) || 1);
  const place = (offset: number) => Math.round(SKETCH_SIDE / 2 + offset * scale);
  return lines.map(line =>
    simplifyLine(line, 1.5 / scale).map(([x, y]) => [
      place(x - (bounds[0] + bounds[2]) / 2),
      place((bounds[1] + bounds[3]) / 2 - y),
    ]),
  );
}
