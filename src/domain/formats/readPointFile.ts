import type { Job } from '../jobs/job';
import { UserFacingError } from '../model/UserFacingError';
import { detectBinaryFormat } from './detectFormat';
import { assertFileSize } from './limits';
import { PointCollector } from './PointCollector';
import { readArchive } from './readArchive';
import { readSingleFile } from './readSingleFile';
import type { PointBatchHandler, PointFile, ReadOptions, ReadResult } from './types';

/**
 * Reads a point file of any supported format. Points go to `onPoints` in file order and are not
 * retained. A malformed file throws `UserFacingError`, possibly after some batches were delivered,
 * so callers commit nothing before the job returns.
 */
export function* readPointFile(
  file: PointFile,
  options: ReadOptions,
  onPoints: PointBatchHandler,
): Job<ReadResult> {
  assertFileSize(file.bytes.length);
  if (file.bytes.length === 0) throw new UserFacingError('This file is empty. Download it again.');

  const collector = new PointCollector(onPoints, options.swapCoordinates);
  const isArchive = (options.format ?? detectBinaryFormat(file.bytes)) === 'zip';
  const { emptyReason = 'This file holds no points with valid coordinates.', ...result } = isArchive
    ? yield* readArchive(file.bytes, options, collector)
    : yield* readSingleFile(file, options, collector);

  return {
    ...result,
    ...collector.getCounts(),
    emptyReason: collector.pointCount === 0 ? emptyReason : undefined,
  };
}
