import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { createFakeLifecycle } from '../../../../dev/standIns/fakeLifecycle';
import { createNativeVibrator } from './nativeVibrator';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const lifecycle = createFakeLifecycle();
const vibrator = createNativeVibrator(lifecycle);

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockReturnValue();
  lifecycle.setInForeground(true);
});

test('an Android alert is a vibration pattern', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  vibrator.vibrateForAlert();
  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 350, 150, 350]);
});

test('an iOS alert in the foreground is a haptic', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  vibrator.vibrateForAlert();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Warning);
});

test('an iOS alert in the background is the system vibration', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  lifecycle.setInForeground(false);
  vibrator.vibrateForAlert();
  expect(Vibration.vibrate).toHaveBeenCalledWith();
});

test('a confirmation is a haptic', () => {
  vibrator.vibrateForConfirmation();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});
