import type { Job } from '../jobs/job';

/** How many strings are merged between two yields, at least. */
const BATCH_SIZE = 8192;

/** A bottom-up merge sort by code unit. The built-in sort cannot be interrupted. */
export function* sortStrings(strings: readonly string[]): Job<string[]> {
  const count = strings.length;
  const passCount = Math.ceil(Math.log2(count));
  let source = strings.slice();
  let target = strings.slice();
  for (let pass = 0; pass < passCount; pass++) {
    const runLength = 2 ** pass;
    const batchSize = Math.max(BATCH_SIZE, 2 * runLength);
    for (let start = 0; start < count; start += batchSize) {
      const end = Math.min(start + batchSize, count);
      mergeRuns(source, target, runLength, { start, end });
      yield (pass + end / count) / passCount;
    }
    [source, target] = [target, source];
  }
  return source;
}

/** Merges each pair of sorted runs in the range of `source` into the same range of `target`. */
function mergeRuns(
  source: readonly string[],
  target: string[],
  runLength: number,
  { start, end }: { readonly start: number; readonly end: number },
): void {
  let output = start;
  while (output < end) {
    const leftEnd = output + runLength < end ? output + runLength : end;
    const rightEnd = leftEnd + runLength < end ? leftEnd + runLength : end;
    let left = output;
    let right = leftEnd;
    while (left < leftEnd && right < rightEnd) {
      const isRightFirst = (source[right] ?? '') < (source[left] ?? '');
      target[output++] = source[isRightFirst ? right++ : left++] ?? '';
    }
    while (left < leftEnd) target[output++] = source[left++] ?? '';
    while (right < rightEnd) target[output++] = source[right++] ?? '';
  }
}
