import { createStore } from 'zustand/vanilla';
import { computeDistanceM, type Coordinates } from '../../domain/geo/coordinates';
import type { Point } from '../../domain/model/point';
import { compileQuery, type CompiledQuery } from '../../domain/query/compileQuery';
import { MissingFixError, QueryError } from '../../domain/query/QueryError';
import { getNameSearchText } from '../../domain/query/tokenize';
import type { ReadonlyStore } from '../../store/ReadonlyStore';
import type { CoreServices } from '../coreServices';
import { followCategoryRenames } from './followCategoryRenames';
import { createLatestJobRunner } from './latestJobRunner';

/** Well above the drift of a phone that lies on a desk. */
const MAX_ORIGIN_OFFSET_M = 150;
const IDLE_STATE = { isSearching: false, progress: undefined };

type QueryValidation =
  | { readonly compiledQuery: CompiledQuery; readonly error?: undefined }
  | { readonly compiledQuery?: undefined; readonly error: QueryError };

export interface SearchResult {
  readonly query: string;
  /** The matching points in insertion order. */
  readonly points: readonly Point[];
}

export interface SearchState {
  /** The result of the last valid, non-empty query, which is `lastQuery` in the settings. */
  readonly result?: SearchResult;
  /** Why the text in the query bar, `error.query`, has no result. */
  readonly error?: QueryError;
  /** True while `result` is being replaced. */
  readonly isSearching: boolean;
  /** 0 to 1; defined only for a search that takes longer than one slice. */
  readonly progress?: number;
  /** The position for `dist(gps)` and the distance sort. It does not follow the fixes. */
  readonly origin?: Coordinates;
}

export interface PointSearch extends ReadonlyStore<SearchState> {
  /** Keeps `result` current with the library until the returned function is called. */
  retainResult(): () => void;
  /** An invalid query sets `error` and keeps `result`. */
  setQuery(query: string): void;
  /** Moves an outdated `origin` to the current fix. */
  updateOrigin(): void;
}

export function createPointSearch(core: CoreServices): PointSearch {
  const { library, settings, drive, adapters } = core;
  const { setState, ...store } = createStore<SearchState>(() => IDLE_STATE);
  const jobRunner = createLatestJobRunner(adapters.clock, (progress) => setState({ progress }));
  let retainCount = 0;
  /** Identifies the inputs of `result`, or of the running search. */
  let searchKey: string | undefined;
  /** The query that was in force before the current name search. */
  let queryBeforeNameSearch = '';

  const getLastQuery = (): string => settings.getState().lastQuery ?? '';

  function refreshResult(): void {
    if (retainCount === 0) return;
    const query = getLastQuery().trim();
    const { revision, status, categories } = library.getState();
    const { origin, error } = store.getState();
    const { compiledQuery, error: lastQueryError } = validateQuery(getLastQuery(), origin);
    const position = compiledQuery?.usesPosition ? origin : undefined;
    const key = JSON.stringify([query, revision, status, position?.lat, position?.lon]);
    if (key === searchKey) return;
    searchKey = key;

    jobRunner.abort();
    if (query === '' || !compiledQuery) {
      setState({ ...IDLE_STATE, result: undefined, error: error ?? lastQueryError });
    } else if (status === 'loading') {
      setState({ result: undefined, isSearching: true });
    } else {
      setState({ isSearching: true });
      const job = compiledQuery.filterPoints(library.getPoints(), { categories, position });
      jobRunner.run(job, (points) => setState({ ...IDLE_STATE, result: { query, points } }));
    }
  }

  function setQuery(query: string): void {
    const lastQuery = getLastQuery();
    const { fix } = drive.getState();
    const { compiledQuery, error } = validateQuery(query, fix);
    if (!isNameSearch(lastQuery)) queryBeforeNameSearch = lastQuery;
    setState({ error });
    if (!error) {
      if (compiledQuery.usesPosition || isOriginOutdated(store.getState().origin, fix)) {
        setState({ origin: fix });
      }
      settings.setState({ lastQuery: query || undefined });
      refreshResult();
    } else if (isNameSearch(lastQuery) && isValidStart(lastQuery, error)) {
      // On the way to "lat >", the keystrokes up to "lat" were unintended name searches.
      settings.setState({ lastQuery: queryBeforeNameSearch || undefined });
    }
  }

  function updateOrigin(): void {
    const { origin, error } = store.getState();
    const { fix } = drive.getState();
    if (isOriginOutdated(origin, fix)) setState({ origin: fix });
    if (fix && error instanceof MissingFixError) setQuery(error.query);
    refreshResult();
  }

  followCategoryRenames(core, 'lastQuery');
  library.subscribe(refreshResult);
  settings.subscribe(refreshResult);
  drive.subscribe(({ fix }) => {
    if (fix && retainCount > 0 && store.getState().error instanceof MissingFixError) updateOrigin();
  });

  return {
    ...store,
    setQuery,
    updateOrigin,
    retainResult() {
      retainCount++;
      updateOrigin();
      return () => {
        retainCount--;
        if (retainCount > 0 || !store.getState().isSearching) return;
        jobRunner.abort();
        searchKey = undefined;
      };
    },
  };
}

export function isOriginOutdated(origin?: Coordinates, fix?: Coordinates): boolean {
  if (!fix) return false;
  return !origin || computeDistanceM(origin, fix) > MAX_ORIGIN_OFFSET_M;
}

function validateQuery(query: string, position: Coordinates | undefined): QueryValidation {
  try {
    const compiledQuery = compileQuery(query);
    compiledQuery.assertPosition(position);
    return { compiledQuery };
  } catch (error) {
    if (error instanceof QueryError) return { error };
    throw error;
  }
}

function isNameSearch(query: string): boolean {
  return Boolean(getNameSearchText(query));
}

/** True when the invalid query begins with `prefix` and its error lies after that. */
function isValidStart(prefix: string, { query, span }: QueryError): boolean {
  return query.startsWith(prefix) && span.start >= prefix.trimEnd().length;
}
