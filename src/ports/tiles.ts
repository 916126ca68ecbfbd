import type { BaseLayer } from '../lib/settings';
import type { Tile } from '../lib/tiles';

export interface TileSource {
  /** With {z}, {x} and {y}; row 0 is in the north. */
  urlTemplate: string;
  /** The map enlarges this level when zoomed in further. */
  maxZoom: number;
}

export interface BaseMaps {
  sources: Record<BaseLayer, TileSource>;
  /** Resolves only with a whole JPEG. */
  fetchOrthophoto(tile: Tile, signal: AbortSignal): Promise<Uint8Array>;
}

export interface TileStore {
  /** Resolves with the tile's path, relative to the store. */
  put(areaId: string, tile: Tile, jpeg: Uint8Array): Promise<string>;
  /** Removes one level, or the whole area. What is already gone is no error. */
  remove(areaId: string, zoom?: number): Promise<void>;
  urlTemplate(areaId: string): string;
}
