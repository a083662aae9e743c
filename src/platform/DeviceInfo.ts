import type { Units } from '../domain/model/settings';

export interface DeviceInfo {
  /** The units of road signs in the device's region. */
  readonly localeUnits: Units;
  readonly appVersion: string;
}
