import { createPointChangeSet, type ChangeSet } from '../../domain/model/changeSet';
import type { Point } from '../../domain/model/point';
import { pushUndoEntry } from './undoStack';

function createEntry(label: string, pointCount = 1): ChangeSet {
  return createPointChangeSet(label, { before: [], after: new Array<Point>(pointCount) });
}

test('the stack keeps the newest 100 entries', () => {
  const fullStack = Array.from({ length: 100 }, (_, index) => createEntry(`edit ${index}`));

  const stack = pushUndoEntry(fullStack, createEntry('newest'));

  expect(stack).toEqual([...fullStack.slice(1), createEntry('newest')]);
});

test('the oldest entries are dropped past 500,000 referenced points', () => {
  const largeEntries = ['first', 'second'].map((label) => createEntry(label, 200_000));

  const stack = pushUndoEntry(largeEntries, createEntry('third', 100_001));

  expect(stack.map(({ label }) => label)).toEqual(['second', 'third']);
});
