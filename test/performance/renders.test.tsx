import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { addPoints } from '../../dev/sampleData/addPoints';
import { App } from '../../src/App';
import { getRoadPosition } from '../helpers/drive';
import { openTab, settleScreen } from '../helpers/renderApp';
import { startServices, type TestContext } from '../helpers/startServices';

const TAB_NAMES = ['Home', 'Radar', 'List', 'Map'] as const;
const FIX_COUNT = 10;
/** Longer than any sampling interval, so that every offered fix is delivered. */
const FIX_INTERVAL_MS = 5000;
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 400 } } };

interface ProfiledApp extends TestContext {
  /** Delivers fixes `stepM` apart, and returns the number of React commits that each caused. */
  countCommitsPerFix(stepM: number): Promise<number[]>;
}

/** Opens every tab once, with one camera behind the car and one `cameraNorthM` ahead of it. */
async function openAllTabs(cameraNorthM: number): Promise<ProfiledApp> {
  const { services, standIns } = await startServices();
  services.settings.setState({ hasCompletedOnboarding: true });
  addPoints(services, [getRoadPosition(-2000), getRoadPosition(cameraNorthM)]);
  let commitCount = 0;
  let northM = 0;

  async function deliverFix(stepM: number): Promise<number> {
    northM += stepM;
    commitCount = 0;
    await act(() => {
      standIns.clock.advance(FIX_INTERVAL_MS);
      const motion = { speedMps: 20, headingDeg: 0, accuracyM: 5 + Math.floor(northM / 20) };
      const isDelivered = standIns.location.offerFix({ ...getRoadPosition(northM), ...motion });
      if (!isDelivered) throw new Error(`Fix was not delivered: northM=${northM}`);
    });
    return commitCount;
  }

  await render(
    <Profiler id="app" onRender={() => commitCount++}>
      <App services={services} />
    </Profiler>,
  );
  await settleScreen();
  await deliverFix(0);
  for (const tabName of TAB_NAMES) await openTab(tabName);

  return {
    services,
    standIns,
    async countCommitsPerFix(stepM) {
      const radarArea = screen.queryByTestId('radar-area');
      if (radarArea) await fireEvent(radarArea, 'layout', LAYOUT_EVENT);
      // Lets the work that a change of screen has started come to an end.
      await deliverFix(stepM);
      await settleScreen();
      await settleScreen();
      await deliverFix(stepM);
      const commitCounts: number[] = [];
      while (commitCounts.length < FIX_COUNT) commitCounts.push(await deliverFix(stepM));
      return commitCounts;
    },
  };
}

const NO_COMMITS = new Array<number>(FIX_COUNT).fill(0);

test.each(['Home', 'Radar', 'List'] as const)('a fix renders %s at most once', async (tabName) => {
  const app = await openAllTabs(900);
  await openTab(tabName);

  expect(Math.max(...(await app.countCommitsPerFix(20)))).toBe(1);
});

test('a fix that reveals no new tile renders Map once', async () => {
  const app = await openAllTabs(900);

  expect(await app.countCommitsPerFix(1)).toEqual(new Array<number>(FIX_COUNT).fill(1));
});

test.each(['Home', 'Radar', 'List'] as const)(
  'a fix that changes no displayed value does not render %s',
  async (tabName) => {
    const app = await openAllTabs(700);
    await openTab(tabName);

    expect(await app.countCommitsPerFix(0.1)).toEqual(NO_COMMITS);
  },
);

test('a fix renders no hidden tab', async () => {
  const app = await openAllTabs(900);
  await openTab('Settings');

  expect(await app.countCommitsPerFix(20)).toEqual(NO_COMMITS);
});

test.each(TAB_NAMES)('an alert in the background does not render %s', async (tabName) => {
  const app = await openAllTabs(600);
  await openTab(tabName);
  await act(async () => {
    await app.services.driving.startBackgroundMode();
    app.standIns.lifecycle.setInForeground(false);
  });

  expect(await app.countCommitsPerFix(20)).toEqual(NO_COMMITS);
  expect(app.services.drive.getState().alert).toBeDefined();
});

test('a hidden tab shows the latest fix when it is opened', async () => {
  const app = await openAllTabs(900);
  await app.countCommitsPerFix(20);

  await openTab('Home');

  expect(screen.getByText('GPS good · ±17 m')).toBeOnTheScreen();
});

test('an alert that started in the background shows on the return to the foreground', async () => {
  const app = await openAllTabs(600);
  await act(async () => {
    await app.services.driving.startBackgroundMode();
    app.standIns.lifecycle.setInForeground(false);
  });
  await app.countCommitsPerFix(20);

  await act(() => app.standIns.lifecycle.setInForeground(true));
  await settleScreen();

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/360m/);
});
