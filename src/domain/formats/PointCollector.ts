import { MAX_NAME_LENGTH, type PointSource } from '../model/point';
import { parseDecimal } from '../text/parseDecimal';
import { MAX_LATITUDE_DEG, MAX_LONGITUDE_DEG } from './coordinateRanges';
import { MAX_LISTED_SKIPPED_ROWS } from './limits';
import {
  findSpeedLimitInName,
  normalizeName,
  truncateName,
  type Direction,
  type SpeedLimit,
} from './pointFields';
import type { Mutable, ParsedPoint, PointBatchHandler, ReadResult, SkippedRow } from './types';

/** Independent of the row, so that the same point has the same name in next month's file. */
const GENERATED_NAME = 'Unnamed point';

/** One row, waypoint, placemark or record, before the rules that all formats share. */
export interface PointEntry {
  readonly lon: string | number;
  readonly lat: string | number;
  /** From a hemisphere column. These apply after `swapCoordinates`. */
  readonly isSouth?: boolean;
  readonly isWest?: boolean;
  readonly name: string;
  readonly note?: string;
  readonly extra?: string;
  /** When absent, the limit is read from the name. */
  readonly speedLimit?: SpeedLimit;
  readonly direction?: Direction;
}

type CollectedCounts = Pick<
  ReadResult,
  'pointCount' | 'skippedCount' | 'skippedRows' | 'hasUnitlessLimits'
>;

/** Validates entries, hands the valid ones on in batches, and counts the others. */
export class PointCollector {
  /** The archive member being read. */
  member: string | undefined;
  pointCount = 0;

  private batch: ParsedPoint[] = [];
  private skippedCount = 0;
  private readonly skippedRows: SkippedRow[] = [];
  private hasLimitWithUnit = false;
  private hasLimitWithoutUnit = false;

  constructor(
    private readonly onPoints: PointBatchHandler,
    private readonly swapCoordinates = false,
  ) {}

  addEntry(row: number, entry: PointEntry, source: PointSource): void {
    const latValue = this.swapCoordinates ? entry.lon : entry.lat;
    const lonValue = this.swapCoordinates ? entry.lat : entry.lon;
    const lat = typeof latValue === 'number' ? latValue : parseDecimal(latValue);
    const lon = typeof lonValue === 'number' ? lonValue : parseDecimal(lonValue);

    if (lon === undefined) this.skipRow(row, describeNonNumeric('longitude', lonValue));
    else if (lat === undefined) this.skipRow(row, describeNonNumeric('latitude', latValue));
    else if (lat < -MAX_LATITUDE_DEG || lat > MAX_LATITUDE_DEG) {
      this.skipRow(row, 'latitude out of range');
    } else if (lon < -MAX_LONGITUDE_DEG || lon > MAX_LONGITUDE_DEG) {
      this.skipRow(row, 'longitude out of range');
    } else {
      const point = {
        lat: entry.isSouth ? -Math.abs(lat) : lat,
        lon: entry.isWest ? -Math.abs(lon) : lon,
        name: normalizeName(entry.name) || GENERATED_NAME,
        source,
      };
      this.assignOptionalFields(point, entry);
      this.batch.push(point);
      this.pointCount++;
    }
  }

  /** Hands on points that need no validation, as one batch. */
  addValidPoints(points: ParsedPoint[]): void {
    this.pointCount += points.length;
    this.onPoints(points);
  }

  skipRow(row: number, reason: string): void {
    this.skippedCount++;
    if (this.skippedRows.length >= MAX_LISTED_SKIPPED_ROWS) return;
    const { member } = this;
    this.skippedRows.push(member === undefined ? { row, reason } : { row, reason, member });
  }

  flushBatch(): void {
    if (this.batch.length === 0) return;
    this.onPoints(this.batch);
    this.batch = [];
  }

  getCounts(): CollectedCounts {
    return {
      pointCount: this.pointCount,
      skippedCount: this.skippedCount,
      skippedRows: this.skippedRows,
      // A file that marks some limits "mph" means km/h by the others, as OpenStreetMap does.
      hasUnitlessLimits: this.hasLimitWithoutUnit && !this.hasLimitWithUnit,
    };
  }

  private assignOptionalFields(point: Mutable<ParsedPoint>, entry: PointEntry): void {
    const { note, extra, direction } = entry;
    const speedLimit = entry.speedLimit ?? findSpeedLimitInName(point.name);

    if (point.name.length > MAX_NAME_LENGTH) {
      point.note = note ? `${point.name}\n${note}` : point.name;
      point.name = truncateName(point.name);
    } else if (note) point.note = note;
    if (extra) point.extra = extra;

    if (speedLimit?.value !== undefined) {
      point.speedLimitKmh = speedLimit.value;
      if (speedLimit.isUnitStated) this.hasLimitWithUnit = true;
      else this.hasLimitWithoutUnit = true;
    }
    if (direction?.directionDeg !== undefined) {
      point.directionDeg = direction.directionDeg;
      if (direction.isBidirectional) point.isBidirectional = true;
    }
  }
}

function describeNonNumeric(coordinateName: string, value: string | number): string {
  return `${coordinateName} ${String(value).trim() === '' ? 'missing' : 'is not a number'}`;
}
