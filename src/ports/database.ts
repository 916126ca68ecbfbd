export type SqlValue = string | number | null;
export type Statement = [sql: string, parameters?: SqlValue[]];

/** SQLite as old as 3.9; docs/architecture.md lists what that rules out. */
export interface Database {
  query<Row>(sql: string, parameters?: (string | number)[]): Promise<Row[]>;
  /** One transaction: all of the statements or none. */
  batch(statements: Statement[]): Promise<void>;
  close(): Promise<void>;
}

export interface Databases {
  /** Creates the file if it is missing. Foreign keys are enforced. */
  open(name: string): Promise<Database>;
  /** Deletes a closed database. One that is already gone is no error. */
  remove(name: string): Promise<void>;
}
