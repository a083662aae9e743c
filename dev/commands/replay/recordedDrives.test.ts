import { readFileSync } from 'node:fs';
import { computeDistanceM } from '../../../src/domain/geo/coordinates';
import { SpatialGrid } from '../../../src/domain/geo/SpatialGrid';
import type { PointContent } from '../../../src/domain/model/point';
import { describeWithReferenceData, getReferencePath } from '../../../test/helpers/referenceData';
import { loadLibrary } from '../inspect/loadLibrary';
import { readInputFile } from '../runCommand';
import { parseTrace, type TraceRow } from './parseTrace';
import { replayDrive, SAMPLING_MODES } from './replayDrive';

const ROADSIDE_DISTANCE_M = 40;
/** An earlier alert belongs to another approach. */
const MAX_LEAD_TIME_S = 120;

/** A camera and the time at which the drive first reaches it. */
interface Pass {
  readonly camera: PointContent;
  readonly timeS: number;
}

function readTrace(name: string): TraceRow[] {
  return parseTrace(readFileSync(getReferencePath(`traces/${name}`), 'utf8'));
}

function findRoadsidePasses(cameras: readonly PointContent[], trace: TraceRow[]): Pass[] {
  const grid = new SpatialGrid<PointContent>();
  grid.add(cameras);
  const passesByCamera = new Map<PointContent, Pass>();
  for (const row of trace) {
    for (const camera of grid.findWithinRadius(row, ROADSIDE_DISTANCE_M)) {
      if (!passesByCamera.has(camera)) passesByCamera.set(camera, { camera, timeS: row.timeS });
    }
  }
  return Array.from(passesByCamera.values());
}

/** Places a camera on the driven line every 1.5 km, where the car is above 20 km/h. */
function createSyntheticPasses(trace: TraceRow[]): Pass[] {
  const passes: Pass[] = [];
  let sinceLastCameraM = 0;
  trace.forEach((row, index) => {
    sinceLastCameraM += computeDistanceM(trace[index - 1] ?? row, row);
    if (sinceLastCameraM < 1500 || (row.speedMps ?? 0) < 20 / 3.6) return;
    sinceLastCameraM = 0;
    passes.push({ camera: { lat: row.lat, lon: row.lon, name: `row ${index}` }, timeS: row.timeS });
  });
  return passes;
}

describeWithReferenceData('25,693 real cameras on the Delft drive', () => {
  const options = { category: { radiusM: 400 }, minSpeedKmh: 10 };
  let trace: TraceRow[];
  let cameras: readonly PointContent[];

  beforeAll(async () => {
    trace = readTrace('mixed-delft.csv');
    const file = readInputFile(getReferencePath('poi-files/ov2/gatso_europe_all.ov2'));
    cameras = (await loadLibrary(file, {})).points;
  });

  test.each(SAMPLING_MODES)('%s sampling warns before all 7 roadside cameras', async (sampling) => {
    const { alerts } = await replayDrive(cameras, trace, { ...options, sampling });
    const isWarned = ({ camera, timeS }: Pass): boolean =>
      alerts.some((alert) => {
        const leadTimeS = timeS - alert.startTimeS;
        return (
          computeDistanceM(alert, camera) === 0 && leadTimeS > 0 && leadTimeS < MAX_LEAD_TIME_S
        );
      });
    expect(findRoadsidePasses(cameras, trace).map(isWarned)).toEqual(Array(7).fill(true));
  });

  test('saver sampling uses at most 25% of the fixes', async () => {
    const { fixCount } = await replayDrive(cameras, trace, { ...options, sampling: 'saver' });
    expect(fixCount / trace.length).toBeLessThanOrEqual(0.25);
  });
});

describeWithReferenceData('a warning time of 20 s on the Ontario motorway', () => {
  const options = { category: { radiusM: 400, warningTimeS: 20 }, minSpeedKmh: 10 };

  test.each(SAMPLING_MODES)('%s sampling warns once, a median of 18 s ahead', async (sampling) => {
    const trace = readTrace('motorway-ontario.csv');
    const passes = createSyntheticPasses(trace);
    const cameras = passes.map(({ camera }) => camera);
    const { alerts } = await replayDrive(cameras, trace, { ...options, sampling });

    expect(alerts.map(({ name }) => name)).toEqual(cameras.map(({ name }) => name));
    const leadTimesS = passes
      .map(({ timeS }, index) => timeS - (alerts[index]?.startTimeS ?? Infinity))
      .sort((first, second) => first - second);
    expect(leadTimesS[0]).toBeGreaterThanOrEqual(5);
    expect(leadTimesS[Math.floor(leadTimesS.length / 2)]).toBeGreaterThanOrEqual(18);
  });
});
