import type { AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';

type StatusEvent = Pick<AudioStatus, 'playing' | 'timeControlStatus' | 'didJustFinish' | 'error'>;

/** The state behind the fake `expo-audio` module that this file exports. */
export const audioDevice = {
  players: [] as FakeAudioPlayer[],
  mode: {} as Partial<AudioMode>,
  /** While true, `play` does nothing in a mode that requests audio focus, as on Android. */
  isFocusRefused: false,
  /** The number of times that other apps have regained their volume. */
  sessionReleaseCount: 0,
};

export function resetAudioDevice(): void {
  Object.assign(audioDevice, {
    players: [],
    mode: {},
    isFocusRefused: false,
    sessionReleaseCount: 0,
  });
}

export function getPlayer(index: number): FakeAudioPlayer {
  const player = audioDevice.players[index];
  if (!player) throw new RangeError(`No audio player was created at index ${index}`);
  return player;
}

class FakeAudioPlayer {
  loop = false;
  playbackRate = 1;
  currentTime = 0;
  isLoaded = false;
  isReleased = false;
  private shouldPlay = false;
  private listener?: (status: StatusEvent) => void;

  constructor(
    readonly assetId: number,
    readonly options: AudioPlayerOptions,
  ) {}

  get playing(): boolean {
    return this.isLoaded && this.shouldPlay;
  }

  play(): void {
    this.assertNotReleased();
    this.shouldPlay =
      !audioDevice.isFocusRefused || audioDevice.mode.interruptionMode === 'mixWithOthers';
  }

  pause(): void {
    this.assertNotReleased();
    this.shouldPlay = false;
  }

  setPlaybackRate(rate: number): void {
    this.playbackRate = rate;
  }

  addListener(_name: string, listener: (status: StatusEvent) => void): { remove(): void } {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }

  release(): void {
    this.isReleased = true;
    if (audioDevice.players.every((player) => player.isReleased)) audioDevice.sessionReleaseCount++;
  }

  simulateLoad(): void {
    this.isLoaded = true;
    this.emitStatus();
  }

  simulateFinish(): void {
    this.shouldPlay = false;
    this.emitStatus({ didJustFinish: true });
  }

  emitStatus(fields: Partial<StatusEvent> = {}): void {
    this.listener?.({
      playing: this.playing,
      timeControlStatus: this.playing ? 'playing' : 'paused',
      didJustFinish: false,
      error: null,
      ...fields,
    });
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }
}

export function createAudioPlayer(assetId: number, options: AudioPlayerOptions): FakeAudioPlayer {
  const player = new FakeAudioPlayer(assetId, options);
  audioDevice.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  audioDevice.mode = await Promise.resolve(mode);
}
