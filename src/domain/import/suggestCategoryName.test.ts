import * as fc from 'fast-check';
import { UNCATEGORISED } from '../model/category';
import { validateCategoryName } from '../model/categoryRules';
import { suggestCategoryName } from './suggestCategoryName';

test.each([
  ['radars-france.csv', 'Radars France'],
  ['GATSO_all.OV2', 'GATSO all'],
  ['камеры 東京.gpx', 'Камеры 東京'],
  ['.csv', 'Imported points'],
  ['uncategorised.txt', 'Uncategorised 2'],
])('names the category of %s "%s"', (fileName, expected) => {
  expect(suggestCategoryName(fileName, [UNCATEGORISED])).toBe(expected);
});

test('gives a valid name for any file name, also when the first choice is taken', async () => {
  const fileNameArbitrary = fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' });
  const property = fc.property(fileNameArbitrary, (fileName) => {
    const categories = [{ ...UNCATEGORISED, name: suggestCategoryName(fileName, []) }];

    const name = suggestCategoryName(fileName, categories);

    expect(validateCategoryName(name, categories)).toBeUndefined();
  });
  await fc.assert(property);
});
