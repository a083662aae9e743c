import { Platform } from 'react-native';
import { loadBackgroundTimerModule } from '../../../../modules/background-alerts';
import { systemClock } from '../../../services/systemClock';
import type { Clock } from '../../Clock';

/** Avoids `setTimeout` where it would stall: Android stops it while the app is in the background. */
export function createNativeClock(): Clock {
  return {
    ...systemClock,
    ...(Platform.OS === 'android' && { startTimer: startAndroidTimer }),
    // An idle callback runs after pending events and renders, and does not wait for a frame.
    yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  };
}

function startAndroidTimer(callback: () => void, delayMs: number): () => void {
  let isCancelled = false;
  void loadBackgroundTimerModule()
    .delay(delayMs)
    .then(() => {
      if (!isCancelled) callback();
    });
  return () => {
    isCancelled = true;
  };
}
