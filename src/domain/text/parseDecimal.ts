const DECIMAL_NUMBER = /^\s*[+\-\u2212]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?\s*$/i;

/**
 * Parses text that is, as a whole, one decimal number with a point or a comma. Returns undefined
 * for anything else, including the empty string and dates, which `Number` and `parseFloat` accept.
 */
export function parseDecimal(text: string): number | undefined {
  const value = Number(text);
  // Only a decimal literal gives a fraction, so most coordinates skip the slow pattern.
  const fraction = value % 1;
  if (fraction > 0 || fraction < 0) return value;
  if (!DECIMAL_NUMBER.test(text)) return undefined;
  return Number.isNaN(value) ? Number(text.replace(',', '.').replace('\u2212', '-')) : value;
}
