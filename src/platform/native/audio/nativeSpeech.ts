import silence from '../../../../assets/sounds/silence.wav';
import type { SpeechSynthesizer } from '../../SpeechSynthesizer';
import { ignoreError } from '../ignoreError';
import type { AudioOutput } from './audioOutput';
import type { SpeechEngine } from './speechEngine';

interface Utterance {
  readonly stopSilence: () => void;
}

/**
 * The speech engine does not duck other apps, so a silent clip plays beside each utterance. The
 * end of the clip is also the utterance's timeout.
 */
export function createNativeSpeech(engine: SpeechEngine, output: AudioOutput): SpeechSynthesizer {
  let currentUtterance: Utterance | undefined;

  function stop(): void {
    if (!currentUtterance) return;
    currentUtterance.stopSilence();
    currentUtterance = undefined;
    engine.stop().catch(ignoreError);
  }

  return {
    stop,
    prepare() {
      engine.prepare().catch(ignoreError);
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
      engine.speak(text).then(endUtterance, endUtterance);
    },
  };
}
