import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { DeviceInfo } from '../../DeviceInfo';

/** Where road signs are in mph, by ISO 3166 code. `listLocation.ts` has the same list by name. */
const MPH_REGION_CODES = new Set([
  ...['GB', 'GG', 'IM', 'JE', 'AI', 'FK', 'KY', 'MS', 'SH', 'TC', 'VG'],
  ...['US', 'AS', 'GU', 'MP', 'PR', 'VI'],
  ...['AG', 'BS', 'BZ', 'DM', 'GD', 'KN', 'LC', 'LR', 'VC'],
]);

export function getNativeDeviceInfo(): DeviceInfo {
  // Not `measurementSystem`: a British phone can be set to metric, while the signs stay in miles.
  const { regionCode } = getLocales()[0];
  return {
    localeUnits: MPH_REGION_CODES.has(regionCode ?? '') ? 'imperial' : 'metric',
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
