import type { IdGenerator } from '../../src/platform/IdGenerator';

/** UUID-shaped ids that count up. The random prefix keeps them unique across restarts. */
export function createSequentialIds(): IdGenerator {
  const prefix = Math.floor(Math.random() * 2 ** 32)
    .toString(16)
    .padStart(8, '0');
  let idCount = 0;
  return { createId: () => `${prefix}-0000-4000-8000-${String(++idCount).padStart(12, '0')}` };
}
