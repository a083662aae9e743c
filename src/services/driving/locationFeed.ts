import { FixFilter } from '../../domain/alerts/FixFilter';
import { FASTEST_INTERVAL_S } from '../../domain/alerts/sampling';
import type { Fix } from '../../domain/model/fix';
import type { LocationWatch } from '../../platform/LocationSource';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { GpsStatus } from '../../store/driveStore';
import { createEmitter } from '../../store/emitter';

const MIN_SIGNAL_TIMEOUT_MS = 10_000;
const WEAK_ACCURACY_M = 30;

export type FeedEvent = 'fix' | 'droppedFix' | 'error' | 'signalLost';

/** The app's only location subscription, with the fix filter and the signal timeout. */
export interface LocationFeed {
  start(): void;
  stop(): void;
  getStatus(): GpsStatus;
  /** The last accepted fix while the signal is live, and otherwise undefined. */
  getLiveFix(): Fix | undefined;
  /** The feed overrides it with 1 s until the first fix, and after a dropped fix or an error. */
  requestIntervalS(intervalS: number): void;
  /** Timers are late while a locked Android phone sleeps, so other event sources call this too. */
  checkSignal(): void;
  subscribe(listener: (event: FeedEvent) => void): () => void;
}

export function createLocationFeed({
  clock,
  location,
}: Pick<PlatformAdapters, 'clock' | 'location'>): LocationFeed {
  const events = createEmitter<FeedEvent>();
  let watch: LocationWatch | undefined;
  let filter = new FixFilter();
  let status: GpsStatus = 'off';
  let liveFix: Fix | undefined;
  let receivedAt = 0;
  let intervalS = FASTEST_INTERVAL_S;
  let isLastReportUsable = false;
  let signalDeadlineAt = Infinity;
  let cancelTimeout: (() => void) | undefined;

  function handleFix(reportedFix: Fix): void {
    // After the device's clock is set back, every fix would be older than the last accepted one.
    if (clock.now() < receivedAt) filter = new FixFilter();
    const fix = filter.filterFix(reportedFix);
    if (!fix) {
      handleUnusableReport('droppedFix');
      return;
    }
    liveFix = fix;
    receivedAt = clock.now();
    status = (fix.accuracyM ?? 0) > WEAK_ACCURACY_M ? 'weak' : 'good';
    isLastReportUsable = true;
    events.emit('fix');
    // Listeners have chosen the next interval by now.
    if (watch) restartSignalTimeout();
  }

  function handleUnusableReport(event: FeedEvent): void {
    isLastReportUsable = false;
    checkSignal();
    events.emit(event);
  }

  function restartSignalTimeout(): void {
    const timeoutMs = Math.max(MIN_SIGNAL_TIMEOUT_MS, 2 * intervalS * 1000);
    cancelTimeout?.();
    signalDeadlineAt = clock.now() + timeoutMs;
    cancelTimeout = clock.startTimer(reportSignalLoss, timeoutMs);
  }

  function checkSignal(): void {
    if (clock.now() >= signalDeadlineAt) reportSignalLoss();
  }

  function reportSignalLoss(): void {
    clearSignal('lost');
    events.emit('signalLost');
  }

  function clearSignal(nextStatus: GpsStatus): void {
    cancelTimeout?.();
    signalDeadlineAt = Infinity;
    liveFix = undefined;
    isLastReportUsable = false;
    status = nextStatus;
  }

  return {
    checkSignal,
    subscribe: events.subscribe,
    getStatus: () => status,
    getLiveFix: () => liveFix,

    start() {
      status = 'searching';
      filter = new FixFilter();
      intervalS = FASTEST_INTERVAL_S;
      watch = location.watch(intervalS, handleFix, () => handleUnusableReport('error'));
    },

    stop() {
      watch?.stop();
      watch = undefined;
      clearSignal('off');
    },

    requestIntervalS(requestedIntervalS) {
      const nextIntervalS = isLastReportUsable ? requestedIntervalS : FASTEST_INTERVAL_S;
      if (nextIntervalS === intervalS) return;
      const isLonger = nextIntervalS > intervalS;
      intervalS = nextIntervalS;
      watch?.setIntervalS(intervalS);
      if (isLonger) restartSignalTimeout();
    },
  };
}
