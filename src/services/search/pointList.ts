import { createStore } from 'zustand/vanilla';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Point } from '../../domain/model/point';
import type { Settings } from '../../domain/model/settings';
import { sortByDistance } from '../../domain/sorting/sortByDistance';
import { sortByName } from '../../domain/sorting/sortByName';
import type { ReadonlyStore } from '../../store/ReadonlyStore';
import type { CoreServices } from '../coreServices';
import { createLatestJobRunner } from './latestJobRunner';
import type { PointSearch } from './pointSearch';

export interface ListContent {
  readonly points: readonly Point[];
  /** Undefined when the list shows the whole library. */
  readonly query?: string;
  readonly sortOrder: Settings['listSortOrder'];
  /** Defined when `points` is sorted by distance. Without a fix, they are in insertion order. */
  readonly origin?: Coordinates;
}

export interface PointListState {
  /** Undefined until the first content is ready, and while the library loads. */
  readonly content?: ListContent;
  /** 0 to 1; defined while `content` is out of date for longer than one slice. */
  readonly progress?: number;
}

/** The search result, or the whole library, in the user's sort order. */
export interface PointList extends ReadonlyStore<PointListState> {
  /** Keeps `content` current until the returned function is called. A fix never reorders it. */
  activate(): () => void;
}

export function createPointList(core: CoreServices, search: PointSearch): PointList {
  const { library, settings, adapters } = core;
  const { setState, ...store } = createStore<PointListState>(() => ({}));
  const jobRunner = createLatestJobRunner(adapters.clock, (progress) =>
    setState({ progress: 0.5 + progress / 2 }),
  );
  /** The unsorted input of `content`, or of the running sort. */
  let input: ListContent | undefined;

  function abortSort(): void {
    jobRunner.abort();
    input = undefined;
  }

  function refreshContent(): void {
    const { result, isSearching, progress, origin } = search.getState();
    const isLoading = library.getState().status === 'loading';
    if (isLoading || isSearching) {
      abortSort();
      if (isLoading) setState({ content: undefined, progress: undefined });
      else if (progress !== undefined) setState({ progress: progress / 2 });
      return;
    }
    const sortOrder = settings.getState().listSortOrder;
    const nextInput = {
      points: result?.points ?? library.getPoints(),
      query: result?.query,
      sortOrder,
      origin: sortOrder === 'distance' ? origin : undefined,
    };
    if (!input || !isSameContent(input, nextInput)) sortContent(nextInput);
  }

  function sortContent(nextInput: ListContent): void {
    jobRunner.abort();
    input = nextInput;
    const publishPoints = (points: readonly Point[]): void =>
      setState({ content: { ...nextInput, points }, progress: undefined });
    const { points, sortOrder, origin } = nextInput;
    if (sortOrder === 'name') jobRunner.run(sortByName(points), publishPoints);
    else if (origin) jobRunner.run(sortByDistance(points, origin), publishPoints);
    else publishPoints(points);
  }

  return {
    ...store,
    activate() {
      const cleanups = [
        search.retainResult(),
        search.subscribe(refreshContent),
        library.subscribe(refreshContent),
        settings.subscribe(refreshContent),
      ];
      refreshContent();
      return () => {
        for (const cleanup of cleanups) cleanup();
        if (store.getState().progress !== undefined) abortSort();
      };
    },
  };
}

function isSameContent(first: ListContent, second: ListContent): boolean {
  return (
    first.points === second.points &&
    first.sortOrder === second.sortOrder &&
    first.origin === second.origin
  );
}
