import { zlibSync } from 'fflate';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const RGB_8_BIT = [8, 2, 0, 0, 0];

const CRC_TABLE = Uint32Array.from({ length: 256 }, (_value, index) => {
  let crc = index;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** Encodes a square image. `getColor` returns 0xRRGGBB. */
export function encodePng(side: number, getColor: (x: number, y: number) => number): Uint8Array {
  // Each row starts with its filter type, 0 for none.
  const rows = new Uint8Array(side * (1 + side * 3));
  let offset = 0;
  for (let y = 0; y < side; y++) {
    offset++;
    for (let x = 0; x < side; x++) {
      const color = getColor(x, y);
      rows[offset++] = color >> 16;
      rows[offset++] = color >> 8;
      rows[offset++] = color;
    }
  }
  return Uint8Array.from([
    ...SIGNATURE,
    ...encodeChunk('IHDR', [...encodeUint32(side), ...encodeUint32(side), ...RGB_8_BIT]),
    ...encodeChunk('IDAT', zlibSync(rows, { level: 1 })),
    ...encodeChunk('IEND', []),
  ]);
}

function encodeChunk(type: string, data: readonly number[] | Uint8Array): number[] {
  const body = [...Array.from(type, (character) => character.charCodeAt(0)), ...data];
  const crc = body.reduce((sum, byte) => (CRC_TABLE[(sum ^ byte) & 0xff] ?? 0) ^ (sum >>> 8), -1);
  return [...encodeUint32(data.length), ...body, ...encodeUint32(~crc)];
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}
