/** `undetermined`: a request shows the system prompt. `denied`: only the Settings app can grant it. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

export interface PermissionStatus {
  readonly location: PermissionState;
  /** False for approximate location, which is useless for alerts. */
  readonly isPrecise: boolean;
  /** The device-wide location switch. */
  readonly areLocationServicesEnabled: boolean;
  /** "Always" location. */
  readonly backgroundLocation: PermissionState;
  readonly notifications: PermissionState;
}

/** The next thing that the user must allow or switch on. */
export type PermissionBlocker =
  | 'locationUndetermined'
  | 'locationDenied'
  | 'locationApproximate'
  | 'locationServicesOff'
  | 'backgroundUndetermined'
  | 'backgroundDenied'
  | 'notificationsUndetermined'
  | 'notificationsDenied';

/** What prevents alerts in the foreground, or undefined when nothing does. */
export function findLocationBlocker(status: PermissionStatus): PermissionBlocker | undefined {
  // iOS reports the permission as denied while location services are off, so that comes first.
  if (!status.areLocationServicesEnabled) return 'locationServicesOff';
  if (status.location === 'undetermined') return 'locationUndetermined';
  if (status.location === 'denied') return 'locationDenied';
  return status.isPrecise ? undefined : 'locationApproximate';
}

/** What prevents background mode, or undefined when nothing does. */
export function findBackgroundBlocker(status: PermissionStatus): PermissionBlocker | undefined {
  const locationBlocker = findLocationBlocker(status);
  if (locationBlocker) return locationBlocker;
  if (status.backgroundLocation === 'undetermined') return 'backgroundUndetermined';
  if (status.backgroundLocation === 'denied') return 'backgroundDenied';
  if (status.notifications === 'undetermined') return 'notificationsUndetermined';
  return status.notifications === 'denied' ? 'notificationsDenied' : undefined;
}
