import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspectFile } from './inspectFile';
import { parseInspectArguments } from './parseInspectArguments';

const ROWS = '151.2|-33.9|Sydney @60\n11.5|48.1|Munich @50\n11.6|95|Nowhere\n';

interface Report {
  readonly points: readonly { readonly name: string; readonly speedLimitKmh?: number }[];
  readonly overLimitCount: number;
}

function inspectText(text: string, ...args: string[]): Promise<string> {
  const file = { name: 'list.txt', bytes: Buffer.from(text) };
  return inspectFile(file, parseInspectArguments([file.name, ...args]));
}

async function createReport(text: string, ...args: string[]): Promise<Report> {
  return JSON.parse(await inspectText(text, ...args)) as Report;
}

function runProcess(text: string, ...args: string[]): SpawnSyncReturns<string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'roadcue-inspect-'));
  const filePath = path.join(directory, 'list.txt');
  writeFileSync(filePath, text);
  const nodeArgs = ['--import', 'tsx', path.join(__dirname, '../inspect.ts'), filePath, ...args];
  const result = spawnSync(process.execPath, nodeArgs, { encoding: 'utf8', maxBuffer: 1e8 });
  rmSync(directory, { recursive: true });
  return result;
}

test('the report has the points without ids or timestamps, and the skipped rows', async () => {
  expect(await createReport(ROWS)).toEqual({
    format: 'txt',
    points: [
      { lat: -33.9, lon: 151.2, name: 'Sydney @60', speedLimitKmh: 60 },
      { lat: 48.1, lon: 11.5, name: 'Munich @50', speedLimitKmh: 50 },
    ],
    skipped: [{ row: 3, reason: 'latitude out of range' }],
    skippedCount: 1,
    overLimitCount: 0,
  });
});

test('limits without a unit in a British list are converted from mph', async () => {
  const { points } = await createReport('-1.9|52.5|Birmingham @30');

  expect(points[0]?.speedLimitKmh).toBe(48.28);
});

test('--query filters by the distance from a --fix that starts with a minus sign', async () => {
  const { points } = await createReport(ROWS, '--fix', '-33.9,151.2', '--query', 'dist(gps) < 99');

  expect(points.map(({ name }) => name)).toEqual(['Sydney @60']);
});

test.each(['kml', 'native'])('--export %s prints the query result as a file', async (format) => {
  const exportedText = await inspectText(ROWS, '--query', 'lat > 0', '--export', format);

  expect(await createReport(exportedText)).toMatchObject({
    format,
    points: [{ name: 'Munich @50' }],
  });
});

test('1,000,000 rows are truncated to the limit of the full tier', async () => {
  const { points, overLimitCount } = await createReport('11.5|48.1|Bridge\n'.repeat(1_000_000));

  expect([points.length, overLimitCount]).toEqual([100_000, 900_000]);
});

test.each([
  ['--format', 'shp'],
  ['--columns', '1,1'],
  ['--fix', '95,10'],
  ['--export', 'gpx'],
])('%s %s is refused by name', (flag, value) => {
  expect(() => parseInspectArguments(['list.txt', flag, value])).toThrow(`${flag} must be`);
});

test('the process writes all of a long report to a pipe', () => {
  const { status, stdout } = runProcess('11.5|48.1|Bridge\n'.repeat(50_000));

  expect([status, (JSON.parse(stdout) as Report).points.length]).toEqual([0, 50_000]);
});

test('the process exits with 1 and prints the position of a query fault to standard error', () => {
  const { status, stdout, stderr } = runProcess(ROWS, '--query', 'lat >');

  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/position 6/i);
});
