import { format } from 'node:util';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270110, numRuns: 100 });

/** The tab navigator sets its own state from a 32 ms timer, which no test can wrap in `act`. */
const TAB_NAVIGATOR_WARNING = 'An update to BottomTabView inside a test was not wrapped in act';

// A warning fails the test that caused it, so that the output stays free of them.
const consoleMessages: string[] = [];
for (const method of ['warn', 'error'] as const) {
  console[method] = (...values: unknown[]) => consoleMessages.push(format(...values));
}

afterEach(() => {
  const messages = consoleMessages
    .splice(0)
    .filter((text) => !text.startsWith(TAB_NAVIGATOR_WARNING));
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
