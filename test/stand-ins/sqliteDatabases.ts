import { rmSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Databases } from '../../src/ports/database';

const NEWER_THAN_3_9 =
  /\b(rtree|fts\d|json\w*\s*\(|returning|true|false|strict|nulls\s+(first|last)|iif\s*\(|over\s*\(|(drop|rename)\s+column|on\s+conflict[^;]*\bdo\b)|->|\([\w\s]+,[\w\s,]+\)\s*(=|<|>|in\b)/i;
const MOST_PARAMETERS = 999;
const CURSOR_WINDOW_BYTES = 2e6;

/** Real SQLite files, held to what Android 7 accepts. */
export function createSqliteDatabases(folder: string, { durable = false } = {}): Databases {
  const fileOf = (name: string) => path.join(folder, `${name}.db`);
  return {
    remove: async name => rmSync(fileOf(name), { force: true }),

    async open(name) {
      const sqlite = new Sqlite(fileOf(name));
      sqlite.pragma('foreign_keys = ON');
      sqlite.pragma(`synchronous = ${durable ? 'FULL' : 'OFF'}`);
      const prepared = new Map<string, Sqlite.Statement>();

      function prepare(sql: string, parameters: unknown[]) {
        let statement = prepared.get(sql);
        if (!statement) {
          if (NEWER_THAN_3_9.test(sql) || parameters.length > MOST_PARAMETERS) {
            throw new Error(`An old phone would refuse: ${sql}`);
          }
          prepared.set(sql, (statement = sqlite.prepare(sql)));
        }
        return statement;
      }

      return {
        async query<Row>(sql: string, parameters: unknown[] = []) {
          if (sql.startsWith('PRAGMA ')) {
            return sqlite.pragma(sql.slice('PRAGMA '.length)) as Row[];
          }
          // Android binds a query's parameters as text.
          const rows = prepare(sql, parameters).all(parameters.map(String)) as {
            geometry?: string;
          }[];
          if (rows.some(row => (row.geometry?.length ?? 0) > CURSOR_WINDOW_BYTES)) {
            throw new Error('Row too big to fit into CursorWindow');
          }
          return rows as Row[];
        },
        batch: async statements =>
          sqlite.transaction(() =>
            statements.forEach(([sql, parameters = []]) =>
              prepare(sql, parameters).run(parameters),
            ),
          )(),
        async close() {
          sqlite.close();
        },
      };
    },
  };
}
