export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. */
export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<void>;
  getRows<TRow>(sql: string, parameters?: readonly SqlValue[]): Promise<TRow[]>;
  close(): Promise<void>;
}

export type DatabaseDirectory = 'documents' | 'cache';

export interface SqlDatabaseProvider {
  /** The phone's backup includes `documents` and excludes `cache`. */
  open(fileName: string, directory: DatabaseDirectory): Promise<SqlDatabase>;
  /** Renames a closed database in `documents`, together with its journal files. */
  rename(fileName: string, newFileName: string): Promise<void>;
}
