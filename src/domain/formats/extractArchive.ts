import { Unzip, UnzipInflate, unzipSync, type UnzipFile, type UnzipFileInfo } from 'fflate';
import type { Job } from '../jobs/job';
import { UserFacingError } from '../model/UserFacingError';
import { formatInteger } from '../text/format';
import { assertFileSize, MAX_ARCHIVE_MEMBER_COUNT } from './limits';
import type { PointFile } from './types';

/** Small, because point lists expand about tenfold and a step must stay short. */
const CHUNK_SIZE_BYTES = 4096;

/**
 * Expands the members that `isSelected` accepts, in archive order. The limits are checked against
 * the archive's directory first, and no member may expand past the size that it states there.
 */
export function* extractArchive(
  bytes: Uint8Array,
  isSelected: (name: string) => boolean,
): Job<PointFile[]> {
  const members = translateZipErrors(() => listMembers(bytes))
    .filter(({ name }) => isSelected(name))
    .map(({ name, originalSize }) => ({ name, bytes: new Uint8Array(originalSize) }));

  const unstartedMembers = new Set(members);
  let completeCount = 0;
  const unzip = new Unzip((file) => {
    const member = Array.from(unstartedMembers).find(({ name }) => name === file.name);
    if (!member) return;
    unstartedMembers.delete(member);
    startExpansion(file, member.bytes, () => completeCount++);
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; completeCount < members.length; offset += CHUNK_SIZE_BYTES) {
    if (offset >= bytes.length) throw createDamageError();
    const endOffset = offset + CHUNK_SIZE_BYTES;
    translateZipErrors(() =>
      unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length),
    );
    yield offset / bytes.length;
  }
  return members;
}

function listMembers(bytes: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  let expandedSize = 0;
  // A filter that rejects every member makes fflate read the directory and expand nothing.
  unzipSync(bytes, {
    filter: (member) => {
      members.push(member);
      expandedSize += member.originalSize;
      assertFileSize(expandedSize, 'Unpacked, this archive');
      if (members.length <= MAX_ARCHIVE_MEMBER_COUNT) return false;
      throw new UserFacingError(
        `This archive holds more than the limit of ${formatInteger(MAX_ARCHIVE_MEMBER_COUNT)} files. Unpack it and import the lists you need.`,
      );
    },
  });
  return members;
}

function startExpansion(file: UnzipFile, output: Uint8Array, onComplete: () => void): void {
  let byteCount = 0;
  file.ondata = (error, chunk, isFinal) => {
    if (error || byteCount + chunk.length > output.length) throw createDamageError();
    output.set(chunk, byteCount);
    byteCount += chunk.length;
    if (isFinal && byteCount === output.length) onComplete();
  };
  file.start();
}

function translateZipErrors<TResult>(callZipLibrary: () => TResult): TResult {
  try {
    return callZipLibrary();
  } catch (error) {
    throw error instanceof UserFacingError ? error : createDamageError();
  }
}

function createDamageError(): UserFacingError {
  return new UserFacingError(
    'This archive cannot be unpacked: it is cut off, damaged or password-protected. Download it again, or unpack it first.',
  );
}
