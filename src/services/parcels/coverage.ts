import { LRUCache } from 'lru-cache';
import { keepsOwnCadastre } from '../../lib/foral';
import {
  type Bounds,
  boundsAround,
  boundsAt,
  centreOf,
  encloses,
  isInSpain,
  type LatLon,
  overlaps,
  rulerAt,
  toLatLon,
  toPosition,
} from '../../lib/geo';
import { boundsOfCell, cellsOver } from '../../lib/grid';
import { clipOutline, covers, squareMetres } from '../../lib/outline';
import type { Pacer } from '../../lib/pacer';
import type { CellCache } from '../../offline/cellCache';
import type { HeldParcels } from './heldParcels';

/** Recorded areas are rounded and measured in UTM, so a full cell adds up to a little under 1. */
const FULL_SHARE = 0.995;
const RAYS = 16;
const RAY_STEPS_M = [8, 20, 45, 90];
/** A street lets one or two neighbouring rays out; open country lets more. */
const OPEN_RAYS = 3;

/** Tells land that the device knows from land that it does not. An area's box holds both. */
export function createCoverage(held: HeldParcels, cellCache: CellCache) {
  const filled = new LRUCache<string, boolean>({ max: 2000 });

  async function downloadsFill(cell: number, pacer?: Pacer): Promise<boolean> {
    const bounds = boundsOfCell(cell);
    const [west, south, east, north] = bounds;
    const entries = await held.downloadedIn(bounds, pacer);
    let area = entries.reduce(
      (sum, entry) => sum + (encloses(bounds, entry.bounds) ? entry.areaM2 : 0),
      0,
    );
    for (const { outline } of await held.read(
      entries.filter(entry => !encloses(bounds, entry.bounds)),
      pacer,
    )) {
      area += clipOutline(outline, bounds).reduce((sum, polygon) => sum + squareMetres(polygon), 0);
      if (pacer?.isDue()) {
        await pacer.rest();
      }
    }
    return (
      area >=
      FULL_SHARE *
        squareMetres([
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
          ],
        ])
    );
  }

  return {
    /** The cells over this box that may hold parcels that the device lacks, middle ones first. */
    async missingCells(bounds: Bounds, pacer?: Pacer): Promise<number[]> {
      const missing = [];
      for (const cell of cellsOver(bounds)) {
        if (cellCache.fetchedAt(cell) || !isInSpain(centreOf(boundsOfCell(cell)))) {
          continue;
        }
        const key = `${cell} ${held.downloadsKey()}`;
        const isFilled = filled.get(key) ?? (await downloadsFill(cell, pacer));
        filled.set(key, isFilled);
        if (!isFilled) {
          missing.push(cell);
        }
      }
      const middle = centreOf(bounds);
      const fromMiddle = (cell: number) =>
        rulerAt(middle).distance(toPosition(middle), toPosition(centreOf(boundsOfCell(cell))));
      return missing.sort((a, b) => fromMiddle(a) - fromMiddle(b));
    },

    /** For a point under no held parcel. A street or square has downloaded parcels all round. */
    async whyNothingAt(point: LatLon): Promise<'foral' | 'noParcel' | 'notDownloaded'> {
      if (keepsOwnCadastre(point)) {
        return 'foral';
      }
      if (cellsOver(boundsAt(point)).every(cellCache.fetchedAt)) {
        return 'noParcel';
      }
      const parcels = await held.read(
        await held.downloadedIn(boundsAround(point, Math.max(...RAY_STEPS_M))),
      );
      const ruler = rulerAt(point);
      const escapes = Array.from({ length: RAYS }, (_, ray) =>
        RAY_STEPS_M.every(metres => {
          const probe = toLatLon(ruler.destination(toPosition(point), metres, (ray * 360) / RAYS));
          const spot = boundsAt(probe);
          return !parcels.some(
            parcel => overlaps(parcel.bounds, spot) && covers(parcel.outline, probe),
          );
        }),
      );
      const isOpen = escapes.some((_, ray) =>
        [...escapes, ...escapes].slice(ray, ray + OPEN_RAYS).every(Boolean),
      );
      return isOpen ? 'notDownloaded' : 'noParcel';
    },
  };
}

export type Coverage = ReturnType<typeof createCoverage>;
