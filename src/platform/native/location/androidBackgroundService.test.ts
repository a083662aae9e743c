import { BackgroundSessionState, Location } from 'expo-location/next';
import { getPresentedNotificationsAsync, type Notification } from 'expo-notifications';
import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { flushPromises } from '../../../../test/helpers/startServices';
import type { BackgroundService } from '../../BackgroundService';
import { createAndroidBackgroundService } from './androidBackgroundService';

jest.mock('expo-location/next', () => ({
  BackgroundSessionState: { NOT_RUNNING: 'NOT_RUNNING', PENDING: 'PENDING', PROMOTED: 'PROMOTED' },
  Location: {
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
    getBackgroundSessionStatus: jest.fn(),
  },
}));
jest.mock('expo-notifications', () => ({ getPresentedNotificationsAsync: jest.fn() }));

const TEXT = { title: 'Roadcue is on', body: '12 points' };
const { ensureBackgroundSessionStarted, stopBackgroundSession, getBackgroundSessionStatus } =
  jest.mocked(Location);
const clock = createSimulatedClock();
let state: BackgroundSessionState;
let service: BackgroundService;

function enterState(newState: BackgroundSessionState): Promise<void> {
  state = newState;
  return Promise.resolve();
}

function presentNotifications(...contents: { sticky: boolean }[]): void {
  jest
    .mocked(getPresentedNotificationsAsync)
    .mockResolvedValue(
      contents.map((content) => ({ request: { content } }) as unknown as Notification),
    );
}

beforeEach(async () => {
  jest.resetAllMocks();
  // An earlier process left a session, which the library has restarted.
  state = BackgroundSessionState.PROMOTED;
  ensureBackgroundSessionStarted.mockImplementation(() =>
    enterState(BackgroundSessionState.PROMOTED),
  );
  stopBackgroundSession.mockImplementation(() => enterState(BackgroundSessionState.NOT_RUNNING));
  getBackgroundSessionStatus.mockImplementation(() => ({
    state,
    stopOnTaskRemoved: true,
    unthrottled: state === BackgroundSessionState.PROMOTED,
  }));
  service = createAndroidBackgroundService(clock);
  await flushPromises();
});

test('stops the session of an earlier process', () => {
  expect(state).toBe(BackgroundSessionState.NOT_RUNNING);
});

test('starts a session that ends with a swipe from Recents', async () => {
  await service.start(TEXT);
  expect(ensureBackgroundSessionStarted).toHaveBeenCalledWith({
    notificationTitle: 'Roadcue is on',
    notificationBody: '12 points',
    stopOnTaskRemoved: true,
  });
});

test('clears the persisted request when the start is refused', async () => {
  stopBackgroundSession.mockClear();
  ensureBackgroundSessionStarted.mockRejectedValue(new Error('The app is in the background'));
  await expect(service.start(TEXT)).rejects.toThrow('The app is in the background');
  expect(stopBackgroundSession).toHaveBeenCalledTimes(1);
});

test('delays a start until the previous session has stopped', async () => {
  state = BackgroundSessionState.PENDING;
  const started = service.start(TEXT);
  await flushPromises();
  expect(ensureBackgroundSessionStarted).not.toHaveBeenCalled();

  state = BackgroundSessionState.NOT_RUNNING;
  clock.advance(100);
  await started;
  expect(state).toBe(BackgroundSessionState.PROMOTED);
});

test('ends up stopped when stop overlaps start', async () => {
  await Promise.all([service.start(TEXT), service.stop()]);
  expect(await service.getStatus()).toBe('stopped');
});

test('updates the text of a running session', async () => {
  await service.start(TEXT);
  await service.update({ ...TEXT, body: 'Muted' });
  expect(ensureBackgroundSessionStarted.mock.lastCall?.[0]?.notificationBody).toBe('Muted');
});

test('does not start a session through update', async () => {
  await service.update(TEXT);
  expect(ensureBackgroundSessionStarted).not.toHaveBeenCalled();
});

describe('status of a started session', () => {
  beforeEach(() => service.start(TEXT));

  test('is running before Android lists the notification', async () => {
    presentNotifications();
    expect(await service.getStatus()).toBe('running');
  });

  test('is running while the notification is shown', async () => {
    presentNotifications({ sticky: true });
    clock.advance(60_000);
    expect(await service.getStatus()).toBe('running');
  });

  test('is notificationRemoved when only an alert notification is left', async () => {
    presentNotifications({ sticky: false });
    clock.advance(60_000);
    expect(await service.getStatus()).toBe('notificationRemoved');
  });

  test('is running when the notifications cannot be listed', async () => {
    jest.mocked(getPresentedNotificationsAsync).mockRejectedValue(new Error('Failed'));
    clock.advance(60_000);
    expect(await service.getStatus()).toBe('running');
  });

  test('is stopped after the system has stopped the service', async () => {
    state = BackgroundSessionState.NOT_RUNNING;
    expect(await service.getStatus()).toBe('stopped');
  });
});
