import { fillTemplate } from '../../src/lib/tiles';
import type { TileStore } from '../../src/ports/tiles';

export const createMemoryTileStore = (tiles = new Map<string, Uint8Array>()): TileStore => ({
  urlTemplate: areaId => `memory://${areaId}/{z}/{x}/{y}`,

  async put(areaId, tile, jpeg) {
    const path = fillTemplate(`${areaId}/{z}/{x}/{y}`, tile);
    tiles.set(path, jpeg);
    return path;
  },

  async remove(areaId, zoom) {
    const folder = zoom === undefined ? `${areaId}/` : `${areaId}/${zoom}/`;
    tiles.forEach((_, path) => path.startsWith(folder) && tiles.delete(path));
  },
});
