const SMOOTHING = 0.5;
const TREMBLE_DEGREES = 3;

export const wrapHeading = (degrees: number) => ((degrees % 360) + 360) % 360;

/** One step towards a reading along the shortest arc. A tremble of the hand moves nothing. */
export function turnTowards(current: number | null, reading: number): number {
  if (current === null) {
    return wrapHeading(reading);
  }
  const turn = wrapHeading(reading - current + 180) - 180;
  return Math.abs(turn) <= TREMBLE_DEGREES ? current : wrapHeading(current + turn * SMOOTHING);
}
