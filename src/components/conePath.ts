import { RADIANS_PER_DEGREE } from '../domain/geo/coordinates';

/** An SVG path of a sector that opens upwards from the origin, `coneDeg` to each side. */
export function createConePath(radius: number, coneDeg: number): string {
  const x = radius * Math.sin(coneDeg * RADIANS_PER_DEGREE);
  const y = -radius * Math.cos(coneDeg * RADIANS_PER_DEGREE);
  return `M 0 0 L ${-x} ${y} A ${radius} ${radius} 0 0 1 ${x} ${y} Z`;
}
