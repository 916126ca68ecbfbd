import { mercator, MIN_ZOOM } from './camera';
import type { Bounds } from './geo';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Starts at the map's widest zoom: those levels are cheap, and the map goes blank without them. */
export const tileLevels = (bounds: Bounds, maxZoom: number) =>
  Array.from({ length: maxZoom - MIN_ZOOM + 1 }, (_, step) => {
    const z = MIN_ZOOM + step;
    return { z, ...mercator.xyz(bounds, z) };
  });

export const countTiles = (bounds: Bounds, maxZoom: number) =>
  tileLevels(bounds, maxZoom).reduce(
    (sum, level) => sum + (level.maxX - level.minX + 1) * (level.maxY - level.minY + 1),
    0,
  );

export const fillTemplate = (template: string, { z, x, y }: Tile) =>
  template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
