import type { SoundId, SystemSoundId } from '../domain/model/sound';

export interface SoundRequest {
  readonly soundId: SoundId | SystemSoundId;
  readonly loop: boolean;
  readonly playbackRate: number;
  /**
   * Called about once a second during playback, from native status events. Unlike a timer, it
   * is on time while a locked Android phone sleeps.
   */
  readonly onProgress?: () => void;
  /** Called once when the sound ends or fails; not after `stop` or a later `play`. */
  readonly onEnd?: () => void;
}

/** Plays one sound at a time, ducks other audio meanwhile, and always releases it. */
export interface SoundPlayer {
  /** Replaces the current sound. Mixes with other audio when audio focus is refused. */
  play(request: SoundRequest): void;
  stop(): void;
}
