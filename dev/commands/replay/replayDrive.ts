import type { CategoryChanges } from '../../../src/domain/model/category';
import type { PointContent } from '../../../src/domain/model/point';
import type { SoundPlayer } from '../../../src/platform/SoundPlayer';
import { createCoreServices } from '../../../src/services/coreServices';
import { createDriving } from '../../../src/services/driving/driving';
import { createAlertScope } from '../../../src/services/search/alertScope';
import { addCategory, addPoints } from '../../sampleData/addPoints';
import { createStandIns } from '../../standIns/createStandIns';
import { createSimulatedClock } from '../../standIns/simulatedClock';
import type { TraceRow } from './parseTrace';

export const SAMPLING_MODES = ['foreground', 'background', 'saver'] as const;

export interface ReplayOptions {
  readonly category: CategoryChanges;
  readonly minSpeedKmh: number;
  /** `foreground` is the Radar; the others run in background mode with timers suspended. */
  readonly sampling: (typeof SAMPLING_MODES)[number];
}

export interface ReplayedAlert {
  readonly name: string;
  readonly lat: number;
  readonly lon: number;
  readonly startTimeS: number;
  readonly startDistanceM: number;
}

export interface ReplayResult {
  readonly fixCount: number;
  /** One entry per sound started. */
  readonly alerts: readonly ReplayedAlert[];
}

/** Runs the app's alert session on `trace` under a simulated clock. */
export async function replayDrive(
  points: readonly PointContent[],
  trace: readonly TraceRow[],
  { category, minSpeedKmh, sampling }: ReplayOptions,
): Promise<ReplayResult> {
  const clock = createSimulatedClock();
  const traceZeroAt = clock.now() - Math.round((trace[0]?.timeS ?? 0) * 1000);
  const standIns = createStandIns(clock, () => Promise.reject(new Error('Replay has no database')));
  const alerts: ReplayedAlert[] = [];
  const soundPlayer: SoundPlayer = {
    stop: standIns.soundPlayer.stop,
    play(request) {
      recordAlert();
      standIns.soundPlayer.play(request);
    },
  };
  const core = createCoreServices({ ...standIns, soundPlayer });

  function recordAlert(): void {
    const { alert } = core.drive.getState();
    if (!alert) throw new Error(`A sound started without an alert at time=${clock.now()}`);
    const { name, lat, lon } = alert.point;
    const startTimeS = (clock.now() - traceZeroAt) / 1000;
    const startDistanceM = Math.round(alert.distanceM * 10) / 10;
    alerts.push({ name, lat, lon, startTimeS, startDistanceM });
  }

  core.settings.setState({ tier: 'full', minSpeedKmh, batterySaver: sampling === 'saver' });
  const { id: categoryId } = addCategory(core, 'Replay', category);
  addPoints(
    core,
    points.map((point) => ({ ...point, categoryId })),
  );

  const driving = createDriving(core, createAlertScope(core));
  driving.start();
  await driving.requestPermission('location');
  if (sampling === 'foreground') {
    driving.requestFastSampling();
  } else {
    await driving.startBackgroundMode();
    standIns.lifecycle.setInForeground(false);
    clock.setTimersSuspended(true);
  }

  for (const { timeS, ...fix } of trace) {
    const at = traceZeroAt + Math.round(timeS * 1000);
    clock.advance(Math.max(0, at - clock.now()));
    standIns.location.offerFix({ ...fix, at });
    standIns.deliverAudioEvents();
  }
  return { fixCount: standIns.location.getDeliveredCount(), alerts };
}
