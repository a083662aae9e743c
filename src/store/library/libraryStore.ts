import { createStore } from 'zustand/vanilla';
import type { SpatialIndex } from '../../domain/geo/SpatialGrid';
import { UNCATEGORISED, type Category } from '../../domain/model/category';
import { sortCategories } from '../../domain/model/categoryRules';
import { invertChangeSet, type ChangeSet } from '../../domain/model/changeSet';
import type { Point } from '../../domain/model/point';
import { createEmitter } from '../emitter';
import type { ReadonlyStore } from '../ReadonlyStore';
import { LibraryRecords } from './LibraryRecords';
import { getNewestEntry, pushUndoEntry } from './undoStack';

export interface LibraryState {
  readonly status: 'loading' | 'ready';
  /** Increases with every change to points or categories. */
  readonly revision: number;
  readonly pointCount: number;
  /** Sorted by name, with Uncategorised last. */
  readonly categories: readonly Category[];
  readonly undoStack: readonly ChangeSet[];
  readonly redoStack: readonly ChangeSet[];
}

/** `conflict`: the library changed after the change set was built. A refusal changes nothing. */
export type ApplyResult = 'applied' | 'loading' | 'overLimit' | 'conflict';

export interface LibraryStore extends ReadonlyStore<LibraryState> {
  getPoint(id: string): Point | undefined;
  /** All points in insertion order: the same array until a point changes. */
  getPoints(): readonly Point[];
  /** Returns Uncategorised for an unknown `id`. */
  getCategory(id: string): Category;
  getCategoryPointCount(id: string): number;
  getGrid(): SpatialIndex<Point>;
  getPointLimit(): number;
  /** Reserves `count` consecutive values for `Point.sequence` and returns the first. */
  reserveSequences(count: number): number;

  apply(changeSet: ChangeSet): ApplyResult;
  /** Returns undefined when the stack is empty. */
  undo(): ApplyResult | undefined;
  redo(): ApplyResult | undefined;
  /** Reports each applied change set, undo and redo included, before the state is published. */
  subscribeToChanges(listener: (changeSet: ChangeSet) => void): () => void;

  /** Empties the library and both stacks, without reporting a change set. */
  reset(status: LibraryState['status']): void;
  /** Adds stored records, without an undo entry, a limit check or a reported change set. */
  load(points: readonly Point[], categories?: readonly Category[]): void;
  setStatus(status: LibraryState['status']): void;
  clearHistory(): void;
}

export function createLibraryStore(getPointLimit: () => number): LibraryStore {
  let records = new LibraryRecords();
  let nextSequence = 0;
  const changeEmitter = createEmitter<ChangeSet>();
  const { getState, getInitialState, setState, subscribe } = createStore<LibraryState>(() => ({
    status: 'ready',
    revision: 0,
    pointCount: 0,
    categories: [UNCATEGORISED],
    undoStack: [],
    redoStack: [],
  }));

  function publishRecords(hasCategoryChanges: boolean, changes: Partial<LibraryState> = {}): void {
    const { revision, categories } = getState();
    setState({
      revision: revision + 1,
      pointCount: records.pointsById.size,
      categories: hasCategoryChanges ? sortCategories(records.categoriesById.values()) : categories,
      ...changes,
    });
  }

  function commitChangeSet(changeSet: ChangeSet, stacks: Partial<LibraryState>): ApplyResult {
    const { points, categories } = changeSet;
    const addedCount = points.after.length - points.before.length;
    if (getState().status === 'loading') return 'loading';
    if (addedCount > 0 && getState().pointCount + addedCount > getPointLimit()) return 'overLimit';
    if (!records.canApply(changeSet)) return 'conflict';

    records.apply(changeSet);
    changeEmitter.emit(changeSet);
    publishRecords(categories.before.length + categories.after.length > 0, stacks);
    return 'applied';
  }

  return {
    getState,
    getInitialState,
    subscribe,
    getPointLimit,
    getPoint: (id) => records.pointsById.get(id),
    getPoints: () => records.sequence.toArray(),
    getCategory: (id) =>
      records.categoriesById.get(id) ??
      records.categoriesById.get(UNCATEGORISED.id) ??
      UNCATEGORISED,
    getCategoryPointCount: (id) => records.pointCountByCategoryId.get(id) ?? 0,
    getGrid: () => records.grid,

    reserveSequences(count) {
      nextSequence += count;
      return nextSequence - count;
    },

    apply(changeSet) {
      const undoStack = pushUndoEntry(getState().undoStack, changeSet);
      return commitChangeSet(changeSet, { undoStack, redoStack: [] });
    },

    undo() {
      const { undoStack, redoStack } = getState();
      const entry = getNewestEntry(undoStack);
      if (!entry) return undefined;
      const stacks = { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, entry] };
      return commitChangeSet(invertChangeSet(entry), stacks);
    },

    redo() {
      const { undoStack, redoStack } = getState();
      const entry = getNewestEntry(redoStack);
      if (!entry) return undefined;
      const stacks = { undoStack: [...undoStack, entry], redoStack: redoStack.slice(0, -1) };
      return commitChangeSet(entry, stacks);
    },

    subscribeToChanges: changeEmitter.subscribe,

    reset(status) {
      records = new LibraryRecords();
      publishRecords(true, { status, undoStack: [], redoStack: [] });
    },

    load(points, categories = []) {
      records.apply({
        points: { before: [], after: points },
        categories: { before: [], after: categories },
      });
      for (const { sequence } of points) {
        if (sequence >= nextSequence) nextSequence = sequence + 1;
      }
      publishRecords(categories.length > 0);
    },

    setStatus: (status) => {
      setState({ status });
    },
    clearHistory: () => {
      setState({ undoStack: [], redoStack: [] });
    },
  };
}
