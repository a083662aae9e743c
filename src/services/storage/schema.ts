/**
 * The migrations of each database: entry `n` takes it from schema version `n` to `n + 1`.
 * A released entry is never edited; a change is a new entry.
 */
export interface DatabaseSchema {
  readonly fileName: string;
  readonly migrations: readonly string[];
}

/** A file of its own, so that a corrupt or newer library cannot lose the tier. */
export const SETTINGS_SCHEMA: DatabaseSchema = {
  fileName: 'settings.db',
  migrations: ['CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT'],
};

export const LIBRARY_SCHEMA: DatabaseSchema = {
  fileName: 'library.db',
  migrations: [
    `CREATE TABLE categories (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
     CREATE TABLE points (sequence INTEGER PRIMARY KEY, record TEXT NOT NULL) STRICT`,
  ],
};
