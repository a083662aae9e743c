import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';
import { App } from '../../src/App';
import type { FileAccess } from '../../src/platform/FileAccess';
import { createNativeAdapters } from '../../src/platform/native/createNativeAdapters';
import { createServices } from '../../src/services/createServices';
import { createSampleList, SAMPLE_DRIVE, SAMPLE_LIST_FILE_NAME } from '../sampleData/sampleDrive';
import { createFakeFiles } from '../standIns/fakeFiles';
import { createPersistentFakeBilling } from './persistentFakeBilling';
import { createReplayedLocation } from './replayedLocation';

const nativeAdapters = createNativeAdapters();
const billing = createPersistentFakeBilling();
const location = createReplayedLocation(
  nativeAdapters.location,
  nativeAdapters.clock,
  SAMPLE_DRIVE,
);

// The sample list arrives like a file from "Open with Roadcue", beside the real ones.
const sampleFiles = createFakeFiles();
const files: FileAccess = {
  ...nativeAdapters.files,
  subscribeToIncomingFiles(listener) {
    const unsubscribeFromNative = nativeAdapters.files.subscribeToIncomingFiles(listener);
    const unsubscribeFromSample = sampleFiles.subscribeToIncomingFiles(listener);
    return () => {
      unsubscribeFromNative();
      unsubscribeFromSample();
    };
  },
};

const services = createServices({ ...nativeAdapters, billing, files, location });

const MENU_ACTIONS: Readonly<Record<string, () => void>> = {
  'Import the sample list': () =>
    sampleFiles.openWithApp(SAMPLE_LIST_FILE_NAME, createSampleList()),
  'Restart the sample drive': location.restartDrive,
  'Refund the full version': () => billing.setTier('free'),
};
void registerDevMenuItems(
  Object.entries(MENU_ACTIONS).map(([name, callback]) => ({
    name,
    callback,
    shouldCollapse: true,
  })),
);

registerRootComponent(() => createElement(App, { services }));
