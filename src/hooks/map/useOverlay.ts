import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApp } from '../../context/AppContext';
import type { Size, Viewport } from '../../lib/camera';
import type { MapOverlay } from '../../ports/mapView';
import { useSetting } from '../useSettings';

const PIXELS_PER_DP = 2;
const LONGEST_SIDE_PIXELS = 2048;

function pixelsFor({ width, height }: Size): Size {
  const scale = Math.min(PIXELS_PER_DP, LONGEST_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** One picture of the boundaries for each settled view. The old one stays until the next is in. */
export function useOverlay(viewport: Viewport | null, size: Size | null) {
  const { cadastre } = useApp();
  const opacity = useSetting('overlayOpacity') / 100;
  const bounds = viewport?.bounds;
  const { data, isError, refetch } = useQuery({
    queryKey: ['overlay', bounds],
    queryFn:
      bounds && size
        ? async ({ signal }) => ({
            id: bounds.join(),
            bounds,
            uri: await cadastre.overlayImage(bounds, pixelsFor(size), signal),
          })
        : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const picture = viewport ? data : undefined;
  const overlay = useMemo(
    (): MapOverlay | null => (picture ? { ...picture, opacity } : null),
    [picture, opacity],
  );
  return { overlay, hasFailed: isError, retry: refetch };
}
