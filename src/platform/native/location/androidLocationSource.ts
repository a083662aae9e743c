import { Location, LocationProfile, type PositionWatchHandle } from 'expo-location/next';
import type { AppLifecycle } from '../../AppLifecycle';
import type { Clock } from '../../Clock';
import type { LocationSource } from '../../LocationSource';
import { createAndroidFixReader } from './androidFixReader';

/** The interval of `LocationProfile.AUTOMOTIVE_NAVIGATION`. */
const PROFILE_INTERVAL_S = 1;

/**
 * One native watcher serves the foreground and the background: the library pauses it in the
 * background unless the background service runs.
 */
export function createAndroidLocationSource(clock: Clock, lifecycle: AppLifecycle): LocationSource {
  return {
    watch(initialIntervalS, onFix, onError) {
      const readFix = createAndroidFixReader(clock);
      let intervalS = initialIntervalS;
      let handle: PositionWatchHandle | undefined;

      function applyInterval(): void {
        if (handle?.withInterval(intervalS).restart() === false) reportError();
      }

      // Deferred, so that the caller's handler never runs inside its own call.
      function reportError(): void {
        void Promise.resolve().then(onError);
      }

      function startWatcher(): void {
        try {
          handle = Location.watchPosition({
            profile: LocationProfile.AUTOMOTIVE_NAVIGATION,
            onPosition(position) {
              const fix = readFix(position);
              if (fix) onFix(fix);
            },
            onError: reportError,
          });
          if (intervalS !== PROFILE_INTERVAL_S) applyInterval();
        } catch {
          reportError();
        }
      }

      startWatcher();
      // `watchPosition` throws without the permission, which the user can grant outside the app.
      const unsubscribe = lifecycle.subscribe((isInForeground) => {
        if (isInForeground && !handle) startWatcher();
      });

      return {
        setIntervalS(newIntervalS) {
          if (newIntervalS === intervalS) return;
          intervalS = newIntervalS;
          applyInterval();
        },
        stop() {
          unsubscribe();
          handle?.dispose();
          handle = undefined;
        },
      };
    },
  };
}
