import { renameCategories } from './renameCategories';

const NAMES = [
  { before: 'Cameras', after: 'Radars' },
  { before: 'Tolls', after: 'Tolls' },
];

test.each([
  ['an equality', 'category = cameras', 'category = "Radars"'],
  ['an inequality', "lat > 1 and category != 'Cameras'", 'lat > 1 and category != "Radars"'],
  ['a partial match that is lost', 'category ~ cam', '(category ~ cam or category = "Radars")'],
  ['a partial match that is gained', 'category ~ rad', '(category ~ rad and category != "Radars")'],
  ['no other category', 'category = Tolls', 'category = Tolls'],
  ['no name term', 'name = Cameras', 'name = Cameras'],
  ['no name search', 'Cameras', 'Cameras'],
])('a rename rewrites %s', (_title, query, expectedQuery) => {
  expect(renameCategories(query, NAMES)).toBe(expectedQuery);
});

test('two categories may swap their names', () => {
  const names = [
    { before: 'A', after: 'B' },
    { before: 'B', after: 'A' },
  ];
  expect(renameCategories('category = A and not category = B', names)).toBe(
    'category = "B" and not category = "A"',
  );
});

test('a category whose name differs only by an accent stays selected', () => {
  const names = [
    { before: 'Café', after: 'Bars' },
    { before: 'Cafe', after: 'Cafe' },
  ];
  expect(renameCategories('category = cafe', names)).toBe(
    '(category = "Bars" or category = "Cafe")',
  );
});
