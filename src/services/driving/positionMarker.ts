import { buildMarkedPoint } from '../../domain/alerts/markedPoint';
import { createPointChangeSet } from '../../domain/model/changeSet';
import type { Fix } from '../../domain/model/fix';
import type { CoreServices } from '../coreServices';
import type { AlertSession } from './alertSession';
import { publishDriveState } from './publishDriveState';

const MAX_FIX_AGE_MS = 1000;
const FIX_TIMEOUT_MS = 10_000;
/** A second tap within this time is a bounce of the first, as happens on a rough road. */
const DEBOUNCE_MS = 1000;

/** "Mark here". */
export interface PositionMarker {
  markHere(): void;
}

export function createPositionMarker(core: CoreServices, session: AlertSession): PositionMarker {
  const { adapters, changes, drive, library, pointEditor, snackbar } = core;
  const { clock, vibrator } = adapters;
  let lastTappedAt = -Infinity;
  let isAwaitingFix = false;
  let pendingMarkCount = 0;

  /** Resolves to undefined when no fix near `tappedAt` arrives within the timeout. */
  function requestFix(tappedAt: number): Promise<Fix | undefined> {
    return new Promise((resolve) => {
      isAwaitingFix = true;
      const releaseFastSampling = session.requestFastSampling();
      const cancelTimeout = clock.startTimer(() => finishRequest(undefined), FIX_TIMEOUT_MS);
      const unsubscribe = drive.subscribe(({ fix }, previous) => {
        if (fix !== previous.fix && isFixWithin(fix, tappedAt, FIX_TIMEOUT_MS)) finishRequest(fix);
      });

      function finishRequest(fix: Fix | undefined): void {
        isAwaitingFix = false;
        unsubscribe();
        cancelTimeout();
        releaseFastSampling();
        resolve(fix);
      }
    });
  }

  function waitUntilLibraryChanges(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = library.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function markPosition(tappedAt: number): Promise<void> {
    const lastFix = drive.getState().fix;
    const isFresh = isFixWithin(lastFix, tappedAt, MAX_FIX_AGE_MS);
    const fix = isFresh ? lastFix : await requestFix(tappedAt);
    if (!fix) {
      snackbar.show({ text: 'No GPS signal, so nothing was marked. Try again in the open.' });
      return;
    }

    while (library.getState().status === 'loading') await waitUntilLibraryChanges();
    const point = pointEditor.buildPoint(buildMarkedPoint(fix, tappedAt));
    // The commit re-evaluates the alerts, so the point must already count as passed.
    session.engine.markPassed(point, fix);
    const changeSet = createPointChangeSet('mark', { before: [], after: [point] });
    const isCommitted = changes.commit(changeSet, { text: point.name, editPointId: point.id });
    if (isCommitted) vibrator.vibrateForConfirmation();
  }

  function addPendingMarks(count: number): void {
    pendingMarkCount += count;
    publishDriveState(drive, { isMarking: pendingMarkCount > 0 });
  }

  return {
    markHere() {
      const tappedAt = clock.now();
      if (isAwaitingFix || Math.abs(tappedAt - lastTappedAt) < DEBOUNCE_MS) return;
      if (drive.getState().gpsStatus === 'off') {
        snackbar.show({ text: 'Switch on precise location to mark your position.' });
        return;
      }
      lastTappedAt = tappedAt;
      addPendingMarks(1);
      void markPosition(tappedAt).finally(() => addPendingMarks(-1));
    },
  };
}

function isFixWithin(fix: Fix | undefined, time: number, maxOffsetMs: number): boolean {
  return fix !== undefined && Math.abs(fix.at - time) < maxOffsetMs;
}
