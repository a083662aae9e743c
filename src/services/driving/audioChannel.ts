import type { Category } from '../../domain/model/category';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { SoundRequest } from '../../platform/SoundPlayer';
import { createEmitter } from '../../store/emitter';

/** Longer than any sound or utterance. It frees the channel when the end is never reported. */
const PLAYBACK_TIMEOUT_MS = 10_000;

export type Sound = Pick<SoundRequest, 'soundId' | 'playbackRate'>;

export interface Playback {
  /** `notice` is the sound that says that alerts have stopped. */
  readonly kind: 'alert' | 'loop' | 'speech' | 'preview' | 'notice';
  /** The point that it announces. */
  readonly pointId?: string;
}

/** Plays one sound or utterance at a time; each call replaces the current one. */
export interface AudioChannel {
  getPlayback(): Playback | undefined;
  play(playback: Playback, sound: Sound, onEnd?: () => void): void;
  speak(playback: Playback, text: string, onEnd?: () => void): void;
  stop(): void;
  /** Reports about once a second while a sound plays, also while timers are late. */
  subscribeToProgress(listener: () => void): () => void;
}

export function createAudioChannel({
  clock,
  soundPlayer,
  speech,
}: Pick<PlatformAdapters, 'clock' | 'soundPlayer' | 'speech'>): AudioChannel {
  const progress = createEmitter();
  let current: { playback: Playback; output: { stop(): void }; startedAt: number } | undefined;

  function stop(): void {
    const output = current?.output;
    current = undefined;
    output?.stop();
  }

  /** Makes `playback` current, and returns the handler for its end. */
  function beginPlayback(
    playback: Playback,
    output: { stop(): void },
    onEnd?: () => void,
  ): () => void {
    // An output replaces its own playback without a gap in the ducking.
    if (current?.output !== output) stop();
    current = { playback, output, startedAt: clock.now() };
    return () => {
      current = undefined;
      onEnd?.();
    };
  }

  return {
    stop,
    subscribeToProgress: progress.subscribe,
    getPlayback() {
      if (!current) return undefined;
      const elapsedMs = Math.abs(clock.now() - current.startedAt);
      if (current.playback.kind === 'loop' || elapsedMs <= PLAYBACK_TIMEOUT_MS) {
        return current.playback;
      }
      stop();
      return undefined;
    },
    play(playback, sound, onEnd) {
      const handleEnd = beginPlayback(playback, soundPlayer, onEnd);
      soundPlayer.play({
        ...sound,
        loop: playback.kind === 'loop',
        onProgress: progress.emit,
        onEnd: handleEnd,
      });
    },
    speak(playback, text, onEnd) {
      speech.speak(text, beginPlayback(playback, speech, onEnd));
    },
  };
}

/** The sound that a category has chosen. */
export function getCategorySound(category: Pick<Category, 'soundId' | 'speed'>): Sound {
  return { soundId: category.soundId, playbackRate: category.speed };
}
