import haversine from 'haversine-distance';
import { type Fix, qualityOf } from './fix';
import type { Ground, MetresByGround, TrackPoint } from './track';

const POINT_EVERY_MS = 5000;
const POINT_EVERY_M = 10;
const GPS_NOISE_M = 10;
const FASTEST_MPS = 55;
const FIXES_TO_BELIEVE_A_JUMP = 3;
const LONGEST_KNOWN_STRETCH_MS = 60_000;

export interface Step {
  /** What the fix adds to the distance. */
  metres: number;
  startsSegment: boolean;
}

const canFollow = (earlier: Fix, later: Fix) =>
  later.time > earlier.time &&
  haversine(earlier, later) <=
    ((later.time - earlier.time) / 1000) * FASTEST_MPS + earlier.accuracyM + later.accuracyM;

/** After a long silence nobody knows what land the straight line crossed. */
export const groundBetween = (from: TrackPoint, to: TrackPoint): Ground =>
  to.time - from.time > LONGEST_KNOWN_STRETCH_MS ? 'unknown' : to.ground;

export function sumByGround(points: TrackPoint[]): MetresByGround {
  const metres: MetresByGround = {};
  points.forEach((point, index) => {
    if (point.stepM > 0) {
      const ground = groundBetween(points[index - 1] ?? point, point);
      metres[ground] = (metres[ground] ?? 0) + point.stepM;
    }
  });
  return metres;
}

/** Judges the fixes between one start and the next pause. Null means "store nothing". */
export function createOdometer(): (fix: Fix) => Step | null {
  let last: { seen: Fix; stored: Fix; counted: Fix } | null = null;
  let doubted: Fix[] = [];

  function startAt(fix: Fix): Step {
    last = { seen: fix, stored: fix, counted: fix };
    doubted = [];
    return { metres: 0, startsSegment: true };
  }

  return fix => {
    if (qualityOf(fix) !== 'good') {
      return null;
    }
    if (!last) {
      return startAt(fix);
    }
    if (!canFollow(last.seen, fix)) {
      // Several fixes that agree with each other show that the earlier one was the stray.
      const previous = doubted.at(-1);
      doubted = previous && canFollow(previous, fix) ? [...doubted, fix] : [fix];
      return doubted.length >= FIXES_TO_BELIEVE_A_JUMP ? startAt(fix) : null;
    }
    doubted = [];
    last.seen = fix;
    if (
      fix.time - last.stored.time < POINT_EVERY_MS &&
      haversine(last.stored, fix) < POINT_EVERY_M
    ) {
      return null;
    }
    last.stored = fix;
    const metres = haversine(last.counted, fix);
    if (metres < Math.max(GPS_NOISE_M, fix.accuracyM)) {
      return { metres: 0, startsSegment: false };
    }
    last.counted = fix;
    return { metres, startsSegment: false };
  };
}
