import { parseQuery } from './parseQuery';

test.each([
  ['lat >', 'Expected a number at position 6.'],
  ['lat > north', 'Expected a number at position 7.'],
  ['name > 5', '“>” does not work on name at position 6.'],
  ['lat ~ 3', '“~” does not work on lat at position 5.'],
  ['(lat 3)', 'Expected a comparison at position 6.'],
  ['speed > 5', 'Unknown word at position 1.'],
  ['lat > 1 and', 'Expected a condition at position 12.'],
  ['lat > 1 lon < 2', 'Expected “and” or “or” at position 9.'],
  ['category = Red lights', 'at position 16. Put text with spaces in quotes.'],
  ['name ~ and lat > 1', 'Expected a word or text in quotes at position 8.'],
  ['(lat > 1', 'Expected “)” at position 9.'],
  ['lat > 1)', 'Unmatched “)” at position 8.'],
  ['name = "A13', 'Unclosed quote at position 8.'],
  ['limit = 30knots', 'Unknown unit at position 9.'],
  ['dist(home) < 5', 'Expected “gps” at position 6.'],
  ['dist(gps) < 5,000', 'Unclear comma at position 13. Write 5000 or 5.000.'],
  ['bbox(1,2,3)', 'Expected “,” at position 11.'],
  ['bbox(95,2,96,4)', 'South must be from -90 to 90 at position 6.'],
  ['bbox(50,2,40,4)', 'North must be from 50 to 90 at position 11.'],
  ['dup(101)', 'Expected 0 to 100 metres at position 5.'],
  ['name ~ 📷 x', 'at position 10.'],
])('%s fails with: %s', (query, expectedMessage) => {
  expect(() => parseQuery(query)).toThrow(expectedMessage);
});

test('a query may have 2,000 characters and no more', () => {
  expect(parseQuery('a'.repeat(2000)).kind).toBe('name');
  expect(() => parseQuery('a'.repeat(2001))).toThrow('too long at position 2001');
});

test('parentheses may nest 64 levels and no more', () => {
  const createNestedQuery = (depth: number): string =>
    `${'('.repeat(depth)}lat > 1${')'.repeat(depth)}`;
  expect(parseQuery(createNestedQuery(64)).kind).toBe('lat');
  expect(() => parseQuery(createNestedQuery(65))).toThrow('64 nested levels at position 65');
});

test('not counts as a level of nesting', () => {
  expect(() => parseQuery(`${'not '.repeat(65)}lat > 1`)).toThrow('64 nested levels');
});
