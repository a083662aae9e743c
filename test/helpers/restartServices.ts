import { getLibraryContent, type LibraryContent } from '../../src/services/storage/libraryChanges';
import {
  createTestStandIns,
  startServices,
  type TestContext,
  type TestStandIns,
} from './startServices';

/**
 * Ends the process of `context` at once. The returned stand-ins are those of the next launch: the
 * same databases, and a store that reports the tier that the app last had.
 */
export function terminateProcess({ services, standIns }: TestContext): TestStandIns {
  standIns.databases.restart();
  const nextStandIns = { ...createTestStandIns(), databases: standIns.databases };
  nextStandIns.billing.setTier(services.settings.getState().tier);
  return nextStandIns;
}

/** Lets the writes in progress end, then launches again. `prepare` runs between the two. */
export async function restartServices(
  context: TestContext,
  prepare?: (standIns: TestStandIns) => void | Promise<void>,
): Promise<TestContext> {
  await context.services.storage.waitUntilIdle();
  const standIns = terminateProcess(context);
  await prepare?.(standIns);
  return startServices({ standIns });
}

export function readContent({ services }: TestContext): LibraryContent {
  return getLibraryContent(services.library);
}
