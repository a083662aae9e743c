import * as fc from 'fast-check';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { completeJob } from '../jobs/job';
import { sortByDistance } from './sortByDistance';
import { getNameSortKey, sortByName } from './sortByName';

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

function sortWithBuiltIn<TItem>(items: TItem[], getKey: (item: TItem) => string | number): TItem[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

function expectDistanceOrder(items: Coordinates[], origin: Coordinates): void {
  const getDistanceCm = (item: Coordinates): number =>
    Math.floor(computeDistanceM(origin, item) * 100);
  expect(completeJob(sortByDistance(items, origin))).toEqual(sortWithBuiltIn(items, getDistanceCm));
}

function expectNameOrder(items: { name: string }[]): void {
  const expectedItems = sortWithBuiltIn(items, ({ name }) => getNameSortKey(name));
  expect(completeJob(sortByName(items))).toEqual(expectedItems);
}

function sortNames(names: readonly string[]): string[] {
  return completeJob(sortByName(names.map((name) => ({ name })))).map(({ name }) => name);
}

test('the distance sort agrees with the stable built-in sort', async () => {
  await fc.assert(
    fc.property(fc.array(coordinates, { size: 'medium' }), coordinates, expectDistanceOrder),
  );
});

test('the name sort agrees with the stable built-in sort', async () => {
  const name = fc.string({
    unit: fc.constantFrom('a', 'A', 'é', 'e', '0', '1', ' ', 'Ж'),
    maxLength: 4,
  });
  await fc.assert(
    fc.property(fc.array(fc.record({ name, id: fc.nat() }), { size: 'medium' }), expectNameOrder),
  );
});

test('the distance sort is right across batches', () => {
  expectDistanceOrder(generateCameras(20_001), { lat: 52, lon: 4 });
});

test('the name sort is right across batches', () => {
  expectNameOrder(generateCameras(25_001));
});

test('names sort without regard to case and accents', () => {
  expect(sortNames(['Zeist', 'évry', 'Fès', 'delft'])).toEqual(['delft', 'évry', 'Fès', 'Zeist']);
});

test('numbers in names sort by value', () => {
  expect(sortNames(['A13', 'A100', 'A2 km 10', 'A2 km 9'])).toEqual([
    'A2 km 9',
    'A2 km 10',
    'A13',
    'A100',
  ]);
});
