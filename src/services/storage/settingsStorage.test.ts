import { restartServices } from '../../../test/helpers/restartServices';
import { flushPromises, startServices } from '../../../test/helpers/startServices';
import { createDefaultSettings, type Settings } from '../../domain/model/settings';

const EDITED_SETTINGS: Required<Settings> = {
  minSpeedKmh: 0,
  defaultRadiusM: 804.672,
  batterySaver: true,
  units: 'imperial',
  theme: 'dark',
  tier: 'free',
  alertScope: 'all',
  alertQuery: "name ~ 'd’Or'",
  alertQuerySetAt: 1_800_000_000_000,
  lastQuery: '\0"); DROP TABLE settings; -- 📷',
  listSortOrder: 'name',
  overLimitTone: true,
  overLimitToleranceKmh: 20,
  hasCompletedOnboarding: true,
  hasSeenBackgroundExplainer: true,
};

test('every setting survives a restart on the free tier', async () => {
  const context = await startServices();
  context.services.settings.setState(EDITED_SETTINGS);

  expect((await restartServices(context)).services.settings.getState()).toEqual(EDITED_SETTINGS);
});

test('a cleared setting stays cleared', async () => {
  const context = await startServices();
  context.services.settings.setState({ lastQuery: 'lat > 1' });
  await flushPromises();
  context.services.settings.setState({ lastQuery: undefined });

  expect((await restartServices(context)).services.settings.getState().lastQuery).toBeUndefined();
});

test.each([
  ['minSpeedKmh', '151'],
  ['minSpeedKmh', '"20"'],
  ['units', '"furlongs"'],
  ['batterySaver', '1'],
  ['lastQuery', '{'],
  ['settingOfALaterRelease', 'true'],
])('the stored %s of %s is ignored, and the other settings are kept', async (name, value) => {
  const context = await startServices();
  context.services.settings.setState({ theme: 'dark' });

  const { services } = await restartServices(context, async ({ databases }) => {
    const database = await databases.open('settings.db', 'documents');
    await database.run('INSERT INTO settings VALUES (?, ?)', [name, value]);
  });

  expect(services.settings.getState()).toEqual({
    ...createDefaultSettings('metric'),
    theme: 'dark',
  });
});

test('a failed read does not replace the stored settings with defaults', async () => {
  const firstContext = await startServices();
  firstContext.services.settings.setState({ theme: 'dark' });
  const context = await restartServices(firstContext, ({ databases }) => {
    databases.setInterceptor(() => Promise.reject(new Error('disk I/O error')));
  });

  context.standIns.databases.setInterceptor(undefined);
  context.services.settings.setState({ minSpeedKmh: 30 });

  expect((await restartServices(context)).services.settings.getState()).toMatchObject({
    theme: 'dark',
    minSpeedKmh: 30,
  });
});

test('a failed write is reported until its retry succeeds', async () => {
  const { services, standIns } = await startServices();
  standIns.databases.setDiskFull(true);
  services.settings.setState({ theme: 'dark' });
  await flushPromises();
  expect(services.storage.getState().hasSettingsProblem).toBe(true);

  standIns.databases.setDiskFull(false);
  standIns.clock.advance(5000);
  await flushPromises();

  expect(services.storage.getState().hasSettingsProblem).toBe(false);
});

test('a corrupt file is reported', async () => {
  const { services } = await restartServices(await startServices(), ({ databases }) => {
    databases.damage('settings.db');
  });

  expect(services.snackbar.getState().message?.text).toMatch(/settings were damaged/);
});

test('a corrupt file is quarantined, and later settings are saved again', async () => {
  const context = await restartServices(await startServices(), ({ databases }) => {
    databases.damage('settings.db');
  });
  context.services.settings.setState({ theme: 'dark' });

  const { services, standIns } = await restartServices(context);

  expect(services.settings.getState().theme).toBe('dark');
  expect(standIns.databases.getFileNames()).toContainEqual(
    expect.stringMatching(/^damaged-\d+-settings\.db$/),
  );
});
