import { Failure } from '../lib/failure';
import type { Bounds } from '../lib/geo';
import type { Database, Databases, SqlValue, Statement } from '../ports/database';

const MOST_PARAMETERS = 999;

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

/** `into` is the statement up to VALUES. */
export function insertRows(into: string, rows: SqlValue[][]): Statement[] {
  const columns = rows[0]?.length ?? 1;
  const rowsEach = Math.floor(MOST_PARAMETERS / columns);
  const statements: Statement[] = [];
  for (let at = 0; at < rows.length; at += rowsEach) {
    const some = rows.slice(at, at + rowsEach);
    const values = Array(some.length)
      .fill(`(${placeholders(columns)})`)
      .join();
    statements.push([`${into} VALUES ${values}`, some.flat()]);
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
