import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDatabase, SqlDatabaseProvider, SqlValue } from '../../src/platform/SqlDatabase';

const DAMAGED_BYTE_COUNT = 4096;

/** Keeps the databases in `documents` beyond the life of the page. */
export interface DatabasePersistence {
  load(fileName: string): Promise<Uint8Array | undefined>;
  save(fileName: string, bytes: Uint8Array): Promise<void>;
}

/** Runs before each statement. It throws to fail the statement, or returns a promise to delay it. */
export type StatementInterceptor = (fileName: string, sql: string) => void | Promise<void>;

export interface SqlJsDatabases extends SqlDatabaseProvider {
  setInterceptor(interceptor: StatementInterceptor | undefined): void;
  /** While true, every statement that changes rows fails as it does on a full disk. */
  setDiskFull(isFull: boolean): void;
  /**
   * Simulates process death: open transactions are lost, open connections stop responding, and the
   * interceptor is removed.
   */
  restart(): void;
  /** Overwrites 4 kB of a file, by default the part that holds its header. */
  damage(fileName: string, byteOffset?: number): void;
  getFileNames(): string[];
  /** The committed content of a file. It rolls back an open transaction. */
  readFile(fileName: string): Uint8Array;
}

interface MemoryFile {
  /** The content that `database` was opened with. */
  readonly bytes: Uint8Array;
  database?: Database;
  isModified?: boolean;
}

/** Real SQLite, compiled to WebAssembly, with its files in memory. */
export function createSqlJsDatabases(
  loadSqlJs: () => Promise<SqlJsStatic>,
  persistence?: DatabasePersistence,
): SqlJsDatabases {
  const files = new Map<string, MemoryFile>();
  let interceptor: StatementInterceptor | undefined;
  let isDiskFull = false;
  let restartCount = 0;

  function getFile(fileName: string): MemoryFile {
    const file = files.get(fileName);
    if (!file) throw new Error(`No such database: fileName=${fileName}`);
    return file;
  }

  function readFile(fileName: string): Uint8Array {
    const { bytes, database, isModified } = getFile(fileName);
    // `export` runs SQLite's backup, which cannot copy a file with a damaged header.
    if (!database || !isModified) return bytes.slice();
    if (isInTransaction(database)) database.run('ROLLBACK');
    return database.export();
  }

  function unloadFile(fileName: string): Uint8Array {
    const bytes = readFile(fileName);
    getFile(fileName).database?.close();
    files.set(fileName, { bytes });
    return bytes;
  }

  function connect(sqlJs: SqlJsStatic, fileName: string, isPersistent: boolean): SqlDatabase {
    const restartCountAtOpen = restartCount;

    async function runStatement<TResult>(
      sql: string,
      run: (database: Database) => TResult,
    ): Promise<TResult> {
      if (restartCount === restartCountAtOpen) await interceptor?.(fileName, sql);
      if (restartCount !== restartCountAtOpen) return new Promise(() => undefined);
      if (isDiskFull && /^\s*(INSERT|UPDATE|DELETE|REPLACE)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      const file = getFile(fileName);
      file.database ??= new sqlJs.Database(file.bytes.slice());
      return run(file.database);
    }

    async function runWrite(sql: string, parameters?: SqlValue[]): Promise<void> {
      await runStatement(sql, async (database) => {
        database.run(sql, parameters);
        getFile(fileName).isModified = true;
        if (persistence && isPersistent && !isInTransaction(database)) {
          await persistence.save(fileName, database.export());
        }
      });
    }

    return {
      execute: (sql) => runWrite(sql),
      run: (sql, parameters) => runWrite(sql, [...parameters]),
      getRows: <TRow>(sql: string, parameters: readonly SqlValue[] = []) =>
        runStatement(sql, (database) => selectRows(database, sql, parameters) as TRow[]),
      close() {
        if (restartCount === restartCountAtOpen && files.has(fileName)) unloadFile(fileName);
        return Promise.resolve();
      },
    };
  }

  return {
    readFile,
    getFileNames: () => Array.from(files.keys()),

    async open(fileName, directory) {
      const sqlJs = await loadSqlJs();
      const isPersistent = directory === 'documents';
      if (!files.has(fileName)) {
        const bytes = isPersistent ? await persistence?.load(fileName) : undefined;
        files.set(fileName, files.get(fileName) ?? { bytes: bytes ?? new Uint8Array() });
      }
      return connect(sqlJs, fileName, isPersistent);
    },

    async rename(fileName, newFileName) {
      const bytes = unloadFile(fileName);
      files.set(newFileName, { bytes });
      files.delete(fileName);
      await persistence?.save(newFileName, bytes);
      await persistence?.save(fileName, new Uint8Array());
    },

    setInterceptor(value) {
      interceptor = value;
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    restart() {
      restartCount++;
      interceptor = undefined;
      for (const fileName of files.keys()) unloadFile(fileName);
    },
    damage(fileName, byteOffset = 0) {
      unloadFile(fileName).fill(0xa5, byteOffset, byteOffset + DAMAGED_BYTE_COUNT);
    },
  };
}

function selectRows(database: Database, sql: string, parameters: readonly SqlValue[]): unknown[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: unknown[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; ROLLBACK');
    return false;
  } catch {
    return true;
  }
}
