import type { Bounds } from '../geo/bounds';

/** UTF-16 offsets into the query text; `end` is exclusive. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export type NumberOperator = '<' | '<=' | '>' | '>=' | '=' | '!=';
export type TextOperator = '=' | '!=' | '~';
export type NumberField = 'lat' | 'lon' | 'limit' | 'dist';

export interface NumberTerm extends Span {
  readonly kind: NumberField;
  readonly operator: NumberOperator;
  /** Degrees, km/h or metres. */
  readonly value: number;
}

export interface TextTerm extends Span {
  readonly kind: 'name' | 'category';
  readonly operator: TextOperator;
  readonly value: string;
}

export interface BoundsTerm extends Span {
  readonly kind: 'bbox';
  readonly bounds: Bounds;
}

export interface DuplicateTerm extends Span {
  readonly kind: 'dup';
  readonly toleranceM: number;
}

export type Term = NumberTerm | TextTerm | BoundsTerm | DuplicateTerm;

export type QueryNode =
  | Term
  | { readonly kind: 'and' | 'or'; readonly operands: readonly QueryNode[] }
  | { readonly kind: 'not'; readonly operand: QueryNode };

/** The leaves of `node`, in the order of the query text. */
export function listTerms(node: QueryNode): Term[] {
  if (node.kind === 'not') return listTerms(node.operand);
  return 'operands' in node ? node.operands.flatMap(listTerms) : [node];
}
