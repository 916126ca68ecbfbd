import pLimit from 'p-limit';
import { stopIfCancelled, wait } from '../../lib/cancellation';
import type { Bounds } from '../../lib/geo';
import { countTiles, type Tile, tileLevels } from '../../lib/tiles';
import type { StoredTile, TileIndex } from '../../offline/areaTiles';
import type { BaseMaps, TileStore } from '../../ports/tiles';

const AT_A_TIME = 4;
const BACK_OFF_MS = [1000, 3000, 9000];

interface ImageryJob {
  areaId: string;
  bounds: Bounds;
  maxZoom: number;
  signal: AbortSignal;
  requireRoom(): Promise<void>;
  onProgress(share: number): void;
}

export function createImageryFetcher({
  baseMaps,
  tileStore,
  tileIndex,
}: {
  baseMaps: BaseMaps;
  tileStore: TileStore;
  tileIndex: TileIndex;
}) {
  const limit = pLimit(AT_A_TIME);

  async function fetchPatiently(tile: Tile, signal: AbortSignal): Promise<Uint8Array> {
    for (const pauseMs of BACK_OFF_MS) {
      try {
        return await baseMaps.fetchOrthophoto(tile, signal);
      } catch {
        await wait(pauseMs, signal);
      }
    }
    return baseMaps.fetchOrthophoto(tile, signal);
  }

  /** Lets every request end before it throws, so that no file is written after a clean-up. */
  async function fetchAll(tiles: Tile[], { areaId, signal }: ImageryJob, onStored: () => void) {
    const stored: StoredTile[] = [];
    const errors: unknown[] = [];
    await limit.map(tiles, async tile => {
      if (errors.length > 0) {
        return;
      }
      try {
        const jpeg = await fetchPatiently(tile, signal);
        stored.push({
          ...tile,
          filePath: await tileStore.put(areaId, tile, jpeg),
          bytes: jpeg.length,
        });
        onStored();
      } catch (error) {
        errors.push(error);
      }
    });
    if (stored.length > 0) {
      await tileIndex.add(areaId, stored);
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /** Fetches the tiles that are missing, a column at a time, so that memory stays flat. */
  return async function fetchImagery(job: ImageryJob): Promise<void> {
    const total = countTiles(job.bounds, job.maxZoom);
    let done = 0;
    job.onProgress(0);
    for (const { z, minX, maxX, minY, maxY } of tileLevels(job.bounds, job.maxZoom)) {
      for (let x = minX; x <= maxX; x++) {
        stopIfCancelled(job.signal);
        const held = await tileIndex.rowsHeld(job.areaId, z, x);
        const column = Array.from({ length: maxY - minY + 1 }, (_, row) => ({
          z,
          x,
          y: minY + row,
        }));
        const missing = column.filter(tile => !held.has(tile.y));
        done += column.length - missing.length;
        if (missing.length > 0) {
          await job.requireRoom();
          await fetchAll(missing, job, () => job.onProgress(++done / total));
        }
      }
    }
  };
}

export type FetchImagery = ReturnType<typeof createImageryFetcher>;
