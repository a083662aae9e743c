import * as Speech from 'expo-speech';
import silence from '../../../../assets/sounds/silence.wav';
import { ignoreError } from '../../../services/ignoreError';
import type { SpeechSynthesizer } from '../../SpeechSynthesizer';
import type { AudioOutput } from './audioOutput';

/** Android rejects a tag with a region, and would read English text in the device's language. */
const LANGUAGE = 'en';

interface Utterance {
  readonly stopSilence: () => void;
}

/**
 * The speech engine does not duck other apps, so a silent clip plays beside each utterance. The
 * end of the clip is also the utterance's timeout, which is on time on a locked Android phone.
 */
export function createNativeSpeech(output: AudioOutput): SpeechSynthesizer {
  let currentUtterance: Utterance | undefined;

  function stop(): void {
    if (!currentUtterance) return;
    currentUtterance.stopSilence();
    currentUtterance = undefined;
    Speech.stop().catch(ignoreError);
  }

  return {
    stop,
    prepare() {
      Speech.getAvailableVoicesAsync().catch(ignoreError);
    },
    speak(text, onEnd) {
      const utterance: Utterance = {
        stopSilence: output.startPlayback({
          assetId: silence,
          loop: false,
          playbackRate: 1,
          onEnd: endUtterance,
        }),
      };

      function endUtterance(): void {
        if (currentUtterance !== utterance) return;
        stop();
        onEnd();
      }

      stop();
      currentUtterance = utterance;
      Speech.speak(text, {
        language: LANGUAGE,
        onDone: endUtterance,
        onStopped: endUtterance,
        onError: endUtterance,
      });
    },
  };
}
