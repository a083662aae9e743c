import { Asset } from 'expo-asset';
import { SOUND_ASSETS } from '../../../assets/sounds/soundAssets';
import type { SoundPlayer } from '../../../src/platform/SoundPlayer';
import type { SpeechSynthesizer } from '../../../src/platform/SpeechSynthesizer';

/** Also plays each request of `player`, which keeps the timing, through the browser. */
export function addAudibleSound(player: SoundPlayer): SoundPlayer {
  let audio: HTMLAudioElement | undefined;
  return {
    play(request) {
      player.play(request);
      audio?.pause();
      audio = new Audio(Asset.fromModule(SOUND_ASSETS[request.soundId]).uri);
      audio.loop = request.loop;
      audio.playbackRate = request.playbackRate;
      // Browsers refuse playback before the first click on the page.
      audio.play().catch(() => undefined);
    },
    stop() {
      player.stop();
      audio?.pause();
    },
  };
}

/** Also speaks each text of `speech`, which keeps the timing, through the browser. */
export function addAudibleSpeech(speech: SpeechSynthesizer): SpeechSynthesizer {
  return {
    prepare: speech.prepare,
    speak(text, onEnd) {
      speech.speak(text, onEnd);
      speechSynthesis.cancel();
      speechSynthesis.speak(new SpeechSynthesisUtterance(text));
    },
    stop() {
      speech.stop();
      speechSynthesis.cancel();
    },
  };
}
