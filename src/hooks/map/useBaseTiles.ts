import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import type { Viewport } from '../../lib/camera';
import { overlaps, widen } from '../../lib/geo';
import type { TileSource } from '../../ports/tiles';
import { useIsOnline } from '../useDevice';
import { useSetting } from '../useSettings';

/** The base map, with the downloaded imagery of every area in view. */
export function useBaseTiles(viewport: Viewport | null): TileSource[] {
  const { baseMaps, tileStore, areas } = useApp();
  const baseLayer = useSetting('baseLayer');
  const allAreas = useStore(areas.store);
  const isOnline = useIsOnline();

  return useMemo(() => {
    const base = baseMaps.sources[baseLayer];
    if (baseLayer !== 'ortho' || !viewport) {
      return [base];
    }
    const held = allAreas.flatMap(({ id, bounds, imageryZoom }) =>
      imageryZoom && overlaps(bounds, widen(viewport.bounds, 0.5))
        ? { urlTemplate: tileStore.urlTemplate(id), maxZoom: imageryZoom }
        : [],
    );
    // Enlarged imagery goes beneath, so that sharper tiles can cover it if they arrive.
    const isOutdone = ({ maxZoom }: TileSource) => isOnline && Math.round(viewport.zoom) > maxZoom;
    return [...held.filter(isOutdone), base, ...held.filter(source => !isOutdone(source))];
  }, [baseMaps, tileStore, baseLayer, allAreas, viewport, isOnline]);
}
