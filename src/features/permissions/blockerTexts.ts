import type { IconName } from '../../components/Icon';
import type { PermissionBlocker } from '../../domain/model/permissions';
import type { PermissionKind } from '../../platform/Permissions';

export interface BlockerText {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** The permission whose prompt resolves the blocker. Without one, only the Settings app can. */
  readonly permissionKind?: PermissionKind;
}

export const BLOCKER_TEXTS: Readonly<Record<PermissionBlocker, BlockerText>> = {
  locationUndetermined: {
    icon: 'crosshairs-gps',
    title: 'Roadcue needs your location',
    message:
      'It compares your position with your points on this phone, and keeps no record of where you drive.',
    permissionKind: 'location',
  },
  locationDenied: {
    icon: 'map-marker-off',
    title: 'Location is not allowed',
    message:
      'Roadcue cannot warn you without it. Allow location for Roadcue in Settings. The list and the map still work.',
  },
  locationApproximate: {
    icon: 'map-marker-question',
    title: 'Precise location is off',
    message:
      'An approximate position can be kilometres out. Switch on precise location for Roadcue in Settings.',
  },
  locationServicesOff: {
    icon: 'crosshairs-off',
    title: 'Location is switched off',
    message: 'Location is off for the whole phone. Switch it on in Settings to get alerts.',
  },
  backgroundUndetermined: {
    icon: 'cellphone-lock',
    title: 'Allow location all the time',
    message:
      'Next, choose “Always” or “Allow all the time”. With the app closed, Roadcue uses your location only while Background is on.',
    permissionKind: 'backgroundLocation',
  },
  backgroundDenied: {
    icon: 'cellphone-lock',
    title: 'Location is allowed only while you use the app',
    message: 'In Settings, set location for Roadcue to “Always” or “Allow all the time”.',
  },
  notificationsUndetermined: {
    icon: 'bell-ring',
    title: 'Allow notifications',
    message: 'They show each alert above your navigation app, and tell you if alerts stop.',
    permissionKind: 'notifications',
  },
  notificationsDenied: {
    icon: 'bell-off',
    title: 'Notifications are off',
    message:
      'Roadcue runs in the background only where you can see it. Allow its notifications in Settings.',
  },
};
