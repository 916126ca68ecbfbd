import { createStore } from 'zustand/vanilla';
import { kindOf } from '../../lib/failure';
import { boundsOfCell } from '../../lib/grid';
import type { CellCache } from '../../offline/cellCache';
import type { CadastreClient } from '../../ports/cadastre';
import type { Device } from '../../ports/device';
import type { HeldParcels } from './heldParcels';

/** After a failure the cadastre is left alone for this long, unless the user asks again. */
const REST_AFTER_FAILURE_MS = 30_000;

interface Dependencies {
  cadastre: CadastreClient;
  device: Device;
  cellCache: CellCache;
  held: HeldParcels;
}

/** Fetches the grid cells that someone is looking at or standing in, one at a time. */
export function createCellLoader({ cadastre, device, cellCache, held }: Dependencies) {
  const failed = createStore(() => false);
  const wishes = new Map<string, number[]>();
  let current: { cell: number; stopper: AbortController } | null = null;
  let restUntil = 0;

  async function advance(): Promise<void> {
    const isOnline = device.connection.getState() !== 'offline';
    // The shortest wish goes first: the ground underfoot, then the rest of the view.
    const wanted = [...wishes.values()]
      .sort((a, b) => a.length - b.length)
      .flat()
      .filter(cell => isOnline && !cellCache.fetchedAt(cell));
    if (current) {
      if (!wanted.includes(current.cell)) {
        current.stopper.abort();
      }
      return;
    }
    const [cell] = wanted;
    if (cell === undefined || Date.now() < restUntil) {
      return;
    }
    current = { cell, stopper: new AbortController() };
    failed.setState(false);
    try {
      await cellCache.put(
        cell,
        await cadastre.parcelsIn(boundsOfCell(cell), current.stopper.signal),
      );
      held.changed();
    } catch (error) {
      if (kindOf(error) !== 'cancelled') {
        restUntil = Date.now() + REST_AFTER_FAILURE_MS;
        failed.setState(true);
      }
    }
    current = null;
    advance();
  }

  function retry() {
    restUntil = 0;
    advance();
  }
  device.connection.subscribe(retry);

  return {
    failed,
    retry,
    /** Replaces what this asker wanted before. */
    want(asker: string, cells: number[]) {
      if (cells.length > 0) {
        wishes.set(asker, cells);
      } else {
        wishes.delete(asker);
      }
      advance();
    },
  };
}

export type CellLoader = ReturnType<typeof createCellLoader>;
