import { strToU8, zipSync, type Zippable } from 'fflate';
import { encodeOv2 } from '../../../dev/sampleData/encodeBinaryFiles';
import { getNames, readWholeFile, type WholeFile } from '../../../test/helpers/pointFiles';
import { MAX_FILE_SIZE_BYTES } from './limits';
import { readPointFile } from './readPointFile';

const ROW = strToU8('11.5,48.1,Bridge');
const DIRECTORY_SIZE_FIELD_OFFSET = 24;

function readMembers(members: Zippable): WholeFile {
  return readWholeFile('lists.zip', zipSync(members));
}

/** One member of 20 MB of zeros, whose directory entry states `statedSize`. */
function createMisstatedArchive(statedSize: number): Uint8Array {
  const bytes = Buffer.from(zipSync({ 'list.csv': new Uint8Array(20_000_000) }));
  bytes.writeUInt32LE(statedSize, bytes.lastIndexOf('PK\x01\x02') + DIRECTORY_SIZE_FIELD_OFFSET);
  return bytes;
}

test('members of different formats are read in archive order', () => {
  const file = readMembers({
    'z.ov2': encodeOv2([{ lon: 1, lat: 2, name: 'Gate' }]),
    'lists/A.CSV': [ROW, { level: 0 }],
  });

  expect(getNames(file)).toEqual(['Gate', 'Bridge']);
});

test('hidden files, empty files and files of other types are ignored', () => {
  const file = readMembers({
    '.hidden.csv': ROW,
    '__MACOSX/list.csv': ROW,
    'icon.bmp': ROW,
    'empty.csv': new Uint8Array(),
    'list.csv': ROW,
  });

  expect([file.pointCount, file.skippedCount]).toEqual([1, 0]);
});

test('the table is that of the list, not of a readme before it', () => {
  const { table } = readMembers({ 'readme.txt': strToU8('Drive safely'), 'list.csv': ROW });

  expect(table?.sampleCells).toEqual(['11.5', '48.1', 'Bridge']);
});

test('a skipped row names its member', () => {
  expect(readMembers({ 'list.csv': strToU8('11.5,95,North') }).skippedRows).toEqual([
    { row: 1, reason: 'latitude out of range', member: 'list.csv' },
  ]);
});

test('an archive inside the archive is reported as skipped', () => {
  expect(readMembers({ 'inner.kmz': zipSync({ 'list.csv': ROW }) }).skippedRows).toEqual([
    { row: 1, reason: 'archive inside an archive', member: 'inner.kmz' },
  ]);
});

test('a malformed member fails the file and is named', () => {
  expect(() => readMembers({ 'a.csv': ROW, 'b.gpx': strToU8('<gpx>') })).toThrow(/^b\.gpx: .*cut/);
});

test('a spreadsheet is answered with the advice to save it as CSV', () => {
  const bytes = zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') });

  expect(readWholeFile('list.xlsx', bytes).emptyReason).toMatch(/save it as CSV/);
});

test('more than 1,000 members are refused', () => {
  const members = Array.from({ length: 1001 }, (_, index) => [`${index}.csv`, ROW] as const);

  expect(() => readMembers(Object.fromEntries(members))).toThrow(/limit of 1,000 files/);
});

test('an archive that expands to more than 128 MB is refused in the first step', () => {
  const halfLimitBytes = new Uint8Array(MAX_FILE_SIZE_BYTES / 2);
  const bytes = zipSync(
    { 'a.csv': halfLimitBytes, 'b.csv': halfLimitBytes, 'c.csv': ROW },
    { level: 1 },
  );
  const file = { name: 'oversized.zip', bytes };

  expect(() => readPointFile(file, {}, jest.fn()).next()).toThrow(/limit of 128 MB/);
});

test('an archive that expands past the size it states is refused in the first step', () => {
  const file = { name: 'oversized.zip', bytes: createMisstatedArchive(1000) };

  expect(() => readPointFile(file, {}, jest.fn()).next()).toThrow(/cannot be unpacked/);
});

test('a member that is shorter than the size it states is refused', () => {
  const bytes = createMisstatedArchive(20_000_001);

  expect(() => readWholeFile('short.zip', bytes)).toThrow(/cannot be unpacked/);
});
