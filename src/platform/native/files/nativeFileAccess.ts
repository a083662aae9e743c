import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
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

  async function reportUrl(url: string | null | undefined): Promise<void> {
    if (!url || !FILE_URI.test(url)) return;
    const file = await openIncomingFile(url);
    if (isSubscribed) listener(file);
    else file.dispose();
  }

  // Android rejects when it cannot inspect the launch intent; there is no file to report then.
  void Linking.getInitialURL().then(reportUrl, () => undefined);
  const subscription = Linking.addEventListener('url', ({ url }) => void reportUrl(url));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
