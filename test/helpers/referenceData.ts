import path from 'node:path';
import { environment } from '../../scripts/environment';

const directory = environment.REFERENCE_DATA_DIRECTORY;

/** Real point files and recorded drives cannot be redistributed; their tests skip without them. */
export const describeWithReferenceData = directory ? describe : describe.skip;

export function getReferencePath(relativePath: string): string {
  return path.join(directory ?? '', relativePath);
}
