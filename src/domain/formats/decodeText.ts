import { detect } from 'chardet';
import type { Job } from '../jobs/job';
import { UserFacingError } from '../model/UserFacingError';

const CHUNK_SIZE_BYTES = 128 * 1024;
const SAMPLE_SIZE_BYTES = 16 * 1024;

export interface DecodedText {
  readonly text: string;
  readonly encoding: string;
}

/** Decodes `bytes` with `chosenEncoding`, or else with the encoding that chardet names. */
export function* decodeText(bytes: Uint8Array, chosenEncoding?: string): Job<DecodedText> {
  const decoder = createDecoder(chosenEncoding ?? detect(yield* selectSample(bytes)) ?? undefined);
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield offset / bytes.length;
    chunks.push(
      decoder.decode(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES), { stream: true }),
    );
  }
  chunks.push(decoder.decode());
  return { text: chunks.join(''), encoding: decoder.encoding };
}

/** chardet is too slow for a whole file, and only non-ASCII bytes tell encodings apart. */
function* selectSample(bytes: Uint8Array): Job<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const index = findNonAsciiIndex(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
    yield 0;
    if (index === -1) continue;
    // An even start keeps UTF-16 code units aligned.
    const start = Math.max(0, offset + index - (index % 2) - SAMPLE_SIZE_BYTES / 2);
    return bytes.subarray(start, start + SAMPLE_SIZE_BYTES);
  }
  return bytes.subarray(0, SAMPLE_SIZE_BYTES);
}

function findNonAsciiIndex(bytes: Uint8Array): number {
  const { length } = bytes;
  for (let index = 0; index < length; index++) {
    if ((bytes[index] ?? 0) > 0x7f) return index;
  }
  return -1;
}

function createDecoder(encoding: string | undefined): TextDecoder {
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new UserFacingError(
      `Text in the ${String(encoding)} encoding can’t be read. Choose another encoding, or save the file as UTF-8.`,
    );
  }
}
