import { detect } from 'chardet';
import { scaleProgress, type Job } from '../jobs/job';
import { UserFacingError } from '../model/UserFacingError';
import { sampleNonAsciiText } from './sampleNonAsciiText';

const CHUNK_SIZE_BYTES = 256 * 1024;

export interface DecodedText {
  readonly text: string;
  readonly encoding: string;
}

/** Decodes `bytes` with `chosenEncoding`, or else with the encoding that chardet names. */
export function* decodeText(bytes: Uint8Array, chosenEncoding?: string): Job<DecodedText> {
  const sampling = scaleProgress(sampleNonAsciiText(bytes), 0, 0);
  const decoder = createDecoder(chosenEncoding ?? detect(yield* sampling) ?? undefined);
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield offset / bytes.length;
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    chunks.push(decoder.decode(chunk, { stream: true }));
  }
  chunks.push(decoder.decode());
  return { text: chunks.join(''), encoding: decoder.encoding };
}

function createDecoder(encoding: string | undefined): TextDecoder {
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new UserFacingError(
      `Text in the ${String(encoding)} encoding cannot be read. Choose another encoding, or save the file as UTF-8.`,
    );
  }
}
