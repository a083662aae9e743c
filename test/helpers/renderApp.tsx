import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { PermissionStatus } from '../../src/domain/model/permissions';
import { flushPromises, startServices, type StartOptions, type TestContext } from './startServices';

const FRAME_DURATION_MS = 17;

interface RenderOptions extends StartOptions {
  readonly isFirstRun?: boolean;
  /** Runs before the first render, to add points or change settings. */
  readonly prepare?: (context: TestContext) => void;
}

/** Renders the whole app on stand-ins. It opens on Home unless `isFirstRun` is set. */
export async function renderApp(options: RenderOptions = {}): Promise<TestContext> {
  const context = await startServices(options);
  if (!options.isFirstRun) context.services.settings.setState({ hasCompletedOnboarding: true });
  options.prepare?.(context);
  await render(<App services={context.services} />);
  await settleScreen();
  return context;
}

/** Waits for pending work, and then for the frame that a new FlashList schedules for its layout. */
export async function settleScreen(): Promise<void> {
  await act(flushPromises);
  await act(() => new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS)));
}

/** Presses the control with this accessible name, and waits for the work that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await settleScreen();
}

export async function openTab(name: 'Home' | 'Radar' | 'List' | 'Map' | 'Settings'): Promise<void> {
  await pressControl(name, 'tab');
}

/** Changes permissions as the Settings app does, and waits until the screens have followed. */
export async function setPermissions(
  { standIns }: TestContext,
  changes: Partial<PermissionStatus>,
): Promise<void> {
  await act(async () => {
    standIns.permissions.setStatus(changes);
    await flushPromises();
  });
}
