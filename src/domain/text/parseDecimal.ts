const DECIMAL_NUMBER = /^\s*[+\-\u2212]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?\s*$/i;

/**
 * Parses text that is, as a whole, one decimal number with a point or a comma. Returns undefined
 * for anything else, including the empty string and dates, which `Number` and `parseFloat` accept.
 */
export function parseDecimal(text: string): number | undefined {
  const value = Number(text);
  // Only a decimal literal gives a finite non-integer, so most coordinates skip the slow pattern.
  if (Number.isFinite(value) && !Number.isInteger(value)) return value;
  if (!DECIMAL_NUMBER.test(text)) return undefined;
  return Number.isNaN(value) ? Number(text.replace(',', '.').replace('\u2212', '-')) : value;
}
