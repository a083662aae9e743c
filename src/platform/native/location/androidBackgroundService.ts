import { BackgroundSessionState, Location } from 'expo-location/next';
import { getPresentedNotificationsAsync } from 'expo-notifications';
import { ignoreError } from '../../../services/ignoreError';
import { createSerialQueue } from '../../../services/serialQueue';
import type { BackgroundService } from '../../BackgroundService';
import type { Clock } from '../../Clock';
import type { NotificationText } from '../../Notifier';

/** Android lists a posted notification only after a delay. */
const NOTIFICATION_DELAY_MS = 5000;
const STOP_POLL_INTERVAL_MS = 100;
const STOP_TIMEOUT_MS = 2000;

/** A location foreground service with a persistent notification. */
export function createAndroidBackgroundService(clock: Clock): BackgroundService {
  const enqueue = createSerialQueue();
  let startedAt = 0;

  // The library persists a session and restarts it at the next launch, which the user did not ask for.
  enqueue(Location.stopBackgroundSession).catch(ignoreError);

  /** A session cannot start while the previous one is still stopping. */
  async function waitUntilStopped(): Promise<void> {
    const deadline = clock.now() + STOP_TIMEOUT_MS;
    while (getSessionState() === BackgroundSessionState.PENDING && clock.now() < deadline) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, STOP_POLL_INTERVAL_MS));
    }
  }

  return {
    start: (text) =>
      enqueue(async () => {
        await waitUntilStopped();
        await ensureSessionStarted(text);
        startedAt = clock.now();
      }),
    update: (text) =>
      enqueue(async () => {
        if (getSessionState() === BackgroundSessionState.PROMOTED) await ensureSessionStarted(text);
      }),
    stop: () => enqueue(Location.stopBackgroundSession),
    getStatus: () =>
      enqueue(async () => {
        if (getSessionState() !== BackgroundSessionState.PROMOTED) return 'stopped';
        if (clock.now() - startedAt < NOTIFICATION_DELAY_MS) return 'running';
        return (await isNotificationShown()) ? 'running' : 'notificationRemoved';
      }),
  };
}

function getSessionState(): BackgroundSessionState {
  return Location.getBackgroundSessionStatus().state;
}

/** Starts the service, or changes the text of the running one. */
async function ensureSessionStarted({ title, body }: NotificationText): Promise<void> {
  try {
    await Location.ensureBackgroundSessionStarted({
      notificationTitle: title,
      notificationBody: body,
      stopOnTaskRemoved: true,
    });
  } catch (error) {
    // Even a rejected request is persisted, and would start the service at the next foreground.
    await Location.stopBackgroundSession();
    throw error;
  }
}

/** The service's notification is the app's only sticky one. */
async function isNotificationShown(): Promise<boolean> {
  try {
    const notifications = await getPresentedNotificationsAsync();
    return notifications.some(({ request: { content } }) => 'sticky' in content && content.sticky);
  } catch {
    // A failed query is no reason to stop warning the driver.
    return true;
  }
}
