import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type { Clock } from '../../Clock';
import type { SoundRequest } from '../../SoundPlayer';
import { createAudioSession, type AudioSession } from './audioSession';

const PROGRESS_INTERVAL_MS = 1000;
const START_TIMEOUT_MS = 3000;

export interface PlaybackRequest extends Omit<SoundRequest, 'soundId'> {
  readonly assetId: number;
}

export interface AudioOutput {
  /** Ducks other apps until the playback ends. Returns a function that stops it without `onEnd`. */
  startPlayback(request: PlaybackRequest): () => void;
}

/**
 * Each playback has a native player of its own, which holds the audio session from `play` to
 * `release`. So no late event reaches the next playback, and no idle player answers the play
 * button of a car stereo.
 */
export function createAudioOutput(clock: Clock): AudioOutput {
  const session = createAudioSession();
  return {
    startPlayback(request) {
      try {
        const player = createAudioPlayer(request.assetId, {
          updateInterval: PROGRESS_INTERVAL_MS,
          keepAudioSessionActive: true,
        });
        return runPlayback(player, request, session, clock);
      } catch {
        return reportFailure(request);
      }
    },
  };
}

function runPlayback(
  player: AudioPlayer,
  request: PlaybackRequest,
  session: AudioSession,
  clock: Clock,
): () => void {
  let phase: 'starting' | 'startingWithoutFocus' | 'playing' | 'ended' = 'starting';

  player.loop = request.loop;
  player.setPlaybackRate(request.playbackRate, 'high');
  player.play();

  const releaseSession = session.retain();
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  // iOS sends no event when it refuses to play, for example during a call.
  const cancelStartTimeout = clock.startTimer(() => {
    if (phase !== 'playing' && !player.playing) endPlayback(request.onEnd);
  }, START_TIMEOUT_MS);

  function handleStatus(status: AudioStatus): void {
    const isPausedBySystem = phase === 'playing' && status.timeControlStatus === 'paused';
    if (status.didJustFinish || status.error || isPausedBySystem) {
      endPlayback(request.onEnd);
    } else if (status.playing) {
      phase = 'playing';
      request.onProgress?.();
    } else if (phase === 'starting' && isAudioFocusRefused(player)) {
      phase = 'startingWithoutFocus';
      playWithoutFocus().catch(() => endPlayback(request.onEnd));
    }
  }

  async function playWithoutFocus(): Promise<void> {
    await session.switchToMixing();
    if (phase !== 'ended') player.play();
  }

  function endPlayback(onEnd?: () => void): void {
    if (phase === 'ended') return;
    phase = 'ended';
    cancelStartTimeout();
    subscription.remove();
    player.pause();
    try {
      // Before the release, so that other apps stay ducked if `onEnd` starts the next playback.
      onEnd?.();
    } finally {
      player.release();
      releaseSession();
    }
  }

  return () => endPlayback();
}

/**
 * Without audio focus, Android ignores `play` and reports no error. This reads the player rather
 * than an event, which can predate the call to `play`.
 */
function isAudioFocusRefused(player: AudioPlayer): boolean {
  return (
    Platform.OS === 'android' && player.isLoaded && !player.playing && player.currentTime === 0
  );
}

/** Calls `onEnd` after `startPlayback` has returned, unless the returned function is called first. */
function reportFailure({ onEnd }: PlaybackRequest): () => void {
  let isStopped = false;
  void Promise.resolve().then(() => {
    if (!isStopped) onEnd?.();
  });
  return () => {
    isStopped = true;
  };
}
