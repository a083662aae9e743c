import * as ExpoAudio from 'expo-audio';
import { Platform } from 'react-native';
import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { audioDevice, getPlayer, resetAudioDevice } from '../../../../test/helpers/fakeExpoAudio';
import { flushPromises } from '../../../../test/helpers/startServices';
import type { SoundPlayer, SoundRequest } from '../../SoundPlayer';
import { createAudioOutput } from './audioOutput';
import { createNativeSoundPlayer } from './nativeSoundPlayer';

jest.mock('expo-audio', () => ({
  __esModule: true,
  ...jest.requireActual<object>('../../../../test/helpers/fakeExpoAudio'),
}));

const clock = createSimulatedClock();
const onEnd = jest.fn();
const onProgress = jest.fn();
let soundPlayer: SoundPlayer;

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  resetAudioDevice();
  soundPlayer = createNativeSoundPlayer(createAudioOutput(clock));
  await flushPromises();
});

function playSound(fields: Partial<SoundRequest> = {}): void {
  soundPlayer.play({ soundId: 'bell', loop: false, playbackRate: 1, onEnd, onProgress, ...fields });
}

function expectEndedAndReleased(): void {
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(audioDevice.sessionReleaseCount).toBe(1);
}

test('ducks other apps, also in the background and in silent mode', () => {
  expect(audioDevice.mode).toEqual({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

test('plays with the requested loop and rate', () => {
  playSound({ loop: true, playbackRate: 1.5 });
  getPlayer(0).simulateLoad();
  expect(getPlayer(0)).toMatchObject({ playing: true, loop: true, playbackRate: 1.5 });
});

test('reports progress from status events', () => {
  playSound({ loop: true });
  getPlayer(0).simulateLoad();
  getPlayer(0).emitStatus();
  expect(onProgress).toHaveBeenCalledTimes(2);
});

test('continues a loop past the start timeout and a wait between repetitions', () => {
  playSound({ loop: true });
  getPlayer(0).simulateLoad();
  getPlayer(0).emitStatus({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });
  clock.advance(60_000);
  expect(getPlayer(0).playing).toBe(true);
});

describe('releases the audio session', () => {
  test('at the end of the sound', () => {
    playSound();
    getPlayer(0).simulateLoad();
    getPlayer(0).simulateFinish();
    expectEndedAndReleased();
  });

  test('on a playback error', () => {
    playSound();
    getPlayer(0).emitStatus({ error: 'Source error' });
    expectEndedAndReleased();
  });

  test('when the system pauses a loop because Bluetooth disconnects', () => {
    playSound({ loop: true });
    getPlayer(0).simulateLoad();
    getPlayer(0).pause();
    getPlayer(0).emitStatus();
    expectEndedAndReleased();
  });

  test('when playback never starts', () => {
    playSound();
    clock.advance(3000);
    expectEndedAndReleased();
  });

  test('on stop, once and without onEnd', () => {
    playSound({ loop: true });
    soundPlayer.stop();
    soundPlayer.stop();
    clock.advance(60_000);
    expect(audioDevice.sessionReleaseCount).toBe(1);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('only after the second of two overlapping sounds', () => {
    playSound();
    playSound({ soundId: 'sonar' });
    getPlayer(0).simulateFinish();
    getPlayer(1).simulateFinish();
    expectEndedAndReleased();
  });

  test('only after a sound that onEnd starts', () => {
    playSound({ onEnd: () => playSound() });
    getPlayer(0).simulateFinish();
    getPlayer(1).simulateFinish();
    expectEndedAndReleased();
  });
});

test('calls onEnd when no player can be created', async () => {
  jest.spyOn(ExpoAudio, 'createAudioPlayer').mockImplementation(() => {
    throw new Error('The React context was lost');
  });
  playSound();
  await flushPromises();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

describe('when Android refuses audio focus', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    audioDevice.isFocusRefused = true;
    playSound();
    getPlayer(0).simulateLoad();
  });

  test('mixes with other apps', async () => {
    await flushPromises();
    expect(getPlayer(0).playing).toBe(true);
  });

  test('ducks again after that sound', async () => {
    await flushPromises();
    getPlayer(0).simulateFinish();
    await flushPromises();
    expect(audioDevice.mode.interruptionMode).toBe('duckOthers');
  });

  test('keeps mixing for a sound that follows directly', async () => {
    await flushPromises();
    playSound({ soundId: 'sonar' });
    await flushPromises();
    expect(audioDevice.mode.interruptionMode).toBe('mixWithOthers');
  });

  test('stays silent when stopped during the switch', async () => {
    soundPlayer.stop();
    await flushPromises();
    expect(getPlayer(0).playing).toBe(false);
    expect(audioDevice.mode.interruptionMode).toBe('duckOthers');
  });
});

test('does not take an event from before play for a refusal', async () => {
  playSound();
  getPlayer(0).isLoaded = true;
  getPlayer(0).emitStatus({ playing: false, timeControlStatus: 'paused' });
  await flushPromises();
  expect(audioDevice.mode.interruptionMode).toBe('duckOthers');
  expect(onEnd).not.toHaveBeenCalled();
});
