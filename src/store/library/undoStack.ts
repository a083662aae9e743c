import type { ChangeSet } from '../../domain/model/changeSet';

const MAX_ENTRY_COUNT = 100;
const MAX_REFERENCED_POINT_COUNT = 500_000;

/** Appends `changeSet` and drops the oldest entries past the limits. The newest always stays. */
export function pushUndoEntry(stack: readonly ChangeSet[], changeSet: ChangeSet): ChangeSet[] {
  const entries = [...stack, changeSet].slice(-MAX_ENTRY_COUNT);
  while (entries.length > 1 && countReferencedPoints(entries) > MAX_REFERENCED_POINT_COUNT) {
    entries.shift();
  }
  return entries;
}

/** The entry that the next undo or redo applies. */
export function getNewestEntry(stack: readonly ChangeSet[]): ChangeSet | undefined {
  return stack[stack.length - 1];
}

function countReferencedPoints(entries: readonly ChangeSet[]): number {
  return entries.reduce((sum, { points }) => sum + points.before.length + points.after.length, 0);
}
