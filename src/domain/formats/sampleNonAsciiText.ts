import type { Job } from '../jobs/job';

const CHUNK_SIZE_BYTES = 64 * 1024;
/** chardet cannot pause, and its time on Hermes grows with the sample. */
const SAMPLE_SIZE_BYTES = 2048;
/** Even, so that UTF-16 code units stay aligned. */
const CONTEXT_SIZE_BYTES = 32;
/** With fewer multi-byte characters than this, chardet can rank Latin-1 above valid UTF-8. */
const MIN_CHARACTER_COUNT = 4;

/**
 * Returns the part of `bytes` to give to chardet: the non-ASCII bytes with the text around them,
 * since nothing else tells encodings apart. A short sample is repeated.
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
  const isShort = sample.length * MIN_CHARACTER_COUNT <= SAMPLE_SIZE_BYTES;
  const copies = new Array<number[]>(isShort ? MIN_CHARACTER_COUNT : 1).fill(sample);
  return Uint8Array.from(copies.flat());
}
