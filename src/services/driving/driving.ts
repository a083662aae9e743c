import type { Category } from '../../domain/model/category';
import type { PermissionKind } from '../../platform/Permissions';
import type { CoreServices } from '../coreServices';
import type { AlertScope } from '../search/alertScope';
import { createAlertSession } from './alertSession';
import { createAudioChannel } from './audioChannel';
import { createBackgroundMode } from './backgroundMode';
import { createLocationFeed } from './locationFeed';
import { startMuteExpiry } from './muteExpiry';
import { createPermissionMonitor } from './permissionMonitor';
import { createPositionMarker } from './positionMarker';
import { previewAlert } from './previewAlert';
import { publishDriveState } from './publishDriveState';

/** The alert session and its controls. Their state is published in the drive store. */
export interface Driving {
  start(): void;
  /** Shows the system prompt, then publishes the new status. */
  requestPermission(kind: PermissionKind): Promise<void>;
  /** Holds the 1 s sampling interval, in the foreground, until the returned function is called. */
  requestFastSampling(): () => void;
  /** Does nothing while `findBackgroundBlocker` finds a blocker. Never rejects. */
  startBackgroundMode(): Promise<void>;
  stopBackgroundMode(): Promise<void>;
  dismissBackgroundStopMessage(): void;
  setMuted(isMuted: boolean): void;
  /** Marks the position at the time of the call, and reports the outcome in the snackbar. */
  markHere(): void;
  /** Plays the category's alert once, even when it is muted. The returned function stops it. */
  previewAlert(category: Category): () => void;
}

export function createDriving(core: CoreServices, scope: AlertScope): Driving {
  const feed = createLocationFeed(core.adapters);
  const channel = createAudioChannel(core.adapters);
  const permissionMonitor = createPermissionMonitor(core);
  const session = createAlertSession(core, scope, { feed, channel });
  const backgroundMode = createBackgroundMode(core, { feed, channel, permissionMonitor });

  return {
    start() {
      backgroundMode.start();
      startMuteExpiry(core);
      session.start();
      permissionMonitor.start();
      // Location can be switched off from the notification shade, with no return to the foreground.
      feed.subscribe((event) => {
        if (event === 'error' || event === 'signalLost') void permissionMonitor.refresh();
      });
    },
    requestPermission: permissionMonitor.request,
    requestFastSampling: session.requestFastSampling,
    startBackgroundMode: backgroundMode.switchOn,
    stopBackgroundMode: backgroundMode.switchOff,
    dismissBackgroundStopMessage: backgroundMode.dismissStopMessage,
    setMuted: (isMuted) => publishDriveState(core.drive, { isMuted }),
    markHere: createPositionMarker(core, session).markHere,
    previewAlert: (category) => previewAlert(core, channel, category),
  };
}
