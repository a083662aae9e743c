import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertFileSize } from '../../src/domain/formats/limits';
import type { PointFile } from '../../src/domain/formats/types';
import { UserFacingError } from '../../src/domain/model/UserFacingError';

/** Prints the command's output, or else its error message to standard error with exit code 1. */
export function runCommand(createOutput: (args: string[]) => Promise<string>): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // A reader such as `head` may close the pipe early.
    if (error.code !== 'EPIPE') throw error;
  });
  // `process.exit` would discard output that a pipe has not accepted yet.
  createOutput(process.argv.slice(2)).then(
    (output) => process.stdout.write(output),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    },
  );
}

export function readInputFile(filePath: string): PointFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new UserFacingError(`The file "${filePath}" does not exist.`);
  if (stats.isDirectory()) throw new UserFacingError(`"${filePath}" is a directory, not a file.`);
  assertFileSize(stats.size);
  return { name: path.basename(filePath), bytes: readFileSync(filePath) };
}
