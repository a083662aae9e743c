import { scaleProgress, type Job } from '../../jobs/job';
import { UserFacingError } from '../../model/UserFacingError';
import type { PointCollector } from '../PointCollector';
import type { ReaderResult } from '../types';
import { RecordList } from './RecordList';

const CHUNK_SIZE_BYTES = 32 * 1024;
const SCANNING_SHARE = 0.4;
const AREA_TYPE = 1;
const POINT_TYPES = [2, 3];
const DELETED_TYPES = [0, 100];
/** The type byte and the uint32 length. */
const HEADER_SIZE = 5;
const POINT_NAME_OFFSET = 13;
/** An area's length field also covers the records inside it, which must not be skipped. */
const AREA_SIZE = 21;

export function* readOv2(
  bytes: Uint8Array,
  collector: PointCollector,
  chosenEncoding?: string,
): Job<ReaderResult> {
  const records = new RecordList(bytes);
  let row = 0;

  const readChunk = (startOffset: number): number => {
    const endOffset = Math.min(startOffset + CHUNK_SIZE_BYTES, bytes.length);
    let offset = startOffset;
    while (offset < endOffset) {
      const type = records.view.getUint8(offset);
      const size = readRecordSize(records.view, offset, type);
      if (POINT_TYPES.includes(type)) {
        records.addRecord({
          row: ++row,
          coordinateOffset: offset + HEADER_SIZE,
          nameOffset: offset + POINT_NAME_OFFSET,
          nameEndOffset: offset + size,
        });
      } else if (type !== AREA_TYPE) {
        const isDeleted = DELETED_TYPES.includes(type);
        collector.skipRow(++row, isDeleted ? 'deleted record' : `unknown record type ${type}`);
      }
      offset += size;
    }
    return offset;
  };

  for (let offset = 0; offset < bytes.length; offset = readChunk(offset)) {
    yield (SCANNING_SHARE * offset) / bytes.length;
  }
  const pointJob = records.collectPoints(collector, 'ov2', chosenEncoding);
  return { encoding: yield* scaleProgress(pointJob, SCANNING_SHARE, 1) };
}

function readRecordSize(view: DataView, offset: number, type: number): number {
  const remainingSize = view.byteLength - offset;
  const statedSize = remainingSize < HEADER_SIZE ? Infinity : view.getUint32(offset + 1, true);
  const size = type === AREA_TYPE ? AREA_SIZE : statedSize;
  const isPoint = POINT_TYPES.includes(type);
  if (size >= (isPoint ? POINT_NAME_OFFSET : HEADER_SIZE) && size <= remainingSize) return size;

  if (isPoint || type === AREA_TYPE || DELETED_TYPES.includes(type)) {
    throw new UserFacingError(
      `This OV2 file is cut off or damaged: the record at byte ${offset} is incomplete. Download it again.`,
    );
  }
  throw new UserFacingError(
    `This is not a readable OV2 file: it has an unknown record type ${type} at byte ${offset}. Check the format.`,
  );
}
