import * as Speech from 'expo-speech';
import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { audioDevice, getPlayer, resetAudioDevice } from '../../../../test/helpers/fakeExpoAudio';
import type { SpeechSynthesizer } from '../../SpeechSynthesizer';
import { createAudioOutput } from './audioOutput';
import { createNativeSpeech } from './nativeSpeech';

jest.mock('expo-audio', () => jest.requireActual<object>('../../../../test/helpers/fakeExpoAudio'));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(() => Promise.resolve()),
  getAvailableVoicesAsync: jest.fn(() => Promise.resolve([])),
}));

const onEnd = jest.fn();
let speech: SpeechSynthesizer;

beforeEach(() => {
  jest.clearAllMocks();
  resetAudioDevice();
  speech = createNativeSpeech(createAudioOutput(createSimulatedClock()));
  speech.speak('Camera in 400 metres', onEnd);
  getPlayer(0).simulateLoad();
});

function emitFirstUtteranceEvent(eventName: 'onDone' | 'onStopped' | 'onError'): void {
  const callback = jest.mocked(Speech.speak).mock.calls[0]?.[1]?.[eventName] as () => void;
  callback();
}

test('starts the engine on prepare', () => {
  speech.prepare();
  expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});

test('speaks English, with a language tag that Android accepts', () => {
  expect(jest.mocked(Speech.speak).mock.calls).toMatchObject([
    ['Camera in 400 metres', { language: 'en' }],
  ]);
});

test('ducks other apps with a clip that ends by itself', () => {
  expect(getPlayer(0)).toMatchObject({ playing: true, loop: false });
});

test.each(['onDone', 'onStopped', 'onError'] as const)('ends the ducking at %s', (eventName) => {
  emitFirstUtteranceEvent(eventName);
  expect(audioDevice.sessionReleaseCount).toBe(1);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('times out once when the engine does not report the end', () => {
  getPlayer(0).simulateFinish();
  emitFirstUtteranceEvent('onStopped');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('ends the ducking without onEnd on stop', () => {
  speech.stop();
  emitFirstUtteranceEvent('onStopped');
  expect(audioDevice.sessionReleaseCount).toBe(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('replaces the current utterance instead of queueing behind it', () => {
  speech.speak('Camera in 200 metres', onEnd);
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('keeps ducking when the replaced utterance reports its stop', () => {
  speech.speak('Camera in 200 metres', onEnd);
  emitFirstUtteranceEvent('onStopped');
  expect(audioDevice.sessionReleaseCount).toBe(0);
  expect(onEnd).not.toHaveBeenCalled();
});
