import type { Fix } from '../../../domain/model/fix';
import { createSerialQueue } from '../../../services/serialQueue';
import type { AppLifecycle } from '../../AppLifecycle';
import type { BackgroundService } from '../../BackgroundService';
import type { Clock } from '../../Clock';
import type { LocationSource } from '../../LocationSource';
import type { PlatformAdapters } from '../../PlatformAdapters';
import { createIosFixReader, type IosFixReader } from './iosFixReader';
import {
  createBackgroundUpdates,
  createForegroundUpdates,
  type LocationListener,
} from './iosLocationUpdates';

const DEFAULT_INTERVAL_S = 1;

interface Subscriber {
  intervalS: number;
  readonly readFixes: IosFixReader;
  readonly onFix: (fix: Fix) => void;
  readonly onError: () => void;
}

/**
 * On iOS the background location updates are the background service, so the two adapters share
 * state. The subscriber gets its fixes from whichever kind of updates runs.
 */
export function createIosLocation(
  clock: Clock,
  lifecycle: AppLifecycle,
): Pick<PlatformAdapters, 'location' | 'backgroundService'> {
  let subscriber: Subscriber | undefined;
  // Never persisted, so that only the user's switch starts background updates.
  let isBackgroundEnabled = false;

  const listener: LocationListener = {
    onLocations(locations) {
      const fixes = subscriber?.readFixes(locations, subscriber.intervalS) ?? [];
      for (const fix of fixes) subscriber?.onFix(fix);
    },
    onError: () => subscriber?.onError(),
  };
  const foregroundUpdates = createForegroundUpdates(listener);
  const backgroundUpdates = createBackgroundUpdates(listener);
  const enqueue = createSerialQueue();

  /** Starts the required updates before it stops the others, so that no fix is lost between them. */
  async function applyState(): Promise<void> {
    if (isBackgroundEnabled) {
      await backgroundUpdates.start(subscriber?.intervalS ?? DEFAULT_INTERVAL_S);
      foregroundUpdates.stop();
      return;
    }
    if (subscriber) await foregroundUpdates.start().catch(listener.onError);
    else foregroundUpdates.stop();
    await backgroundUpdates.stop();
  }

  function scheduleApplyState(): void {
    enqueue(applyState).catch(listener.onError);
  }

  // iOS restores the background updates of an earlier process; this stops them.
  scheduleApplyState();
  // Updates that failed can succeed once the user is back from Settings or a prompt.
  lifecycle.subscribe((isInForeground) => {
    if (isInForeground) scheduleApplyState();
  });

  const location: LocationSource = {
    watch(intervalS, onFix, onError) {
      const newSubscriber = { intervalS, onFix, onError, readFixes: createIosFixReader(clock) };
      subscriber = newSubscriber;
      scheduleApplyState();
      return {
        setIntervalS(newIntervalS) {
          if (newIntervalS === newSubscriber.intervalS) return;
          newSubscriber.intervalS = newIntervalS;
          scheduleApplyState();
        },
        stop() {
          if (subscriber === newSubscriber) subscriber = undefined;
          scheduleApplyState();
        },
      };
    },
  };

  const backgroundService: BackgroundService = {
    start: () =>
      enqueue(async () => {
        isBackgroundEnabled = true;
        try {
          await applyState();
        } catch (error) {
          isBackgroundEnabled = false;
          throw error;
        }
      }),
    // iOS has no persistent notification; the system's location indicator takes its role.
    update: () => Promise.resolve(),
    stop: () =>
      enqueue(() => {
        isBackgroundEnabled = false;
        return applyState();
      }),
    getStatus: () =>
      enqueue(async () =>
        isBackgroundEnabled && (await backgroundUpdates.isRunning()) ? 'running' : 'stopped',
      ),
  };

  return { location, backgroundService };
}
