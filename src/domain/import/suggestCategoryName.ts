import { MAX_CATEGORY_NAME_LENGTH, type Category } from '../model/category';
import { findCategoryByName } from '../model/categoryRules';

const FALLBACK_NAME = 'Imported points';
const EXTENSION = /\.[a-z\d]{1,7}$/i;
const WORD_SEPARATORS = /[\s_-]+/g;
/** Reserves four characters for a number that makes the name unique. */
const MAX_BASE_NAME_LENGTH = MAX_CATEGORY_NAME_LENGTH - 4;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** "radars-france.csv" becomes "Radars France", or "Radars France 2" when that is taken. */
export function suggestCategoryName(fileName: string, categories: readonly Category[]): string {
  const words = fileName.replace(EXTENSION, '').replace(WORD_SEPARATORS, ' ').trim();
  const baseName =
    capitalizeWords(words)
      .slice(0, MAX_BASE_NAME_LENGTH)
      .replace(TRAILING_HIGH_SURROGATE, '')
      .trim() || FALLBACK_NAME;

  let name = baseName;
  for (let ordinal = 2; findCategoryByName(categories, name); ordinal++) {
    name = `${baseName} ${ordinal}`;
  }
  return name;
}

/** A name that already has capitals is left as its author wrote it. */
function capitalizeWords(text: string): string {
  if (text !== text.toLowerCase()) return text;
  return text.replace(/(^| )\S/g, (initial) => initial.toUpperCase());
}
