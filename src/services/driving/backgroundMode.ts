import { shallow } from 'zustand/vanilla/shallow';
import { findBackgroundBlocker } from '../../domain/model/permissions';
import type { NotificationText } from '../../platform/Notifier';
import type { CoreServices } from '../coreServices';
import { ignoreError } from '../ignoreError';
import { createSerialQueue } from '../serialQueue';
import type { AudioChannel } from './audioChannel';
import {
  describeStopReason,
  formatBackgroundNotification,
  START_FAILURE_MESSAGE,
  type StopReason,
} from './backgroundText';
import type { LocationFeed } from './locationFeed';
import type { PermissionMonitor } from './permissionMonitor';

const CHECK_INTERVAL_MS = 5000;
const STOP_SOUND_TIMEOUT_MS = 4000;

export interface BackgroundMode {
  start(): void;
  switchOn(): Promise<void>;
  switchOff(): Promise<void>;
  dismissStopMessage(): void;
}

interface Dependencies {
  readonly channel: AudioChannel;
  readonly feed: LocationFeed;
  readonly permissionMonitor: PermissionMonitor;
}

export function createBackgroundMode(
  { adapters, drive, settings }: CoreServices,
  { channel, feed, permissionMonitor }: Dependencies,
): BackgroundMode {
  const { backgroundService, clock, lifecycle, notifier } = adapters;
  const runSerially = createSerialQueue();
  let shownText: NotificationText | undefined;
  let checkedAt = 0;

  const isOn = (): boolean => drive.getState().backgroundStatus === 'on';
  const getText = (): NotificationText =>
    formatBackgroundNotification(settings.getState(), drive.getState().isMuted);

  /**
   * Runs service calls one at a time, so that quick taps cannot leave the service running unseen.
   * A failed stop, text update or check cannot be recovered from, so it does not reject.
   */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    return runSerially(operation).catch(ignoreError);
  }

  async function startService(): Promise<void> {
    await permissionMonitor.refresh();
    const { permissions } = drive.getState();
    if (isOn() || !permissions || findBackgroundBlocker(permissions)) return;

    dismissStopMessage();
    drive.setState({ backgroundStatus: 'starting', isMuted: false });
    try {
      shownText = getText();
      await backgroundService.start(shownText);
    } catch {
      drive.setState({ backgroundStatus: 'off', backgroundStopMessage: START_FAILURE_MESSAGE });
      return;
    }
    checkedAt = clock.now();
    drive.setState({ backgroundStatus: 'on' });
  }

  async function stopService(reason?: StopReason): Promise<void> {
    if (!isOn()) return;
    const backgroundStopMessage = reason && describeStopReason(reason);
    drive.setState({ backgroundStatus: 'off', backgroundStopMessage, isMuted: false });
    // Android silences background audio as soon as the service stops, so the sound comes first.
    if (backgroundStopMessage) await announceStop(backgroundStopMessage);
    await backgroundService.stop();
  }

  /** In the background, resolves when the sound has ended; one that is replaced reports no end. */
  function announceStop(body: string): Promise<void> {
    void notifier.show('alertsStopped', { title: 'Roadcue alerts have stopped', body });
    return new Promise((resolve) => {
      if (lifecycle.isInForeground()) resolve();
      else clock.startTimer(resolve, STOP_SOUND_TIMEOUT_MS);
      channel.play({ kind: 'notice' }, { soundId: 'alerts-stopped', playbackRate: 1 }, resolve);
    });
  }

  async function checkService(): Promise<void> {
    if (!isOn()) return;
    await permissionMonitor.refresh();
    const { permissions } = drive.getState();
    const status =
      (permissions && findBackgroundBlocker(permissions)) ?? (await backgroundService.getStatus());
    if (status !== 'running') await stopService(status);
  }

  function scheduleCheck(): void {
    if (!isOn()) return;
    checkedAt = clock.now();
    void enqueueOperation(checkService);
  }

  function updateNotification(): void {
    if (!isOn()) return;
    const text = getText();
    if (shallow(shownText, text)) return;
    shownText = text;
    void enqueueOperation(async () => {
      if (isOn()) await backgroundService.update(text);
    });
  }

  function dismissStopMessage(): void {
    drive.setState({ backgroundStopMessage: undefined });
    void notifier.dismiss('alertsStopped');
  }

  return {
    dismissStopMessage,
    switchOn: () => enqueueOperation(startService),
    switchOff: () => enqueueOperation(() => stopService()),

    start() {
      // The system would otherwise resume a session that an earlier process left registered.
      void enqueueOperation(() => backgroundService.stop());
      settings.subscribe(updateNotification);
      drive.subscribe((state, previous) => {
        updateNotification();
        if (state.permissions !== previous.permissions) scheduleCheck();
      });
      lifecycle.subscribe(scheduleCheck);
      // Location events are the clock here, as timers are late while a locked Android phone sleeps.
      feed.subscribe((event) => {
        const isDue = Math.abs(clock.now() - checkedAt) >= CHECK_INTERVAL_MS;
        if (isDue || event === 'error' || event === 'signalLost') scheduleCheck();
      });
    },
  };
}
