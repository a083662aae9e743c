import { scaleProgress, type Job } from '../jobs/job';
import { UserFacingError } from '../model/UserFacingError';
import { readBinaryRupi } from './binary/readBinaryRupi';
import { readOv2 } from './binary/readOv2';
import { decodeText } from './decodeText';
import { readDelimitedText } from './delimited/readDelimitedText';
import {
  detectBinaryFormat,
  detectTextFormat,
  findXmlRootName,
  hasRupiSignature,
} from './detectFormat';
import { findFormatByExtension, getFormatLabel, type FileFormat } from './fileFormats';
import { readNativeFile } from './native/readNativeFile';
import type { PointCollector } from './PointCollector';
import type { PointFile, ReaderResult, ReadOptions } from './types';
import { readGpx } from './xml/readGpx';
import { readKml } from './xml/readKml';

const DECODING_SHARE = 0.1;

export type FileResult = ReaderResult & { readonly format: FileFormat };

/** Reads a file that is not an archive. A signature wins over the extension. */
export function* readSingleFile(
  { name, bytes }: PointFile,
  options: ReadOptions,
  collector: PointCollector,
): Job<FileResult> {
  const knownFormat = options.format ?? detectBinaryFormat(bytes);
  if (knownFormat === 'ov2') {
    return { format: 'ov2', ...(yield* readOv2(bytes, collector, options.encoding)) };
  }
  if (knownFormat === 'rupi' && hasRupiSignature(bytes)) {
    return { format: 'rupi', ...(yield* readBinaryRupi(bytes, collector, options.encoding)) };
  }

  const decoding = decodeText(bytes, options.encoding);
  const { text, encoding } = yield* scaleProgress(decoding, 0, DECODING_SHARE);
  const format = knownFormat ?? detectTextFormat(text) ?? findFormatByExtension(name) ?? 'txt';
  const reading =
    format === 'ov2'
      ? readOv2(bytes, collector, options.encoding)
      : readText(text, { ...options, format }, collector);
  return { format, encoding, ...(yield* scaleProgress(reading, DECODING_SHARE, 1)) };
}

function readText(
  text: string,
  { format, columns }: ReadOptions & { readonly format: Exclude<FileFormat, 'ov2'> },
  collector: PointCollector,
): Job<ReaderResult> {
  if (findXmlRootName(text)?.toLowerCase() === 'html') {
    throw new UserFacingError(
      'This is a web page, not a list of points. Open the page and download the list from there.',
    );
  }
  if (format === 'txt' || format === 'rupi') {
    return readDelimitedText(text, collector, { source: format, columns });
  }
  if (format !== detectTextFormat(text)) {
    throw new UserFacingError(
      `The content of this file does not match the format “${getFormatLabel(format)}”. Choose another format, or download the file again.`,
    );
  }
  if (format === 'native') return readNativeFile(text, collector);
  return format === 'gpx' ? readGpx(text, collector) : readKml(text, collector);
}
