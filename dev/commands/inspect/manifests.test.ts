import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PointContent } from '../../../src/domain/model/point';
import { UserFacingError } from '../../../src/domain/model/UserFacingError';
import { describeWithReferenceData, getReferencePath } from '../../../test/helpers/referenceData';
import { inspectFile } from './inspectFile';
import { parseInspectArguments } from './parseInspectArguments';

const IMPORT_CASES_DIRECTORY = path.join(__dirname, '../../../test/fixtures/import-cases');
/** `toBeCloseTo` with these digits allows 5e-7 and 5e-6. The manifests round sums to 1e-6. */
const COORDINATE_DIGITS = 6;
const SUM_DIGITS = 5;

interface ExpectedPoint {
  readonly lat: number;
  readonly lon: number;
  readonly name: string | null;
}

interface ManifestEntry {
  readonly path: string;
  readonly options: readonly string[];
  readonly expected:
    | { readonly is_malformed: true }
    | {
        readonly point_count: number;
        readonly first: ExpectedPoint | null;
        readonly last: ExpectedPoint | null;
        readonly coordinate_sums: { readonly lat: number; readonly lon: number };
      };
}

function readManifest(directory: string): ManifestEntry[] {
  return JSON.parse(readFileSync(path.join(directory, 'manifest.json'), 'utf8')) as ManifestEntry[];
}

function runInspect(filePath: string, options: readonly string[] = []): Promise<string> {
  const file = { name: path.basename(filePath), bytes: readFileSync(filePath) };
  return inspectFile(file, parseInspectArguments([filePath, ...options]));
}

function parsePoints(output: string): PointContent[] {
  return (JSON.parse(output) as { points: PointContent[] }).points;
}

function matchPoint(point: ExpectedPoint | null): unknown {
  if (!point) return undefined;
  return expect.objectContaining({
    lat: expect.closeTo(point.lat, COORDINATE_DIGITS) as unknown,
    lon: expect.closeTo(point.lon, COORDINATE_DIGITS) as unknown,
    name: point.name ?? (expect.stringMatching(/\S/) as unknown),
  });
}

async function checkEntry(directory: string, entry: ManifestEntry): Promise<void> {
  const { expected } = entry;
  const output = runInspect(path.join(directory, entry.path), entry.options);
  if ('is_malformed' in expected) return expect(output).rejects.toThrow(UserFacingError);

  const points = parsePoints(await output);
  const sumValues = (key: 'lat' | 'lon'): number =>
    points.reduce((sum, point) => sum + point[key], 0);
  expect({
    path: entry.path,
    pointCount: points.length,
    first: points[0],
    last: points[points.length - 1],
    sums: [sumValues('lat'), sumValues('lon')],
  }).toEqual({
    path: entry.path,
    pointCount: expected.point_count,
    first: matchPoint(expected.first),
    last: matchPoint(expected.last),
    sums: [
      expect.closeTo(expected.coordinate_sums.lat, SUM_DIGITS),
      expect.closeTo(expected.coordinate_sums.lon, SUM_DIGITS),
    ],
  });
}

test.each(readManifest(IMPORT_CASES_DIRECTORY))('$path gives its expected result', (entry) =>
  checkEntry(IMPORT_CASES_DIRECTORY, entry),
);

describeWithReferenceData('real point files', () => {
  const directory = getReferencePath('poi-files');

  test('every file gives the result in the manifest', async () => {
    const entries = readManifest(directory);

    expect(entries.length).toBeGreaterThan(40);
    for (const entry of entries) await checkEntry(directory, entry);
  });

  test('the British iGO list has its directions, and limits converted from mph', async () => {
    const points = parsePoints(await runInspect(path.join(directory, 'txt/igo_uk.txt')));

    expect(points[0]).toMatchObject({ speedLimitKmh: 112.65, directionDeg: 315 });
    expect(points[1]).toMatchObject({ speedLimitKmh: 96.56, isBidirectional: true });
    expect(points.filter((point) => point.speedLimitKmh !== undefined)).toHaveLength(1948);
    expect(points.filter((point) => point.directionDeg !== undefined)).toHaveLength(3891);
  });

  test('the European Garmin list has the limit of every "@" name, in km/h', async () => {
    const filePath = path.join(directory, 'csv/gatso_europe_all_garmin.csv');

    const points = parsePoints(await runInspect(filePath));

    const expectedLimits = points.map(({ name }) => Number(name.split('@')[1]) || undefined);
    expect(points.map((point) => point.speedLimitKmh)).toEqual(expectedLimits);
  });

  test.each([
    ['txt/igo_uk.txt', 'native'],
    ['txt/igo_uk.txt', 'kml'],
    ['csv/gatso_europe_all_garmin.csv', 'native'],
    ['kml/phoenix_cameras.kml', 'kml'],
  ])('%s survives a %s round trip', async (relativePath, exportFormat) => {
    const filePath = path.join(directory, relativePath);
    const exportedText = await runInspect(filePath, ['--export', exportFormat]);

    const exportedFile = { name: 'export', bytes: Buffer.from(exportedText) };
    const output = await inspectFile(exportedFile, parseInspectArguments(['export']));

    expect(parsePoints(output)).toEqual(parsePoints(await runInspect(filePath)));
  });

  test('a list in projected metres says so', async () => {
    const output = await runInspect(path.join(directory, 'txt/catalonia_utm_fixed_width.txt'));

    expect(output).toContain('projected metres');
  });
});
