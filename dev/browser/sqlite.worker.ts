import sqlite3InitModule, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue, Statement } from '../../src/ports/database';

const WAIT_FOR_OTHER_TAB_MS = 5000;

/** The files can have one owner. After a reload, the last page's worker takes a moment to let go. */
const owningTheFiles = new Promise<void>((resolve, reject) => {
  navigator.locks
    .request(
      'databases',
      { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS) },
      () => new Promise(() => resolve()),
    )
    .catch(() =>
      reject(new Error('The preview is open in another tab. Close that one and reload.')),
    );
});

const starting = Promise.all([sqlite3InitModule(), owningTheFiles]).then(([sqlite]) =>
  sqlite.installOpfsSAHPoolVfs({}),
);
const connections = new Map<string, Database>();

function connection(name: string): Database {
  const found = connections.get(name);
  if (!found) {
    throw new Error(`${name} is closed`);
  }
  return found;
}

const operations = {
  async start() {
    await starting;
  },
  async open(name: string) {
    const pool = await starting;
    // Each database may need a journal as well.
    await pool.reserveMinimumCapacity(pool.getFileCount() + 6);
    if (!connections.has(name)) {
      connections.set(name, new pool.OpfsSAHPoolDb(`/${name}`).exec('PRAGMA foreign_keys = ON'));
    }
  },
  query: (name: string, sql: string, parameters: SqlValue[] = []) =>
    connection(name).selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  batch: (name: string, statements: Statement[]) =>
    connection(name).transaction(database =>
      statements.forEach(([sql, bind]) => database.exec({ sql, bind })),
    ),
  close(name: string) {
    connection(name).close();
    connections.delete(name);
  },
  async remove(name: string) {
    (await starting).unlink(`/${name}`);
  },
};

export type Operations = typeof operations;

self.onmessage = async ({
  data: [operation, ...values],
  ports: [reply],
}: MessageEvent<[keyof Operations, ...unknown[]]>) => {
  try {
    reply?.postMessage({ result: await Reflect.apply(operations[operation], undefined, values) });
  } catch (error) {
    reply?.postMessage({ error: (error as Error).message });
  }
};
