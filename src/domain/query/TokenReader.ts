import { createSyntaxError, type QueryError } from './QueryError';
import type { Span } from './queryNode';
import { isKeyword, tokenize, type Token } from './tokenize';

/** A cursor over the tokens of a query. Past the last token it returns an `end` token. */
export class TokenReader {
  private readonly query: string;
  private readonly tokens: readonly Token[];
  private readonly endToken: Token;
  private index = 0;

  constructor(query: string) {
    this.query = query;
    this.tokens = tokenize(query);
    const end = query.trimEnd().length;
    this.endToken = { type: 'end', value: '', start: end, end };
  }

  /** `offset` is relative to the next token: -1 is the token that was read last. */
  peekToken(offset = 0): Token {
    return this.tokens[this.index + offset] ?? this.endToken;
  }

  readToken(): Token {
    const token = this.peekToken();
    this.index++;
    return token;
  }

  /** Reads the next token only when it is `keyword`. */
  acceptKeyword(keyword: string): boolean {
    const isAccepted = isKeyword(this.peekToken(), keyword);
    if (isAccepted) this.index++;
    return isAccepted;
  }

  expectSymbol(symbol: '(' | ')' | ',', advice?: string): void {
    const token = this.readToken();
    if (token.type !== symbol) throw this.createError(token, `Expected “${symbol}”`, advice);
  }

  /** The span from `first` to the token that was read last. */
  getSpanFrom(first: Token): Span {
    return { start: first.start, end: this.peekToken(-1).end };
  }

  createError(span: Span, problem: string, advice?: string): QueryError {
    return createSyntaxError(this.query, span, problem, advice);
  }
}
