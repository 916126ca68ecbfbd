import { Failure } from '../lib/failure';
import type { Bounds } from '../lib/geo';
import type { Database, Databases, SqlValue, Statement } from '../ports/database';

const MAX_PARAMETER_COUNT = 999;

/** Migration n is at index n - 1. Released ones never change; new ones go on the end. */
export type Migrations = string[][];

export interface BoundsColumns {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const boundsFrom = (row: BoundsColumns): Bounds => [
  row.west,
  row.south,
  row.east,
  row.north,
];

export const placeholders = (count: number) => Array(count).fill('?').join();

/** `insertClause` is the statement up to VALUES. */
export function insertRows(insertClause: string, rows: SqlValue[][]): Statement[] {
  const columnCount = rows[0]?.length ?? 1;
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / columnCount);
  const statements: Statement[] = [];
  for (let offset = 0; offset < rows.length; offset += chunkSize) {
    const chunk = rows.slice(offset, offset + chunkSize);
    const values = Array(chunk.length)
      .fill(`(${placeholders(columnCount)})`)
      .join();
    // `concat` is faster than `flat`, and this runs for every imported parcel.
    statements.push([`${insertClause} VALUES ${values}`, ([] as SqlValue[]).concat(...chunk)]);
  }
  return statements;
}

/** Opens a database and brings it up to date. One that it cannot use is left untouched. */
export async function openMigrated(
  databases: Databases,
  name: string,
  migrations: Migrations,
): Promise<Database> {
  const database = await databases.open(name);
  try {
    const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Failure('newerDatabase');
    }
    if (version < migrations.length) {
      const steps = [
        ...migrations.slice(version).flat(),
        `PRAGMA user_version = ${migrations.length}`,
      ];
      await database.batch(steps.map(sql => [sql]));
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
