import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { flushPromises } from '../../../../test/helpers/startServices';
import type { Notifier } from '../../Notifier';
import { createNativeNotifier } from './nativeNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const TEXT = { title: 'Speed camera', body: '400 m ahead' };
const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
let notifier: Notifier;

beforeEach(() => {
  jest.resetAllMocks();
  notifier = createNativeNotifier();
});

test('creates a silent high-importance channel, on Android only', async () => {
  await flushPromises();
  const expectedChannel = { importance: Notifications.AndroidImportance.HIGH, sound: null };
  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid ? [['alerts', expectedChannel]] : [],
  );
});

test('shows a notification at once, identified by its kind', async () => {
  await notifier.show('alert', TEXT);
  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'alert', content: TEXT, trigger: { channelId: 'alerts' } }],
  ]);
});

test('requests a sound only on Android, where the channel silences it', async () => {
  await notifier.show('alert', TEXT);
  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].content.sound).toBe(isAndroid);
});

test('shows a banner while the app is in the foreground too', async () => {
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification({} as Notifications.Notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('does not dismiss before the notification is posted', async () => {
  library.scheduleNotificationAsync.mockReturnValue(new Promise(() => undefined));
  void notifier.show('alert', TEXT);
  void notifier.dismiss('alert');
  await flushPromises();
  expect(library.dismissNotificationAsync).not.toHaveBeenCalled();
});

test('continues after a refused notification', async () => {
  library.scheduleNotificationAsync.mockRejectedValue(new Error('Not authorised'));
  await notifier.show('alert', TEXT);
  await notifier.dismiss('alert');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('alert');
});
