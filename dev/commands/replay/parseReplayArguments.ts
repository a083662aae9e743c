import { parseArgs } from 'node:util';
import {
  ALERT_MODES,
  RADIUS_RANGE_M,
  STRENGTHS,
  UNCATEGORISED,
  WARNING_TIME_RANGE_S,
} from '../../../src/domain/model/category';
import { createDefaultSettings, MIN_SPEED_RANGE_KMH } from '../../../src/domain/model/settings';
import { UserFacingError } from '../../../src/domain/model/UserFacingError';
import { parseDecimal } from '../../../src/domain/text/parseDecimal';
import { SAMPLING_MODES, type ReplayOptions } from './replayDrive';

const USAGE =
  'Usage: npm run -s replay -- --points FILE --trace FILE [--radius M] [--strength N] ' +
  '[--mode smart|distance] [--min-speed KMH] [--sampling foreground|background|saver] ' +
  '[--warning-time S] [--match-direction]';

const OPTIONS = {
  points: { type: 'string' },
  trace: { type: 'string' },
  radius: { type: 'string', default: String(UNCATEGORISED.radiusM) },
  strength: { type: 'string', default: String(UNCATEGORISED.strength) },
  mode: { type: 'string', default: UNCATEGORISED.mode },
  'min-speed': { type: 'string', default: String(createDefaultSettings('metric').minSpeedKmh) },
  sampling: { type: 'string', default: 'foreground' },
  'warning-time': { type: 'string', default: '0' },
  'match-direction': { type: 'boolean', default: false },
} as const;

export interface ReplayArguments extends ReplayOptions {
  readonly pointsPath: string;
  readonly tracePath: string;
}

/** Options that are not given have the app's defaults. */
export function parseReplayArguments(args: string[]): ReplayArguments {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.points === undefined || values.trace === undefined) throw new UserFacingError(USAGE);
  const warningTime = values['warning-time'];
  return {
    pointsPath: values.points,
    tracePath: values.trace,
    minSpeedKmh: parseNumber('--min-speed', values['min-speed'], MIN_SPEED_RANGE_KMH),
    sampling: parseChoice('--sampling', values.sampling, SAMPLING_MODES),
    category: {
      radiusM: parseNumber('--radius', values.radius, RADIUS_RANGE_M),
      strength: parseChoice('--strength', values.strength, STRENGTHS),
      mode: parseChoice('--mode', values.mode, ALERT_MODES),
      warningTimeS:
        warningTime === '0' ? 0 : parseNumber('--warning-time', warningTime, WARNING_TIME_RANGE_S),
      matchDirection: values['match-direction'],
    },
  };
}

function parseNumber(flag: string, text: string, range: { min: number; max: number }): number {
  const value = parseDecimal(text);
  if (value !== undefined && value >= range.min && value <= range.max) return value;
  throw new UserFacingError(`${flag} must be from ${range.min} to ${range.max}, not "${text}".`);
}

function parseChoice<TChoice extends string | number>(
  flag: string,
  text: string,
  choices: readonly TChoice[],
): TChoice {
  const choice = choices.find((candidate) => String(candidate) === text);
  if (choice !== undefined) return choice;
  throw new UserFacingError(`${flag} must be one of ${choices.join(', ')}, not "${text}".`);
}
