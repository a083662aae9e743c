import { registerRootComponent } from 'expo';
import { PixelRatio } from 'react-native';
import initSqlJs from 'sql.js';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { systemClock } from '../../src/services/systemClock';
import { addCategory, addPoints } from '../sampleData/addPoints';
import { generateCameras } from '../sampleData/generateCameras';
import { createSampleCameras } from '../sampleData/sampleDrive';
import { createStandIns } from '../standIns/createStandIns';
import { NOTHING_REQUESTED } from '../standIns/fakePermissions';
import { addAudibleSound, addAudibleSpeech } from './adapters/browserAudio';
import { createBrowserFiles } from './adapters/browserFiles';
import { BrowserPdfView } from './adapters/BrowserPdfView';
import { browserPersistence, loadStoreTier, saveStoreTier } from './adapters/browserPersistence';
import { PreviewPage } from './components/PreviewPage';
import { startDrivePlayer } from './drivePlayer';

/**
 * Query parameters: `bare` shows the app alone, without a position, and leaves files to
 * `roadcue.standIns.files`; `tier=full` owns the full version; `skipOnboarding` opens on Home.
 */
export async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const isBare = parameters.has('bare');
  // A browser has no system font scale. The large-text screenshots store one for layouts to read.
  PixelRatio.getFontScale = () => Number(sessionStorage.getItem('fontScale') ?? 1);
  const loadSqlJs = (): ReturnType<typeof initSqlJs> =>
    initSqlJs({ locateFile: () => '/sql-wasm.wasm' });
  const standIns = createStandIns(systemClock, loadSqlJs, browserPersistence);
  standIns.billing.setTier(parameters.get('tier') === 'full' ? 'full' : loadStoreTier());

  const services = createServices({
    ...standIns,
    files: isBare ? standIns.files : createBrowserFiles(standIns.files),
    soundPlayer: addAudibleSound(standIns.soundPlayer),
    speech: addAudibleSpeech(standIns.speech),
    loadPdfView: () => Promise.resolve(BrowserPdfView),
  });
  services.settings.subscribe(({ tier }) => saveStoreTier(tier));
  await services.started;
  await services.storage.waitUntilIdle();

  if (parameters.has('skipOnboarding'))
    services.settings.setState({ hasCompletedOnboarding: true });
  if (!services.settings.getState().hasCompletedOnboarding)
    standIns.permissions.setStatus(NOTHING_REQUESTED);

  const drivePlayer = startDrivePlayer(standIns.location, !isBare);
  const sampleData = { addPoints, addCategory, generateCameras, createSampleCameras };
  const preview = { services, standIns, drivePlayer, ...sampleData };
  window.roadcue = preview;
  registerRootComponent(() =>
    isBare ? <App services={services} /> : <PreviewPage preview={preview} />,
  );
}
