import { UserFacingError } from '../../../src/domain/model/UserFacingError';
import type { Fix } from '../../../src/domain/model/fix';
import { parseDecimal } from '../../../src/domain/text/parseDecimal';

const HEADER = 'time_s,lat,lon,speed_mps,heading_deg';

export interface TraceRow extends Omit<Fix, 'at'> {
  readonly timeS: number;
}

/** Parses a recorded drive. Speed and heading are unknown when empty or negative. */
export function parseTrace(text: string): TraceRow[] {
  const [header, ...lines] = text.trim().split(/\r?\n/);
  if (header !== HEADER) throw new UserFacingError(`The trace must start with "${HEADER}".`);
  return lines.flatMap((line, index) => (line === '' ? [] : [parseRow(line, index + 2)]));
}

function parseRow(line: string, lineNumber: number): TraceRow {
  const cells = line.split(',');
  const values = cells.map(parseDecimal);
  const [timeS, lat, lon, speedMps, headingDeg] = values;
  const hasText = cells.some((cell, index) => cell.trim() !== '' && values[index] === undefined);
  if (timeS === undefined || lat === undefined || lon === undefined || hasText) {
    throw new UserFacingError(`Line ${lineNumber} of the trace is not "${HEADER}".`);
  }
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new UserFacingError(`Line ${lineNumber} of the trace has coordinates out of range.`);
  }
  return {
    timeS,
    lat,
    lon,
    speedMps: omitNegative(speedMps),
    headingDeg: omitNegative(headingDeg),
  };
}

function omitNegative(value: number | undefined): number | undefined {
  return value !== undefined && value >= 0 ? value : undefined;
}
