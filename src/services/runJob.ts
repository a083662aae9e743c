import type { Job } from '../domain/jobs/job';
import type { Clock } from '../platform/Clock';

/** About one frame, so that input and fixes wait no longer than that. */
const SLICE_DURATION_MS = 20;

export interface JobOptions {
  readonly signal?: Pick<AbortSignal, 'aborted'>;
  /** Called once per slice with the progress, 0 to 1. */
  readonly onProgress?: (progress: number) => void;
}

/** Runs `job` in slices so that the screen stays live. Resolves undefined when it is aborted. */
export async function runJob<TResult>(
  job: Job<TResult>,
  clock: Clock,
  { signal, onProgress }: JobOptions = {},
): Promise<TResult | undefined> {
  let sliceStartedAt = clock.now();
  while (!signal?.aborted) {
    const step = job.next();
    if (step.done) return step.value;
    if (clock.now() - sliceStartedAt >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await clock.yieldToEventLoop();
      sliceStartedAt = clock.now();
    }
  }
  return undefined;
}
