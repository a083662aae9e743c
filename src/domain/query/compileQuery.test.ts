import { buildQueryPoints, QUERY_CATEGORIES, runQuery } from '../../../test/helpers/queryFixtures';
import { completeJob } from '../jobs/job';
import { compileQuery } from './compileQuery';

const POINTS = buildQueryPoints([
  { name: 'Liège ring', lat: 50.6, lon: 5.6, speedLimitKmh: 50 },
  { name: "Côte d'Or", lat: 47.3, lon: 5, categoryId: 'tolls' },
  { name: 'Stoke  and Trent', lat: 53, lon: -2.2, speedLimitKmh: 48.28, categoryId: 'lights' },
  { name: 'Suva (east)', lat: -18.1, lon: 178.4, speedLimitKmh: 80 },
  { name: 'Apia "Beach"', lat: -13.8, lon: -171.8 },
]);
const NEAR_LIEGE = { lat: 50.61, lon: 5.6 };

function findIndexes(query: string): number[] {
  return runQuery(query, POINTS, NEAR_LIEGE).map(({ sequence }) => sequence);
}

test.each([
  ['an empty query matches every point', '  ', [0, 1, 2, 3, 4]],
  ['a name search ignores case and accents', 'LIEGE', [0]],
  ['a name search may contain a keyword', 'stoke and trent', [2]],
  ['a name search ignores extra spaces', ' liege \u00a0 ring ', [0]],
  ['a name search accepts a curly apostrophe', 'd’Or', [1]],
  ['a quoted name search may contain parentheses', '“Suva (east)”', [3]],
  ['keywords and fields ignore case', 'LAT > 50 AND Not Lon < 0', [0]],
  ['spaces around operators are optional', 'lat>50 and(lon<0)', [2]],
  ['and binds tighter than or', 'lat < -15 or lat > 50 and lon < 0', [2, 3]],
  ['not binds tighter than and', 'not lat > 50 and lon > 0', [1, 3]],
  ['parentheses override precedence', '(lat < -15 or lat > 50) and lon < 0', [2]],
  ['a number may have a decimal comma', 'lat = 50,6', [0]],
  ['a number may have a typographic minus', 'lon = −2.2', [2]],
  ['a number may have a degree sign', 'lat ≥ 53°', [2]],
  ['a single word needs no quotes', "name ~ d'or", [1]],
  ['a string may have curly single quotes', 'category = ‘red lights’', [2]],
  ['a string may have French quotes', 'category = « Red lights »', [2]],
  ['a doubled quote is a literal quote', 'name = "Apia ""Beach"""', [4]],
  ['category = compares the whole name', 'category = speed', []],
  ['category ~ compares a part of the name', 'category ~ peage', [1]],
  ['limit is compared in whole km/h', 'limit = 48', [2]],
  ['limit accepts mph', 'limit = 30 mph', [2]],
  ['a unit needs no space', 'limit >= 50km/h', [0, 3]],
  ['a point without a limit is below no limit', 'limit < 60', [0, 2]],
  ['a point without a limit differs from every limit', 'limit != 50', [1, 2, 3, 4]],
  ['dist is in metres', 'dist(gps) > 1100 and dist(gps) < 1120', [0]],
  ['dist accepts a unit', 'dist(GPS) < 0.7 mi', [0]],
  ['bbox includes its edges', 'bbox(47.3,5,50.6,5.6)', [0, 1]],
  ['bbox with west above east crosses the antimeridian', 'bbox(-20, 170, -10, -170)', [3, 4]],
])('%s', (_title, query, expectedIndexes) => {
  expect(findIndexes(query)).toEqual(expectedIndexes);
});

test('dup matches the later point of a pair and not the first', () => {
  const points = buildQueryPoints([{ lat: 52 }, { lat: 52.00004 }, { lat: 53 }]);
  expect(runQuery('dup(10)', points)).toEqual([points[1]]);
});

test('dist without a position fails with "No GPS fix"', () => {
  expect(() => runQuery('lat > 0 or dist(gps) < 5', POINTS)).toThrow(/^No GPS fix$/);
});

test.each(['dist(gps) < 1 and lat > 52', 'not (dist(gps) > 1 or lat <= 52)'])(
  'a matcher without a position ignores the distance in %s',
  (query) => {
    const job = compileQuery(query).createMatcher(POINTS, { categories: QUERY_CATEGORIES });
    const matches = completeJob(job);
    expect(POINTS.filter((point) => matches(point))).toEqual([POINTS[2]]);
  },
);

test('a name search finds a point beyond the first batch', () => {
  const fieldsList = Array.from({ length: 15_000 }, (_, index) => ({ name: `Camera ${index}` }));
  const points = buildQueryPoints(fieldsList);
  expect(runQuery('camera 14321', points)).toEqual([points[14_321]]);
});
