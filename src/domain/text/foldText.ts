const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Latin letters that Unicode does not decompose into a base letter and a mark. */
const UNDECOMPOSED_LETTERS = /[ßæœøłđıς]/g;
const REPLACEMENT_BY_LETTER: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Phone keyboards type curly quotes where files have straight ones. */
const CURLY_SINGLE_QUOTES = /[‘’ʼ]/g;
const CURLY_DOUBLE_QUOTES = /[“”„«»]/g;

/** Removes case, accents and quote style, for comparing, searching and sorting users' text. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(CURLY_SINGLE_QUOTES, "'")
    .replace(CURLY_DOUBLE_QUOTES, '"')
    .replace(UNDECOMPOSED_LETTERS, (letter) => REPLACEMENT_BY_LETTER[letter] ?? letter);
}
