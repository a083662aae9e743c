import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { audioDevice, getPlayer, resetAudioDevice } from '../../../../test/helpers/fakeExpoAudio';
import { flushPromises } from '../../../../test/helpers/startServices';
import type { SpeechSynthesizer } from '../../SpeechSynthesizer';
import { createAudioOutput } from './audioOutput';
import { createNativeSpeech } from './nativeSpeech';

jest.mock('expo-audio', () => jest.requireActual<object>('../../../../test/helpers/fakeExpoAudio'));

const utteranceEnds: (() => void)[] = [];
const engine = {
  prepare: jest.fn(() => Promise.resolve()),
  speak: jest.fn(() => new Promise<void>((resolve) => utteranceEnds.push(resolve))),
  stop: jest.fn(() => Promise.resolve()),
};
const onEnd = jest.fn();
let speech: SpeechSynthesizer;

beforeEach(() => {
  jest.clearAllMocks();
  resetAudioDevice();
  utteranceEnds.length = 0;
  speech = createNativeSpeech(engine, createAudioOutput(createSimulatedClock()));
  speech.speak('Camera in 400 metres', onEnd);
  getPlayer(0).simulateLoad();
});

async function endFirstUtterance(): Promise<void> {
  utteranceEnds[0]?.();
  await flushPromises();
}

test('starts the engine on prepare', () => {
  speech.prepare();
  expect(engine.prepare).toHaveBeenCalledTimes(1);
});

test('passes the text to the engine', () => {
  expect(engine.speak.mock.calls).toEqual([['Camera in 400 metres']]);
});

test('ducks other apps with a clip that ends by itself', () => {
  expect(getPlayer(0)).toMatchObject({ playing: true, loop: false });
});

test('ends the ducking with the utterance', async () => {
  await endFirstUtterance();
  expect(audioDevice.sessionReleaseCount).toBe(1);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('times out once when the engine does not report the end', async () => {
  getPlayer(0).simulateFinish();
  await endFirstUtterance();
  expect(engine.stop).toHaveBeenCalledTimes(1);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('ends the ducking without onEnd on stop', async () => {
  speech.stop();
  await endFirstUtterance();
  expect(audioDevice.sessionReleaseCount).toBe(1);
  expect(onEnd).not.toHaveBeenCalled();
});

test('replaces the current utterance instead of queueing behind it', () => {
  speech.speak('Camera in 200 metres', onEnd);
  expect(engine.stop).toHaveBeenCalledTimes(1);
});

test('keeps ducking when the replaced utterance reports its stop', async () => {
  speech.speak('Camera in 200 metres', onEnd);
  await endFirstUtterance();
  expect(audioDevice.sessionReleaseCount).toBe(0);
  expect(onEnd).not.toHaveBeenCalled();
});

test('ends the utterance when the engine rejects it', async () => {
  engine.speak.mockRejectedValueOnce(new Error('No context'));
  speech.speak('Camera in 200 metres', onEnd);
  await flushPromises();
  expect(onEnd).toHaveBeenCalledTimes(1);
});
