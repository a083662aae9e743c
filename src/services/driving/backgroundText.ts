import type { PermissionBlocker } from '../../domain/model/permissions';
import type { Settings } from '../../domain/model/settings';
import type { NotificationText } from '../../platform/Notifier';

export type StopReason = PermissionBlocker | 'notificationRemoved' | 'stopped';

export const START_FAILURE_MESSAGE = 'Your phone did not let Background start. Try again.';

/** The text of the persistent notification. */
export function formatBackgroundNotification(
  { alertScope, alertQuery, batterySaver }: Settings,
  isMuted: boolean,
): NotificationText {
  const isRestricted = alertScope === 'query' && alertQuery !== undefined;
  const details = [
    ...(isMuted ? ['Open Roadcue to turn the sound on'] : []),
    isRestricted ? `Alerting only: ${alertQuery}` : 'Watching for your points',
    ...(batterySaver ? ['Battery saver'] : []),
  ];
  return {
    title: isMuted ? 'Roadcue alerts are muted' : 'Roadcue alerts are on',
    body: details.join(' · '),
  };
}

export function describeStopReason(reason: StopReason): string {
  switch (reason) {
    case 'locationServicesOff':
      return 'Location was switched off on your phone.';
    case 'locationUndetermined':
    case 'locationDenied':
      return 'Roadcue is no longer allowed to use your location.';
    case 'locationApproximate':
      return 'Roadcue is no longer allowed to use your precise location.';
    case 'backgroundUndetermined':
    case 'backgroundDenied':
      return 'Roadcue is no longer allowed to use your location all the time.';
    case 'notificationsUndetermined':
    case 'notificationsDenied':
      return 'Notifications for Roadcue were switched off.';
    case 'notificationRemoved':
      return 'The Roadcue notification was removed. Background only runs while it is shown.';
    case 'stopped':
      return 'Your phone stopped Roadcue in the background.';
  }
}
