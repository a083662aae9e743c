import type { Services } from '../../src/services/createServices';
import type { addCategory, addPoints } from '../sampleData/addPoints';
import type { generateCameras } from '../sampleData/generateCameras';
import type { createSampleCameras } from '../sampleData/sampleDrive';
import type { StandIns } from '../standIns/createStandIns';
import type { DrivePlayer } from './drivePlayer';

/** What the preview exposes as `window.roadcue`, for browser tests and the console. */
export interface PreviewApi {
  readonly services: Services;
  readonly standIns: StandIns;
  readonly drivePlayer: DrivePlayer;
  readonly createSampleCameras: typeof createSampleCameras;
  readonly addPoints: typeof addPoints;
  readonly addCategory: typeof addCategory;
  readonly generateCameras: typeof generateCameras;
}

declare global {
  interface Window {
    roadcue: PreviewApi;
  }
}
