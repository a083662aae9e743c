import { readPointFile } from '../../src/domain/formats/readPointFile';
import type { ParsedPoint, ReadOptions, ReadResult } from '../../src/domain/formats/types';
import { completeJob } from '../../src/domain/jobs/job';

export interface WholeFile extends ReadResult {
  readonly points: ParsedPoint[];
}

/** Reads a file without interruption. Text content is encoded as UTF-8. */
export function readWholeFile(
  name: string,
  content: string | Uint8Array,
  options: ReadOptions = {},
): WholeFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const batches: ParsedPoint[][] = [];
  const job = readPointFile({ name, bytes }, options, (batch) => batches.push(batch));
  return { ...completeJob(job), points: batches.flat() };
}

export function getNames({ points }: WholeFile): string[] {
  return points.map(({ name }) => name);
}
