import { createSyntaxError } from './QueryError';
import type { Span } from './queryNode';

export interface Token extends Span {
  readonly type: 'word' | 'string' | 'operator' | '(' | ')' | ',' | 'end';
  /** A string without its quotes, an operator in its standard spelling, else the text as typed. */
  readonly value: string;
}

// Phone keyboards replace straight quotes with those of the keyboard's language.
const DOUBLE_QUOTES = '"“”„«»';
const SINGLE_QUOTES = "'‘’‚";
const DOUBLE_QUOTE_PATTERN = new RegExp(`[${DOUBLE_QUOTES}]`, 'g');

const OPERATOR_PATTERN = /^(?:<=|>=|!=|==|<>|[<>=~≤≥≠])/;
const WORD_PATTERN = new RegExp(`^(?:[^\\s<>=~≤≥≠(),!${DOUBLE_QUOTES}]|!(?!=))+`);
const SYNTAX_CHARACTER_PATTERN = /[<>=~≤≥≠()]/;
const OPERATOR_BY_ALIAS: Readonly<Record<string, string>> = {
  '==': '=',
  '<>': '!=',
  '≠': '!=',
  '≤': '<=',
  '≥': '>=',
};

/** Throws a `QueryError` for a string that has no closing quote. */
export function tokenize(query: string): Token[] {
  const tokens: Token[] = [];
  let index = 0;
  while (index < query.length) {
    if (/\s/.test(query.charAt(index))) {
      index++;
    } else {
      const token = readToken(query, index);
      tokens.push(token);
      index = token.end;
    }
  }
  return tokens;
}

/** The text to find when `query` is a plain name search, and undefined for an expression. */
export function getNameSearchText(query: string): string | undefined {
  const text = query.trim();
  const string = readString(text, 0);
  if (string?.end === text.length) return string.value;
  return SYNTAX_CHARACTER_PATTERN.test(text) ? undefined : text;
}

/** Writes `text` as a string of the query language. */
export function quoteText(text: string): string {
  return `"${text.replace(DOUBLE_QUOTE_PATTERN, '$&$&')}"`;
}

export function isKeyword(token: Token, ...keywords: string[]): boolean {
  return token.type === 'word' && keywords.includes(token.value.toLowerCase());
}

function readToken(query: string, start: number): Token {
  const character = query.charAt(start);
  if (character === '(' || character === ')' || character === ',') {
    return { type: character, value: character, start, end: start + 1 };
  }
  if (findQuoteFamily(character)) {
    const string = readString(query, start);
    if (string) return string;
    throw createSyntaxError(query, { start, end: query.length }, 'Unclosed quote');
  }
  const remainder = query.slice(start);
  const operator = OPERATOR_PATTERN.exec(remainder)?.[0];
  if (operator !== undefined) {
    const value = OPERATOR_BY_ALIAS[operator] ?? operator;
    return { type: 'operator', value, start, end: start + operator.length };
  }
  const word = WORD_PATTERN.exec(remainder)?.[0] ?? character;
  return { type: 'word', value: word, start, end: start + word.length };
}

/** Any quote of the opening quote's family closes the string, unless it is doubled. */
function readString(query: string, start: number): Token | undefined {
  const quotes = findQuoteFamily(query.charAt(start));
  if (!quotes) return undefined;
  let value = '';
  for (let index = start + 1; index < query.length; index++) {
    const character = query.charAt(index);
    if (quotes.includes(character)) {
      index++;
      if (findQuoteFamily(query.charAt(index)) !== quotes) {
        return { type: 'string', value, start, end: index };
      }
    }
    value += character;
  }
  return undefined;
}

function findQuoteFamily(character: string): string | undefined {
  if (character === '') return undefined;
  return [DOUBLE_QUOTES, SINGLE_QUOTES].find((quotes) => quotes.includes(character));
}
