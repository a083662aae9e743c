import { useEffect, useState } from 'react';
import type { Job } from '../../domain/jobs/job';
import { runJob } from '../../services/runJob';
import { useServices } from './useServices';

export interface JobStatus<TResult> {
  /** Undefined until the job has finished. */
  readonly result?: TResult;
  /** 0 to 1. */
  readonly progress: number;
}

/**
 * Runs a job in slices. `createJob` must be memoised: a new function aborts the running job and
 * discards its result.
 */
export function useJob<TResult>(createJob: () => Job<TResult>): JobStatus<TResult> {
  const { clock } = useServices().adapters;
  const [status, setStatus] = useState<JobStatus<TResult> & { createJob: typeof createJob }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => setStatus({ createJob, progress });
    void runJob(createJob(), clock, { signal, onProgress }).then((result) => {
      if (!signal.aborted) setStatus({ createJob, progress: 1, result });
    });
    return () => controller.abort();
  }, [clock, createJob]);

  return status?.createJob === createJob ? status : { progress: 0 };
}
