import type { PermissionStatus } from '../domain/model/permissions';

export type PermissionKind = 'location' | 'backgroundLocation' | 'notifications';

export interface Permissions {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt. Read the outcome with `getStatus`, also on the next foreground. */
  request(kind: PermissionKind): Promise<void>;
  /** Opens the system page for the app's permissions, or for the device-wide location switch. */
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
}
