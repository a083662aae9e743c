import { getRoadPosition } from '../../../test/helpers/drive';
import { parseReplayArguments } from './parseReplayArguments';
import { parseTrace } from './parseTrace';
import { replayDrive, type ReplayOptions } from './replayDrive';

const HEADER = 'time_s,lat,lon,speed_mps,heading_deg';
/** 100 s northwards at 30 m/s, with a time column that does not start at 0. */
const NORTHBOUND_TRACE = Array.from({ length: 100 }, (_, second) => ({
  ...getRoadPosition(second * 30),
  timeS: 500 + second,
  speedMps: 30,
  headingDeg: 0,
}));
const CAMERA = { ...getRoadPosition(1990), name: 'A13', directionDeg: 180 };

function parseFlags(flags: string): ReplayOptions {
  return parseReplayArguments(`--points a --trace b ${flags}`.split(' '));
}

test('an alert is reported with the time of the trace and the distance', async () => {
  const result = await replayDrive([CAMERA], NORTHBOUND_TRACE, parseFlags('--radius 410'));
  const { name, lat, lon } = CAMERA;
  expect(result).toEqual({
    fixCount: 100,
    alerts: [{ name, lat, lon, startTimeS: 553, startDistanceM: 400 }],
  });
});

test('--warning-time starts the alert earlier', async () => {
  const { alerts } = await replayDrive([CAMERA], NORTHBOUND_TRACE, parseFlags('--warning-time 30'));
  expect(alerts).toMatchObject([{ startDistanceM: 880 }]);
});

test('--match-direction silences a camera for the opposite direction', async () => {
  const { alerts } = await replayDrive([CAMERA], NORTHBOUND_TRACE, parseFlags('--match-direction'));
  expect(alerts).toEqual([]);
});

test.each([
  '--radius 10',
  '--strength 6',
  '--mode fast',
  '--min-speed x',
  '--sampling never',
  '--warning-time 5',
])('%s is refused with the name of the flag', (flags) => {
  expect(() => parseFlags(flags)).toThrow(`${flags.replace(/ .*/, '')} must be`);
});

test('empty cells of a trace are unknown values', () => {
  expect(parseTrace(`${HEADER}\r\n1.5,52,4,,\r\n`)).toEqual([{ timeS: 1.5, lat: 52, lon: 4 }]);
});

test.each([
  ['lat,lon\n52,4', /must start with/],
  [`${HEADER}\n0,52,4,,\n1,52,,,`, /Line 3/],
  [`${HEADER}\n0,52,4,fast,`, /Line 2/],
  [`${HEADER}\n0,95,4,,`, /out of range/],
])('the malformed trace %j is refused', (text, expectedMessage) => {
  expect(() => parseTrace(text)).toThrow(expectedMessage);
});
