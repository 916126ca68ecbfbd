import { useState } from 'react';
import { type Viewport, viewportOf } from '../../lib/camera';
import { encloses } from '../../lib/geo';
import type { MapCamera } from '../map/useMapCamera';

const SLACK_DP = 60;

/** A view that holds the map at any heading, and moves on only after the user has walked a way. */
export function useSteadyViewport({ camera, size }: MapCamera): Viewport | null {
  const [steady, setSteady] = useState<Viewport | null>(null);
  if (camera) {
    const square = (side: number) => viewportOf(camera, { width: side, height: side });
    const diagonal = Math.hypot(size.width, size.height);
    const needed = square(diagonal);
    if (
      !steady ||
      Math.abs(steady.zoom - needed.zoom) > 0.05 ||
      !encloses(steady.bounds, needed.bounds)
    ) {
      setSteady(square(diagonal + 2 * SLACK_DP));
    }
  }
  return steady;
}
