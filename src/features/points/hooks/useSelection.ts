import { useCallback, useMemo, useState } from 'react';
import type { Point } from '../../../domain/model/point';

type IdLookup = Pick<ReadonlySet<string>, 'has'>;

export interface Selection {
  /** Answers for the ids of listed points. Undefined outside selection mode. */
  readonly ids?: IdLookup;
  /** Only points that the list shows, so that an action never reaches a hidden one. */
  readonly points: readonly Point[];
  readonly isAllSelected: boolean;
  readonly start: () => void;
  /** Also starts selection mode. */
  readonly togglePoint: (point: Point) => void;
  readonly toggleAll: () => void;
  readonly stop: () => void;
}

/** "Select all" keeps the listed array, because a set of 100,000 ids is slow to build and to copy. */
interface SelectionState {
  readonly basePoints: readonly Point[];
  /** The points whose state is the opposite of what `basePoints` gives them. */
  readonly toggledIds: ReadonlySet<string>;
}

const EMPTY_SELECTION: SelectionState = { basePoints: [], toggledIds: new Set() };
const EVERY_ID: IdLookup = { has: () => true };

export function useSelection(listedPoints: readonly Point[]): Selection {
  const [state, setState] = useState<SelectionState>();
  const { basePoints, toggledIds } = state ?? EMPTY_SELECTION;
  const baseIds = useMemo(
    () => (basePoints === listedPoints ? EVERY_ID : new Set(basePoints.map(({ id }) => id))),
    [basePoints, listedPoints],
  );
  const ids = useMemo(
    () => ({ has: (id: string) => baseIds.has(id) !== toggledIds.has(id) }),
    [baseIds, toggledIds],
  );
  const points = useMemo(() => {
    const isBaseCurrent = basePoints === listedPoints || basePoints.length === 0;
    if (isBaseCurrent && toggledIds.size === 0) return basePoints;
    return listedPoints.filter(({ id }) => ids.has(id));
  }, [basePoints, ids, listedPoints, toggledIds]);
  const isAllSelected = points.length > 0 && points.length === listedPoints.length;

  const togglePoint = useCallback(({ id }: Point) => {
    setState((previous = EMPTY_SELECTION) => {
      const nextIds = new Set(previous.toggledIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return { ...previous, toggledIds: nextIds };
    });
  }, []);
  const stop = useCallback(() => setState(undefined), []);

  return {
    ids: state && ids,
    points,
    isAllSelected,
    start: () => setState(EMPTY_SELECTION),
    togglePoint,
    toggleAll: () =>
      setState({ ...EMPTY_SELECTION, basePoints: isAllSelected ? [] : listedPoints }),
    stop,
  };
}
