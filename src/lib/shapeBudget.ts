import { degreesPerDp, type Viewport } from './camera';
import { widen } from './geo';
import { clipOutline, countVertices, type Outline, simplifyOutline } from './outline';

// Each shape is a native view on the phone. Together these make 500 shapes and 20,000 vertices.
export const PARCEL_BUDGET = { shapes: 470, vertices: 16_400 };
const HIGHLIGHT_BUDGET = { shapes: 30, vertices: 3600 };

/** A highlighted piece is drawn as a fill, a casing and an edge. */
const DRAWINGS_PER_PIECE = 3;

/** As much of a chosen parcel as its share of the budget allows. */
export function affordableHighlight(outline: Outline, { bounds, zoom }: Viewport): Outline {
  const mostPieces = HIGHLIGHT_BUDGET.shapes / DRAWINGS_PER_PIECE;
  const fits = (pieces: Outline) =>
    countVertices(pieces) * DRAWINGS_PER_PIECE <= HIGHLIGHT_BUDGET.vertices;
  if (outline.length <= mostPieces && fits(outline)) {
    return outline;
  }
  const inView = clipOutline(outline, widen(bounds, 1)).slice(0, mostPieces);
  for (let dp = 0.25; dp <= 16; dp *= 2) {
    const simpler = simplifyOutline(inView, degreesPerDp(zoom) * dp);
    if (fits(simpler)) {
      return simpler;
    }
  }
  return [];
}
