import { useCallback, useState } from 'react';
import { useJob } from '../../../components/hooks/useJob';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { buildDuplicateRemoval } from '../../../domain/duplicates/buildDuplicateRemoval';
import {
  countDuplicates,
  findDuplicates,
  type DuplicateGroup,
} from '../../../domain/duplicates/findDuplicates';
import type { Point } from '../../../domain/model/point';
import { formatCount } from '../../../domain/text/format';

const NO_POINTS: readonly Point[] = [];

export interface DuplicateSearch {
  /** The groups to show. After an edit they are the previous ones until the search has rerun. */
  readonly groups: readonly DuplicateGroup[];
  /** 0 to 1 while the search runs, otherwise undefined. */
  readonly progress?: number;
  readonly canRemove: boolean;
  readonly keepFirstOfEach: () => void;
}

/** Searches the library, and again whenever its points or `toleranceM` change. */
export function useDuplicateSearch(toleranceM: number): DuplicateSearch {
  const { library, changes, adapters } = useServices();
  const points = useLibrary(({ status }) => (status === 'ready' ? library.getPoints() : NO_POINTS));
  const { result, progress } = useJob(
    useCallback(() => findDuplicates(points, toleranceM), [points, toleranceM]),
  );

  // Emptying the list after each edit of a point would lose the scroll position.
  const [previous, setPrevious] = useState({ result, toleranceM });
  if (result && result !== previous.result) setPrevious({ result, toleranceM });
  const previousResult = previous.toleranceM === toleranceM ? previous.result : undefined;

  function keepFirstOfEach(): void {
    // A second tap can arrive before the screen has rendered the effect of the first.
    if (!result || library.getPoints() !== points) return;
    changes.commit(buildDuplicateRemoval(result, adapters.clock.now()), {
      text: `Deleted ${formatCount(countDuplicates(result), 'duplicate')}`,
    });
  }

  return {
    groups: result ?? previousResult ?? [],
    progress: result ? undefined : progress,
    canRemove: result !== undefined && result.length > 0,
    keepFirstOfEach,
  };
}
