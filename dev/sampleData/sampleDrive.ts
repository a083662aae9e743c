import { computeDestination, type Coordinates } from '../../src/domain/geo/coordinates';
import type { Fix } from '../../src/domain/model/fix';
import type { PointContent } from '../../src/domain/model/point';
import { generateCameras } from './generateCameras';

const START: Coordinates = { lat: 51.975, lon: 4.4 };
const DURATION_S = 300;
/** Fits in the free tier. */
const DEFAULT_CAMERA_COUNT = 450;

/** Cameras beside the road: when the drive passes them, and how far to its right they stand. */
const ROADSIDE_CAMERAS = [
  { timeS: 26, offsetM: 6, name: 'A13 Delft-Zuid', speedLimitKmh: 100 },
  { timeS: 24, offsetM: -390, name: 'Kruithuisweg', speedLimitKmh: 50 },
  { timeS: 12, offsetM: 340, name: 'Rotterdamseweg', speedLimitKmh: 50 },
  { timeS: 44, offsetM: 330, name: 'N470 Zuidweg', speedLimitKmh: 80 },
  { timeS: 75, offsetM: 6, name: 'A13 Delft-Noord', speedLimitKmh: 80 },
  { timeS: 100, offsetM: -360, name: 'Vrijenbanselaan', speedLimitKmh: 50 },
  { timeS: 130, offsetM: 6, name: 'A13 Ypenburg', speedLimitKmh: 100 },
  { timeS: 190, offsetM: 6, name: 'A4 Prins Clausplein', speedLimitKmh: 80 },
  { timeS: 215, offsetM: 380, name: 'Prinses Beatrixlaan', speedLimitKmh: 50 },
  { timeS: 260, offsetM: 6, name: 'A4 Leidschendam', speedLimitKmh: 100 },
];

/** A made-up motorway drive with long bends at about 95 km/h, one fix a second. */
export const SAMPLE_DRIVE: readonly Required<Omit<Fix, 'at'>>[] = createDrive();

function createDrive(): Required<Omit<Fix, 'at'>>[] {
  let position = START;
  return Array.from({ length: DURATION_S }, (_, timeS) => {
    const headingDeg = 335 + 20 * Math.sin(timeS / 30);
    const speedMps = 26 + 1.5 * Math.sin(timeS / 11);
    position = computeDestination(position, headingDeg, speedMps);
    return { ...position, headingDeg, speedMps, accuracyM: 4 };
  });
}

/** The cameras along `SAMPLE_DRIVE`, then others across Europe. */
export function createSampleCameras(cameraCount = DEFAULT_CAMERA_COUNT): PointContent[] {
  const roadsideCameras = ROADSIDE_CAMERAS.map(({ timeS, offsetM, ...camera }) => {
    const fix = SAMPLE_DRIVE[timeS];
    if (!fix) throw new Error(`timeS=${timeS} is after the end of the sample drive`);
    return { ...camera, ...computeDestination(fix, fix.headingDeg + 90, offsetM) };
  });
  return [...roadsideCameras, ...generateCameras(cameraCount - roadsideCameras.length)];
}

export const SAMPLE_LIST_FILE_NAME = 'Sample cameras.csv';

/** `createSampleCameras` as the text of a CSV file. */
export function createSampleList(cameraCount = DEFAULT_CAMERA_COUNT): string {
  const rows = createSampleCameras(cameraCount).map(({ lon, lat, name, speedLimitKmh }) =>
    [lon.toFixed(5), lat.toFixed(5), name, speedLimitKmh].join(','),
  );
  return ['longitude,latitude,name,limit', ...rows, ''].join('\n');
}
