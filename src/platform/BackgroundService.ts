import type { NotificationText } from './Notifier';

/** Keeps the process and the location subscription alive while the screen is locked. */
export interface BackgroundService {
  /** Call in the foreground only. Rejects when the system refuses, and then leaves nothing running. */
  start(text: NotificationText): Promise<void>;
  /** Changes the persistent notification, where the platform has one. Works in the background. */
  update(text: NotificationText): Promise<void>;
  /** Safe when nothing runs. Also clears a session that an earlier process left registered. */
  stop(): Promise<void>;
  /** `notificationRemoved`: the service runs, but its persistent notification is not shown. */
  getStatus(): Promise<'running' | 'notificationRemoved' | 'stopped'>;
}
