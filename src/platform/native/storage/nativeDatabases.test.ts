import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createNativeDatabases } from './nativeDatabases';

const mockFileUris = new Set<string>();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    readonly uri: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists(): boolean {
      return mockFileUris.has(this.uri);
    }
    move(destination: Entry): Promise<void> {
      if (!mockFileUris.delete(this.uri)) return Promise.reject(new Error(`No file: ${this.uri}`));
      mockFileUris.add(destination.uri);
      return Promise.resolve();
    }
  }
  const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };
  return { Directory: Entry, File: Entry, Paths };
});

const connection = {
  execAsync: jest.fn(),
  runAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
} satisfies Partial<SQLiteDatabase>;

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as unknown as SQLiteDatabase);
});

test.each(['documents', 'cache'] as const)('opens its own connection in %s', async (directory) => {
  await createNativeDatabases().open('a.db', directory);

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'a.db',
    { useNewConnection: true },
    `file:///${directory}/SQLite`,
  );
});

test('binds a single blob as one parameter', async () => {
  const database = await createNativeDatabases().open('a.db', 'cache');
  const blob = new Uint8Array([1, 2]);

  await database.run('INSERT INTO t VALUES (?)', [blob]);

  expect(connection.runAsync).toHaveBeenCalledWith('INSERT INTO t VALUES (?)', [blob]);
});

test('returns the rows of a query', async () => {
  connection.getAllAsync.mockResolvedValue([{ id: 7 }]);
  const database = await createNativeDatabases().open('a.db', 'documents');

  expect(await database.getRows('SELECT id FROM t WHERE id > ?', [3])).toEqual([{ id: 7 }]);
  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT id FROM t WHERE id > ?', [3]);
});

test("passes SQLite's error message on, because storage classifies failures by it", async () => {
  connection.execAsync.mockRejectedValue(new Error('Error code 26: file is not a database'));
  const database = await createNativeDatabases().open('a.db', 'documents');

  await expect(database.execute('BEGIN')).rejects.toThrow('file is not a database');
});

test('closes the connection', async () => {
  await (await createNativeDatabases().open('a.db', 'documents')).close();

  expect(connection.closeAsync).toHaveBeenCalledTimes(1);
});

test('renames a database together with the journal files that exist', async () => {
  mockFileUris.add('file:///documents/SQLite/a.db').add('file:///documents/SQLite/a.db-wal');

  await createNativeDatabases().rename('a.db', 'b.db');

  expect(mockFileUris).toEqual(
    new Set(['file:///documents/SQLite/b.db', 'file:///documents/SQLite/b.db-wal']),
  );
});
