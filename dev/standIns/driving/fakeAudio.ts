import type { SoundPlayer, SoundRequest } from '../../../src/platform/SoundPlayer';
import type { SpeechSynthesizer } from '../../../src/platform/SpeechSynthesizer';
import type { NativeTimers } from './nativeTimers';

const SOUND_DURATION_MS = 1200;
const PROGRESS_INTERVAL_MS = 1000;
const UTTERANCE_DURATION_MS = 2500;

export interface FakeSoundPlayer extends SoundPlayer {
  readonly requests: SoundRequest[];
  /** The sound that is playing, and therefore ducking other audio. */
  getCurrentRequest(): SoundRequest | undefined;
}

export interface FakeSpeech extends SpeechSynthesizer {
  readonly spokenTexts: string[];
  isPrepared(): boolean;
  isSpeaking(): boolean;
}

export function createFakeSoundPlayer(timers: NativeTimers): FakeSoundPlayer {
  const requests: SoundRequest[] = [];
  let currentRequest: SoundRequest | undefined;
  let cancelTimer: (() => void) | undefined;

  function stop(): void {
    cancelTimer?.();
    currentRequest = undefined;
  }

  function scheduleProgress(request: SoundRequest): void {
    cancelTimer = timers.startTimer(() => {
      scheduleProgress(request);
      request.onProgress?.();
    }, PROGRESS_INTERVAL_MS);
  }

  function scheduleEnd(request: SoundRequest): void {
    cancelTimer = timers.startTimer(() => {
      stop();
      request.onEnd?.();
    }, SOUND_DURATION_MS / request.playbackRate);
  }

  return {
    requests,
    stop,
    getCurrentRequest: () => currentRequest,
    play(request) {
      stop();
      requests.push(request);
      currentRequest = request;
      if (request.loop) scheduleProgress(request);
      else scheduleEnd(request);
    },
  };
}

export function createFakeSpeech(timers: NativeTimers): FakeSpeech {
  const spokenTexts: string[] = [];
  let isPrepared = false;
  let cancelTimer: (() => void) | undefined;

  function stop(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  return {
    spokenTexts,
    stop,
    isPrepared: () => isPrepared,
    isSpeaking: () => cancelTimer !== undefined,
    prepare() {
      isPrepared = true;
    },
    speak(text, onEnd) {
      stop();
      spokenTexts.push(text);
      cancelTimer = timers.startTimer(() => {
        stop();
        onEnd();
      }, UTTERANCE_DURATION_MS);
    },
  };
}
