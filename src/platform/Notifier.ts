export interface NotificationText {
  readonly title: string;
  readonly body: string;
}

export type NotificationKind = 'alert' | 'alertsStopped';

/** Local notifications without a sound of their own. No method rejects. */
export interface Notifier {
  /** Shows above the app in front, and replaces the earlier notification of the same kind. */
  show(kind: NotificationKind, text: NotificationText): Promise<void>;
  dismiss(kind: NotificationKind): Promise<void>;
}
