const REFERENCE_BY_CHARACTER: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  // A parser would turn a literal carriage return into a line feed.
  '\r': '&#13;',
};

/** A surrogate pair, or one code unit that is markup or that XML 1.0 forbids. */
const SPECIAL_CHARACTERS = /[\ud800-\udbff][\udc00-\udfff]|[&<>]|[^\t\n -\ud7ff\ue000-\ufffd]/g;

/** Escapes element content, and drops the characters that XML cannot hold. */
export function escapeXml(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, (match) =>
    match.length === 2 ? match : (REFERENCE_BY_CHARACTER[match] ?? ''),
  );
}
