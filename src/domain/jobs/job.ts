/**
 * Long work as a generator that yields its progress, 0 to 1, at least every few milliseconds.
 * `runJob` in the services layer runs it in slices; `completeJob` runs it without interruption.
 */
export type Job<TResult> = Generator<number, TResult, void>;

const DEFAULT_BATCH_SIZE = 2000;

export function completeJob<TResult>(job: Job<TResult>): TResult {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

/**
 * Calls `processBatch` with consecutive slices of `items`. The per-item loop belongs in that
 * callback, because Hermes runs a loop in a generator body slower than in a plain function.
 */
export function* forEachBatch<TItem>(
  items: readonly TItem[],
  processBatch: (batch: TItem[], startIndex: number) => void,
  batchSize: number = DEFAULT_BATCH_SIZE,
): Job<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    processBatch(items.slice(startIndex, startIndex + batchSize), startIndex);
    yield Math.min(1, (startIndex + batchSize) / items.length);
  }
}

export function* mapInBatches<TItem, TResult>(
  items: readonly TItem[],
  mapItem: (item: TItem) => TResult,
): Job<TResult[]> {
  const results: TResult[] = [];
  yield* forEachBatch(items, (batch) => results.push(...batch.map(mapItem)));
  return results;
}

export function* filterInBatches<TItem>(
  items: readonly TItem[],
  predicate: (item: TItem) => boolean,
): Job<TItem[]> {
  const results: TItem[] = [];
  yield* forEachBatch(items, (batch) => results.push(...batch.filter(predicate)));
  return results;
}

/** Runs `job` as one phase of a larger job, and maps its progress to the range `start` to `end`. */
export function* scaleProgress<TResult>(
  job: Job<TResult>,
  start: number,
  end: number,
): Job<TResult> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}
