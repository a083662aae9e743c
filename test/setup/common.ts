import { format } from 'node:util';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270110, numRuns: 100 });

// A warning fails the test that caused it, so that the output stays free of them.
const consoleMessages: string[] = [];
for (const method of ['warn', 'error'] as const) {
  console[method] = (...values: unknown[]) => consoleMessages.push(format(...values));
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
