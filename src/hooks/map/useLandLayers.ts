import { useMemo } from 'react';
import { PARCEL_ZOOM, type Size, type Viewport } from '../../lib/camera';
import { encloses, widen } from '../../lib/geo';
import { useIsOnline } from '../useDevice';
import { useSetting } from '../useSettings';
import { paintParcels } from './paint';
import { useBaseTiles } from './useBaseTiles';
import { useOutlines } from './useOutlines';
import { useOverlay } from './useOverlay';

/** Online, a wider view would take dozens of slow requests. */
const ONLINE_OUTLINE_ZOOM = 16;

export type LandHint =
  | 'zoomForParcels'
  | 'zoomForColours'
  | 'zoomForTheRest'
  | 'zoomForPrivate'
  | 'zoomForPrivateAndRest'
  | 'loadingColours'
  | 'coloursFailed'
  | 'overlayFailed'
  | 'notDownloaded';

/** Without `overlaySize` no picture is asked for, so the exact view is never sent. */
export function useLandLayers(viewport: Viewport | null, overlaySize: Size | null) {
  const isOnline = useIsOnline();
  const colouring = useSetting('classColouring');
  const overlayOn = useSetting('overlayOn');
  const opacity = useSetting('overlayOpacity') / 100;

  const close = viewport && viewport.zoom >= PARCEL_ZOOM ? viewport : null;
  const { tiles, baseLayers, isCoveredByImagery } = useBaseTiles(viewport);
  const picture = useOverlay(overlayOn && isOnline ? close : null, overlaySize);
  const { overlay } = picture;

  // After a small pan the old picture will do until the next arrives.
  const hasPicture = overlay && close && encloses(overlay.bounds, widen(close.bounds, -0.25));
  const boundaries = overlayOn && !hasPicture;
  const mayFetch =
    isOnline && (close?.zoom ?? 0) >= ONLINE_OUTLINE_ZOOM && (colouring || !overlaySize);
  const outlines = useOutlines(colouring || boundaries ? close : null, mayFetch);
  const { shapes, leftOut } = outlines;

  const parcels = useMemo(
    () =>
      paintParcels(shapes ?? [], {
        colouring,
        isCoveredByImagery,
        boundaryOpacity: boundaries ? opacity : 0,
      }),
    [shapes, colouring, isCoveredByImagery, boundaries, opacity],
  );

  /** Returns the reason that part of the viewport has no class colour, or false. */
  function getCoverageHint(): LandHint | false {
    if (outlines.hasFailed) {
      return 'coloursFailed';
    }
    if (!outlines.isIncomplete || (!colouring && isOnline)) {
      return picture.hasFailed && parcels.length === 0 && 'overlayFailed';
    }
    if (!isOnline) {
      return shapes?.length === 0 && leftOut === 'nothing' && 'notDownloaded';
    }
    if (mayFetch) {
      return 'loadingColours';
    }
    return parcels.length > 0 ? 'zoomForTheRest' : 'zoomForColours';
  }

  function getHints(): LandHint[] {
    const isBelowParcelZoom = viewport !== null && !close;
    if ((isBelowParcelZoom && (overlayOn || colouring)) || leftOut === 'everything') {
      return ['zoomForParcels'];
    }
    const coverageHint = getCoverageHint();
    const hints = coverageHint ? [coverageHint] : [];
    if (leftOut !== 'private') {
      return hints;
    }
    return coverageHint === 'zoomForTheRest'
      ? ['zoomForPrivateAndRest']
      : [...hints, 'zoomForPrivate'];
  }

  return {
    layers: { tiles, overlay, parcels },
    showsParcels: overlay !== null || parcels.length > 0,
    baseLayers,
    hints: getHints(),
    retry() {
      outlines.retry();
      if (picture.hasFailed) {
        picture.retry();
      }
    },
  };
}

export type LandLayers = ReturnType<typeof useLandLayers>;
