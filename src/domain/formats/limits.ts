import { UserFacingError } from '../model/UserFacingError';

const MAX_FILE_SIZE_MB = 128;
/** Applies to a file, and to the sum of an archive's expanded members. */
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_ARCHIVE_MEMBER_COUNT = 1000;
export const MAX_XML_DEPTH = 100;
/** Bounds the memory for one row, since a file of another kind may have no line break at all. */
export const MAX_ROW_LENGTH = 1_000_000;
export const MAX_LISTED_SKIPPED_ROWS = 1000;

export function assertFileSize(byteCount: number, subject = 'This file'): void {
  if (byteCount <= MAX_FILE_SIZE_BYTES) return;
  throw new UserFacingError(
    `${subject} is larger than the limit of ${MAX_FILE_SIZE_MB} MB. Split it into smaller files.`,
  );
}
