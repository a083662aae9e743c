import { loadLibrary } from './inspect/loadLibrary';
import { parseReplayArguments } from './replay/parseReplayArguments';
import { parseTrace } from './replay/parseTrace';
import { replayDrive } from './replay/replayDrive';
import { readInputFile, runCommand } from './runCommand';

runCommand(async (args) => {
  const { pointsPath, tracePath, ...options } = parseReplayArguments(args);
  const trace = parseTrace(new TextDecoder().decode(readInputFile(tracePath).bytes));
  const { points } = await loadLibrary(readInputFile(pointsPath), {});
  return `${JSON.stringify(await replayDrive(points, trace, options))}\n`;
});
