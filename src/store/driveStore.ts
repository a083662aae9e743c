import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_RADIUS_M, type Category } from '../domain/model/category';
import type { Fix } from '../domain/model/fix';
import type { PermissionStatus } from '../domain/model/permissions';
import type { Point } from '../domain/model/point';

/** `off`: no subscription. `searching`: no fix yet. `lost`: fixes have stopped arriving. */
export type GpsStatus = 'off' | 'searching' | 'good' | 'weak' | 'lost';

/** The alerting point that the banner shows. */
export interface ActiveAlert {
  readonly point: Point;
  readonly category: Category;
  readonly distanceM: number;
  /** How many other points are alerting. */
  readonly otherCount: number;
  /** True while the speed exceeds the point's limit plus the tolerance. */
  readonly isOverLimit: boolean;
}

/** Written by the driving services only. A field keeps its identity until its value changes. */
export interface DriveState {
  /** Undefined until the first check has finished. */
  readonly permissions?: PermissionStatus;
  readonly gpsStatus: GpsStatus;
  /** The last accepted fix, with derived speed and heading. */
  readonly fix?: Fix;
  readonly alert?: ActiveAlert;
  readonly alertingPointIds: readonly string[];
  /** Distance to the nearest unpassed point that can alert and is ahead, within the search reach. */
  readonly nextPointDistanceM?: number;
  /** The largest effective radius of an enabled category at the current speed. */
  readonly radarRangeM: number;
  readonly backgroundStatus: 'off' | 'starting' | 'on';
  /** User-facing reason why background mode failed to start or stopped by itself. */
  readonly backgroundStopMessage?: string;
  /** The one-tap mute, which silences every category. */
  readonly isMuted: boolean;
  /** True from a tap on "Mark here" until the point exists or the attempt has failed. */
  readonly isMarking: boolean;
}

export type DriveStore = StoreApi<DriveState>;

export function createDriveStore(): DriveStore {
  return createStore<DriveState>(() => ({
    gpsStatus: 'off',
    alertingPointIds: [],
    radarRangeM: DEFAULT_RADIUS_M,
    backgroundStatus: 'off',
    isMuted: false,
    isMarking: false,
  }));
}
