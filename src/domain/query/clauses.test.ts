import { buildQueryPoints, runQuery } from '../../../test/helpers/queryFixtures';
import { formatBoundsClause, joinClause } from './clauses';

const CLAUSE = formatBoundsClause({ s: 50, w: 3, n: 54, e: 7.5 });

test.each([
  ['an empty query', ' ', 'bbox(50,3,54,7.5)'],
  ['an and query', 'lat > 1 and lon < 2 ', `lat > 1 and lon < 2 and ${CLAUSE}`],
  ['an or query', 'lat > 1 OR lon < 2', `(lat > 1 OR lon < 2) and ${CLAUSE}`],
  ['an enclosed or query', '(lat > 1 or lon < 2)', `(lat > 1 or lon < 2) and ${CLAUSE}`],
  ['two groups joined by or', '(lat > 1) or (lon < 2)', `((lat > 1) or (lon < 2)) and ${CLAUSE}`],
  ['a name search', 'Stoke or Trent', `name ~ "Stoke or Trent" and ${CLAUSE}`],
  ['a query that ends in or', 'lat > 1 or ', `lat > 1 or ${CLAUSE}`],
  ['a query with a region', 'bbox(1,2,3,4) and limit = 50', `${CLAUSE} and limit = 50`],
  ['a query with a negated region', 'not bbox(1,2,3,4)', `not bbox(1,2,3,4) and ${CLAUSE}`],
])('joins a region to %s', (_title, query, expectedQuery) => {
  expect(joinClause(query, CLAUSE)).toBe(expectedQuery);
});

test('a clause keeps a term of its kind that has another operator', () => {
  expect(joinClause('dist(gps) > 100', 'dist(gps) < 5 km')).toBe(
    'dist(gps) > 100 and dist(gps) < 5 km',
  );
});

test('a joined name search that contains quotes still finds its point', () => {
  const points = buildQueryPoints([{ name: 'The "Bell" inn' }, { name: 'The Bell inn' }]);
  expect(runQuery(joinClause('the “bell” inn', CLAUSE), points)).toEqual([points[0]]);
});
