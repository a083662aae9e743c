import { SOUND_ASSETS } from '../../../../assets/sounds/soundAssets';
import type { SoundPlayer } from '../../SoundPlayer';
import type { AudioOutput } from './audioOutput';

export function createNativeSoundPlayer(output: AudioOutput): SoundPlayer {
  let stopPlayback: (() => void) | undefined;
  return {
    play({ soundId, ...request }) {
      // The previous sound stops second, so that other apps stay ducked between the two.
      const stopPreviousPlayback = stopPlayback;
      stopPlayback = output.startPlayback({ ...request, assetId: SOUND_ASSETS[soundId] });
      stopPreviousPlayback?.();
    },
    stop: () => stopPlayback?.(),
  };
}
