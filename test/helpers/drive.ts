import { addCategory, addPoints } from '../../dev/sampleData/addPoints';
import { computeDestination, type Coordinates } from '../../src/domain/geo/coordinates';
import type { Category, CategoryChanges } from '../../src/domain/model/category';
import type { Fix } from '../../src/domain/model/fix';
import type { Point } from '../../src/domain/model/point';
import { KMH_PER_MPS } from '../../src/domain/text/units';
import { flushPromises, startServices, type TestContext, type TestStandIns } from './startServices';

export const ROAD_START: Coordinates = { lat: 52, lon: 4 };

/** The position `northM` along the test road, which runs north, and `eastM` beside it. */
export function getRoadPosition(northM: number, eastM = 0): Coordinates {
  return computeDestination(computeDestination(ROAD_START, 0, northM), 90, eastM);
}

/** A car on the test road whose receiver offers one fix a second. Wrap calls in `act` for screens. */
export interface TestCar {
  /** Drives to `northM`, forwards or back, and stops within one second's travel past it. */
  driveTo(northM: number, speedKmh?: number, fixFields?: Partial<Fix>): void;
  standStill(durationS: number): void;
  /** Lets time pass without any fix, while the car covers `distanceM`. */
  loseSignal(durationS: number, distanceM?: number): void;
  getNorthM(): number;
}

export function createTestCar(standIns: TestStandIns, startNorthM = 0): TestCar {
  let northM = startNorthM;

  function advanceOneSecond(): void {
    standIns.clock.advance(1000);
    standIns.deliverAudioEvents();
  }

  function offerFix(fixFields: Partial<Fix>): void {
    advanceOneSecond();
    standIns.location.offerFix({ ...getRoadPosition(northM), accuracyM: 5, ...fixFields });
  }

  return {
    getNorthM: () => northM,
    driveTo(targetNorthM, speedKmh = 72, fixFields = {}) {
      const speedMps = speedKmh / KMH_PER_MPS;
      const sign = Math.sign(targetNorthM - northM);
      while (sign * (targetNorthM - northM) > 0) {
        northM += sign * speedMps;
        offerFix({ speedMps, headingDeg: sign > 0 ? 0 : 180, ...fixFields });
      }
    },
    standStill(durationS) {
      for (let second = 0; second < durationS; second++) offerFix({ speedMps: 0 });
    },
    loseSignal(durationS, distanceM = 0) {
      northM += distanceM;
      for (let second = 0; second < durationS; second++) advanceOneSecond();
    },
  };
}

export interface DriveContext extends TestContext {
  readonly car: TestCar;
  readonly category: Category;
  /** Adds a camera of `category` on the road. */
  addCamera(northM: number, fields?: Partial<Point>): Point;
  getPlayedSoundIds(): string[];
}

/** Starts the services with an empty category "Cameras" of radius 400 m. */
export async function startDrive(categoryFields: CategoryChanges = {}): Promise<DriveContext> {
  const { services, standIns } = await startServices();
  const category = addCategory(services, 'Cameras', { radiusM: 400, ...categoryFields });
  return {
    services,
    standIns,
    category,
    car: createTestCar(standIns),
    getPlayedSoundIds: () => standIns.soundPlayer.requests.map(({ soundId }) => soundId),
    addCamera(northM, fields) {
      const pointFields = { ...getRoadPosition(northM), categoryId: category.id, ...fields };
      const [point] = addPoints(services, [pointFields]);
      if (!point) throw new Error(`No camera was added at northM=${northM}`);
      return point;
    },
  };
}

/** Switches background mode on and locks the screen, which suspends timers as Android does. */
export async function enterBackgroundMode({ services, standIns }: TestContext): Promise<void> {
  await services.driving.startBackgroundMode();
  standIns.lifecycle.setInForeground(false);
  standIns.clock.setTimersSuspended(true);
  await flushPromises();
}
