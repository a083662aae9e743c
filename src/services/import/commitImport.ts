import { buildChangeSet } from '../../domain/import/buildChangeSet';
import { countImportedPoints } from '../../domain/import/importPlan';
import type { LibraryStore } from '../../store/library/libraryStore';
import type { CoreServices } from '../coreServices';
import { runJob, type JobOptions } from '../runJob';
import type { ImportPreview, ImportSummary } from './importState';

const OUTDATED_MESSAGE = 'Your points changed meanwhile. Check the preview and import again.';

export function isPreviewCurrent(preview: ImportPreview, library: LibraryStore): boolean {
  const { status, revision } = library.getState();
  return (
    status === 'ready' &&
    revision === preview.revision &&
    library.getPointLimit() === preview.pointLimit
  );
}

/**
 * Applies the previewed plan as one change set. Resolves undefined, with the library unchanged,
 * when it is aborted or when the plan no longer holds; the snackbar explains the latter.
 */
export async function commitImport(
  { library, changes, snackbar, adapters: { clock, ids } }: CoreServices,
  preview: ImportPreview,
  options: JobOptions,
): Promise<ImportSummary | undefined> {
  const { plan, result } = preview;
  const { reserveSequences } = library;
  const job = buildChangeSet(plan, { now: clock.now(), createId: ids.createId, reserveSequences });
  const changeSet = await runJob(job, clock, options);
  // The commit cannot be sliced, so it starts a slice of its own.
  await clock.yieldToEventLoop();
  if (options.signal?.aborted) return undefined;

  if (!isPreviewCurrent(preview, library)) {
    snackbar.show({ text: OUTDATED_MESSAGE });
    return undefined;
  }
  if (changeSet && !changes.commit(changeSet)) return undefined;
  return {
    changeSet,
    counts: plan.counts,
    importedCount: countImportedPoints(plan),
    skippedCount: result.skippedCount,
    categoryName: plan.targetCategory?.name,
    pointLimit: preview.pointLimit,
  };
}
