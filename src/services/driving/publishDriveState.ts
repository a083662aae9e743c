import { shallow } from 'zustand/vanilla/shallow';
import type { DriveState, DriveStore } from '../../store/driveStore';

/** Writes only the fields whose value differs, so that the others keep their identity. */
export function publishDriveState(drive: DriveStore, values: Partial<DriveState>): void {
  const state = drive.getState();
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => !shallow(state[key as keyof DriveState], value),
  );
  if (changedEntries.length > 0) drive.setState(Object.fromEntries(changedEntries));
}
