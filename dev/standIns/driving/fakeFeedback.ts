import type { NotificationKind, NotificationText, Notifier } from '../../../src/platform/Notifier';
import type { Vibrator } from '../../../src/platform/Vibrator';

export interface FakeNotifier extends Notifier {
  readonly visibleNotifications: Map<NotificationKind, NotificationText>;
}

export interface FakeVibrator extends Vibrator {
  readonly vibrations: ('alert' | 'confirmation')[];
}

export function createFakeNotifier(): FakeNotifier {
  const visibleNotifications = new Map<NotificationKind, NotificationText>();
  return {
    visibleNotifications,
    show(kind, text) {
      visibleNotifications.set(kind, text);
      return Promise.resolve();
    },
    dismiss(kind) {
      visibleNotifications.delete(kind);
      return Promise.resolve();
    },
  };
}

export function createFakeVibrator(): FakeVibrator {
  const vibrations: FakeVibrator['vibrations'] = [];
  return {
    vibrations,
    vibrateForAlert: () => vibrations.push('alert'),
    vibrateForConfirmation: () => vibrations.push('confirmation'),
  };
}
