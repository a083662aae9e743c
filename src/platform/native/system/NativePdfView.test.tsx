import { render, waitFor } from '@testing-library/react-native';
import Pdf, { type PdfProps } from 'react-native-pdf';
import { NativePdfView } from './NativePdfView';

const mockDownloadAsset = jest.fn<Promise<{ localUri: string | null }>, []>();
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) },
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));

const FILE_URI = 'file:///cache/manual.pdf';
const callbacks = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  mockDownloadAsset.mockResolvedValue({ localUri: FILE_URI });
});

/** Returns the props that the library's component receives. */
async function renderViewer(): Promise<PdfProps | undefined> {
  await render(<NativePdfView assetId={1} {...callbacks} />);
  await waitFor(() => expect(Pdf).toHaveBeenCalled());
  return jest.mocked(Pdf).mock.lastCall?.[0];
}

test('opens the asset as a local file', async () => {
  expect((await renderViewer())?.source).toEqual({ uri: FILE_URI });
});

test('reports the page count', async () => {
  (await renderViewer())?.onLoadComplete?.(12, FILE_URI, { width: 420, height: 595 });
  expect(callbacks.onLoad).toHaveBeenCalledWith(12);
});

test('reports the current page', async () => {
  (await renderViewer())?.onPageChanged?.(3, 12);
  expect(callbacks.onPageChange).toHaveBeenCalledWith(3);
});

test('reports an error of the viewer', async () => {
  (await renderViewer())?.onError?.(new Error('Load pdf failed'));
  expect(callbacks.onError).toHaveBeenCalledTimes(1);
});

test('reports an asset that cannot be copied', async () => {
  mockDownloadAsset.mockRejectedValue(new Error('No space left on device'));
  await render(<NativePdfView assetId={1} {...callbacks} />);
  await waitFor(() => expect(callbacks.onError).toHaveBeenCalledTimes(1));
});
