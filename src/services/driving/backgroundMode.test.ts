import { enterBackgroundMode, startDrive, type DriveContext } from '../../../test/helpers/drive';
import {
  createTestStandIns,
  flushPromises,
  startServices,
} from '../../../test/helpers/startServices';
import type { PermissionStatus } from '../../domain/model/permissions';

const BLOCKING_PERMISSIONS: Partial<PermissionStatus>[] = [
  { location: 'denied' },
  { isPrecise: false },
  { areLocationServicesEnabled: false },
  { backgroundLocation: 'denied' },
  { notifications: 'denied' },
];

async function startBackgroundDrive(): Promise<DriveContext> {
  const context = await startDrive();
  await enterBackgroundMode(context);
  return context;
}

async function expectAnnouncedStop({ car, services, standIns }: DriveContext): Promise<void> {
  await flushPromises();
  const { backgroundStatus, backgroundStopMessage } = services.drive.getState();
  expect(backgroundStatus).toBe('off');
  expect(standIns.location.getIntervalS()).toBeUndefined();
  expect(standIns.soundPlayer.getCurrentRequest()?.soundId).toBe('alerts-stopped');
  expect(standIns.notifier.visibleNotifications.get('alertsStopped')).toEqual({
    title: 'Roadcue alerts have stopped',
    body: backgroundStopMessage,
  });
  car.standStill(2);
  await flushPromises();
  expect(standIns.backgroundService.status).toBe('stopped');
}

describe('starting', () => {
  test('a camera sounds with the screen locked', async () => {
    const { addCamera, car, getPlayedSoundIds } = await startBackgroundDrive();
    addCamera(1000);
    car.driveTo(2000);
    expect(getPlayedSoundIds()).toHaveLength(1);
  });

  test.each(BLOCKING_PERMISSIONS)('nothing starts with %j', async (changes) => {
    const { services, standIns } = await startDrive();
    standIns.permissions.setStatus(changes);
    await services.driving.startBackgroundMode();
    expect(standIns.backgroundService.status).toBe('stopped');
  });

  test('a refusal by the system is explained', async () => {
    const { services, standIns } = await startDrive();
    standIns.backgroundService.isStartRefused = true;
    await services.driving.startBackgroundMode();
    expect(services.drive.getState().backgroundStatus).toBe('off');
    expect(services.drive.getState().backgroundStopMessage).toMatch(/Try again/);
  });

  test('a session that an earlier process left behind is stopped', async () => {
    const standIns = createTestStandIns();
    standIns.backgroundService.status = 'running';
    await startServices({ standIns });
    expect(standIns.backgroundService.status).toBe('stopped');
  });

  test('switching off during the start leaves nothing running', async () => {
    const { services, standIns } = await startDrive();
    void services.driving.startBackgroundMode();
    await services.driving.stopBackgroundMode();
    expect(standIns.backgroundService.status).toBe('stopped');
    expect(services.drive.getState().backgroundStatus).toBe('off');
  });

  test('the mute is cleared', async () => {
    const { driving, drive } = (await startDrive()).services;
    driving.setMuted(true);
    await driving.startBackgroundMode();
    expect(drive.getState().isMuted).toBe(false);
  });
});

describe('the persistent notification', () => {
  test('shows the mute', async () => {
    const { services, standIns } = await startBackgroundDrive();
    services.driving.setMuted(true);
    await flushPromises();
    expect(standIns.backgroundService.text?.title).toBe('Roadcue alerts are muted');
  });

  test('shows the restriction', async () => {
    const { addCamera, services, standIns } = await startBackgroundDrive();
    addCamera(1000);
    services.alertScope.restrictToQuery('lat > 45');
    await flushPromises();
    expect(standIns.backgroundService.text?.body).toBe('Alerting only: lat > 45');
  });

  test('is not posted again by fixes', async () => {
    const { car, standIns } = await startBackgroundDrive();
    const updateText = jest.spyOn(standIns.backgroundService, 'update');
    car.driveTo(1000);
    await flushPromises();
    expect(updateText).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  test('clears the mute', async () => {
    const { driving, drive } = (await startBackgroundDrive()).services;
    driving.setMuted(true);
    await driving.stopBackgroundMode();
    expect(drive.getState().isMuted).toBe(false);
  });

  test('by the user is not announced', async () => {
    const { getPlayedSoundIds, services, standIns } = await startBackgroundDrive();
    await services.driving.stopBackgroundMode();
    expect(getPlayedSoundIds()).toEqual([]);
    expect(standIns.notifier.visibleNotifications.size).toBe(0);
  });

  test.each(BLOCKING_PERMISSIONS)('because of %j is announced', async (changes) => {
    const context = await startBackgroundDrive();
    context.standIns.permissions.setStatus(changes);
    context.car.driveTo(200);
    await expectAnnouncedStop(context);
  });

  test('because the notification was removed is announced', async () => {
    const context = await startBackgroundDrive();
    context.standIns.backgroundService.status = 'notificationRemoved';
    context.car.driveTo(200);
    await expectAnnouncedStop(context);
  });

  test('follows a location error at once when location was switched off', async () => {
    const context = await startBackgroundDrive();
    context.standIns.permissions.setStatus({ areLocationServicesEnabled: false });
    context.standIns.location.reportError();
    await expectAnnouncedStop(context);
  });

  test('keeps the service until its sound has ended, because Android would silence it', async () => {
    const { standIns } = await startBackgroundDrive();
    standIns.permissions.setStatus({ notifications: 'denied' });
    standIns.location.reportError();
    await flushPromises();
    expect(standIns.soundPlayer.getCurrentRequest()?.soundId).toBe('alerts-stopped');
    expect(standIns.backgroundService.status).toBe('running');
  });

  test('does not happen because a permission read failed', async () => {
    const { car, services, standIns } = await startBackgroundDrive();
    jest.spyOn(standIns.permissions, 'getStatus').mockRejectedValue(new Error('No activity'));
    car.driveTo(200);
    await flushPromises();
    expect(services.drive.getState().backgroundStatus).toBe('on');
  });

  test('by the system shows on the return to the app, and nothing restarts', async () => {
    const { services, standIns } = await startBackgroundDrive();
    standIns.backgroundService.status = 'stopped';
    standIns.lifecycle.setInForeground(true);
    await flushPromises();
    expect(services.drive.getState().backgroundStopMessage).toMatch(/Your phone stopped/);
    expect(standIns.backgroundService.status).toBe('stopped');
  });
});

test('an 8-hour drive leaves no growing list of timers or alerts', async () => {
  const context = await startDrive();
  const { clock } = context.standIns;
  const { startTimer } = clock;
  const pendingTimers = new Set<() => void>();
  clock.startTimer = (callback, delayMs) => {
    const cancelTimer = startTimer(callback, delayMs);
    pendingTimers.add(cancelTimer);
    return () => {
      pendingTimers.delete(cancelTimer);
      cancelTimer();
    };
  };
  for (let index = 1; index <= 288; index++) context.addCamera(index * 2000 - 1000);
  await enterBackgroundMode(context);
  context.car.driveTo(8 * 72_000);
  await flushPromises();
  expect(context.getPlayedSoundIds()).toHaveLength(288);
  expect(pendingTimers.size).toBe(1);
  expect(context.services.drive.getState().alertingPointIds).toEqual([]);
});
