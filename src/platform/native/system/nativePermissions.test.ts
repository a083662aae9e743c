import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { installFakeAppState } from '../../../../test/helpers/fakeAppState';
import { flushPromises } from '../../../../test/helpers/startServices';
import { nativePermissions } from './nativePermissions';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const notifications = jest.mocked(Notifications);
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

function createResponse(
  status: Location.PermissionStatus,
  canAskAgain = true,
): Location.PermissionResponse {
  return { status, canAskAgain, granted: status === GRANTED, expires: 'never' };
}

beforeEach(() => {
  jest.clearAllMocks();
  location.getForegroundPermissionsAsync.mockResolvedValue(createResponse(GRANTED));
  location.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(GRANTED));
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  notifications.getPermissionsAsync.mockResolvedValue(createResponse(GRANTED));
});

describe('getStatus', () => {
  test.each([
    { status: GRANTED, canAskAgain: true, expected: 'granted' },
    { status: UNDETERMINED, canAskAgain: true, expected: 'undetermined' },
    { status: DENIED, canAskAgain: true, expected: 'undetermined' },
    { status: DENIED, canAskAgain: false, expected: 'denied' },
  ])('$status with canAskAgain=$canAskAgain is $expected', async (row) => {
    const response = createResponse(row.status, row.canAskAgain);
    location.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect((await nativePermissions.getStatus()).location).toBe(row.expected);
  });

  test.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
    [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
  ] as const)('for %j, isPrecise is %s', async (details, expected) => {
    const response = { ...createResponse(GRANTED), ...details };
    location.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect((await nativePermissions.getStatus()).isPrecise).toBe(expected);
  });

  test('reads the background permission separately', async () => {
    location.getBackgroundPermissionsAsync.mockResolvedValue(createResponse(DENIED, false));
    expect(await nativePermissions.getStatus()).toMatchObject({
      location: 'granted',
      backgroundLocation: 'denied',
    });
  });

  test('reads the device-wide location switch', async () => {
    location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect((await nativePermissions.getStatus()).areLocationServicesEnabled).toBe(false);
  });

  test('notifications that are permitted but switched off are denied', async () => {
    notifications.getPermissionsAsync.mockResolvedValue({
      ...createResponse(DENIED),
      granted: true,
    });
    expect((await nativePermissions.getStatus()).notifications).toBe('denied');
  });
});

describe('request', () => {
  test.each([
    ['location', location.requestForegroundPermissionsAsync],
    ['backgroundLocation', location.requestBackgroundPermissionsAsync],
    ['notifications', notifications.requestPermissionsAsync],
  ] as const)('shows the prompt for %s', async (kind, showPrompt) => {
    installFakeAppState();
    await nativePermissions.request(kind);
    expect(showPrompt).toHaveBeenCalledTimes(1);
  });

  test('waits until the previous prompt has closed', async () => {
    const appState = installFakeAppState();
    appState.changeState('inactive');
    const request = nativePermissions.request('backgroundLocation');
    await flushPromises();
    expect(location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

    appState.changeState('active');
    await request;
    expect(location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('openSettings', () => {
  test("opens the app's page", async () => {
    await nativePermissions.openSettings('app');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("opens the location switch on Android, and the app's page on iOS", async () => {
    await nativePermissions.openSettings('locationServices');
    const openPage = Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings;
    expect(openPage).toHaveBeenCalledTimes(1);
  });
});
