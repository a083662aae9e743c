import type { Job } from '../../domain/jobs/job';
import type { Clock } from '../../platform/Clock';
import { runJob } from '../runJob';

/** Runs one job at a time: starting another aborts the first, whose result is never delivered. */
export interface LatestJobRunner {
  run<TResult>(job: Job<TResult>, onResult: (result: TResult) => void): void;
  abort(): void;
}

export function createLatestJobRunner(
  clock: Clock,
  onProgress?: (progress: number) => void,
): LatestJobRunner {
  let latestSignal = { aborted: false };
  return {
    run(job, onResult) {
      latestSignal.aborted = true;
      const signal = { aborted: false };
      latestSignal = signal;
      void runJob(job, clock, { signal, onProgress }).then((result) => {
        if (result !== undefined && !signal.aborted) onResult(result);
      });
    },
    abort() {
      latestSignal.aborted = true;
    },
  };
}
