import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import {
  loadBackgroundSpeechModule,
  type BackgroundSpeechModule,
} from '../../../../modules/background-alerts';

export type SpeechEngine = BackgroundSpeechModule;

const iosSpeechEngine: SpeechEngine = {
  async prepare() {
    await Speech.getAvailableVoicesAsync();
  },
  speak: (text) =>
    new Promise((resolve) => {
      const endUtterance = (): void => resolve();
      Speech.speak(text, {
        language: 'en',
        onDone: endUtterance,
        onStopped: endUtterance,
        onError: endUtterance,
      });
    }),
  stop: () => Speech.stop(),
};

export function loadSpeechEngine(): SpeechEngine {
  return Platform.OS === 'android' ? loadBackgroundSpeechModule() : iosSpeechEngine;
}
