import { getLocales, type Locale } from 'expo-localization';
import { getNativeDeviceInfo } from './nativeDeviceInfo';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

function setRegion(regionCode: string | null): void {
  jest.mocked(getLocales).mockReturnValue([{ regionCode, measurementSystem: 'metric' } as Locale]);
}

test.each([
  ['GB', 'imperial'],
  ['US', 'imperial'],
  ['JE', 'imperial'],
  ['IE', 'metric'],
  ['CA', 'metric'],
  [null, 'metric'],
])('road signs in the region %s are %s', (regionCode, expected) => {
  setRegion(regionCode);
  expect(getNativeDeviceInfo().localeUnits).toBe(expected);
});

test("reads the version from the app's config", () => {
  setRegion('NL');
  expect(getNativeDeviceInfo().appVersion).toBe('1.2.3');
});
