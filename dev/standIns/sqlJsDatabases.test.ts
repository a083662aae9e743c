import initSqlJs from 'sql.js';
import type { SqlDatabase } from '../../src/platform/SqlDatabase';
import { createSqlJsDatabases } from './sqlJsDatabases';

/** Each call stands for a new page load on the same browser storage. */
function openDatabase(savedFiles: Map<string, Uint8Array>): Promise<SqlDatabase> {
  return createSqlJsDatabases(() => initSqlJs(), {
    load: (fileName) => Promise.resolve(savedFiles.get(fileName)),
    save(fileName, bytes) {
      savedFiles.set(fileName, bytes);
      return Promise.resolve();
    },
  }).open('a.db', 'documents');
}

test('a reload finds the committed rows and none of an open transaction', async () => {
  const savedFiles = new Map<string, Uint8Array>();
  const database = await openDatabase(savedFiles);
  await database.execute('PRAGMA journal_mode = WAL; CREATE TABLE t (id INTEGER)');
  for (const sql of ['BEGIN', 'INSERT INTO t VALUES (1)', 'COMMIT']) await database.execute(sql);
  for (const sql of ['BEGIN', 'INSERT INTO t VALUES (2)']) await database.execute(sql);

  const reloadedDatabase = await openDatabase(savedFiles);

  expect(await reloadedDatabase.getRows('SELECT id FROM t')).toEqual([{ id: 1 }]);
});
