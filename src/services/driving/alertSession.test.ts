import { enterBackgroundMode, startDrive } from '../../../test/helpers/drive';
import { flushPromises } from '../../../test/helpers/startServices';

describe('alerts', () => {
  test('a camera on the road sounds once', async () => {
    const { addCamera, car, getPlayedSoundIds } = await startDrive({ soundId: 'bell' });
    addCamera(1000);
    car.driveTo(2000);
    expect(getPlayedSoundIds()).toEqual(['bell']);
  });

  test('the banner shows the nearest point and counts the others', async () => {
    const { addCamera, car, services } = await startDrive();
    addCamera(1100);
    const point = addCamera(1000);
    car.driveTo(800);
    expect(services.drive.getState().alert).toMatchObject({ point, otherCount: 1 });
  });

  test('changing mode during an alert does not repeat it', async () => {
    const context = await startDrive();
    context.addCamera(1000);
    const releaseFastSampling = context.services.driving.requestFastSampling();
    context.car.driveTo(700);
    releaseFastSampling();
    await enterBackgroundMode(context);
    context.car.driveTo(1500);
    expect(context.getPlayedSoundIds()).toHaveLength(1);
  });

  test('a first fix without speed alerts on the second fix', async () => {
    const { addCamera, car, getPlayedSoundIds } = await startDrive();
    const positionOnly = { speedMps: undefined, headingDeg: undefined };
    addCamera(300);
    car.driveTo(20, 72, positionOnly);
    expect(getPlayedSoundIds()).toHaveLength(0);
    car.driveTo(40, 72, positionOnly);
    expect(getPlayedSoundIds()).toHaveLength(1);
  });

  test('in saver mode a poor fix at a tunnel exit does not delay the warning', async () => {
    const { addCamera, car, services } = await startDrive();
    services.settings.setState({ batterySaver: true });
    addCamera(3400);
    car.driveTo(1000);
    car.loseSignal(100, 2000);
    car.driveTo(3020, 72, { accuracyM: 400 });
    expect(services.drive.getState().alert).toBeUndefined();
    car.driveTo(3040);
    expect(services.drive.getState().alert?.distanceM).toBeCloseTo(360);
  });

  test.each([0, 3, 6, 9, 12])(
    'in saver mode a camera beyond traffic lights warns in time after a wait of 60 + %d s',
    async (extraWaitS) => {
      const { addCamera, car, services } = await startDrive();
      services.settings.setState({ batterySaver: true });
      addCamera(1000);
      car.driveTo(500);
      car.standStill(60 + extraWaitS);
      car.driveTo(640);
      expect(services.drive.getState().alert?.distanceM).toBeGreaterThan(350);
    },
  );

  test.each([
    [false, 'north', 1],
    [false, 'south', 1],
    [true, 'north', 1],
    [true, 'south', 0],
  ])(
    'with matchDirection=%s, driving %s past a northbound camera sounds %d times',
    async (matchDirection, direction, expectedCount) => {
      const { addCamera, car, getPlayedSoundIds } = await startDrive({ matchDirection });
      const sign = direction === 'north' ? 1 : -1;
      addCamera(sign * 1000, { directionDeg: 0 });
      car.driveTo(sign * 2000);
      expect(getPlayedSoundIds()).toHaveLength(expectedCount);
    },
  );

  test('the banner outlasts a red light, and goes once the car is parked', async () => {
    const { addCamera, car, services } = await startDrive();
    addCamera(1000);
    car.driveTo(900);
    car.standStill(90);
    expect(services.drive.getState().alert).toBeDefined();
    car.standStill(60);
    expect(services.drive.getState().alert).toBeUndefined();
  });
});

describe('sampling', () => {
  test('fast sampling lasts until its last request is released', async () => {
    const { car, services, standIns } = await startDrive();
    const releaseFirst = services.driving.requestFastSampling();
    const releaseSecond = services.driving.requestFastSampling();
    car.driveTo(100, 30);
    releaseFirst();
    releaseFirst();
    expect(standIns.location.getIntervalS()).toBe(1);
    releaseSecond();
    expect(standIns.location.getIntervalS()).toBe(5);
  });

  test('an open Radar does not keep fast sampling behind a locked screen', async () => {
    const context = await startDrive();
    context.services.driving.requestFastSampling();
    await enterBackgroundMode(context);
    context.car.driveTo(100, 30);
    expect(context.standIns.location.getIntervalS()).toBe(5);
  });

  test('a dropped fix sets the interval to 1 s', async () => {
    const { car, standIns } = await startDrive();
    car.driveTo(100);
    car.driveTo(200, 72, { accuracyM: 300 });
    expect(standIns.location.getIntervalS()).toBe(1);
  });

  test('a scope on dist(gps) does not let saver mode skip a point', async () => {
    const { addCamera, car, getPlayedSoundIds, services } = await startDrive();
    services.settings.setState({ batterySaver: true });
    addCamera(1400);
    services.alertScope.restrictToQuery('dist(gps) < 250');
    car.driveTo(1390, 130);
    expect(getPlayedSoundIds()).toHaveLength(1);
  });
});

describe('the subscription', () => {
  test('ends when the app leaves the foreground, and resumes on its return', async () => {
    const { standIns } = await startDrive();
    standIns.lifecycle.setInForeground(false);
    expect(standIns.location.getIntervalS()).toBeUndefined();
    standIns.lifecycle.setInForeground(true);
    expect(standIns.location.getIntervalS()).toBe(1);
  });

  test('ends, and the position is forgotten, when the permission is withdrawn', async () => {
    const { car, services, standIns } = await startDrive();
    car.driveTo(100);
    standIns.permissions.setStatus({ location: 'denied' });
    await flushPromises();
    expect(services.drive.getState()).toMatchObject({ gpsStatus: 'off', fix: undefined });
  });

  test('starts when the user grants the permission', async () => {
    const { services, standIns } = await startDrive();
    standIns.permissions.setStatus({ location: 'undetermined' });
    await flushPromises();
    await services.driving.requestPermission('location');
    expect(services.drive.getState().gpsStatus).toBe('searching');
  });

  test('survives a location error', async () => {
    const { car, services, standIns } = await startDrive();
    standIns.location.reportError();
    await flushPromises();
    car.driveTo(20);
    expect(services.drive.getState().gpsStatus).toBe('good');
  });
});

describe('the drive store', () => {
  test('reports a weak signal for an inaccurate fix', async () => {
    const { car, services } = await startDrive();
    car.driveTo(20, 72, { accuracyM: 60 });
    expect(services.drive.getState().gpsStatus).toBe('weak');
  });

  test('reports a lost signal, without an alert, 10 s after the last fix', async () => {
    const { addCamera, car, services } = await startDrive();
    addCamera(1000);
    car.driveTo(800);
    car.loseSignal(9);
    expect(services.drive.getState().gpsStatus).toBe('good');
    car.loseSignal(1);
    expect(services.drive.getState()).toMatchObject({ gpsStatus: 'lost', alert: undefined });
  });

  test('does not mistake the saver interval for a lost signal', async () => {
    const { car, services } = await startDrive();
    const statuses = new Set<string>();
    services.drive.subscribe(({ gpsStatus }) => statuses.add(gpsStatus));
    services.settings.setState({ batterySaver: true });
    car.driveTo(2000);
    expect([...statuses]).toEqual(['good']);
  });

  test('has a radar range that follows the warning time', async () => {
    const { car, services } = await startDrive({ warningTimeS: 40 });
    car.driveTo(100, 90);
    expect(services.drive.getState().radarRangeM).toBe(1000);
  });

  test('is not written when an evaluation changes nothing', async () => {
    const { addCamera, car, services, standIns } = await startDrive();
    addCamera(1000);
    car.driveTo(800);
    const state = services.drive.getState();
    services.settings.setState({ theme: 'dark' });
    standIns.permissions.setStatus({});
    await flushPromises();
    expect(services.drive.getState()).toBe(state);
  });

  test('keeps the list of alerting ids from fix to fix', async () => {
    const { addCamera, car, services } = await startDrive();
    addCamera(1000);
    car.driveTo(700);
    const { alertingPointIds } = services.drive.getState();
    car.driveTo(900);
    expect(services.drive.getState().alertingPointIds).toBe(alertingPointIds);
  });
});
