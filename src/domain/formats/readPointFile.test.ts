import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { encodeBinaryRupi, encodeOv2 } from '../../../dev/sampleData/encodeBinaryFiles';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { readWholeFile } from '../../../test/helpers/pointFiles';
import { completeJob } from '../jobs/job';
import { UNCATEGORISED } from '../model/category';
import { MAX_NAME_LENGTH, type Point } from '../model/point';
import { UserFacingError } from '../model/UserFacingError';
import { FORMAT_CHOICES } from './fileFormats';
import { MAX_FILE_SIZE_BYTES } from './limits';
import { readPointFile } from './readPointFile';
import type { ParsedPoint, ReadOptions } from './types';
import { writeKml } from './writeKml';
import { writeNativeFile } from './writeNativeFile';

const POINTS = generateCameras(4).map((camera, sequence): Point => ({
  ...camera,
  id: `point-${sequence}`,
  sequence,
  categoryId: UNCATEGORISED.id,
  enabled: true,
  source: 'txt',
  createdAt: 1,
  updatedAt: 1,
}));
const ROWS = POINTS.map(({ lon, lat, name }) => `${lon}, ${lat}, "${name}", 50\r\n`);
const WAYPOINTS = POINTS.map(
  ({ lon, lat, name }) => `<wpt lat="${lat}" lon="${lon}"><name><![CDATA[${name}]]></name></wpt>`,
);
const KML = Buffer.from(completeJob(writeKml(POINTS, [UNCATEGORISED])).join(''));

const SAMPLES = [
  { format: 'txt', name: 'a.csv', bytes: Buffer.from(`lon,lat,name,limit\r\n${ROWS.join('')}`) },
  {
    format: 'gpx',
    name: 'a.gpx',
    bytes: Buffer.from(`<gpx><!-- a -->${WAYPOINTS.join('')}</gpx>`),
  },
  { format: 'kml', name: 'a.kml', bytes: KML },
  { format: 'ov2', name: 'a.ov2', bytes: encodeOv2(POINTS) },
  { format: 'rupi', name: 'a.rupi', bytes: encodeBinaryRupi(POINTS) },
  { format: 'zip', name: 'a.kmz', bytes: zipSync({ 'doc.kml': KML }) },
  {
    format: 'native',
    name: 'a.json',
    bytes: Buffer.from(
      completeJob(writeNativeFile(POINTS, [UNCATEGORISED]))
        .join('')
        .trim(),
    ),
  },
];

function isValidPoint({ lat, lon, name }: ParsedPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && name.length <= MAX_NAME_LENGTH;
}

/** True for valid points, for no points with a reason, and for an error written for users. */
function hasClearOutcome(name: string, bytes: Uint8Array, options?: ReadOptions): boolean {
  try {
    const { points, emptyReason } = readWholeFile(name, bytes, options);
    return points.length > 0 ? points.every(isValidPoint) : emptyReason !== undefined;
  } catch (error) {
    if (error instanceof UserFacingError) return true;
    throw error;
  }
}

describe.each(SAMPLES)('$format', ({ format, name, bytes }) => {
  // Delimited text has no signature that could overrule the extension of another format.
  const fileNames =
    format === 'txt'
      ? ['download', 'list.CSV', 'list.txt']
      : ['download', 'wrong.GPX', 'wrong.ov2', 'wrong.txt'];

  test.each(fileNames)('the format is detected under the name "%s"', (fileName) => {
    expect(readWholeFile(fileName, bytes)).toMatchObject({ format, pointCount: POINTS.length });
  });

  test('every truncation has a clear outcome', () => {
    const lengths = Array.from(bytes.keys());

    expect(lengths.filter((length) => !hasClearOutcome(name, bytes.subarray(0, length)))).toEqual(
      [],
    );
  });

  test('mutated bytes have a clear outcome', async () => {
    const mutation = fc.record({
      offset: fc.nat(bytes.length - 1),
      deleteCount: fc.nat(2),
      insertion: fc.array(fc.oneof(fc.nat(255), fc.constantFrom(...bytes)), { maxLength: 2 }),
    });
    const property = fc.property(
      fc.array(mutation, { minLength: 1, maxLength: 4 }),
      (mutations) => {
        const values = Array.from(bytes);
        for (const { offset, deleteCount, insertion } of mutations) {
          values.splice(offset, deleteCount, ...insertion);
        }
        expect(hasClearOutcome(name, Uint8Array.from(values))).toBe(true);
      },
    );
    await fc.assert(property, { numRuns: 500 });
  });

  test.each(FORMAT_CHOICES)('reading it as $value has a clear outcome', ({ value }) => {
    expect(hasClearOutcome(name, bytes, { format: value })).toBe(true);
  });
});

test.each(SAMPLES.filter(({ format }) => format !== 'txt'))(
  'a $format file that lacks its last two bytes is refused',
  ({ name, bytes }) => {
    expect(() => readWholeFile(name, bytes.subarray(0, -2))).toThrow(/cut off/);
  },
);

test('a web page that was saved in place of a list is named as such', () => {
  expect(() => readWholeFile('list.csv', '<!DOCTYPE html>\n<html></html>')).toThrow(/web page/);
});

test('an empty file is refused', () => {
  expect(() => readWholeFile('list.csv', '')).toThrow(/empty/);
});

test('a file over 128 MB is refused in the first step', () => {
  const file = { name: 'list.csv', bytes: new Uint8Array(MAX_FILE_SIZE_BYTES + 1) };

  expect(() => readPointFile(file, {}, jest.fn()).next()).toThrow(/limit of 128 MB/);
});

describe('a file of 1,000,000 rows', () => {
  const batchSizes: number[] = [];
  let progressValues: number[];

  beforeAll(() => {
    const bytes = Buffer.from('11.57549,48.13743,"Bridge"\n'.repeat(1_000_000));
    const job = readPointFile({ name: 'a.csv', bytes }, {}, ({ length }) =>
      batchSizes.push(length),
    );
    progressValues = Array.from(job);
  });

  test('arrives whole, in small batches', () => {
    expect(batchSizes.reduce((sum, size) => sum + size)).toBe(1_000_000);
    expect(Math.max(...batchSizes)).toBeLessThan(1000);
  });

  test('reports progress that never decreases', () => {
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
  });
});

test('text without line breaks is refused at the row limit', () => {
  expect(() => readWholeFile('list.csv', '1,'.repeat(600_000))).toThrow(/1,000,000 characters/);
});
