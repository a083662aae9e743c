import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseDirectory, SqlDatabaseProvider, SqlValue } from '../../SqlDatabase';

/** The main file is last, so that an interrupted rename leaves no journal beside a new database. */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

function getDirectory(directory: DatabaseDirectory): Directory {
  return new Directory(directory === 'documents' ? Paths.document : Paths.cache, 'SQLite');
}

export function createNativeDatabases(): SqlDatabaseProvider {
  return {
    async open(fileName, directory) {
      // expo-sqlite accepts a file URI and creates the directory. Without `useNewConnection` it
      // would return a cached connection, including any transaction that is still open on it.
      const database = await openDatabaseAsync(
        fileName,
        { useNewConnection: true },
        getDirectory(directory).uri,
      );
      return {
        execute: (sql) => database.execAsync(sql),
        async run(sql, parameters) {
          await database.runAsync(sql, [...parameters]);
        },
        getRows: <TRow>(sql: string, parameters: readonly SqlValue[] = []) =>
          database.getAllAsync<TRow>(sql, [...parameters]),
        close: () => database.closeAsync(),
      };
    },

    async rename(fileName, newFileName) {
      const directory = getDirectory('documents');
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(directory, fileName + suffix);
        if (file.exists) await file.move(new File(directory, newFileName + suffix));
      }
    },
  };
}
