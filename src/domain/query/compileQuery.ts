import { findDuplicates } from '../duplicates/findDuplicates';
import type { Coordinates } from '../geo/coordinates';
import { forEachBatch, scaleProgress, type Job } from '../jobs/job';
import type { Point } from '../model/point';
import { compilePredicate, type Predicate, type PredicateContext } from './compilePredicate';
import { parseQuery } from './parseQuery';
import { MissingFixError } from './QueryError';
import { listTerms } from './queryNode';
import { getSearchNames, toSearchText } from './searchText';

export interface QueryContext {
  readonly categories: PredicateContext['categories'];
  /** The origin of `dist(gps)`. */
  readonly position?: Coordinates;
}

/** Without `position`, true when the point matches apart from the query's `dist(gps)` terms. */
export type PointMatcher = (point: Point, position?: Coordinates) => boolean;

export interface CompiledQuery {
  readonly usesPosition: boolean;
  readonly usesDuplicates: boolean;
  /** Throws a `MissingFixError` when the query needs a position and has none. */
  assertPosition(position: Coordinates | undefined): void;
  /** The matching points, in the order of `points`. The job throws as `assertPosition` does. */
  filterPoints(points: readonly Point[], context: QueryContext): Job<Point[]>;
  /** For testing single points. `points` is read only when the query uses `dup(m)`. */
  createMatcher(points: readonly Point[], context: QueryContext): Job<PointMatcher>;
}

/** Throws a `QueryError` when `query` is invalid. An empty query matches every point. */
export function compileQuery(query: string): CompiledQuery {
  const root = parseQuery(query);
  const terms = listTerms(root);
  const distanceTerm = terms.find(({ kind }) => kind === 'dist');
  const usesName = terms.some(({ kind }) => kind === 'name');
  const tolerancesM = terms.flatMap((term) => (term.kind === 'dup' ? [term.toleranceM] : []));

  function assertPosition(position: Coordinates | undefined): void {
    if (distanceTerm && !position) throw new MissingFixError(query, distanceTerm);
  }

  function* createPredicate(
    points: readonly Point[],
    { categories }: QueryContext,
  ): Job<Predicate> {
    const duplicateIdsByToleranceM = new Map<number, ReadonlySet<string>>();
    for (const toleranceM of new Set(tolerancesM)) {
      duplicateIdsByToleranceM.set(toleranceM, yield* findDuplicateIds(points, toleranceM));
    }
    return compilePredicate(root, { categories, duplicateIdsByToleranceM });
  }

  return {
    usesPosition: distanceTerm !== undefined,
    usesDuplicates: tolerancesM.length > 0,
    assertPosition,

    *filterPoints(points, context) {
      const { position } = context;
      assertPosition(position);
      const predicate = yield* scaleProgress(createPredicate(points, context), 0, 0.4);
      const searchNames = usesName ? yield* scaleProgress(getSearchNames(points), 0.4, 0.7) : [];
      const matchingPoints: Point[] = [];
      const collectMatches = (batch: Point[], startIndex: number): void => {
        let index = startIndex;
        for (const point of batch) {
          const searchName = usesName ? searchNames[index++] : '';
          if (predicate(point, searchName ?? '', position)) matchingPoints.push(point);
        }
      };
      yield* scaleProgress(
        forEachBatch(points, collectMatches, getBatchSize(terms.length)),
        0.7,
        1,
      );
      return matchingPoints;
    },

    *createMatcher(points, context) {
      const predicate = yield* createPredicate(points, context);
      return (point, position) =>
        predicate(point, usesName ? toSearchText(point.name) : '', position);
    },
  };
}

/** Bounds the term evaluations of one batch, so that a long query does not block the screen. */
function getBatchSize(termCount: number): number {
  const maxEvaluationCount = 6000;
  return Math.ceil(maxEvaluationCount / termCount);
}

function* findDuplicateIds(points: readonly Point[], toleranceM: number): Job<Set<string>> {
  const groups = yield* scaleProgress(findDuplicates(points, toleranceM), 0, 0.9);
  const duplicateIds = new Set<string>();
  const collectIds = forEachBatch(groups, (batch) => {
    for (const { duplicates } of batch) for (const { id } of duplicates) duplicateIds.add(id);
  });
  yield* scaleProgress(collectIds, 0.9, 1);
  return duplicateIds;
}
