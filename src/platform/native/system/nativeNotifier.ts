import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ignoreError } from '../../../services/ignoreError';
import { createSerialQueue } from '../../../services/serialQueue';
import type { Notifier } from '../../Notifier';

const CHANNEL_ID = 'alerts';

export function createNativeNotifier(): Notifier {
  // Android does not show a notification without a sound above other apps. So it asks for one,
  // and its channel, which takes precedence, has none.
  const requestsSound = Platform.OS === 'android';
  // Keeps a dismissal from overtaking the notification that it dismisses.
  const enqueue = createSerialQueue();

  if (Platform.OS === 'android') enqueue(createChannel).catch(ignoreError);
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: requestsSound,
        shouldSetBadge: false,
      }),
  });

  return {
    show: (kind, { title, body }) =>
      enqueue(async () => {
        await Notifications.scheduleNotificationAsync({
          identifier: kind,
          // The iOS Driving Focus hides every notification that is not time-sensitive.
          content: { title, body, sound: requestsSound, interruptionLevel: 'timeSensitive' },
          trigger: { channelId: CHANNEL_ID },
        });
      }).catch(ignoreError),
    dismiss: (kind) =>
      enqueue(() => Notifications.dismissNotificationAsync(kind)).catch(ignoreError),
  };
}

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts',
    description: 'Shows the point ahead while you use another app.',
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}
