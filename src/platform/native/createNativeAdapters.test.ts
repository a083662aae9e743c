import { hasStartedLocationUpdatesAsync } from 'expo-location';
import { Location } from 'expo-location/next';
import { isTaskDefined } from 'expo-task-manager';
import { Platform } from 'react-native';
import { flushPromises } from '../../../test/helpers/startServices';
import { createNativeAdapters } from './createNativeAdapters';

const mockLoadPdfLibrary = jest.fn(() => jest.fn());
jest.mock('react-native-pdf', () => mockLoadPdfLibrary());
jest.mock('expo-audio', () => jest.requireActual<object>('../../../test/helpers/fakeExpoAudio'));
jest.mock('expo-location', () => ({ hasStartedLocationUpdatesAsync: jest.fn() }));
jest.mock('expo-location/next', () => ({ Location: { stopBackgroundSession: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const adapters = createNativeAdapters();

test("clears an earlier background session through the platform's own API only", async () => {
  await flushPromises();
  expect(hasStartedLocationUpdatesAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(Location.stopBackgroundSession).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('defines the background task on iOS only', () => {
  expect(isTaskDefined('background-location')).toBe(isIos);
});

test('loads the PDF library at its first use', async () => {
  expect(mockLoadPdfLibrary).not.toHaveBeenCalled();
  await adapters.loadPdfView();
  expect(mockLoadPdfLibrary).toHaveBeenCalledTimes(1);
});

test('creates UUIDs', () => {
  expect(adapters.ids.createId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});
