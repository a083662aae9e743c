import { strToU8 } from 'fflate';
import type { PointContent } from '../../src/domain/model/point';

const UNITS_PER_DEGREE = 100_000;
const RUPI_FLAG_BIT = 0x80000000;
const RUPI_HEADER_SIZE = 18;
const RUPI_INDEX_SIZE = 24;

/** Type 2 records. Names are Latin-1 unless `isUtf8`. */
export function encodeOv2(points: readonly PointContent[], isUtf8 = false): Uint8Array {
  const records = points.map((point) => {
    const name = Array.from(strToU8(point.name, !isUtf8));
    return [2, ...encodeInt32(14 + name.length), ...encodeCoordinates(point), ...name, 0];
  });
  return Uint8Array.from(records.flat());
}

/** A header with an empty category name, one index entry and one point block. */
export function encodeBinaryRupi(points: readonly PointContent[]): Uint8Array {
  const records = points.map((point) => {
    const name = Array.from(strToU8(point.name));
    const nameLength = encodeInt32(RUPI_FLAG_BIT + name.length);
    return [...createZeros(19), ...nameLength, ...name, ...encodeCoordinates(point)];
  });
  const blockOffset = RUPI_HEADER_SIZE + RUPI_INDEX_SIZE;
  let recordEndOffset = blockOffset + 4 + 4 * points.length;
  const recordOffsets = records.map(({ length }) =>
    encodeInt32((recordEndOffset += length) - length),
  );

  const signature = Array.from(strToU8('IPUR\0\0\0\x002000'));
  const header = [...signature, ...encodeInt32(points.length + 1), 0, 0];
  const index = [
    ...encodeInt32(1),
    ...createZeros(16),
    ...encodeInt32(RUPI_FLAG_BIT + blockOffset),
  ];
  const parts = [header, index, encodeInt32(points.length), ...recordOffsets, ...records];
  return Uint8Array.from(parts.flat());
}

function encodeCoordinates({ lon, lat }: PointContent): number[] {
  return [lon, lat].flatMap((degrees) => encodeInt32(Math.round(degrees * UNITS_PER_DEGREE)));
}

function encodeInt32(value: number): number[] {
  return [0, 8, 16, 24].map((shift) => (value >>> shift) & 0xff);
}

function createZeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}
