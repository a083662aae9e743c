import { forEachBatch, type Job } from '../jobs/job';
import { foldText } from '../text/foldText';
import type { Region } from './region';

const INDEX_BATCH_SIZE = 200;
/** Dropped, so that "U.K." equals "UK" and "Saint George’s" equals "Saint Georges". */
const IGNORED_CHARACTERS = /['‘’ʻʼ`.]/g;
const WORD_SEPARATORS = /[\s,()|/\-–]+/g;
const CAPITAL_LETTERS = /[A-Z]/g;

/** Each text is normalised, and each word in it follows a space, so " ab" finds a word's start. */
interface RegionEntry {
  readonly region: Region;
  /** The name and the aliases, each followed by `|` and the first also preceded by one. */
  readonly names: string;
  /** The `names` of the region's country; empty for a country. */
  readonly countryNames: string;
}

export type RegionIndex = readonly RegionEntry[];

/** Normalises every name once, so that a keystroke costs only substring searches. */
export function* createRegionIndex(regions: readonly Region[]): Job<RegionIndex> {
  const countries = regions.filter((region) => region.country === undefined);
  const subdivisions = regions.filter((region) => region.country !== undefined);
  const namesByCountry = new Map<string | undefined, string>();
  const entries: RegionEntry[] = [];

  function addEntries(batch: readonly Region[]): void {
    for (const region of batch) {
      const names = `|${listNames(region).map(normalizeName).join('|')}|`;
      if (region.country === undefined) namesByCountry.set(region.name, names);
      entries.push({ region, names, countryNames: namesByCountry.get(region.country) ?? '' });
    }
  }

  yield* forEachBatch([...countries, ...subdivisions], addEntries, INDEX_BATCH_SIZE);
  return entries;
}

/**
 * Finds regions by name or alias, ignoring case, accents and punctuation. The best matches come
 * first, and countries precede their equals. Blank text lists every country.
 */
export function searchRegions(index: RegionIndex, text: string): Region[] {
  const query = normalizeName(text);
  if (query === ' ') {
    return index.map(({ region }) => region).filter(({ country }) => country === undefined);
  }

  const wordStarts = query.split(/(?= )/);
  const longestWord = wordStarts
    .reduce((longest, word) => (word.length > longest.length ? word : longest))
    .trim();
  const matches: { region: Region; rank: number; matchIndex: number }[] = [];
  for (const entry of index) {
    if (!entry.names.includes(longestWord) && !entry.countryNames.includes(longestWord)) continue;
    const rank = rankEntry(entry, query, wordStarts);
    if (rank !== undefined)
      matches.push({ region: entry.region, rank, matchIndex: matches.length });
  }
  // `matchIndex` breaks ties, so that the order does not depend on a stable sort.
  matches.sort((first, second) => first.rank - second.rank || first.matchIndex - second.matchIndex);
  return matches.map(({ region }) => region);
}

/** Lower is better; undefined when `entry` does not match. */
function rankEntry(
  { region, names, countryNames }: RegionEntry,
  query: string,
  wordStarts: readonly string[],
): number | undefined {
  if (wordStarts.every((word) => names.includes(word))) {
    const baseRank = region.country === undefined ? 0 : 4;
    if (names.includes(`|${query}|`)) return baseRank;
    if (names.startsWith(`|${query}`)) return baseRank + 1;
    return baseRank + (names.includes(`|${query}`) ? 2 : 3);
  }
  if (wordStarts.every((word) => names.includes(word) || countryNames.includes(word))) return 8;
  return names.includes(query.trim()) ? 9 : undefined;
}

/** A country is also known by its initials, as in "UK" and "USA". */
function listNames({ name, aliases = [], country }: Region): string[] {
  const names = [name, ...aliases];
  if (country !== undefined) return names;
  const initials = [name, ...aliases.filter((alias) => name.startsWith(alias))]
    .map((fullName) => fullName.match(CAPITAL_LETTERS)?.join('') ?? '')
    .filter((letters) => letters.length > 1);
  return [...names, ...initials];
}

function normalizeName(name: string): string {
  const words = foldText(name).replace(IGNORED_CHARACTERS, '').replace(WORD_SEPARATORS, ' ');
  return ` ${words.trim()}`;
}
