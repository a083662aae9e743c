import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import type { Category } from '../../../domain/model/category';
import type { Point } from '../../../domain/model/point';
import type { ExportScope } from '../../../services/export/createExportFile';

export interface ExportScopes {
  /** A scope is absent when there is no search, selection or category for it. */
  readonly scopeByKind: Partial<Record<ExportScope['kind'], ExportScope>>;
  readonly category?: Category;
  readonly query?: string;
  readonly isSearching: boolean;
}

/** The scopes that can be exported, kept current with the library. */
export function useExportScopes(categoryId?: string, pointIds?: readonly string[]): ExportScopes {
  const { library, search } = useServices();
  useEffect(() => search.retainResult(), [search]);
  const result = useStore(search, (state) => state.result);
  const isSearching = useStore(search, (state) => state.isSearching);
  const category = useLibrary((state) => state.categories.find(({ id }) => id === categoryId));
  const allPoints = useLibrary(library.getPoints);
  const selectedPoints = useMemo(
    () => pointIds && findPointsById(allPoints, pointIds),
    [allPoints, pointIds],
  );
  return {
    category,
    isSearching,
    query: result?.query,
    scopeByKind: {
      all: { kind: 'all' },
      result: result && { kind: 'result', points: result.points },
      selection: selectedPoints && { kind: 'selection', points: selectedPoints },
      category: category && { kind: 'category', category },
    },
  };
}

function findPointsById(points: readonly Point[], pointIds: readonly string[]): Point[] {
  const idSet = new Set(pointIds);
  return points.filter(({ id }) => idSet.has(id));
}
