import type { Fix } from '../domain/model/fix';

export interface LocationWatch {
  /** Requests a new interval between fixes. A platform without intervals skips surplus fixes. */
  setIntervalS(intervalS: number): void;
  stop(): void;
}

export interface LocationSource {
  /**
   * Starts the app's one subscription. It delivers fixes in time order while the app is in the
   * foreground, and also in the background while the `BackgroundService` runs. An error does not
   * end the subscription.
   */
  watch(intervalS: number, onFix: (fix: Fix) => void, onError: () => void): LocationWatch;
}
