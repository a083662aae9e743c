import { act, screen } from '@testing-library/react-native';
import { setSlider } from '../../../../test/helpers/formControls';
import { openTab, pressControl, renderApp } from '../../../../test/helpers/renderApp';
import type { PlatformAdapters } from '../../../platform/PlatformAdapters';
import type { PdfViewProps } from '../../../platform/PdfView';

async function openSettings(adapters?: Partial<PlatformAdapters>): ReturnType<typeof renderApp> {
  const context = await renderApp({ adapters });
  await openTab('Settings');
  return context;
}

test('the tier card shows no point count while the library loads', async () => {
  const { services } = await openSettings();

  await act(() => services.library.setStatus('loading'));

  expect(screen.getByText('Loading your points…')).toBeOnTheScreen();
  expect(screen.queryByText('0 of 500 points')).toBeNull();
});

test('the slider sets the minimum speed', async () => {
  const { services } = await openSettings();

  await setSlider('Minimum speed', 4);

  expect(services.settings.getState().minSpeedKmh).toBe(20);
});

test('the switch turns battery saver on', async () => {
  const { services } = await openSettings();

  await pressControl('Battery saver', 'switch');

  expect(services.settings.getState().batterySaver).toBe(true);
});

test('choosing miles converts the displayed speeds and distances', async () => {
  await openSettings();

  await pressControl('Miles', 'radio');

  expect(screen.getByText('6 mph')).toBeOnTheScreen();
  expect(screen.getByText('0.3 mi')).toBeOnTheScreen();
});

test('choosing the dark theme recolours the screen', async () => {
  await openSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F8FAFC' });
});

test('a library opens its licence text', async () => {
  await openSettings();

  await pressControl('Licences and credits');
  await pressControl('zustand');

  expect(screen.getByText(/^MIT License/)).toBeOnTheScreen();
});

describe('the manual', () => {
  async function openManual(): Promise<() => PdfViewProps | undefined> {
    const PdfView = jest.fn<null, [PdfViewProps]>(() => null);
    await openSettings({ loadPdfView: () => Promise.resolve(PdfView) });
    await pressControl('Manual');
    return () => PdfView.mock.lastCall?.[0];
  }

  test('shows a loading state until its pages have loaded', async () => {
    const getPdfProps = await openManual();
    expect(screen.getByText('Opening the manual…')).toBeOnTheScreen();

    await act(() => getPdfProps()?.onLoad(12));

    expect(screen.queryByText('Opening the manual…')).toBeNull();
    expect(screen.getByText('Page 1 of 12')).toBeOnTheScreen();
  });

  test('can be opened again after an error', async () => {
    const getPdfProps = await openManual();
    await act(() => getPdfProps()?.onError());

    await pressControl('Try again');

    expect(screen.getByText('Opening the manual…')).toBeOnTheScreen();
  });
});
