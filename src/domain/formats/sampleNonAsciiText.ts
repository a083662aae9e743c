import type { Job } from '../jobs/job';

const CHUNK_SIZE_BYTES = 64 * 1024;
/** chardet cannot pause, and takes about 15 ms per kB on Hermes. */
const SAMPLE_SIZE_BYTES = 2048;
/** Even, so that UTF-16 code units stay aligned. */
const CONTEXT_SIZE_BYTES = 32;

/**
 * Returns the bytes to give to chardet: the non-ASCII ones with the text around them. Point lists
 * are mostly digits, so one contiguous sample of this size may hold a single accented letter.
 */
export function* sampleNonAsciiText(bytes: Uint8Array): Job<Uint8Array> {
  const sample: number[] = [];
  let copiedEnd = 0;

  const sampleChunk = (startOffset: number): void => {
    const endOffset = Math.min(startOffset + CHUNK_SIZE_BYTES, bytes.length);
    for (let offset = startOffset; offset < endOffset; offset++) {
      if ((bytes[offset] ?? 0) <= 0x7f) continue;
      const evenOffset = offset - (offset % 2);
      const start = Math.max(copiedEnd, evenOffset - CONTEXT_SIZE_BYTES);
      copiedEnd = evenOffset + CONTEXT_SIZE_BYTES;
      if (sample.push(...bytes.subarray(start, copiedEnd)) >= SAMPLE_SIZE_BYTES) return;
    }
  };

  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    if (sample.length >= SAMPLE_SIZE_BYTES) break;
    sampleChunk(offset);
    yield offset / bytes.length;
  }

  if (sample.length === 0) return bytes.subarray(0, SAMPLE_SIZE_BYTES);
  // Repeated to full size: chardet can rank Latin-1 above UTF-8 that has under four accents.
  return new Uint8Array(SAMPLE_SIZE_BYTES).map((_, index) => sample[index % sample.length] ?? 0);
}
