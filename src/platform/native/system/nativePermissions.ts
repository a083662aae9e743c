import type { PermissionResponse } from 'expo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import type { PermissionState } from '../../../domain/model/permissions';
import type { PermissionKind, Permissions } from '../../Permissions';

const PERMISSION_REQUESTS: Readonly<Record<PermissionKind, () => Promise<unknown>>> = {
  location: () => Location.requestForegroundPermissionsAsync(),
  backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
  notifications: () => Notifications.requestPermissionsAsync({ ios: { allowAlert: true } }),
};

export const nativePermissions: Permissions = {
  async getStatus() {
    const [location, backgroundLocation, notifications, areLocationServicesEnabled] =
      await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Notifications.getPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
    return {
      location: toPermissionState(location),
      isPrecise: location.android?.accuracy === 'fine' || location.ios?.accuracy === 'full',
      areLocationServicesEnabled,
      backgroundLocation: toPermissionState(backgroundLocation),
      notifications: toPermissionState(notifications),
    };
  },
  async request(kind) {
    await waitUntilPromptCloses();
    await PERMISSION_REQUESTS[kind]();
  },
  async openSettings(page) {
    // iOS has no public link to the device-wide switch.
    if (page === 'locationServices' && Platform.OS === 'android') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};

function toPermissionState({ granted, status, canAskAgain }: PermissionResponse): PermissionState {
  // Android reports `granted` with the status `denied` when notifications are switched off.
  if (granted) return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
  // Android prompts again after a first refusal.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** On iOS, a request made while the previous prompt is closing resolves before the user answers. */
function waitUntilPromptCloses(): Promise<void> {
  if (AppState.currentState !== 'inactive') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
