const DECIMAL_NUMBER = /^\s*[+\-\u2212]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?\s*$/i;

/**
 * Parses text that is, as a whole, one decimal number with a point or a comma. Returns undefined
 * for anything else, including the empty string and dates, which `Number` and `parseFloat` accept.
 */
export function parseDecimal(text: string): number | undefined {
  if (!DECIMAL_NUMBER.test(text)) return undefined;
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(',', '.').replace('\u2212', '-')) : value;
}
