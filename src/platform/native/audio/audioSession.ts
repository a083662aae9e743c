import { setAudioModeAsync, type InterruptionMode } from 'expo-audio';
import { ignoreError } from '../../../services/ignoreError';

/** The app-wide audio mode. It ducks other apps, except while Android refuses audio focus. */
export interface AudioSession {
  /** Counts one playback as active until the returned function is called. */
  retain(): () => void;
  /** Plays without audio focus until no playback is active. */
  switchToMixing(): Promise<void>;
}

export function createAudioSession(): AudioSession {
  let activePlaybackCount = 0;
  let isMixing = false;

  setInterruptionMode('duckOthers').catch(ignoreError);

  return {
    retain() {
      activePlaybackCount++;
      return () => {
        activePlaybackCount--;
        // Any earlier, the refused focus request would pause the playback that is still active.
        if (activePlaybackCount > 0 || !isMixing) return;
        isMixing = false;
        setInterruptionMode('duckOthers').catch(ignoreError);
      };
    },
    switchToMixing() {
      isMixing = true;
      return setInterruptionMode('mixWithOthers');
    },
  };
}

/** Passes every field, because iOS resets the omitted ones. */
function setInterruptionMode(interruptionMode: InterruptionMode): Promise<void> {
  return setAudioModeAsync({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}
