import { createSimulatedClock, type SimulatedClock } from '../../dev/standIns/simulatedClock';
import type { Job } from '../domain/jobs/job';
import { runJob } from './runJob';

function* createTenStepJob(clock: SimulatedClock): Job<string> {
  for (let step = 1; step <= 10; step++) {
    clock.advance(10);
    yield step / 10;
  }
  return 'result';
}

test('a job reports its progress once per 20 ms slice', async () => {
  const clock = createSimulatedClock();
  const onProgress = jest.fn();

  await runJob(createTenStepJob(clock), clock, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
});

test('an aborted job stops at the end of its slice without a result', async () => {
  const clock = createSimulatedClock(0);
  const controller = new AbortController();

  const result = runJob(createTenStepJob(clock), clock, { signal: controller.signal });
  controller.abort();

  expect(await result).toBeUndefined();
  expect(clock.now()).toBe(20);
});
