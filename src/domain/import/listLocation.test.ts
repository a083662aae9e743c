import type { Coordinates } from '../geo/coordinates';
import type { Units } from '../model/settings';
import { loadRegions } from '../regions/region';
import { locateList, type ListLocation } from './listLocation';

const PARIS = { lat: 48.86, lon: 2.35 };
const MARSEILLE = { lat: 43.3, lon: 5.37 };
const BERLIN = { lat: 52.52, lon: 13.4 };
const LONDON = { lat: 51.51, lon: -0.13 };
const BELFAST = { lat: 54.6, lon: -5.99 };
const TORONTO = { lat: 43.65, lon: -79.38 };

async function locatePoints(
  points: readonly Coordinates[],
  userUnits?: Units,
): Promise<ListLocation> {
  return locateList(points, await loadRegions(), userUnits);
}

function repeatPosition(position: Coordinates, count: number): Coordinates[] {
  return new Array<Coordinates>(count).fill(position);
}

test('names the country that holds nearly all points, despite an outlier', async () => {
  const points = [...repeatPosition(PARIS, 50), ...repeatPosition(MARSEILLE, 49), TORONTO];

  expect(await locatePoints(points)).toEqual({ countryNames: ['France'], speedUnits: 'metric' });
});

test('names the leading countries of an international list, largest first', async () => {
  const { countryNames } = await locatePoints([
    ...repeatPosition(BERLIN, 30),
    ...repeatPosition(PARIS, 70),
  ]);

  expect(countryNames).toEqual(['France', 'Germany']);
});

test('names no country for a list at sea', async () => {
  expect((await locatePoints([{ lat: 30, lon: -45 }])).countryNames).toEqual([]);
});

test('presets mph for a British list, whatever the units of the user', async () => {
  expect((await locatePoints([LONDON], 'metric')).speedUnits).toBe('imperial');
});

test('presets mph for a Liberian list, as for a phone in that region', async () => {
  expect((await locatePoints([{ lat: 6.3, lon: -10.8 }], 'imperial')).speedUnits).toBe('imperial');
});

test('presets km/h for a French list, whatever the units of the user', async () => {
  expect((await locatePoints([PARIS], 'imperial')).speedUnits).toBe('metric');
});

test('presets km/h for an international list that includes Britain', async () => {
  expect((await locatePoints([LONDON, LONDON, BERLIN])).speedUnits).toBe('metric');
});

test.each([
  [BELFAST, 'imperial', 'United Kingdom'],
  [TORONTO, 'metric', 'Canada'],
] as const)(
  'the units of the user decide between overlapping boxes: %j',
  async (city, units, name) => {
    expect(await locatePoints([city], units)).toEqual({ countryNames: [name], speedUnits: units });
  },
);
