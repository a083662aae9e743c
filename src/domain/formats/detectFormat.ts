import type { FileFormat } from './fileFormats';

/** Enough for a licence comment before the root element. */
const PROLOG_LENGTH = 16_384;
const PROLOG_MARKUP = /<!--[^]*?-->|<\?[^]*?\?>|<![A-Z][^<>]*>?|\]\s*>/gi;
const ROOT_TAG = /^\s*<(?:[\w.-]+:)?([\w.-]+)[\s/>]/;
const KML_ROOT_NAMES = ['kml', 'Document', 'Folder', 'Placemark'];
/** The first byte of an OV2 file is a record type. No text starts with these control characters. */
const OV2_FIRST_BYTES = [1, 2, 3];

export function hasRupiSignature(bytes: Uint8Array): boolean {
  return startsWithText(bytes, 'IPUR');
}

export function detectBinaryFormat(bytes: Uint8Array): FileFormat | undefined {
  if (startsWithText(bytes, 'PK\x03\x04') || startsWithText(bytes, 'PK\x05\x06')) return 'zip';
  if (hasRupiSignature(bytes)) return 'rupi';
  return OV2_FIRST_BYTES.includes(bytes[0] ?? 0) ? 'ov2' : undefined;
}

export function detectTextFormat(text: string): FileFormat | undefined {
  const rootName = findXmlRootName(text);
  if (rootName === 'gpx') return 'gpx';
  if (rootName !== undefined && KML_ROOT_NAMES.includes(rootName)) return 'kml';
  return /^\s*(\{\s*["}]|\[\s*\{)/.test(text.slice(0, PROLOG_LENGTH)) ? 'native' : undefined;
}

/** Returns the local name of the root element, or undefined when `text` is not XML. */
export function findXmlRootName(text: string): string | undefined {
  const start = text.slice(0, PROLOG_LENGTH).trimStart();
  return start.startsWith('<') ? ROOT_TAG.exec(start.replace(PROLOG_MARKUP, ''))?.[1] : undefined;
}

function startsWithText(bytes: Uint8Array, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}
