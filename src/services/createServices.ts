import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { createCoreServices, type CoreServices } from './coreServices';
import { createDriving, type Driving } from './driving/driving';
import { createEntitlement, type Entitlement } from './entitlement/entitlement';
import { createImporter, type Importer } from './import/importer';
import { createAlertScope, type AlertScope } from './search/alertScope';
import { createPointSearch, type PointSearch } from './search/pointSearch';
import { createStorage, type Storage } from './storage/storage';
import { createTileService, type TileService } from './tiles/tileService';

export interface Services extends CoreServices {
  readonly alertScope: AlertScope;
  readonly driving: Driving;
  readonly entitlement: Entitlement;
  readonly importer: Importer;
  readonly search: PointSearch;
  readonly storage: Storage;
  readonly tiles: TileService;
  /** Resolves when the settings are restored. Stored points continue to load after that. */
  readonly started: Promise<void>;
}

/** Creates and starts the long-lived services. They outlive every screen. */
export function createServices(adapters: PlatformAdapters): Services {
  const core = createCoreServices(adapters);
  const storage = createStorage(core);
  const entitlement = createEntitlement(core, storage);
  const alertScope = createAlertScope(core);
  const driving = createDriving(core, alertScope);
  const importer = createImporter(core);

  async function startServices(): Promise<void> {
    await storage.start();
    entitlement.start();
    alertScope.start();
    driving.start();
    importer.start();
  }

  return {
    ...core,
    alertScope,
    driving,
    entitlement,
    importer,
    storage,
    search: createPointSearch(core),
    tiles: createTileService(core),
    started: startServices(),
  };
}
