import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { degreesPerDp, type Viewport } from '../../lib/camera';
import { overlaps } from '../../lib/geo';
import { simplifyLine } from '../../lib/outline';
import { joinBySegment, type Stretch, stretchesInView } from '../../lib/trackShape';
import type { MapLine } from '../../ports/mapView';
import { CLASS_COLOURS, MAP_INK } from '../../styles/mapColours';
import { casedLine } from '../map/paint';

const TRACK_DP = 5;
/** Thin, so that the colour of the land shows on both sides. */
const TRAIL_DP = 2;

/** The part of the recording that is in view. */
export function useTrailLines(viewport: Viewport | null): MapLine[] {
  const trail = useStore(useApp().recorder.store, state => state.trail);
  return useMemo(
    () =>
      trail
        .filter(
          ({ line, bounds }) =>
            line.length > 1 && (!bounds || !viewport || overlaps(bounds, viewport.bounds)),
        )
        .flatMap(({ id, line }) => casedLine(`trail ${id}`, line, MAP_INK.trail, TRAIL_DP, 2)),
    [trail, viewport],
  );
}

/** A saved track: one unbroken line, with the classes of land painted over it. */
export function useTrackLines(stretches: Stretch[], viewport: Viewport | null): MapLine[] {
  const zoom = viewport && Math.round(viewport.zoom);
  const whole = useMemo(
    () =>
      zoom === null
        ? []
        : joinBySegment(stretches).flatMap((line, segment) =>
            casedLine(
              `segment ${segment}`,
              simplifyLine(line, degreesPerDp(zoom) / 2),
              CLASS_COLOURS.unknown.map,
              TRACK_DP - 1,
            ),
          ),
    [stretches, zoom],
  );
  return useMemo(
    () => [
      ...whole,
      ...(viewport ? stretchesInView(stretches, viewport) : []).map(({ id, line, ground }) => ({
        id: `stretch ${id}`,
        positions: line,
        colour: CLASS_COLOURS[ground].map,
        width: TRACK_DP,
        level: 2,
      })),
    ],
    [whole, stretches, viewport],
  );
}
