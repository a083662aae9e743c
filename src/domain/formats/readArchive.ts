import { scaleProgress, type Job } from '../jobs/job';
import { UserFacingError } from '../model/UserFacingError';
import { detectBinaryFormat } from './detectFormat';
import { extractArchive } from './extractArchive';
import { findFormatByExtension } from './fileFormats';
import type { PointCollector } from './PointCollector';
import { readSingleFile, type FileResult } from './readSingleFile';
import type { PointFile, ReaderResult, ReadOptions } from './types';

const EXTRACTION_SHARE = 0.3;
const HIDDEN_PATH = /(^|\/)(\.[^/]|__MACOSX\/)/;
const NO_LISTS_REASON =
  'This archive holds no point lists. If it is a spreadsheet, save it as CSV first; if it is a Roadcue file, unpack it first.';

/** Reads the members of a KMZ or ZIP file, in archive order, as one list. */
export function* readArchive(
  bytes: Uint8Array,
  options: ReadOptions,
  collector: PointCollector,
): Job<FileResult> {
  const members = yield* scaleProgress(extractArchive(bytes, isListPath), 0, EXTRACTION_SHARE);
  const memberShare = (1 - EXTRACTION_SHARE) / members.length;
  const results: ReaderResult[] = [];
  const resultsWithPoints: ReaderResult[] = [];

  for (const [index, member] of members.entries()) {
    const start = EXTRACTION_SHARE + index * memberShare;
    const previousPointCount = collector.pointCount;
    const reading = readMember(member, { ...options, format: undefined }, collector);
    const result = yield* scaleProgress(reading, start, start + memberShare);
    results.push(result);
    if (collector.pointCount > previousPointCount) resultsWithPoints.push(result);
  }

  // A readme beside the lists must not decide what the preview shows.
  const shownResults = resultsWithPoints.length > 0 ? resultsWithPoints : results;
  return {
    format: 'zip',
    encoding: shownResults[0]?.encoding,
    table: shownResults.find(({ table }) => table)?.table,
    emptyReason: results.length === 0 ? NO_LISTS_REASON : results[0]?.emptyReason,
  };
}

function isListPath(path: string): boolean {
  const format = path.includes('.') ? findFormatByExtension(path) : undefined;
  return format !== undefined && format !== 'native' && !HIDDEN_PATH.test(path);
}

function* readMember(
  member: PointFile,
  options: ReadOptions,
  collector: PointCollector,
): Job<ReaderResult> {
  collector.member = member.name;
  if (member.bytes.length === 0) return {};
  if (detectBinaryFormat(member.bytes) === 'zip') {
    collector.skipRow(1, 'archive inside an archive');
    return { emptyReason: 'This archive holds other archives. Unpack it and import those.' };
  }
  try {
    return yield* readSingleFile(member, options, collector);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    throw new UserFacingError(`${member.name}: ${error.message}`);
  }
}
