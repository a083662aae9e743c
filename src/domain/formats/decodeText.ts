import { detect } from 'chardet';
import { scaleProgress, type Job } from '../jobs/job';
import { UserFacingError } from '../model/UserFacingError';
import { sampleNonAsciiText } from './sampleNonAsciiText';

const CHUNK_SIZE_BYTES = 256 * 1024;
const XML_DECLARATION_SIZE_BYTES = 100;
const DECLARED_CODE_PAGE = /<\?xml[^>]*encoding=["'](windows-125[0-8]|iso-8859-[1-9]|koi8-r)["']/i;

export interface DecodedText {
  readonly text: string;
  readonly encoding: string;
}

/** Decodes `bytes` with `chosenEncoding`, or else with the encoding that chardet names. */
export function* decodeText(bytes: Uint8Array, chosenEncoding?: string): Job<DecodedText> {
  const sampling = scaleProgress(sampleNonAsciiText(bytes), 0, 0);
  const decoder = createDecoder(chosenEncoding ?? selectEncoding(bytes, yield* sampling));
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield offset / bytes.length;
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    chunks.push(decoder.decode(chunk, { stream: true }));
  }
  chunks.push(decoder.decode());
  return { text: chunks.join(''), encoding: decoder.encoding };
}

/**
 * chardet often confuses code pages, so one that an XML file declares is preferred. It is reliable
 * on UTF-8, which an editor may have saved without changing the declaration.
 */
function selectEncoding(bytes: Uint8Array, sample: Uint8Array): string | undefined {
  const detectedEncoding = detect(sample) ?? undefined;
  if (detectedEncoding === 'UTF-8') return detectedEncoding;
  const start = String.fromCharCode(...bytes.subarray(0, XML_DECLARATION_SIZE_BYTES));
  return DECLARED_CODE_PAGE.exec(start)?.[1] ?? detectedEncoding;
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
