import type { Bounds } from '../lib/geo';
import { cellsOver } from '../lib/grid';
import { countVertices, type Outline } from '../lib/outline';
import type { Parcel } from '../lib/parcel';
import { classByNumber, type ParcelClass } from '../lib/parcelClass';
import { readRural } from '../lib/reference';
import type { Databases, SqlValue, Statement } from '../ports/database';
import { GEOMETRY_START, readOutline, writeOutline } from './geometryColumn';
import { PARCEL_MIGRATIONS } from './migrations';
import { type BoundsColumns, boundsFrom, insertRows, openMigrated, placeholders } from './sql';

/** A stored piece of a parcel, without its outline. */
export interface ParcelEntry {
  /** Unique across files. */
  key: string;
  id: number;
  file: string;
  reference: string;
  parcelClass: ParcelClass;
  areaM2: number;
  vertices: number;
  bounds: Bounds;
}

type EntryRow = Omit<ParcelEntry, 'key' | 'file' | 'bounds'> & BoundsColumns;

const ENTRY_COLUMNS =
  'id, reference, parcel_class AS parcelClass, area_m2 AS areaM2, vertices, west, south, east, north';

export async function openParcelFile(databases: Databases, name: string) {
  const database = await openMigrated(databases, name, PARCEL_MIGRATIONS);
  const [newest] = await database.query<{ id: number | null }>('SELECT max(id) AS id FROM parcels');
  let lastId = newest?.id ?? 0;

  const toEntry = (row: EntryRow): ParcelEntry => ({
    key: `${name}/${row.id}`,
    id: row.id,
    file: name,
    reference: row.reference,
    parcelClass: row.parcelClass,
    areaM2: row.areaM2,
    vertices: row.vertices,
    bounds: boundsFrom(row),
  });

  /** Files each parcel under one given cell, or else under every cell that its box touches. */
  function insertions(parcels: Parcel[], onlyCell?: number): Statement[] {
    const rows: SqlValue[][] = [];
    const links: SqlValue[][] = [];
    for (const { reference, areaM2, bounds, outline } of parcels) {
      const id = ++lastId;
      const rural = readRural(reference);
      rows.push([
        id,
        reference,
        rural?.polygon ?? null,
        rural?.parcel ?? null,
        classByNumber(reference),
        areaM2,
        countVertices(outline),
        ...bounds,
        writeOutline(outline),
      ]);
      for (const cell of onlyCell === undefined ? cellsOver(bounds) : [onlyCell]) {
        links.push([cell, id]);
      }
    }
    return [...insertRows('INSERT INTO parcels', rows), ...insertRows('INSERT INTO cells', links)];
  }

  return {
    name,
    database,
    insertions,
    isEmpty: () => lastId === 0,
    /**
     * Inserts each batch that `produceBatches` passes to `insertBatch`. A partial import is
     * discarded, so the file is synced to disk only once, after the last batch.
     */
    async importBatches(
      produceBatches: (insertBatch: (parcels: Parcel[]) => Promise<void>) => Promise<void>,
    ): Promise<void> {
      await database.query('PRAGMA synchronous = OFF');
      // SQLite runs on a worker thread, so one batch is written while the next is parsed.
      let pendingWrite = Promise.resolve();
      await produceBatches(async parcels => {
        await pendingWrite;
        pendingWrite = database.batch(insertions(parcels));
        // Marks the rejection as handled; the next `await pendingWrite` still throws it.
        pendingWrite.catch(() => {});
      });
      await pendingWrite;
      await database.query('PRAGMA synchronous = FULL');
      // Rewriting the version is a commit, which syncs the whole file.
      await database.batch([[`PRAGMA user_version = ${PARCEL_MIGRATIONS.length}`]]);
      // Some Android versions enable write-ahead logging by default.
      await database.query('PRAGMA wal_checkpoint');
    },

    async entriesIn(cell: number, [west, south, east, north]: Bounds): Promise<ParcelEntry[]> {
      const rows = await database.query<EntryRow>(
        `SELECT ${ENTRY_COLUMNS} FROM cells JOIN parcels ON id = parcel_id
         WHERE cell = ? AND west <= ? AND east >= ? AND south <= ? AND north >= ?`,
        [cell, east, west, north, south],
      );
      return rows.map(toEntry);
    },

    async entriesFor(reference: string): Promise<ParcelEntry[]> {
      const rows = await database.query<EntryRow>(
        `SELECT ${ENTRY_COLUMNS} FROM parcels WHERE reference = ?`,
        [reference],
      );
      return rows.map(toEntry);
    },

    async outlinesOf(ids: number[]): Promise<Map<number, Outline>> {
      const rows = await database.query<{ id: number; geometry: string }>(
        `SELECT id, ${GEOMETRY_START} FROM parcels WHERE id IN (${placeholders(ids.length)})`,
        ids,
      );
      const outlines = new Map<number, Outline>();
      for (const row of rows) {
        outlines.set(row.id, await readOutline(database, 'parcels', row));
      }
      return outlines;
    },

    async bounds(): Promise<Bounds | undefined> {
      const [row] = await database.query<BoundsColumns>(
        'SELECT min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north FROM parcels',
      );
      return row && boundsFrom(row);
    },

    async bytes(): Promise<number> {
      const [pages] = await database.query<{ page_count: number }>('PRAGMA page_count');
      const [page] = await database.query<{ page_size: number }>('PRAGMA page_size');
      return (pages?.page_count ?? 0) * (page?.page_size ?? 0);
    },
  };
}

export type ParcelFile = Awaited<ReturnType<typeof openParcelFile>>;
