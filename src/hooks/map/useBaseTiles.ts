import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import type { Viewport } from '../../lib/camera';
import { encloses, overlaps, widen } from '../../lib/geo';
import type { BaseLayer } from '../../lib/settings';
import type { TileSource } from '../../ports/tiles';
import { useIsOnline } from '../useDevice';
import { useSetting } from '../useSettings';

interface BaseTiles {
  /** Ordered from bottom to top. */
  tiles: TileSource[];
  /** The base layers that `tiles` draws, each of which needs its attribution. */
  baseLayers: BaseLayer[];
  /** True when the base layer is the orthophoto and downloaded tiles cover the whole viewport. */
  isCoveredByImagery: boolean;
}

const MARGIN_RATIO = 0.5;

/** The selected base map, with the downloaded imagery of every area near `viewport`. */
export function useBaseTiles(viewport: Viewport | null): BaseTiles {
  const { baseMaps, tileStore, areas } = useApp();
  const baseLayer = useSetting('baseLayer');
  const allAreas = useStore(areas.store);
  const isOnline = useIsOnline();

  return useMemo(() => {
    const remoteSource = baseMaps.sources[baseLayer];
    const localSources = allAreas.flatMap(({ id, bounds, imageryZoom }) =>
      imageryZoom && viewport && overlaps(bounds, widen(viewport.bounds, MARGIN_RATIO))
        ? { urlTemplate: tileStore.urlTemplate(id), maxZoom: imageryZoom }
        : [],
    );
    if (!viewport || localSources.length === 0 || (baseLayer !== 'ortho' && isOnline)) {
      return { tiles: [remoteSource], baseLayers: [baseLayer], isCoveredByImagery: false };
    }
    if (baseLayer !== 'ortho') {
      // Offline, the imagery is visible wherever the selected map has no cached tile.
      return {
        tiles: [...localSources, remoteSource],
        baseLayers: [baseLayer, 'ortho'],
        isCoveredByImagery: false,
      };
    }
    // Upscaled imagery goes below `remoteSource`, whose sharper tiles cover it if they load.
    const isBelowRemote = ({ maxZoom }: TileSource) =>
      isOnline && Math.round(viewport.zoom) > maxZoom;
    return {
      tiles: [
        ...localSources.filter(isBelowRemote),
        remoteSource,
        ...localSources.filter(source => !isBelowRemote(source)),
      ],
      baseLayers: ['ortho'],
      isCoveredByImagery: allAreas.some(
        area => area.imageryZoom !== null && encloses(area.bounds, viewport.bounds),
      ),
    };
  }, [baseMaps, tileStore, baseLayer, allAreas, viewport, isOnline]);
}
