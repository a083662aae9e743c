import { readFileSync } from 'node:fs';
import { getRoadPosition } from '../../../test/helpers/drive';
import { describeWithReferenceData, getReferencePath } from '../../../test/helpers/referenceData';
import { computeDistanceM } from '../../../src/domain/geo/coordinates';
import type { PointContent } from '../../../src/domain/model/point';
import { loadLibrary } from '../inspect/loadLibrary';
import { readInputFile } from '../runCommand';
import { parseReplayArguments } from './parseReplayArguments';
import { parseTrace, type TraceRow } from './parseTrace';
import { replayDrive, SAMPLING_MODES, type ReplayOptions } from './replayDrive';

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

function readReferenceTrace(name: string): TraceRow[] {
  return parseTrace(readFileSync(getReferencePath(`traces/${name}`), 'utf8'));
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

describeWithReferenceData('25,693 real cameras on the Delft drive', () => {
  let trace: TraceRow[];
  let cameras: readonly PointContent[];

  beforeAll(async () => {
    trace = readReferenceTrace('mixed-delft.csv');
    const file = readInputFile(getReferencePath('poi-files/ov2/gatso_europe_all.ov2'));
    cameras = (await loadLibrary(file, {})).points;
  });

  test.each(SAMPLING_MODES)('%s sampling warns before each roadside camera', async (sampling) => {
    const options = parseFlags(`--radius 400 --sampling ${sampling}`);
    const { alerts } = await replayDrive(cameras, trace, options);
    const passes = cameras
      .filter(({ lat, lon }) => Math.abs(lat - 52) < 0.5 && Math.abs(lon - 4.4) < 0.5)
      .flatMap((camera) => {
        const passRow = trace.find((row) => computeDistanceM(row, camera) <= 40);
        return passRow ? [{ camera, passTimeS: passRow.timeS }] : [];
      });
    const missedPasses = passes.filter(
      ({ camera, passTimeS }) =>
        !alerts.some(
          (alert) => computeDistanceM(alert, camera) <= 40 && alert.startTimeS < passTimeS,
        ),
    );
    expect(passes).toHaveLength(7);
    expect(missedPasses).toEqual([]);
  });

  test('saver sampling uses at most 25% of the fixes', async () => {
    const options = parseFlags('--radius 400 --sampling saver');
    const { fixCount } = await replayDrive(cameras, trace, options);
    expect(fixCount / trace.length).toBeLessThanOrEqual(0.25);
  });
});
