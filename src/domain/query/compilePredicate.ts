import { isInBounds } from '../geo/bounds';
import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { Category } from '../model/category';
import type { Point } from '../model/point';
import type { NumberTerm, QueryNode, Term, TextTerm } from './queryNode';
import { createTextMatcher, toSearchText } from './searchText';

/** `searchName` is `toSearchText(point.name)`; a query without a name term ignores it. */
export type Predicate = (point: Point, searchName: string, position?: Coordinates) => boolean;

export interface PredicateContext {
  readonly categories: readonly Pick<Category, 'id' | 'name'>[];
  /** The ids that each `dup(m)` term of the query matches. */
  readonly duplicateIdsByToleranceM: ReadonlyMap<number, ReadonlySet<string>>;
}

/**
 * Builds one closure per node. Without a position, each `dist(gps)` term takes the value that
 * favours a match, which depends on `isNegated`: whether an odd number of `not` encloses it.
 */
export function compilePredicate(
  node: QueryNode,
  context: PredicateContext,
  isNegated = false,
): Predicate {
  if (node.kind === 'not') {
    const operand = compilePredicate(node.operand, context, !isNegated);
    return (point, searchName, position) => !operand(point, searchName, position);
  }
  if (!('operands' in node)) return compileTerm(node, context, isNegated);
  return node.operands
    .map((operand) => compilePredicate(operand, context, isNegated))
    .reduceRight(node.kind === 'and' ? prependAnd : prependOr);
}

function prependAnd(rest: Predicate, first: Predicate): Predicate {
  return (point, searchName, position) =>
    first(point, searchName, position) && rest(point, searchName, position);
}

function prependOr(rest: Predicate, first: Predicate): Predicate {
  return (point, searchName, position) =>
    first(point, searchName, position) || rest(point, searchName, position);
}

function compileTerm(term: Term, context: PredicateContext, isNegated: boolean): Predicate {
  switch (term.kind) {
    case 'lat': {
      const matches = createNumberMatcher(term);
      return (point) => matches(point.lat);
    }
    case 'lon': {
      const matches = createNumberMatcher(term);
      return (point) => matches(point.lon);
    }
    case 'limit': {
      const matches = createNumberMatcher({ ...term, value: Math.round(term.value) });
      const matchesNoLimit = term.operator === '!=';
      return ({ speedLimitKmh }) =>
        speedLimitKmh === undefined ? matchesNoLimit : matches(Math.round(speedLimitKmh));
    }
    case 'dist': {
      const matches = createNumberMatcher(term);
      return (point, _searchName, position) =>
        position ? matches(computeDistanceM(position, point)) : !isNegated;
    }
    case 'name': {
      const matches = createTextMatcher(term);
      return (_point, searchName) => matches(searchName);
    }
    case 'category':
      return compileCategoryTerm(term, context);
    case 'bbox':
      return (point) => isInBounds(point, term.bounds);
    case 'dup': {
      const duplicateIds = context.duplicateIdsByToleranceM.get(term.toleranceM);
      if (!duplicateIds) throw new Error(`No duplicate ids for toleranceM=${term.toleranceM}`);
      return (point) => duplicateIds.has(point.id);
    }
  }
}

function compileCategoryTerm(term: TextTerm, { categories }: PredicateContext): Predicate {
  const matches = createTextMatcher(term);
  const matchingCategories = categories.filter(({ name }) => matches(toSearchText(name)));
  const categoryIds = new Set(matchingCategories.map(({ id }) => id));
  return (point) => categoryIds.has(point.categoryId);
}

function createNumberMatcher({ operator, value }: NumberTerm): (actual: number) => boolean {
  switch (operator) {
    case '<':
      return (actual) => actual < value;
    case '<=':
      return (actual) => actual <= value;
    case '>':
      return (actual) => actual > value;
    case '>=':
      return (actual) => actual >= value;
    case '=':
      return (actual) => actual === value;
    case '!=':
      return (actual) => actual !== value;
  }
}
