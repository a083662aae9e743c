import { parseDecimal } from '../text/parseDecimal';

export const MAX_LATITUDE_DEG = 90;
export const MAX_LONGITUDE_DEG = 180;

/** True when both texts are decimal degrees within their ranges. */
export function isValidPosition(lonText: string, latText: string): boolean {
  return (
    Math.abs(parseDecimal(lonText) ?? Infinity) <= MAX_LONGITUDE_DEG &&
    Math.abs(parseDecimal(latText) ?? Infinity) <= MAX_LATITUDE_DEG
  );
}
