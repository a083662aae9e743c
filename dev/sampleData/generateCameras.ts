import { computeDestination, type Coordinates } from '../../src/domain/geo/coordinates';
import type { PointContent } from '../../src/domain/model/point';
import { createSeededRandom } from './seededRandom';

const CITIES = [
  { name: 'Rotterdam', lat: 51.92, lon: 4.48 },
  { name: 'Utrecht', lat: 52.09, lon: 5.12 },
  { name: 'Liège', lat: 50.63, lon: 5.57 },
  { name: 'Paris', lat: 48.86, lon: 2.35 },
  { name: 'Orléans', lat: 47.9, lon: 1.9 },
  { name: 'Lyon', lat: 45.76, lon: 4.84 },
  { name: 'Köln', lat: 50.94, lon: 6.96 },
  { name: 'München', lat: 48.14, lon: 11.58 },
  { name: 'Zürich', lat: 47.38, lon: 8.54 },
  { name: 'Milano', lat: 45.46, lon: 9.19 },
  { name: 'Madrid', lat: 40.42, lon: -3.7 },
  { name: 'Łódź', lat: 51.76, lon: 19.46 },
] as const;
const SIDES = ['north', 'east', 'south', 'west', 'ring', 'centre'] as const;
const SPEED_LIMITS_KMH = [30, 50, 50, 70, 80, 100, 130, undefined] as const;
const DUPLICATE_RATE = 0.03;
const MAX_CITY_DISTANCE_M = 250_000;

/** Seeded cameras, dense around cities and sparse between them, with 3% near-duplicates. */
export function generateCameras(cameraCount: number, seed = 1): PointContent[] {
  const getRandom = createSeededRandom(seed);
  const selectItem = <TItem>(items: readonly [TItem, ...TItem[]]): TItem =>
    items[Math.floor(getRandom() * items.length)] as TItem;

  const cameras: PointContent[] = [];
  while (cameras.length < cameraCount) {
    const city = selectItem<(typeof CITIES)[number]>(CITIES);
    const original =
      getRandom() < DUPLICATE_RATE ? cameras[Math.floor(getRandom() * cameras.length)] : undefined;
    const distanceM = original ? getRandom() * 8 : 1000 + getRandom() ** 3 * MAX_CITY_DISTANCE_M;
    const position = roundCoordinates(
      computeDestination(original ?? city, getRandom() * 360, distanceM),
    );
    const name =
      original?.name ??
      `N${Math.ceil(getRandom() * 900)} ${city.name} ${selectItem<string>(SIDES)}`;
    cameras.push({
      lat: position.lat,
      lon: position.lon,
      name,
      speedLimitKmh: selectItem<number | undefined>(SPEED_LIMITS_KMH),
    });
  }
  return cameras;
}

function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 };
}
