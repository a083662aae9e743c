import type { AdSlot } from './AdSlot';
import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundService } from './BackgroundService';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DeviceInfo } from './DeviceInfo';
import type { FileAccess } from './FileAccess';
import type { IdGenerator } from './IdGenerator';
import type { LocationSource } from './LocationSource';
import type { MapPlatform } from './MapPlatform';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PdfViewLoader } from './PdfView';
import type { Permissions } from './Permissions';
import type { SoundPlayer } from './SoundPlayer';
import type { SpeechSynthesizer } from './SpeechSynthesizer';
import type { SqlDatabaseProvider } from './SqlDatabase';
import type { Vibrator } from './Vibrator';

/** Every device capability that the app uses. The entry point creates it and hands it in. */
export interface PlatformAdapters {
  readonly adSlot: AdSlot;
  readonly backgroundService: BackgroundService;
  readonly billing: Billing;
  readonly clock: Clock;
  readonly databases: SqlDatabaseProvider;
  readonly device: DeviceInfo;
  readonly files: FileAccess;
  readonly ids: IdGenerator;
  readonly lifecycle: AppLifecycle;
  readonly loadPdfView: PdfViewLoader;
  readonly location: LocationSource;
  readonly map: MapPlatform;
  readonly network: NetworkMonitor;
  readonly notifier: Notifier;
  readonly permissions: Permissions;
  readonly soundPlayer: SoundPlayer;
  readonly speech: SpeechSynthesizer;
  readonly vibrator: Vibrator;
}
