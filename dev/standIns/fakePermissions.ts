import type { PermissionStatus } from '../../src/domain/model/permissions';
import type { PermissionKind, Permissions } from '../../src/platform/Permissions';
import type { FakeLifecycle } from './fakeLifecycle';

export const ALL_GRANTED: PermissionStatus = {
  location: 'granted',
  isPrecise: true,
  areLocationServicesEnabled: true,
  backgroundLocation: 'granted',
  notifications: 'granted',
};

export const NOTHING_REQUESTED: PermissionStatus = {
  ...ALL_GRANTED,
  location: 'undetermined',
  backgroundLocation: 'undetermined',
  notifications: 'undetermined',
};

export interface FakePermissions extends Permissions {
  readonly requestedKinds: PermissionKind[];
  readonly openedSettingsPages: string[];
  /** What the user answers to the next prompts. */
  promptAnswer: 'granted' | 'denied';
  /** Changes the status as the Settings app does, and then returns the app to its current state. */
  setStatus(changes: Partial<PermissionStatus>): void;
}

export function createFakePermissions(lifecycle: FakeLifecycle): FakePermissions {
  let status = ALL_GRANTED;
  const permissions: FakePermissions = {
    requestedKinds: [],
    openedSettingsPages: [],
    promptAnswer: 'granted',
    getStatus: () => Promise.resolve(status),
    request(kind) {
      permissions.requestedKinds.push(kind);
      if (status[kind] === 'undetermined') status = { ...status, [kind]: permissions.promptAnswer };
      return Promise.resolve();
    },
    openSettings(page) {
      permissions.openedSettingsPages.push(page);
      return Promise.resolve();
    },
    setStatus(changes) {
      status = { ...status, ...changes };
      if (lifecycle.isInForeground()) lifecycle.setInForeground(true);
    },
  };
  return permissions;
}
