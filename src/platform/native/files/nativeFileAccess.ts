import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { ignoreError } from '../../../services/ignoreError';
import type { FileAccess, InputFile, OutputFile } from '../../FileAccess';
import { openIncomingFile, pickInputFile } from './inputFiles';
import {
  createTemporaryDirectory,
  deleteExpiredDirectories,
  deleteTemporaryEntry,
} from './temporaryFiles';

const FILE_URI = /^(file|content):/;

export function createNativeFileAccess(): FileAccess {
  deleteExpiredDirectories();
  return { pickFile: pickInputFile, shareFile, subscribeToIncomingFiles };
}

async function shareFile({ name, mimeType, textChunks }: OutputFile): Promise<void> {
  const directory = createTemporaryDirectory();
  try {
    const file = new File(directory, name);
    file.create();
    for (const chunk of textChunks) await file.write(chunk, { append: true });
    // On iOS a MIME type can append a second extension to the name.
    await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
  } catch (error) {
    deleteTemporaryEntry(directory);
    throw error;
  }
  // iOS resolves when the receiver has finished. Android can resolve earlier, so its file expires.
  if (Platform.OS === 'ios') deleteTemporaryEntry(directory);
}

function subscribeToIncomingFiles(listener: (file: InputFile) => void): () => void {
  let isSubscribed = true;
  let launchUrl: string | null | undefined;

  async function reportUrl(url: string | null | undefined): Promise<void> {
    if (!url || !FILE_URI.test(url)) return;
    const file = await openIncomingFile(url);
    if (isSubscribed) listener(file);
    else file.dispose();
  }

  async function reportNewLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url === launchUrl) return;
    launchUrl = url;
    await reportUrl(url);
  }

  // Android rejects when it cannot inspect the launch intent; there is no file to report then.
  reportNewLaunchUrl().catch(ignoreError);
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => void reportUrl(url)),
    // Android sends no `url` event when it launches a new activity in the running process.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') reportNewLaunchUrl().catch(ignoreError);
    }),
  ];
  return () => {
    isSubscribed = false;
    for (const subscription of subscriptions) subscription.remove();
  };
}
