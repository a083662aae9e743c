import { mapInBatches, type Job } from '../jobs/job';
import type { Point } from '../model/point';
import { foldText } from '../text/foldText';
import type { TextTerm } from './queryNode';

const IRREGULAR_SPACE_PATTERN = /\s\s|[^\S ]/;

const searchNamesByPoints = new WeakMap<readonly Point[], readonly string[]>();

/** Removes case and accents, and reduces each run of white space to one space. */
export function toSearchText(text: string): string {
  const foldedText = foldText(text);
  return IRREGULAR_SPACE_PATTERN.test(foldedText) ? foldedText.replace(/\s+/g, ' ') : foldedText;
}

/** The search text of each name. It is cached per array, so a keystroke converts no name again. */
export function* getSearchNames(points: readonly Point[]): Job<readonly string[]> {
  const searchNames =
    searchNamesByPoints.get(points) ??
    (yield* mapInBatches(points, (point) => toSearchText(point.name)));
  searchNamesByPoints.set(points, searchNames);
  return searchNames;
}

/** The returned function takes the output of `toSearchText`. */
export function createTextMatcher({
  operator,
  value,
}: Pick<TextTerm, 'operator' | 'value'>): (searchText: string) => boolean {
  // French keyboards put spaces inside their quotation marks.
  const expected = toSearchText(value).trim();
  if (operator === '~') return (searchText) => searchText.includes(expected);
  if (operator === '=') return (searchText) => searchText === expected;
  return (searchText) => searchText !== expected;
}
