import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { ignoreError } from '../../../services/ignoreError';
import type { AppLifecycle } from '../../AppLifecycle';
import type { Vibrator } from '../../Vibrator';

/** Alternating pauses and vibrations. */
const ANDROID_ALERT_PATTERN_MS = [0, 350, 150, 350];

export function createNativeVibrator(lifecycle: AppLifecycle): Vibrator {
  return {
    vibrateForAlert() {
      // Haptics are too faint for a car on Android, and do nothing in the iOS background.
      if (Platform.OS === 'android') Vibration.vibrate(ANDROID_ALERT_PATTERN_MS);
      else if (lifecycle.isInForeground()) playHaptic(Haptics.NotificationFeedbackType.Warning);
      else Vibration.vibrate();
    },
    vibrateForConfirmation: () => playHaptic(Haptics.NotificationFeedbackType.Success),
  };
}

function playHaptic(type: Haptics.NotificationFeedbackType): void {
  Haptics.notificationAsync(type).catch(ignoreError);
}
