import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { SqlDatabase } from '../../platform/SqlDatabase';
import { ignoreError } from '../ignoreError';
import type { DatabaseSchema } from './schema';
import { NewerSchemaError } from './storageErrors';

/** The size limit truncates the log after a large import, so that backups do not hold it twice. */
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 1048576`;

type DatabaseTask<TResult> = (database: SqlDatabase) => Promise<TResult>;

/** One database on one connection, opened and migrated on demand. Calls must not overlap. */
export interface DatabaseFile {
  read<TResult>(task: DatabaseTask<TResult>): Promise<TResult>;
  /** Runs `task` in one transaction. */
  write(task: DatabaseTask<void>): Promise<void>;
  /** Keeps the file under another name. The next task finds an empty database. */
  quarantine(): Promise<void>;
}

export function createDatabaseFile(
  schema: DatabaseSchema,
  { clock, databases }: Pick<PlatformAdapters, 'clock' | 'databases'>,
): DatabaseFile {
  let connection: SqlDatabase | undefined;

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = undefined;
    // The error that caused the close is the one to report.
    await closingConnection?.close().catch(ignoreError);
  }

  async function runTask<TResult>(task: DatabaseTask<TResult>): Promise<TResult> {
    try {
      if (!connection) {
        connection = await databases.open(schema.fileName, 'documents');
        await prepareDatabase(connection, schema);
      }
      return await task(connection);
    } catch (error) {
      // Closing rolls back an open transaction, even where a ROLLBACK statement would fail.
      await closeConnection();
      throw error;
    }
  }

  return {
    read: runTask,
    write: (task) => runTask((database) => runTransaction(database, task)),
    async quarantine() {
      await closeConnection();
      await databases.rename(schema.fileName, `damaged-${clock.now()}-${schema.fileName}`);
    },
  };
}

async function runTransaction(database: SqlDatabase, task: DatabaseTask<void>): Promise<void> {
  await database.execute('BEGIN IMMEDIATE');
  await task(database);
  await database.execute('COMMIT');
}

/** Checks the version before any statement that writes, then runs the missing migrations. */
async function prepareDatabase(
  database: SqlDatabase,
  { fileName, migrations }: DatabaseSchema,
): Promise<void> {
  const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `Schema is too new: fileName=${fileName}, version=${version}, supportedVersion=${migrations.length}`,
    );
  }
  await database.execute(CONNECTION_PRAGMAS);
  if (version === migrations.length) return;
  await runTransaction(database, async () => {
    for (const migration of migrations.slice(version)) await database.execute(migration);
    await database.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
