import { type Bounds, boundsOf, type Position, toPosition } from './geo';
import { simplifyLine } from './outline';
import type { TrackPoint } from './track';

/** A recording is drawn in pieces, so a new point redraws the last piece alone. */
export interface TrailPiece {
  id: number;
  segment: number;
  line: Position[];
  /** Set once the piece is finished. */
  bounds?: Bounds;
}

const PIECE_POINTS = 200;
const ABOUT_A_METRE = 1e-5;

export function extendTrail(trail: TrailPiece[], points: TrackPoint[]): TrailPiece[] {
  const finished = trail.slice(0, -1);
  const last = trail.at(-1);
  let open = last && { ...last, line: [...last.line] };
  for (const point of points) {
    if (open?.segment === point.segment && open.line.length < PIECE_POINTS) {
      open.line.push(toPosition(point));
      continue;
    }
    const joint = open?.segment === point.segment ? open.line.slice(-1) : [];
    if (open) {
      finished.push({
        ...open,
        line: simplifyLine(open.line, ABOUT_A_METRE),
        bounds: boundsOf([open.line]),
      });
    }
    open = { id: point.seq, segment: point.segment, line: [...joint, toPosition(point)] };
  }
  return open ? [...finished, open] : finished;
}
