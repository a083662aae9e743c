import { shallow } from 'zustand/vanilla/shallow';
import { findBackgroundBlocker } from '../../domain/model/permissions';
import type { NotificationText } from '../../platform/Notifier';
import type { CoreServices } from '../coreServices';
import type { AudioChannel } from './audioChannel';
import {
  describeStopReason,
  formatBackgroundNotification,
  START_FAILURE_MESSAGE,
  type StopReason,
} from './backgroundText';
import type { LocationFeed } from './locationFeed';
import type { PermissionMonitor } from './permissionMonitor';

/** Also the time that Android gets to post the persistent notification after a start. */
const CHECK_INTERVAL_MS = 5000;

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
  let queueTail = Promise.resolve();
  let shownText: NotificationText | undefined;
  let startedAt = 0;
  let checkedAt = 0;

  const isOn = (): boolean => drive.getState().backgroundStatus === 'on';
  const getText = (): NotificationText =>
    formatBackgroundNotification(settings.getState(), drive.getState().isMuted);

  /**
   * Runs service calls one at a time, so that quick taps cannot leave the service running unseen.
   * A failed stop, text update or check has no remedy, and must not block the calls behind it.
   */
  function enqueue(operation: () => Promise<void>): Promise<void> {
    queueTail = queueTail.then(operation).catch(() => undefined);
    return queueTail;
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
    startedAt = checkedAt = clock.now();
    drive.setState({ backgroundStatus: 'on' });
  }

  async function stopService(reason?: StopReason): Promise<void> {
    if (!isOn()) return;
    const backgroundStopMessage = reason && describeStopReason(reason);
    drive.setState({ backgroundStatus: 'off', backgroundStopMessage, isMuted: false });
    if (backgroundStopMessage) {
      // Android refuses a sound that starts in the background after the service has stopped.
      channel.play({ kind: 'notice' }, { soundId: 'alerts-stopped', playbackRate: 1 });
      void notifier.show('alertsStopped', {
        title: 'Roadcue alerts have stopped',
        body: backgroundStopMessage,
      });
    }
    await backgroundService.stop();
  }

  async function checkService(): Promise<void> {
    if (!isOn()) return;
    await permissionMonitor.refresh();
    const { permissions } = drive.getState();
    const problem =
      (permissions && findBackgroundBlocker(permissions)) ?? (await backgroundService.getStatus());
    const isStillPosting =
      problem === 'notificationRemoved' && clock.now() - startedAt < CHECK_INTERVAL_MS;
    if (problem !== 'running' && !isStillPosting) await stopService(problem);
  }

  function scheduleCheck(): void {
    if (!isOn()) return;
    checkedAt = clock.now();
    void enqueue(checkService);
  }

  function updateNotification(): void {
    if (!isOn() || shallow(shownText, getText())) return;
    const text = getText();
    shownText = text;
    void enqueue(async () => {
      if (isOn()) await backgroundService.update(text);
    });
  }

  function dismissStopMessage(): void {
    drive.setState({ backgroundStopMessage: undefined });
    void notifier.dismiss('alertsStopped');
  }

  return {
    dismissStopMessage,
    switchOn: () => enqueue(startService),
    switchOff: () => enqueue(() => stopService()),

    start() {
      // The system would otherwise resume a session that an earlier process left registered.
      void enqueue(() => backgroundService.stop());
      settings.subscribe(updateNotification);
      drive.subscribe((state, previous) => {
        updateNotification();
        if (state.permissions !== previous.permissions) scheduleCheck();
      });
      lifecycle.subscribe(scheduleCheck);
      // Location events are the clock here, because timers stop in the Android background.
      feed.subscribe((event) => {
        const isDue = Math.abs(clock.now() - checkedAt) >= CHECK_INTERVAL_MS;
        if (isDue || event === 'error' || event === 'signalLost') scheduleCheck();
      });
    },
  };
}
