import { formatCategoryClause, replaceSpan } from './clauses';
import { tryParseQuery } from './parseQuery';
import { listTerms, type TextTerm } from './queryNode';
import { createTextMatcher, toSearchText } from './searchText';

/** The names of one category before and after a change; equal when it was not renamed. */
export interface CategoryNames {
  readonly before: string;
  readonly after: string;
}

/** Rewrites `query` so that each category term selects the same categories as before the change. */
export function renameCategories(query: string, categories: readonly CategoryNames[]): string {
  const root = tryParseQuery(query);
  if (!root) return query;
  // From the right, so that a replacement moves no span that is still to be replaced.
  return listTerms(root).reduceRight((text, term) => {
    if (term.kind !== 'category') return text;
    const clause = query.slice(term.start, term.end);
    return replaceSpan(text, term, rewriteClause(clause, term, categories));
  }, query);
}

function rewriteClause(
  clause: string,
  term: TextTerm,
  categories: readonly CategoryNames[],
): string {
  const { operator } = term;
  const isNamed = createTextMatcher({ operator: '=', value: term.value });
  const renamed = categories.find(
    ({ before, after }) => operator !== '~' && before !== after && isNamed(toSearchText(before)),
  );
  const matchesBefore = createTextMatcher(term);
  const matchesAfter = createTextMatcher({ operator, value: renamed?.after ?? term.value });

  // A category that the term would gain or lose, as under "~", is added as an exception.
  let rewrittenClause = renamed ? formatCategoryClause(renamed.after, operator) : clause;
  for (const { before, after } of categories) {
    const wasMatched = matchesBefore(toSearchText(before));
    if (wasMatched === matchesAfter(toSearchText(after))) continue;
    rewrittenClause = wasMatched
      ? `(${rewrittenClause} or ${formatCategoryClause(after)})`
      : `(${rewrittenClause} and ${formatCategoryClause(after, '!=')})`;
  }
  return rewrittenClause;
}
