import { readWholeFile, type WholeFile } from '../../../../test/helpers/pointFiles';
import { completeJob } from '../../jobs/job';
import { UNCATEGORISED } from '../../model/category';
import { readPointFile } from '../readPointFile';
import { parseJsonInChunks } from './parseJsonInChunks';

const CATEGORY = { ...UNCATEGORISED, id: 'fixed', name: 'Fixed' };
const POINT = {
  id: 'a',
  lat: 48.1,
  lon: 11.5,
  name: 'Bridge',
  categoryId: 'fixed',
  enabled: true,
  source: 'txt',
  createdAt: 1,
  updatedAt: 2,
};

function formatDocument(fields: object): string {
  return JSON.stringify({ version: 1, categories: [CATEGORY], points: [POINT], ...fields });
}

function readDocument(fields: object): WholeFile {
  return readWholeFile('export.json', formatDocument(fields));
}

test.each([
  [{ lat: '48.1' }, 'Point 2 in this file is invalid: “lat” must be a number from -90 to 90'],
  [{ lon: 181 }, '“lon” must be a number from -180 to 180, not 181'],
  [{ name: undefined }, '“name” is missing'],
  [{ enabled: 1 }, '“enabled” must be true or false, not 1'],
  [{ speedLimitKmh: 5 }, '“speedLimitKmh” must be a number from 10 to 300'],
  [{ listValues: 5 }, '“listValues” must be an object'],
  [{ listValues: { lat: 95 } }, '“lat” must be a number from -90 to 90, not 95'],
  [{ categoryId: 'mobile' }, 'its category “mobile” is not in the file'],
  [{ id: 'a' }, 'the id “a” is used twice'],
])('a point with %j is refused', (fields, message) => {
  expect(() => readDocument({ points: [POINT, { ...POINT, id: 'b', ...fields }] })).toThrow(
    message,
  );
});

test.each([
  [{ radiusM: 10 }, 'Category 2 in this file is invalid: “radiusM” must be a number from 50'],
  [{ strength: 2.5 }, '“strength” must be one of 1, 2, 3, 4, 5'],
  [{ warningTimeS: 5 }, '“warningTimeS” must be 0 or a number from 10 to 40'],
  [{ color: 'red' }, '“color” must be a colour'],
  [{ id: 'fixed' }, 'the id “fixed” is used twice'],
  [{ name: 'FIXED' }, 'the name “fixed” is used twice'],
  [{ id: UNCATEGORISED.id }, 'is reserved for “Uncategorised”'],
])('a category with %j is refused', (fields, message) => {
  const category = { ...CATEGORY, id: 'mobile', name: 'Mobile', ...fields };

  expect(() => readDocument({ categories: [CATEGORY, category] })).toThrow(message);
});

test('a newer version asks for an update', () => {
  expect(() => readDocument({ version: 2 })).toThrow(/newer Roadcue \(file version 2\)/);
});

test('other JSON is refused', () => {
  expect(() => readWholeFile('a.geojson', '{"type":"FeatureCollection"}')).toThrow(
    /is not a Roadcue export/,
  );
});

test('absent category settings take their defaults', () => {
  const { library } = readDocument({ categories: [{ id: 'fixed', name: 'Fixed' }] });

  expect(library?.categories).toEqual([CATEGORY]);
});

test('unknown fields do not reach the library', () => {
  const { library } = readDocument({ points: [{ ...POINT, sequence: 9, owner: 'x' }] });

  expect(library?.points).toEqual([{ ...POINT, sequence: 0 }]);
});

test('no point is delivered when the last one is invalid', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({ ...POINT, id: String(index) }));
  const bytes = Buffer.from(formatDocument({ points: [...points, {}] }));
  const onPoints = jest.fn();

  expect(() => completeJob(readPointFile({ name: 'a.json', bytes }, {}, onPoints))).toThrow(
    /5,001/,
  );
  expect(onPoints).not.toHaveBeenCalled();
});

describe('parsing in chunks equals JSON.parse', () => {
  const points = Array.from({ length: 9000 }, (_, index) => ({
    index,
    note: '},{"points":[',
    nested: [{}, {}],
  }));

  test.each([
    ['on one line', JSON.stringify({ version: 1, points })],
    ['indented, with keys after the points', JSON.stringify({ points, list: points }, null, 2)],
    ['with a nested "points" key first', JSON.stringify({ meta: { points: [1] }, points })],
  ])('%s', (_layout, text) => {
    expect(JSON.stringify(completeJob(parseJsonInChunks(text)))).toBe(
      JSON.stringify(JSON.parse(text)),
    );
  });
});
