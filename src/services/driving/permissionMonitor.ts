import type { PermissionKind } from '../../platform/Permissions';
import type { CoreServices } from '../coreServices';
import { ignoreError } from '../ignoreError';
import { publishDriveState } from './publishDriveState';

/** Keeps `permissions` in the drive store current. No method rejects. */
export interface PermissionMonitor {
  start(): void;
  refresh(): Promise<void>;
  request(kind: PermissionKind): Promise<void>;
}

export function createPermissionMonitor({ adapters, drive }: CoreServices): PermissionMonitor {
  let startedReadCount = 0;
  let publishedReadNumber = 0;

  async function refresh(): Promise<void> {
    const readNumber = ++startedReadCount;
    // A failed read keeps the last known status, so that it cannot end a drive.
    const permissions = await adapters.permissions.getStatus().catch(() => undefined);
    if (!permissions || readNumber < publishedReadNumber) return;
    publishedReadNumber = readNumber;
    publishDriveState(drive, { permissions });
  }

  return {
    refresh,
    start() {
      adapters.lifecycle.subscribe((isInForeground) => {
        if (isInForeground) void refresh();
      });
      void refresh();
    },
    async request(kind) {
      // A prompt that fails leaves the status unchanged, and the explainer stays on screen.
      await adapters.permissions.request(kind).catch(ignoreError);
      await refresh();
    },
  };
}
