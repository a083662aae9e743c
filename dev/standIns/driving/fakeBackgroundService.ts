import type { AppLifecycle } from '../../../src/platform/AppLifecycle';
import type { BackgroundService } from '../../../src/platform/BackgroundService';
import type { NotificationText } from '../../../src/platform/Notifier';

type ServiceStatus = Awaited<ReturnType<BackgroundService['getStatus']>>;

export interface FakeBackgroundService extends BackgroundService {
  /** Set it to act as the system, or as a user who removes the notification. */
  status: ServiceStatus;
  /** The text of the persistent notification. */
  text?: NotificationText;
  isStartRefused: boolean;
}

export function createFakeBackgroundService(lifecycle: AppLifecycle): FakeBackgroundService {
  const service: FakeBackgroundService = {
    status: 'stopped',
    isStartRefused: false,
    getStatus: () => Promise.resolve(service.status),
    start(text) {
      if (service.isStartRefused || !lifecycle.isInForeground()) {
        return Promise.reject(new Error('The system refused to start the background service'));
      }
      service.status = 'running';
      return service.update(text);
    },
    update(text) {
      service.text = text;
      return Promise.resolve();
    },
    stop() {
      service.status = 'stopped';
      service.text = undefined;
      return Promise.resolve();
    },
  };
  return service;
}
