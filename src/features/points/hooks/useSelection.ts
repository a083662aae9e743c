import { useCallback, useMemo, useState } from 'react';
import type { Point } from '../../../domain/model/point';

export interface Selection {
  /** Undefined outside selection mode. */
  readonly ids?: ReadonlySet<string>;
  /** Only points that the list shows, so that an action never reaches a hidden one. */
  readonly points: readonly Point[];
  readonly isAllSelected: boolean;
  readonly start: () => void;
  /** Also starts selection mode. */
  readonly togglePoint: (point: Point) => void;
  readonly toggleAll: () => void;
  readonly stop: () => void;
}

export function useSelection(listedPoints: readonly Point[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const points = useMemo(
    () => (ids?.size ? listedPoints.filter(({ id }) => ids.has(id)) : []),
    [ids, listedPoints],
  );
  const isAllSelected = points.length > 0 && points.length === listedPoints.length;

  const togglePoint = useCallback(({ id }: Point) => {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  const stop = useCallback(() => setIds(undefined), []);

  return {
    ids,
    points,
    isAllSelected,
    start: () => setIds(new Set()),
    togglePoint,
    toggleAll: () => setIds(new Set(isAllSelected ? [] : listedPoints.map(({ id }) => id))),
    stop,
  };
}
