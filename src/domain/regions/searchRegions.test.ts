import { completeJob } from '../jobs/job';
import { loadRegions } from './region';
import { createRegionIndex, searchRegions, type RegionIndex } from './searchRegions';

let index: RegionIndex;

beforeAll(async () => {
  index = completeJob(createRegionIndex(await loadRegions()));
});

function searchLabels(text: string): string[] {
  return searchRegions(index, text).map(({ name, country }) =>
    country === undefined ? name : `${name}, ${country}`,
  );
}

test.each([
  ['  NETHERLANDS ', 'Netherlands'],
  ['neth', 'Netherlands'],
  ['pays bas', 'Netherlands'],
  ['etats-unis', 'United States of America'],
  ['usa', 'United States of America'],
  ['U.K.', 'United Kingdom'],
  ['Bavaria', 'Bayern, Germany'],
  ['québec', 'Québec, Canada'],
  ['quebec', 'Québec, Canada'],
  ['cote d’or', "Côte-d'Or, France"],
  ['limburg, belgium', 'Limburg, Belgium'],
  ['georgia usa', 'Georgia, United States of America'],
])('"%s" finds %s first', (text, expectedLabel) => {
  expect(searchLabels(text)[0]).toBe(expectedLabel);
});

test('a country precedes a region of the same name', () => {
  const labels = searchLabels('georgia');

  expect(labels[0]).toBe('Georgia');
  expect(labels).toContain('Georgia, United States of America');
});

test('a match at the start of a word precedes a country that matches inside a word', () => {
  const labels = searchLabels('ain');

  expect(labels[0]).toBe('Ain, France');
  expect(labels).toContain('Spain');
});

test("a country's name also lists its regions", () => {
  expect(searchLabels('germany')).toContain('Bayern, Germany');
});

test('blank text lists only the countries', () => {
  const regions = searchRegions(index, ' ');

  expect(regions).toHaveLength(258);
  expect(regions.filter(({ country }) => country !== undefined)).toEqual([]);
});

test.each(['atlantisx', '*'])('"%s" finds nothing', (text) => {
  expect(searchLabels(text)).toEqual([]);
});
