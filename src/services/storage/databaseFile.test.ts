import { createTestStandIns } from '../../../test/helpers/startServices';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { createDatabaseFile } from './databaseFile';

const CREATE_TABLE = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 7';

function runQuery(
  adapters: PlatformAdapters,
  migrations: string[],
  sql = 'SELECT * FROM notes',
): Promise<unknown[]> {
  const file = createDatabaseFile({ fileName: 'notes.db', migrations }, adapters);
  return file.read((database) => database.getRows(sql));
}

test('runs only the migrations that the file lacks', async () => {
  const standIns = createTestStandIns();
  await runQuery(standIns, [CREATE_TABLE]);

  expect(await runQuery(standIns, [CREATE_TABLE, ADD_COLUMN])).toEqual([
    { text: 'first', rank: 7 },
  ]);
});

test('a failed migration leaves the file at its earlier version', async () => {
  const standIns = createTestStandIns();
  await runQuery(standIns, [CREATE_TABLE]);

  await expect(runQuery(standIns, [CREATE_TABLE, ADD_COLUMN, 'INVALID'])).rejects.toThrow('syntax');

  expect(await runQuery(standIns, [CREATE_TABLE])).toEqual([{ text: 'first' }]);
});

test('uses a write-ahead log', async () => {
  expect(await runQuery(createTestStandIns(), [CREATE_TABLE], 'PRAGMA journal_mode')).toEqual([
    { journal_mode: 'wal' },
  ]);
});
