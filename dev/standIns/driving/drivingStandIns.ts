import type { AppLifecycle } from '../../../src/platform/AppLifecycle';
import type { Clock } from '../../../src/platform/Clock';
import {
  createFakeSoundPlayer,
  createFakeSpeech,
  type FakeSoundPlayer,
  type FakeSpeech,
} from './fakeAudio';
import { createFakeBackgroundService, type FakeBackgroundService } from './fakeBackgroundService';
import {
  createFakeNotifier,
  createFakeVibrator,
  type FakeNotifier,
  type FakeVibrator,
} from './fakeFeedback';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createNativeTimers } from './nativeTimers';

export interface DrivingStandIns {
  readonly backgroundService: FakeBackgroundService;
  readonly location: FakeLocation;
  readonly notifier: FakeNotifier;
  readonly soundPlayer: FakeSoundPlayer;
  readonly speech: FakeSpeech;
  readonly vibrator: FakeVibrator;
  /** Delivers the due sound and speech events while the simulated clock's timers are suspended. */
  deliverAudioEvents(): void;
}

export function createDrivingStandIns(clock: Clock, lifecycle: AppLifecycle): DrivingStandIns {
  const timers = createNativeTimers(clock);
  const backgroundService = createFakeBackgroundService(lifecycle);
  const canDeliverFixes = (): boolean =>
    lifecycle.isInForeground() || backgroundService.status !== 'stopped';
  return {
    backgroundService,
    location: createFakeLocation(clock, canDeliverFixes),
    notifier: createFakeNotifier(),
    soundPlayer: createFakeSoundPlayer(timers),
    speech: createFakeSpeech(timers),
    vibrator: createFakeVibrator(),
    deliverAudioEvents: timers.fireDueTimers,
  };
}
