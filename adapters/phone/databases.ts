import pLimit from 'p-limit';
import SQLite from 'react-native-sqlite-storage';
import type { Database, Databases, SqlValue, Statement } from '../../src/ports/database';

type Fail = (error: unknown) => void;

/** The library's real callbacks. Its published types lack `sqlBatch` and misstate `executeSql`. */
interface Connection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    done: (result: { rows: { raw(): unknown[] } }) => void,
    fail: Fail,
  ): void;
  sqlBatch(statements: Statement[], done: () => void, fail: Fail): void;
  close(done: () => void, fail: Fail): void;
}

// On iOS, 'default' is a folder that backups leave out.
const fileNamed = (name: string) => ({ name: `${name}.db`, location: 'default' as const });

async function open(name: string): Promise<Database> {
  const connection = await new Promise<Connection>((resolve, reject) => {
    SQLite.openDatabase(
      fileNamed(name),
      opened => resolve(opened as unknown as Connection),
      reject,
    );
  });
  const inOrder = pLimit(1);
  let isOpen = true;

  // The library refuses to close while busy, and never answers once closed.
  const call = <T>(start: (done: (value: T) => void, fail: Fail) => void) =>
    inOrder(
      () =>
        new Promise<T>((done, fail) =>
          isOpen ? start(done, fail) : fail(new Error(`${name} is closed`)),
        ),
    );

  const database: Database = {
    query: <Row>(sql: string, parameters: SqlValue[] = []) =>
      call<Row[]>((done, fail) =>
        connection.executeSql(sql, parameters, result => done(result.rows.raw() as Row[]), fail),
      ),
    batch: statements => call<void>((done, fail) => connection.sqlBatch(statements, done, fail)),
    close: () =>
      call<void>((done, fail) => {
        isOpen = false;
        connection.close(done, fail);
      }),
  };
  await database.query('PRAGMA foreign_keys = ON');
  return database;
}

const deleteFile = (name: string) =>
  new Promise<void>((done, fail) => SQLite.deleteDatabase(fileNamed(name), done, fail));

export const databases: Databases = {
  open,
  // Android gives one error for a missing file and for a stuck one; creating it tells them apart.
  remove: name =>
    deleteFile(name).catch(async () => {
      await (await open(name)).close();
      await deleteFile(name);
    }),
};
