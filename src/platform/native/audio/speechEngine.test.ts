import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { loadSpeechEngine } from './speechEngine';

const mockAndroidEngine = {};
jest.mock('../../../../modules/background-alerts', () => ({
  loadBackgroundSpeechModule: () => mockAndroidEngine,
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('Android speaks through the module that outlives the activity', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(loadSpeechEngine()).toBe(mockAndroidEngine);
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('the voice is English', () => {
    void loadSpeechEngine().speak('Camera in 400 metres');
    expect(jest.mocked(Speech.speak).mock.lastCall).toMatchObject([
      'Camera in 400 metres',
      { language: 'en' },
    ]);
  });

  test.each(['onDone', 'onStopped', 'onError'] as const)('speak resolves at %s', async (name) => {
    const end = loadSpeechEngine().speak('Camera in 400 metres');
    (jest.mocked(Speech.speak).mock.lastCall?.[1]?.[name] as () => void)();
    await expect(end).resolves.toBeUndefined();
  });
});
