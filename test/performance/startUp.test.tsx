import { act, screen } from '@testing-library/react-native';
import { addPoints } from '../../dev/sampleData/addPoints';
import { generateCameras } from '../../dev/sampleData/generateCameras';
import { renderApp } from '../helpers/renderApp';
import { terminateProcess } from '../helpers/restartServices';
import { startServices } from '../helpers/startServices';

test('Home shows while 100,000 stored points are still loading', async () => {
  const firstLaunch = await startServices({ tier: 'full' });
  addPoints(firstLaunch.services, generateCameras(100_000));
  await firstLaunch.services.storage.waitUntilIdle();
  const standIns = terminateProcess(firstLaunch);
  let pageCount = 0;
  let resumeLoading = (): void => undefined;
  standIns.databases.setInterceptor((_fileName, sql) => {
    if (!sql.includes('FROM points') || ++pageCount !== 2) return undefined;
    return new Promise((resolve) => (resumeLoading = resolve));
  });

  const { services } = await renderApp({ standIns });
  expect(screen.getByText('Loading your points…')).toBeOnTheScreen();

  await act(async () => {
    resumeLoading();
    await services.storage.waitUntilIdle();
  });
  expect(screen.getByRole('button', { name: /^100,000 of 100,000 points/ })).toBeOnTheScreen();
});
