import { addCategory } from '../../../dev/sampleData/addPoints';
import { enterBackgroundMode, startDrive } from '../../../test/helpers/drive';

describe('several points', () => {
  test('of two cameras 100 m apart, the second sounds after the first is passed', async () => {
    const { addCamera, car, getPlayedSoundIds } = await startDrive();
    addCamera(1005);
    addCamera(1105);
    car.driveTo(1000);
    expect(getPlayedSoundIds()).toHaveLength(1);
    car.driveTo(1040);
    expect(getPlayedSoundIds()).toHaveLength(2);
  });

  test('two cameras within 40 m share one sound', async () => {
    const { addCamera, car, getPlayedSoundIds } = await startDrive();
    addCamera(1005);
    addCamera(1044);
    car.driveTo(2000);
    expect(getPlayedSoundIds()).toHaveLength(1);
  });

  test('a nearer muted point does not mask a camera', async () => {
    const { addCamera, car, getPlayedSoundIds, services } = await startDrive();
    addCamera(970, { categoryId: addCategory(services, 'Fuel', { mute: true }).id });
    const camera = addCamera(1000);
    car.driveTo(640);
    expect(getPlayedSoundIds()).toHaveLength(1);
    expect(services.drive.getState().alert?.point).toBe(camera);
  });

  test('a nearer point waits until the current sound has ended', async () => {
    const { addCamera, car, getPlayedSoundIds, standIns } = await startDrive();
    addCamera(400);
    car.driveTo(20);
    addCamera(200);
    expect(getPlayedSoundIds()).toHaveLength(1);
    standIns.clock.advance(1300);
    expect(getPlayedSoundIds()).toHaveLength(2);
  });

  test('a sound whose end is never reported does not block the next alert', async () => {
    const { addCamera, car, standIns } = await startDrive();
    const playSound = jest.spyOn(standIns.soundPlayer, 'play').mockImplementation(() => undefined);
    addCamera(1000);
    addCamera(2000);
    car.driveTo(1700);
    expect(playSound).toHaveBeenCalledTimes(2);
  });
});

describe('sound and vibration', () => {
  test('the sound has the playback speed of its category', async () => {
    const { addCamera, car, standIns } = await startDrive({ speed: 1.5 });
    addCamera(300);
    car.driveTo(20);
    expect(standIns.soundPlayer.requests).toMatchObject([{ playbackRate: 1.5, loop: false }]);
  });

  test('a one-shot sound plays on after its point is passed', async () => {
    const { addCamera, car, services, standIns } = await startDrive({ speed: 0.5 });
    addCamera(25);
    car.driveTo(40);
    expect(services.drive.getState().alert).toBeUndefined();
    expect(standIns.soundPlayer.getCurrentRequest()).toBeDefined();
  });

  test.each([
    [true, ['alert']],
    [false, []],
  ])('a muted category with vibrate=%s gives the vibrations %j', async (vibrate, expected) => {
    const { addCamera, car, standIns } = await startDrive({ mute: true, vibrate });
    addCamera(1000);
    car.driveTo(2000);
    expect(standIns.vibrator.vibrations).toEqual(expected);
    expect(standIns.soundPlayer.requests).toEqual([]);
  });
});

describe('a loop', () => {
  test('plays without a restart until the point is passed', async () => {
    const { addCamera, car, standIns } = await startDrive({ loop: true });
    addCamera(1005);
    car.driveTo(1000);
    expect(standIns.soundPlayer.requests).toEqual([standIns.soundPlayer.getCurrentRequest()]);
    car.driveTo(1040);
    expect(standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
  });

  test('pauses below the minimum speed', async () => {
    const { addCamera, car, standIns } = await startDrive({ loop: true });
    addCamera(1000);
    car.driveTo(700);
    car.standStill(1);
    expect(standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
    car.driveTo(820);
    expect(standIns.soundPlayer.getCurrentRequest()?.loop).toBe(true);
  });

  test('stops 10 s after the last fix while timers are suspended', async () => {
    const context = await startDrive({ loop: true });
    context.addCamera(1000);
    await enterBackgroundMode(context);
    context.car.driveTo(700);
    context.car.loseSignal(9);
    expect(context.standIns.soundPlayer.getCurrentRequest()).toBeDefined();
    context.car.loseSignal(1);
    expect(context.standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
  });

  test('stops when the app leaves the foreground without background mode', async () => {
    const { addCamera, car, standIns } = await startDrive({ loop: true });
    addCamera(1000);
    car.driveTo(700);
    standIns.lifecycle.setInForeground(false);
    expect(standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
  });
});

describe('speech', () => {
  test('is prepared as soon as a category speaks', async () => {
    const { category, services, standIns } = await startDrive();
    expect(standIns.speech.isPrepared()).toBe(false);
    services.categoryEditor.update(category, { speak: true });
    expect(standIns.speech.isPrepared()).toBe(true);
  });

  test('follows the sound, with the current distance and the limit', async () => {
    const { addCamera, car, standIns } = await startDrive({ speak: true });
    addCamera(330, { speedLimitKmh: 80 });
    car.driveTo(20);
    expect(standIns.speech.spokenTexts).toEqual([]);
    car.driveTo(300);
    expect(standIns.speech.spokenTexts).toEqual(['Cameras in 300 metres. Limit 80.']);
  });

  test('comes between the first sound and the loop', async () => {
    const { addCamera, car, standIns } = await startDrive({ speak: true, loop: true });
    addCamera(1000);
    car.driveTo(900);
    expect(standIns.speech.spokenTexts).toHaveLength(1);
    expect(standIns.soundPlayer.requests.map(({ loop }) => loop)).toEqual([false, true]);
  });

  test('is dropped when the point is passed before the sound ends', async () => {
    const { addCamera, car, standIns } = await startDrive({ speak: true });
    addCamera(25);
    car.driveTo(200);
    expect(standIns.soundPlayer.requests).toHaveLength(1);
    expect(standIns.speech.spokenTexts).toEqual([]);
  });

  test('is dropped when the sound ends late', async () => {
    const { addCamera, car, standIns } = await startDrive({ speak: true });
    const playSound = jest.spyOn(standIns.soundPlayer, 'play').mockImplementation(() => undefined);
    addCamera(400);
    car.driveTo(160);
    playSound.mock.calls[0]?.[0].onEnd?.();
    expect(playSound).toHaveBeenCalledTimes(1);
    expect(standIns.speech.spokenTexts).toEqual([]);
  });

  test('is cut off by the one-tap mute', async () => {
    const { addCamera, car, services, standIns } = await startDrive({ speak: true });
    addCamera(400);
    car.driveTo(60);
    expect(standIns.speech.isSpeaking()).toBe(true);
    services.driving.setMuted(true);
    expect(standIns.speech.isSpeaking()).toBe(false);
  });
});

describe('the speed limit', () => {
  test.each([
    [83, false],
    [84, true],
  ])('of 80 with a tolerance of 3 is exceeded at %d km/h: %s', async (speedKmh, expected) => {
    const { addCamera, car, services } = await startDrive();
    addCamera(1000, { speedLimitKmh: 80 });
    car.driveTo(800, speedKmh);
    expect(services.drive.getState().alert?.isOverLimit).toBe(expected);
  });

  test.each([
    [true, ['double-chime', 'over-limit']],
    [false, ['double-chime']],
  ])('with overLimitTone=%s speeding plays %j', async (overLimitTone, expected) => {
    const { addCamera, car, getPlayedSoundIds, services } = await startDrive();
    services.settings.setState({ overLimitTone });
    addCamera(1000, { speedLimitKmh: 50 });
    car.driveTo(2000);
    expect(getPlayedSoundIds()).toEqual(expected);
  });

  test('the tone interrupts a loop when the driver speeds up', async () => {
    const { addCamera, car, getPlayedSoundIds, services } = await startDrive({ loop: true });
    services.settings.setState({ overLimitTone: true });
    addCamera(1000, { speedLimitKmh: 80 });
    car.driveTo(700);
    car.driveTo(900, 100);
    expect(getPlayedSoundIds()).toEqual(['double-chime', 'over-limit', 'double-chime']);
  });
});

describe('the alert notification', () => {
  test('shows the limit in the background until the point is passed', async () => {
    const context = await startDrive();
    const { visibleNotifications } = context.standIns.notifier;
    context.addCamera(1010, { name: 'A13 Delft', speedLimitKmh: 100 });
    await enterBackgroundMode(context);
    context.car.driveTo(700);
    expect(visibleNotifications.get('alert')).toEqual({
      title: 'A13 Delft',
      body: 'In 390 m · Limit 100 km/h · Cameras',
    });
    context.car.driveTo(1100);
    expect(visibleNotifications.size).toBe(0);
  });

  test('is not shown in the foreground', async () => {
    const { addCamera, car, standIns } = await startDrive();
    addCamera(1000);
    car.driveTo(700);
    expect(standIns.notifier.visibleNotifications.size).toBe(0);
  });
});
