import { filterInBatches, forEachBatch, scaleProgress, type Job } from '../../domain/jobs/job';
import type { Category } from '../../domain/model/category';
import type { Point } from '../../domain/model/point';
import type { OutputFile } from '../../platform/FileAccess';
import type { LibraryStore } from '../../store/library/libraryStore';
import type { CoreServices } from '../coreServices';
import { runJob, type JobOptions } from '../runJob';
import { getLibraryContent, type LibraryContent } from '../storage/libraryChanges';
import { createExportFileName } from './exportFileName';

export type ExportFormat = 'kml' | 'native';

export type ExportScope =
  | { readonly kind: 'all' }
  | { readonly kind: 'category'; readonly category: Category }
  | { readonly kind: 'result' | 'selection'; readonly points: readonly Point[] };

interface FormatDescription {
  readonly extension: string;
  readonly mimeType: string;
  loadWriter(): Promise<
    (points: readonly Point[], categories: readonly Category[]) => Job<string[]>
  >;
}

const FORMATS: Readonly<Record<ExportFormat, FormatDescription>> = {
  kml: {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    loadWriter: async () => (await import('../../domain/formats/writeKml')).writeKml,
  },
  native: {
    extension: 'json',
    mimeType: 'application/json',
    loadWriter: async () => (await import('../../domain/formats/writeNativeFile')).writeNativeFile,
  },
};

const TITLE_BY_SCOPE = {
  all: 'Roadcue points',
  result: 'Roadcue search',
  selection: 'Roadcue selection',
} as const;

export function getExportFileName(format: ExportFormat, scope: ExportScope, now: number): string {
  const title = scope.kind === 'category' ? scope.category.name : TITLE_BY_SCOPE[scope.kind];
  return createExportFileName(title, FORMATS[format].extension, now);
}

/** Writes the points of `scope` as they are at the call. Resolves undefined when it is aborted. */
export async function createExportFile(
  { library, adapters: { clock } }: CoreServices,
  format: ExportFormat,
  scope: ExportScope,
  options?: JobOptions,
): Promise<OutputFile | undefined> {
  const allContent = getLibraryContent(library);
  const writeFile = await FORMATS[format].loadWriter();

  function* writeScope(): Job<string[]> {
    const { points, categories } = yield* scaleProgress(selectContent(allContent, scope), 0, 0.05);
    return yield* scaleProgress(writeFile(points, categories), 0.05, 1);
  }

  const textChunks = await runJob(writeScope(), clock, options);
  const name = getExportFileName(format, scope, clock.now());
  return textChunks && { name, mimeType: FORMATS[format].mimeType, textChunks };
}

export function countScopePoints(library: LibraryStore, scope: ExportScope): number {
  if (scope.kind === 'all') return library.getState().pointCount;
  return scope.kind === 'category'
    ? library.getCategoryPointCount(scope.category.id)
    : scope.points.length;
}

/** The whole library includes its empty categories; a part of it only those that it uses. */
function* selectContent(allContent: LibraryContent, scope: ExportScope): Job<LibraryContent> {
  if (scope.kind === 'all') return allContent;
  if (scope.kind === 'category') {
    const { id } = scope.category;
    const points = yield* filterInBatches(allContent.points, (point) => point.categoryId === id);
    return { points, categories: [scope.category] };
  }
  const categoryIds = new Set<string>();
  yield* forEachBatch(scope.points, (batch) => {
    for (const { categoryId } of batch) categoryIds.add(categoryId);
  });
  const categories = allContent.categories.filter(({ id }) => categoryIds.has(id));
  return { points: scope.points, categories };
}
