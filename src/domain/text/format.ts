import { normalizeBearingDeg, type Coordinates } from '../geo/coordinates';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** 25693 becomes "25,693". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 point", "25,693 points". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(normalizeBearingDeg(bearingDeg) / 45)] ?? 'N';
}

export function formatByteSize(byteCount: number): string {
  if (byteCount >= 999_500) return `${(byteCount / 1_000_000).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1000)} kB`;
}

/** Local 24-hour time, as in "08:12". */
export function formatClockTime(epochMs: number): string {
  const date = new Date(epochMs);
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
