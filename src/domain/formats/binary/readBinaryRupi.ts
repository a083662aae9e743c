import { scaleProgress, type Job } from '../../jobs/job';
import { UserFacingError } from '../../model/UserFacingError';
import type { PointCollector } from '../PointCollector';
import type { ReaderResult } from '../types';
import { RecordList } from './RecordList';

const POINT_COUNT_OFFSET = 12;
const CATEGORY_NAME_OFFSET = 16;
const INDEX_HEADER_SIZE = 4;
const INDEX_BOX_SIZE = 16;
const INDEX_ENTRY_SIZE = INDEX_BOX_SIZE + 4;
const RECORD_NAME_LENGTH_OFFSET = 19;
const COORDINATES_SIZE = 8;
/** Bit 31 marks a point block in an index entry, and is a flag in a string length. */
const FLAG_BIT = 0x80000000;
const RECORDS_PER_STEP = 1000;
const SCANNING_SHARE = 0.5;

/** Reads Sygic's binary format: a tree of indexes whose leaves are blocks of record offsets. */
export function* readBinaryRupi(
  bytes: Uint8Array,
  collector: PointCollector,
  chosenEncoding = 'utf-8',
): Job<ReaderResult> {
  const records = new RecordList(bytes);
  const { view } = records;
  const visitedOffsets = new Set<number>();
  const visitOffset = (offset: number): number => {
    if (visitedOffsets.has(offset)) throw createDamageError(`byte ${offset} is referenced twice`);
    visitedOffsets.add(offset);
    return offset;
  };

  assertInFile(view, CATEGORY_NAME_OFFSET + 2);
  const statedPointCount = view.getUint32(POINT_COUNT_OFFSET, true) - 1;
  const rootOffset = CATEGORY_NAME_OFFSET + 2 + 2 * view.getUint16(CATEGORY_NAME_OFFSET, true);
  const getProgress = (): number =>
    SCANNING_SHARE * Math.min(1, records.recordCount / (statedPointCount || 1));

  const pendingTargets = [rootOffset];
  for (let target = pendingTargets.pop(); target !== undefined; target = pendingTargets.pop()) {
    const offset = visitOffset(target % FLAG_BIT);
    if (target < FLAG_BIT) {
      pendingTargets.push(...readIndexTargets(view, offset).reverse());
    } else {
      const blockPointCount = readUint32(view, offset);
      for (let index = 1; index <= blockPointCount; index++) {
        readRecord(records, visitOffset(readUint32(view, offset + 4 * index)));
        if (index % RECORDS_PER_STEP === 0) yield getProgress();
      }
    }
    yield getProgress();
  }

  if (records.recordCount < statedPointCount) {
    throw createDamageError(`it has ${records.recordCount} of its ${statedPointCount} points`);
  }
  const pointJob = records.collectPoints(collector, 'rupi', chosenEncoding);
  return { encoding: yield* scaleProgress(pointJob, SCANNING_SHARE, 1) };
}

function readIndexTargets(view: DataView, offset: number): number[] {
  assertInFile(view, offset + INDEX_HEADER_SIZE);
  // The count is one byte; Sygic's converter leaves arbitrary values in the next three.
  return Array.from({ length: view.getUint8(offset) }, (_, index) =>
    readUint32(view, offset + INDEX_HEADER_SIZE + index * INDEX_ENTRY_SIZE + INDEX_BOX_SIZE),
  );
}

function readRecord(records: RecordList, offset: number): void {
  const nameLength = readUint32(records.view, offset + RECORD_NAME_LENGTH_OFFSET) % FLAG_BIT;
  const nameOffset = offset + RECORD_NAME_LENGTH_OFFSET + 4;
  const nameEndOffset = nameOffset + nameLength;
  assertInFile(records.view, nameEndOffset + COORDINATES_SIZE);
  const row = records.recordCount + 1;
  records.addRecord({ row, coordinateOffset: nameEndOffset, nameOffset, nameEndOffset });
  if (records.hasOverlappingRecords) throw createDamageError('its records overlap');
}

function readUint32(view: DataView, offset: number): number {
  assertInFile(view, offset + 4);
  return view.getUint32(offset, true);
}

function assertInFile(view: DataView, endOffset: number): void {
  if (endOffset > view.byteLength) throw createDamageError('it refers to data past its end');
}

function createDamageError(cause: string): UserFacingError {
  return new UserFacingError(`This RUPI file is cut off or damaged: ${cause}. Download it again.`);
}
