import type { Parcel } from '../lib/parcel';
import type { Databases, Statement } from '../ports/database';
import { openParcelFile } from './parcelFile';

const FILE = 'outline-cache';
export const MOST_CELLS = 200;
export const CELL_LIFETIME_MS = 14 * 24 * 3600_000;

const removal = (cell: number): Statement[] => [
  ['DELETE FROM parcels WHERE id IN (SELECT parcel_id FROM cells WHERE cell = ?)', [cell]],
  ['DELETE FROM cells WHERE cell = ?', [cell]],
  ['DELETE FROM fetched_cells WHERE cell = ?', [cell]],
];

async function load(databases: Databases) {
  const file = await openParcelFile(databases, FILE);
  const rows = await file.database.query<{ cell: number; time: number }>(
    'SELECT cell, fetched_at AS time FROM fetched_cells ORDER BY fetched_at',
  );
  return { file, fetchTimes: new Map(rows.map(row => [row.cell, row.time])) };
}

/** Outlines fetched online, a grid cell at a time. The oldest cells make way for new ones. */
export async function openCellCache(databases: Databases) {
  // Nothing of the user's is in here, so a file that will not open is started again.
  const { file, fetchTimes } = await load(databases).catch(async () => {
    await databases.remove(FILE);
    return load(databases);
  });

  async function drop(cells: number[]) {
    if (cells.length > 0) {
      await file.database.batch(cells.flatMap(removal));
      cells.forEach(cell => fetchTimes.delete(cell));
    }
  }

  const isFresh = (time = -Infinity) => Date.now() - time < CELL_LIFETIME_MS;

  return {
    file,
    /** Undefined for a cell that is missing or has expired. */
    fetchedAt: (cell: number) => (isFresh(fetchTimes.get(cell)) ? fetchTimes.get(cell) : undefined),

    async put(cell: number, parcels: Parcel[]): Promise<void> {
      const surplus = fetchTimes.size + 1 - MOST_CELLS;
      await drop(
        [...fetchTimes]
          .filter(([held, time], age) => held === cell || age < surplus || !isFresh(time))
          .map(([held]) => held),
      );
      const now = Date.now();
      await file.database.batch([
        ...file.insertions(parcels, cell),
        ['INSERT INTO fetched_cells VALUES (?, ?)', [cell, now]],
      ]);
      fetchTimes.set(cell, now);
    },
  };
}

export type CellCache = Awaited<ReturnType<typeof openCellCache>>;
