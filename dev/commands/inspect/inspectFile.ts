import type { PointFile } from '../../../src/domain/formats/types';
import { writeKml } from '../../../src/domain/formats/writeKml';
import { writeNativeFile } from '../../../src/domain/formats/writeNativeFile';
import { completeJob } from '../../../src/domain/jobs/job';
import type { Point, PointContent } from '../../../src/domain/model/point';
import { compileQuery } from '../../../src/domain/query/compileQuery';
import { loadLibrary } from './loadLibrary';
import type { InspectArguments } from './parseInspectArguments';

const WRITERS = { kml: writeKml, native: writeNativeFile };

/** Returns the text that `inspect` prints: a JSON report, or the exported file. */
export async function inspectFile(file: PointFile, args: InspectArguments): Promise<string> {
  const { readOptions, query = '', position, exportFormat } = args;
  const compiledQuery = compileQuery(query);
  const { result, categories, points } = await loadLibrary(file, readOptions);
  const matchingPoints = completeJob(compiledQuery.filterPoints(points, { categories, position }));
  if (exportFormat) return completeJob(WRITERS[exportFormat](matchingPoints, categories)).join('');

  const report = {
    format: result.format,
    points: matchingPoints.map(selectContent),
    skipped: result.skippedRows,
    skippedCount: result.skippedCount,
    overLimitCount: result.pointCount - points.length,
    emptyReason: result.emptyReason,
  };
  return `${JSON.stringify(report)}\n`;
}

function selectContent(point: Point): PointContent {
  const { lat, lon, name, note, extra, speedLimitKmh, directionDeg, isBidirectional } = point;
  return { lat, lon, name, note, extra, speedLimitKmh, directionDeg, isBidirectional };
}
