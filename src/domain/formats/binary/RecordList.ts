import { forEachBatch, scaleProgress, type Job } from '../../jobs/job';
import type { PointSource } from '../../model/point';
import { UserFacingError } from '../../model/UserFacingError';
import { decodeText } from '../decodeText';
import type { PointCollector } from '../PointCollector';
import { parseSpeedLimitName } from '../pointFields';

const UNITS_PER_DEGREE = 100_000;
const LINE_FEED = 0x0a;
const SPACE = 0x20;
const DECODING_SHARE = 0.1;

export interface BinaryRecord {
  readonly row: number;
  /** Offset of the int32 longitude, which the int32 latitude follows. */
  readonly coordinateOffset: number;
  readonly nameOffset: number;
  /** The name ends here or at a NUL, whichever comes first. */
  readonly nameEndOffset: number;
}

/**
 * The point records of an OV2 or RUPI file. Their names are gathered as lines of one text,
 * because an encoding cannot be detected from a single name or amid binary data.
 */
export class RecordList {
  readonly view: DataView;
  private readonly records: BinaryRecord[] = [];
  private readonly nameBytes: Uint8Array;
  private nameByteCount = 0;

  constructor(private readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.nameBytes = new Uint8Array(bytes.length);
  }

  get recordCount(): number {
    return this.records.length;
  }

  /** Detected when the names are longer than the file, which nothing else can cause. */
  get hasOverlappingRecords(): boolean {
    return this.nameByteCount > this.nameBytes.length;
  }

  addRecord(record: BinaryRecord): void {
    const { bytes, nameBytes } = this;
    let count = this.nameByteCount;
    for (let offset = record.nameOffset; offset < record.nameEndOffset; offset++) {
      const byte = bytes[offset];
      if (!byte) break;
      nameBytes[count++] = byte === LINE_FEED ? SPACE : byte;
    }
    nameBytes[count] = LINE_FEED;
    this.nameByteCount = count + 1;
    this.records.push(record);
  }

  /** Returns the encoding of the names. */
  *collectPoints(collector: PointCollector, source: PointSource, encoding?: string): Job<string> {
    const nameBytes = this.nameBytes.subarray(0, this.nameByteCount);
    const names = yield* scaleProgress(decodeText(nameBytes, encoding), 0, DECODING_SHARE);
    let nameIndex = 0;

    const collectBatch = (batch: readonly BinaryRecord[]): void => {
      for (const { row, coordinateOffset } of batch) {
        const nameEndIndex = names.text.indexOf('\n', nameIndex);
        if (nameEndIndex === -1) throw createEncodingError(names.encoding);
        const lon = this.view.getInt32(coordinateOffset, true) / UNITS_PER_DEGREE;
        const lat = this.view.getInt32(coordinateOffset + 4, true) / UNITS_PER_DEGREE;
        const name = names.text.slice(nameIndex, nameEndIndex);
        collector.addEntry(row, { lon, lat, name, speedLimit: parseSpeedLimitName(name) }, source);
        nameIndex = nameEndIndex + 1;
      }
      collector.flushBatch();
    };
    yield* scaleProgress(forEachBatch(this.records, collectBatch), DECODING_SHARE, 1);
    return names.encoding;
  }
}

function createEncodingError(encoding: string): UserFacingError {
  return new UserFacingError(
    `The names in this file are not ${encoding.toUpperCase()} text. Choose another encoding.`,
  );
}
