import { computeLongitudeSpanDeg, isInBounds, type Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import type { Units } from '../model/settings';
import type { Region } from '../regions/region';

const MAX_SAMPLE_SIZE = 400;
/** The share of a list that a country's box must hold for the list to be in that country. */
const SINGLE_COUNTRY_SHARE = 0.95;
const LEADING_COUNTRY_SHARE = 0.08;
const MAX_LEADING_COUNTRY_COUNT = 3;

/** Where road signs are in mph, by region name. `nativeDeviceInfo.ts` has the same list by code. */
const MPH_COUNTRY_NAMES: ReadonlySet<string> = new Set([
  'American Samoa',
  'Anguilla',
  'Antigua and Barbuda',
  'Belize',
  'British Virgin Islands',
  'Cayman Islands',
  'Dominica',
  'Falkland Islands',
  'Grenada',
  'Guam',
  'Guernsey',
  'Isle of Man',
  'Jersey',
  'Liberia',
  'Montserrat',
  'Northern Mariana Islands',
  'Puerto Rico',
  'Saint Helena',
  'Saint Kitts and Nevis',
  'Saint Lucia',
  'Saint Vincent and the Grenadines',
  'The Bahamas',
  'Turks and Caicos Islands',
  'United Kingdom',
  'United States of America',
  'United States Virgin Islands',
]);

export interface ListLocation {
  /** The one country that holds nearly all points, else the leading ones. Empty when at sea. */
  readonly countryNames: readonly string[];
  /** The presumed unit of the list's speed limits: `imperial` is mph. */
  readonly speedUnits: Units;
}

/**
 * Names the countries that a list is in. Boxes overlap along borders (Belfast is in Ireland's box,
 * Toronto in that of the United States); `userUnits` decides the unit where both would fit.
 */
export function locateList(
  points: readonly Coordinates[],
  regions: readonly Region[],
  userUnits?: Units,
): ListLocation {
  const sample = samplePoints(points);
  if (sample.length === 0) return { countryNames: [], speedUnits: userUnits ?? 'metric' };
  const countries = regions
    .filter((region) => region.country === undefined)
    .sort((first, second) => computeAreaDeg2(first) - computeAreaDeg2(second));

  const enclosingCountries = countries.filter((country) =>
    containsNearlyAllPoints(country, sample),
  );
  const country =
    enclosingCountries.find(({ name }) => getSignUnits(name) === userUnits) ??
    enclosingCountries[0];
  if (country) return { countryNames: [country.name], speedUnits: getSignUnits(country.name) };

  const countryNames = findLeadingCountryNames(sample, countries);
  const isImperial =
    countryNames.length > 0 && countryNames.every((name) => MPH_COUNTRY_NAMES.has(name));
  return { countryNames, speedUnits: isImperial ? 'imperial' : 'metric' };
}

function getSignUnits(countryName: string): Units {
  return MPH_COUNTRY_NAMES.has(countryName) ? 'imperial' : 'metric';
}

function samplePoints(points: readonly Coordinates[]): Coordinates[] {
  const stride = Math.ceil(points.length / MAX_SAMPLE_SIZE);
  const sample: Coordinates[] = [];
  for (let index = 0; index < points.length; index += stride) {
    const point = points[index];
    if (point) sample.push(point);
  }
  return sample;
}

function computeAreaDeg2(bounds: Bounds): number {
  return (bounds.n - bounds.s) * computeLongitudeSpanDeg(bounds);
}

function containsNearlyAllPoints(bounds: Bounds, sample: readonly Coordinates[]): boolean {
  let allowedMissCount = sample.length * (1 - SINGLE_COUNTRY_SHARE);
  return sample.every((point) => isInBounds(point, bounds) || --allowedMissCount >= 0);
}

/** Counts each point for the smallest box that holds it. `countries` is sorted by area. */
function findLeadingCountryNames(
  sample: readonly Coordinates[],
  countries: readonly Region[],
): string[] {
  const countByName = new Map<string, number>();
  for (const point of sample) {
    const name = countries.find((country) => isInBounds(point, country))?.name;
    if (name !== undefined) countByName.set(name, (countByName.get(name) ?? 0) + 1);
  }
  return Array.from(countByName)
    .filter(([, count]) => count >= sample.length * LEADING_COUNTRY_SHARE)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_LEADING_COUNTRY_COUNT)
    .map(([name]) => name);
}
