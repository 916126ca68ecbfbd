import { fillTemplate } from '../../src/lib/tiles';
import type { TileStore } from '../../src/ports/tiles';

const ROOT = `${location.origin}/imagery/`;
const openCache = () => caches.open('imagery');

export const cacheTileStore: TileStore = {
  urlTemplate: areaId => `${ROOT}${areaId}/{z}/{x}/{y}.jpg`,

  async put(areaId, tile, jpeg) {
    const url = fillTemplate(cacheTileStore.urlTemplate(areaId), tile);
    await (await openCache()).put(url, new Response(new Uint8Array(jpeg)));
    return url.slice(ROOT.length);
  },

  async remove(areaId, zoom) {
    const cache = await openCache();
    const folder = `${ROOT}${areaId}/${zoom === undefined ? '' : `${zoom}/`}`;
    await Promise.all(
      (await cache.keys())
        .filter(({ url }) => url.startsWith(folder))
        .map(key => cache.delete(key)),
    );
  },
};

/** Undefined for an address that is not the store's. */
export const readStoredTile = (url: string) =>
  url.startsWith(ROOT)
    ? caches.match(url).then(found => found ?? new Response(null, { status: 404 }))
    : undefined;
