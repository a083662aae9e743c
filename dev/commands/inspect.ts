import { inspectFile } from './inspect/inspectFile';
import { parseInspectArguments } from './inspect/parseInspectArguments';
import { readInputFile, runCommand } from './runCommand';

runCommand(async (args) => {
  const inspectArguments = parseInspectArguments(args);
  return inspectFile(readInputFile(inspectArguments.filePath), inspectArguments);
});
