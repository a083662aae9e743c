import { UserFacingError } from '../model/UserFacingError';
import type { Span } from './queryNode';

/** An invalid query. `span` is the invalid part, and is empty where something is missing. */
export class QueryError extends UserFacingError {
  override readonly name: string = 'QueryError';
  readonly query: string;
  readonly span: Span;
  /** 1-based. */
  readonly position: number;

  constructor(message: string, query: string, span: Span) {
    super(message);
    this.query = query;
    this.span = { start: span.start, end: span.end };
    this.position = getPosition(query, span);
  }
}

export class MissingFixError extends QueryError {
  override readonly name: string = 'MissingFixError';

  constructor(query: string, span: Span) {
    super('No GPS fix', query, span);
  }
}

/** Builds the message "`problem` at position N. `advice`". */
export function createSyntaxError(
  query: string,
  span: Span,
  problem: string,
  advice = '',
): QueryError {
  const message = `${problem} at position ${getPosition(query, span)}. ${advice}`;
  return new QueryError(message.trim(), query, span);
}

/** Counts code points, so that an emoji is one character. */
function getPosition(query: string, { start }: Span): number {
  return Array.from(query.slice(0, start)).length + 1;
}
