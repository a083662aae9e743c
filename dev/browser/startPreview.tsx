import { registerRootComponent } from 'expo';
import initSqlJs from 'sql.js';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { systemClock } from '../../src/services/systemClock';
import { addCategory, addPoints } from '../sampleData/addPoints';
import { generateCameras } from '../sampleData/generateCameras';
import { createStandIns } from '../standIns/createStandIns';

export async function startPreview(): Promise<void> {
  const standIns = createStandIns(systemClock, () =>
    initSqlJs({ locateFile: () => '/sql-wasm.wasm' }),
  );
  const parameters = new URLSearchParams(window.location.search);
  if (parameters.get('tier') === 'full') standIns.billing.setTier('full');
  const services = createServices(standIns);
  await services.started;
  if (parameters.has('skipOnboarding'))
    services.settings.setState({ hasCompletedOnboarding: true });
  Object.assign(window, {
    roadcue: { services, standIns, addPoints, addCategory, generateCameras },
  });
  registerRootComponent(() => <App services={services} />);
}
