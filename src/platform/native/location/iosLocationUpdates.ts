import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-location';

/** From this interval on, the receiver may save power at the cost of accuracy. */
const LOW_POWER_INTERVAL_S = 15;

export interface LocationListener {
  onLocations(locations: readonly Location.LocationObject[]): void;
  onError(): void;
}

/** Core Location updates that iOS pauses while the app is in the background. */
export interface ForegroundUpdates {
  /** Does nothing while they run, and restarts them after an error. */
  start(): Promise<void>;
  stop(): void;
}

/** Core Location updates that keep the app running while the screen is locked. */
export interface BackgroundUpdates {
  /** Starts them, or adapts the running ones to `intervalS`. */
  start(intervalS: number): Promise<void>;
  /** Also stops updates that an earlier process registered. */
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
}

export function createForegroundUpdates(listener: LocationListener): ForegroundUpdates {
  let subscription: Location.LocationSubscription | undefined;
  let hasFailed = false;

  function stop(): void {
    subscription?.remove();
    subscription = undefined;
  }

  return {
    stop,
    async start() {
      if (subscription && !hasFailed) return;
      stop();
      hasFailed = false;
      subscription = await Location.watchPositionAsync(
        { accuracy: Location.Accuracy.BestForNavigation },
        (location) => listener.onLocations([location]),
        () => {
          // The native stream ends at its first error.
          hasFailed = true;
          listener.onError();
        },
      );
    },
  };
}

/** Call while the bundle is evaluated: a task that is defined later misses its restored events. */
export function createBackgroundUpdates(listener: LocationListener): BackgroundUpdates {
  let appliedAccuracy: Location.Accuracy | undefined;

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) => {
    if (error) listener.onError();
    else listener.onLocations(data.locations);
    return Promise.resolve();
  });

  const isRunning = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK_NAME);

  return {
    isRunning,
    async start(intervalS) {
      const accuracy =
        intervalS >= LOW_POWER_INTERVAL_S
          ? Location.Accuracy.High
          : Location.Accuracy.BestForNavigation;
      if (accuracy === appliedAccuracy) return;
      // With a distance filter or without the indicator, iOS may suspend the app.
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy,
        activityType: Location.ActivityType.AutomotiveNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      });
      appliedAccuracy = accuracy;
    },
    async stop() {
      appliedAccuracy = undefined;
      if (await isRunning()) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
