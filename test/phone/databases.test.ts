import { existsSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { NativeModules } from 'react-native';
import { databases } from '../../adapters/phone/databases';
import { DATABASES_CONTRACT, meetsContract } from '../support/contracts';
import { at, ROAD } from '../support/land';
import { scratchFolder } from '../support/scratch';
import { createWorld } from '../support/world';

const folder = scratchFolder();
const connections = new Map();

function execute(sqlite, { sql, params }) {
  try {
    const statement = sqlite.prepare(sql);
    const bound = /^\s*(insert|update|delete)/i.test(sql)
      ? params
      : params.map(value => String(value ?? ''));
    const rows = statement.reader ? statement.all(bound) : statement.run(bound) && [];
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch ({ message }) {
    return { type: 'error', result: { message } };
  }
}

// The library's own JavaScript runs; this stands for SQLitePlugin.java beneath it.
const later =
  handle =>
  (...values) =>
    setImmediate(handle, ...values);
NativeModules.SQLite = {
  open: later(({ name }, done) =>
    done(connections.set(name, new Sqlite(`${folder}/${name}`).exec('PRAGMA foreign_keys = OFF'))),
  ),
  close: later(({ path }, done) => done(connections.get(path).close())),
  delete: later(({ path }, done, fail) =>
    existsSync(`${folder}/${path}`)
      ? done(rmSync(`${folder}/${path}`))
      : fail("couldn't delete database"),
  ),
  backgroundExecuteSqlBatch: later(({ dbargs, executes }, done) =>
    done(executes.map(statement => execute(connections.get(dbargs.dbname), statement))),
  ),
};

meetsContract(DATABASES_CONTRACT, () => databases);

test('an area is downloaded, refreshed and read through the library', async () => {
  const world = createWorld();
  await world.launch({ ...world.newPorts(), databases });
  const { copy } = await world.download();
  await world.download();
  world.set({ offline: true });
  expect((await world.tap(at(1, 150))).parcel.reference).toBe(ROAD.reference);
  expect(existsSync(`${folder}/${copy}.db`)).toBe(false);
});
