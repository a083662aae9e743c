import { forEachBatch, scaleProgress, type Job } from '../jobs/job';
import { foldText } from '../text/foldText';
import { sortStrings } from './sortStrings';

const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 10;
const GROUPING_BATCH_SIZE = 500;

/** Ignores case and accents, and compares numbers by value: A2 comes before A13. */
export function getNameSortKey(name: string): string {
  return foldText(name).replace(NUMBER_PATTERN, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Stable. Camera lists repeat their names, so each distinct name is converted and sorted once. */
export function* sortByName<TItem extends { readonly name: string }>(
  items: readonly TItem[],
): Job<TItem[]> {
  const groupsByName = new Map<string, TItem[]>();
  const groupsByKey = new Map<string, TItem[]>();

  function addGroup(name: string): TItem[] {
    const key = getNameSortKey(name);
    const group = groupsByKey.get(key) ?? [];
    groupsByKey.set(key, group);
    groupsByName.set(name, group);
    return group;
  }

  const groupItems = forEachBatch(
    items,
    (batch) => {
      for (const item of batch) (groupsByName.get(item.name) ?? addGroup(item.name)).push(item);
    },
    GROUPING_BATCH_SIZE,
  );
  yield* scaleProgress(groupItems, 0, 0.5);
  const sortedKeys = yield* scaleProgress(sortStrings(Array.from(groupsByKey.keys())), 0.5, 0.9);

  const sortedItems: TItem[] = [];
  const collectItems = forEachBatch(sortedKeys, (keys) => {
    for (const key of keys) for (const item of groupsByKey.get(key) ?? []) sortedItems.push(item);
  });
  yield* scaleProgress(collectItems, 0.9, 1);
  return sortedItems;
}
