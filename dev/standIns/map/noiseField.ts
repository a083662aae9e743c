// Jest's sandbox makes each lookup of a global slow, and these run several times per pixel.
const { floor, imul } = Math;

/** A repeatable value from 0 to <1 for a pair of integers. */
export function hashCell(x: number, y: number, seed: number): number {
  let hash = imul(x, 0x27d4eb2d) ^ imul(y, 0x165667b1) ^ imul(seed, 0x9e3779b1);
  hash = imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth value noise from -0.5 to 0.5, with features about one unit wide. */
export function computeNoise(x: number, y: number, seed: number): number {
  const cellX = floor(x);
  const cellY = floor(y);
  const weightX = smoothStep(x - cellX);
  const top = interpolate(hashCell(cellX, cellY, seed), hashCell(cellX + 1, cellY, seed), weightX);
  const nextY = cellY + 1;
  const bottom = interpolate(
    hashCell(cellX, nextY, seed),
    hashCell(cellX + 1, nextY, seed),
    weightX,
  );
  return interpolate(top, bottom, smoothStep(y - cellY)) - 0.5;
}

/**
 * Evaluates a smooth `field` at every `step`th pixel of a square of `side` pixels, and returns a
 * much cheaper function that interpolates between those samples.
 */
export function sampleField(
  side: number,
  step: number,
  field: (x: number, y: number) => number,
): (x: number, y: number) => number {
  const rowLength = side / step + 1;
  const samples = Float64Array.from({ length: rowLength * rowLength }, (_value, index) =>
    field((index % rowLength) * step, floor(index / rowLength) * step),
  );
  return (x, y) => {
    const index = ((y / step) | 0) * rowLength + ((x / step) | 0);
    const weightX = (x % step) / step;
    const top = interpolate(samples[index] ?? 0, samples[index + 1] ?? 0, weightX);
    const below = index + rowLength;
    const bottom = interpolate(samples[below] ?? 0, samples[below + 1] ?? 0, weightX);
    return interpolate(top, bottom, (y % step) / step);
  };
}

function smoothStep(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

function interpolate(start: number, end: number, weight: number): number {
  return start + (end - start) * weight;
}
