import { flushPromises } from '../../test/helpers/startServices';
import { createSerialQueue } from './serialQueue';

test('an operation waits until the earlier one has settled', async () => {
  const enqueue = createSerialQueue();
  const laterOperation = jest.fn(() => Promise.resolve());
  void enqueue(() => new Promise(() => undefined));
  void enqueue(laterOperation);
  await flushPromises();
  expect(laterOperation).not.toHaveBeenCalled();
});

test('a rejection reaches only the caller of its own operation', async () => {
  const enqueue = createSerialQueue();
  const results = await Promise.allSettled([
    enqueue(() => Promise.reject(new Error('Failed'))),
    enqueue(() => Promise.resolve()),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
