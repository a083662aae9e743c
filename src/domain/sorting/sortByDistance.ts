import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import { forEachBatch, mapInBatches, scaleProgress, type Job } from '../jobs/job';

/** Half the Earth's circumference is 2.0e9 cm, which fits the 32-bit keys. */
const KEYS_PER_METER = 100;
const DIGIT_BIT_COUNT = 11;
const DIGIT_MASK = 2 ** DIGIT_BIT_COUNT - 1;
const PASS_COUNT = 3;

/** Nearest first, compared in whole centimetres. Stable, by a radix sort in linear time. */
export function* sortByDistance<TItem extends Coordinates>(
  items: readonly TItem[],
  origin: Coordinates,
): Job<TItem[]> {
  const keys = new Uint32Array(items.length);
  let indexes: Uint32Array = new Uint32Array(items.length);
  const computeKeys = forEachBatch(items, (batch, startIndex) => {
    let index = startIndex;
    for (const item of batch) {
      keys[index] = computeDistanceM(origin, item) * KEYS_PER_METER;
      indexes[index] = index++;
    }
  });
  yield* scaleProgress(computeKeys, 0, 0.5);

  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const shift = pass * DIGIT_BIT_COUNT;
    const offsets = computeDigitOffsets(keys, shift);
    yield 0.55 + pass * 0.12;
    indexes = distributeIndexes(indexes, keys, offsets, shift);
    yield 0.62 + pass * 0.12;
  }

  let position = 0;
  const sortedItems = mapInBatches(items, (item) => items[indexes[position++] ?? 0] ?? item);
  return yield* scaleProgress(sortedItems, 0.9, 1);
}

/** For each value of the digit at `shift`, how many keys have a smaller digit. */
function computeDigitOffsets(keys: Uint32Array, shift: number): Uint32Array {
  const offsets = new Uint32Array(DIGIT_MASK + 2);
  for (let index = keys.length - 1; index >= 0; index--) {
    const nextDigit = (((keys[index] ?? 0) >>> shift) & DIGIT_MASK) + 1;
    offsets[nextDigit] = (offsets[nextDigit] ?? 0) + 1;
  }
  for (let digit = 1; digit <= DIGIT_MASK; digit++) {
    offsets[digit] = (offsets[digit] ?? 0) + (offsets[digit - 1] ?? 0);
  }
  return offsets;
}

/** Orders `indexes` by one digit of their keys, and advances `offsets`. */
function distributeIndexes(
  indexes: Uint32Array,
  keys: Uint32Array,
  offsets: Uint32Array,
  shift: number,
): Uint32Array {
  const count = indexes.length;
  const sortedIndexes = new Uint32Array(count);
  for (let position = 0; position < count; position++) {
    const index = indexes[position] ?? 0;
    const digit = ((keys[index] ?? 0) >>> shift) & DIGIT_MASK;
    const offset = offsets[digit] ?? 0;
    sortedIndexes[offset] = index;
    offsets[digit] = offset + 1;
  }
  return sortedIndexes;
}
