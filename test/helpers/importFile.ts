import { pressControl } from './renderApp';
import type { TestContext } from './startServices';

/** Chooses a file on the open Import screen, and waits for its preview. */
export async function previewFile(
  { standIns }: TestContext,
  name: string,
  content: Uint8Array | string,
): Promise<void> {
  standIns.files.setNextPick(name, content);
  await pressControl(/^(Choose a file|Choose another file|Import another file)$/);
}

/** Presses the pinned "Import N points" button, and waits for the summary. */
export async function confirmImport(): Promise<void> {
  await pressControl(/^Import [\d,]+ points?$/);
}

/** Imports a file with the default choices on the open Import screen, which then shows the summary. */
export async function importFile(
  context: TestContext,
  name: string,
  content: Uint8Array | string,
): Promise<void> {
  await previewFile(context, name, content);
  await confirmImport();
}
