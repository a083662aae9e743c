import type { Clock } from '../../platform/Clock';

/** A tile, session or attribution request that takes longer counts as failed. */
const REQUEST_TIMEOUT_MS = 5000;

/** Runs `request` with a signal that aborts after `REQUEST_TIMEOUT_MS` or with `parentSignal`. */
export async function runWithTimeout<TResult>(
  clock: Clock,
  request: (signal: AbortSignal) => Promise<TResult>,
  parentSignal?: AbortSignal,
): Promise<TResult> {
  if (parentSignal?.aborted) throw new Error('Request was cancelled before it started');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const rejectionOnAbort = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      reject(new Error(`Request was cancelled or timed out: timeoutMs=${REQUEST_TIMEOUT_MS}`));
    });
  });
  const cancelTimer = clock.startTimer(abortRequest, REQUEST_TIMEOUT_MS);
  parentSignal?.addEventListener('abort', abortRequest);
  try {
    return await Promise.race([request(controller.signal), rejectionOnAbort]);
  } finally {
    cancelTimer();
    parentSignal?.removeEventListener('abort', abortRequest);
  }
}
