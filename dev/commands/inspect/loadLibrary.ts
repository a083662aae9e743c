import { readPointFile } from '../../../src/domain/formats/readPointFile';
import type {
  NativeLibrary,
  PointFile,
  ReadOptions,
  ReadResult,
} from '../../../src/domain/formats/types';
import { adjustPoint } from '../../../src/domain/import/adjustPoint';
import { locateList } from '../../../src/domain/import/listLocation';
import { scanFile } from '../../../src/domain/import/scanFile';
import { suggestCategoryName } from '../../../src/domain/import/suggestCategoryName';
import { completeJob } from '../../../src/domain/jobs/job';
import { UNCATEGORISED } from '../../../src/domain/model/category';
import { loadRegions } from '../../../src/domain/regions/region';
import { createSequentialIds } from '../../standIns/sequentialIds';

export interface LoadedLibrary extends NativeLibrary {
  readonly result: ReadResult;
}

/**
 * Returns what an import with default choices would store in an empty full-tier library. Ids and
 * timestamps that the file lacks are fixed, so that the output is reproducible.
 */
export async function loadLibrary(file: PointFile, options: ReadOptions): Promise<LoadedLibrary> {
  const scan = completeJob(scanFile((onPoints) => readPointFile(file, options, onPoints)));
  const { result } = scan;
  if (result.library) {
    const { categories, points } = result.library;
    return { result, categories, points: points.slice(0, scan.points.length) };
  }

  const speedUnits = result.hasUnitlessLimits
    ? locateList(scan.points, await loadRegions()).speedUnits
    : 'metric';
  const ids = createSequentialIds();
  const name = suggestCategoryName(file.name, [UNCATEGORISED]);
  const category = { ...UNCATEGORISED, id: ids.createId(), name };
  const points = scan.points.map((point, sequence) => ({
    ...adjustPoint(point, { speedUnits, reverseDirections: false }),
    id: ids.createId(),
    sequence,
    categoryId: category.id,
    enabled: true,
    createdAt: 0,
    updatedAt: 0,
  }));
  return { result, categories: [category], points };
}
