import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { installFakeAppState } from '../../../../test/helpers/fakeAppState';
import { flushPromises } from '../../../../test/helpers/startServices';
import { MAX_FILE_SIZE_BYTES } from '../../../domain/formats/limits';
import type { InputFile } from '../../FileAccess';
import { createNativeFileAccess } from './nativeFileAccess';
import { RETENTION_MS } from './temporaryFiles';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.unmock('expo-file-system');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const CONTENT_URI = 'content://downloads/public/1042';
const OUTPUT_FILE = {
  name: 'Łódź 東京.kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  textChunks: ['<kml>', 'é', '</kml>'],
};

function createFile(uri: string, text = 'content'): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(text);
  return file;
}

async function readText(file: InputFile | undefined): Promise<string> {
  return new TextDecoder().decode(await file?.readBytes());
}

function setPickedFile({ uri }: File): void {
  const assets = [{ uri, name: 'cameras.ov2', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

async function launchWithUrl(url: string | null): Promise<InputFile[]> {
  const files: InputFile[] = [];
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  createNativeFileAccess().subscribeToIncomingFiles((file) => files.push(file));
  await flushPromises();
  return files;
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(shareAsync).mockReset();
});

describe('pickFile', () => {
  test('returns the display name, the size and the bytes', async () => {
    setPickedFile(createFile(`${Paths.cache.uri}DocumentPicker/5f3a`, '4|52'));

    const file = await createNativeFileAccess().pickFile();

    expect(file).toMatchObject({ name: 'cameras.ov2', sizeBytes: 4 });
    expect(await readText(file)).toBe('4|52');
  });

  test('resolves undefined when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createNativeFileAccess().pickFile()).toBeUndefined();
  });

  test('deletes the picked file only where it is a copy', async () => {
    const pickedFile = createFile(`${Paths.cache.uri}DocumentPicker/5f3a`);
    setPickedFile(pickedFile);

    (await createNativeFileAccess().pickFile())?.dispose();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: isIos });
    expect(pickedFile.exists).toBe(!isIos);
  });
});

describe('shareFile', () => {
  test('writes every chunk under the given name before the sheet opens', async () => {
    let sharedText: string | undefined;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedText = await new File(uri).text();
    });

    await createNativeFileAccess().shareFile(OUTPUT_FILE);

    expect(sharedText).toBe('<kml>é</kml>');
    expect(getSharedFile().name).toBe('Łódź 東京.kml');
  });

  test('passes the MIME type on Android only', async () => {
    await createNativeFileAccess().shareFile(OUTPUT_FILE);

    const expectedOptions = isIos ? {} : { mimeType: OUTPUT_FILE.mimeType };
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), expectedOptions);
  });

  test('keeps the file for the receiving app on Android, also across a restart', async () => {
    await createNativeFileAccess().shareFile(OUTPUT_FILE);
    createNativeFileAccess();

    expect(getSharedFile().exists).toBe(!isIos);
  });

  test('deletes an expired file at the next start', async () => {
    await createNativeFileAccess().shareFile(OUTPUT_FILE);
    const expiryTime = Date.now() + RETENTION_MS;
    jest.spyOn(Date, 'now').mockReturnValue(expiryTime);

    createNativeFileAccess();

    expect(getSharedFile().exists).toBe(false);
  });

  test('deletes the file when the sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

    await expect(createNativeFileAccess().shareFile(OUTPUT_FILE)).rejects.toThrow('No activity');

    expect(getSharedFile().exists).toBe(false);
  });
});

describe('subscribeToIncomingFiles', () => {
  test('reports the file that launched the app', async () => {
    const { uri } = createFile(`${Paths.document.uri}Inbox/my%20list.gpx`, '<gpx/>');

    const [file] = await launchWithUrl(uri);

    expect(file?.name).toBe('my list.gpx');
    expect(await readText(file)).toBe('<gpx/>');
  });

  test('reports a file that arrives while the app runs', async () => {
    const addListener = jest.spyOn(Linking, 'addEventListener');
    const files = await launchWithUrl(null);

    addListener.mock.lastCall?.[1]({ url: createFile(`${Paths.document.uri}Inbox/a.kml`).uri });
    await flushPromises();

    expect(files.map(({ name }) => name)).toEqual(['a.kml']);
  });

  test('reports the file that launches a new activity in the running process', async () => {
    const appState = installFakeAppState();
    const files = await launchWithUrl(null);

    const { uri } = createFile(`${Paths.document.uri}Inbox/a.kml`);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(uri);
    appState.changeState('active');
    await flushPromises();

    expect(files.map(({ name }) => name)).toEqual(['a.kml']);
  });

  test('does not report the launch file again at a return to the foreground', async () => {
    const appState = installFakeAppState();
    const files = await launchWithUrl(createFile(`${Paths.document.uri}Inbox/a.kml`).uri);

    appState.changeState('active');
    await flushPromises();

    expect(files).toHaveLength(1);
  });

  test('ignores a link that is not a file', async () => {
    expect(await launchWithUrl('roadcue://home')).toEqual([]);
  });

  test('deletes the inbox copy that iOS made', async () => {
    const inboxFile = createFile(`${Paths.document.uri}Inbox/a.kml`);

    (await launchWithUrl(inboxFile.uri))[0]?.dispose();

    expect(inboxFile.exists).toBe(!isIos);
  });

  test('never deletes a file outside the inbox', async () => {
    const original = createFile(`${Paths.document.uri}lists/a.kml`);

    (await launchWithUrl(original.uri))[0]?.dispose();

    expect(original.exists).toBe(true);
  });

  test('takes the display name of a content URI from its copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation((directory) => {
      createFile(new File(directory, 'France.ov2').uri);
      return Promise.resolve();
    });

    const [file] = await launchWithUrl(CONTENT_URI);

    expect(file?.name).toBe('France.ov2');
  });

  test('reads a content URI in place when it cannot be copied', async () => {
    createFile(CONTENT_URI, '4|52');
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Invalid name'));

    const [file] = await launchWithUrl(CONTENT_URI);

    expect(await readText(file)).toBe('4|52');
  });

  test('does not copy a content URI that exceeds the size limit', async () => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(MAX_FILE_SIZE_BYTES + 1);
    const copy = jest.spyOn(File.prototype, 'copy');

    const [file] = await launchWithUrl(CONTENT_URI);

    expect(file?.sizeBytes).toBe(MAX_FILE_SIZE_BYTES + 1);
    expect(copy).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be opened as one that fails to read', async () => {
    jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
      throw new Error('No space left');
    });

    const [file] = await launchWithUrl(CONTENT_URI);

    await expect(file?.readBytes()).rejects.toThrow(CONTENT_URI);
  });
});
