import { createStore, type StoreApi } from 'zustand/vanilla';
import { SAMPLE_DRIVE } from '../sampleData/sampleDrive';
import type { FakeLocation } from '../standIns/driving/fakeLocation';

interface DrivePlayerState {
  readonly isDriving: boolean;
  readonly hasSignal: boolean;
  /** Index into `SAMPLE_DRIVE`. */
  readonly timeS: number;
}

export type DrivePlayer = StoreApi<DrivePlayerState>;

/** Acts as the receiver: one fix a second, parked until `isDriving` is set. */
export function startDrivePlayer(location: FakeLocation, hasSignal: boolean): DrivePlayer {
  const player = createStore<DrivePlayerState>(() => ({ isDriving: false, hasSignal, timeS: 0 }));

  setInterval(() => {
    const state = player.getState();
    const timeS = state.isDriving ? state.timeS + 1 : state.timeS;
    const fix = SAMPLE_DRIVE[timeS];
    player.setState(fix ? { timeS } : { isDriving: false, timeS: 0 });
    if (!fix || !state.hasSignal) return;
    location.offerFix(state.isDriving ? fix : { ...fix, speedMps: 0, headingDeg: undefined });
  }, 1000);

  return player;
}
