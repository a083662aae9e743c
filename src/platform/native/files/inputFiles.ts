import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { MAX_FILE_SIZE_BYTES } from '../../../domain/formats/limits';
import type { InputFile } from '../../FileAccess';
import { createTemporaryDirectory, deleteTemporaryEntry } from './temporaryFiles';

/** iOS copies a file that is opened with the app into a directory whose name ends in "Inbox". */
const INBOX_FILE_URI = /^file:.*Inbox\/[^/]+$/;
const FALLBACK_FILE_NAME = 'Shared file';

export async function pickInputFile(): Promise<InputFile | undefined> {
  // Android would copy on the main thread before the size is known, and can read in place instead.
  const isCopy = Platform.OS === 'ios';
  // OV2 and RUPI have no registered MIME type, so any filter would hide them.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
  const asset = result.assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { ...wrapFile(file, isCopy), name: asset.name };
}

/** Opens a URI from "Open with Roadcue". Never rejects: a failure surfaces in `readBytes`. */
export async function openIncomingFile(uri: string): Promise<InputFile> {
  try {
    const file = new File(uri);
    if (uri.startsWith('content:')) return await copyProviderFile(file);
    return wrapFile(file, Platform.OS === 'ios' && INBOX_FILE_URI.test(uri));
  } catch (cause) {
    const error = new Error(`Cannot open the incoming file: uri=${uri}`, { cause });
    return {
      name: FALLBACK_FILE_NAME,
      readBytes: () => Promise.reject(error),
      dispose: () => undefined,
    };
  }
}

/**
 * A content URI often ends in a number. Copying it into a directory is the only way in which
 * expo-file-system reveals the display name, whose extension identifies the format.
 */
async function copyProviderFile(file: File): Promise<InputFile> {
  const original = wrapFile(file, false);
  if (file.size > MAX_FILE_SIZE_BYTES) return original;

  const directory = createTemporaryDirectory();
  const dispose = (): void => deleteTemporaryEntry(directory);
  // The copy also fails for a display name that is no valid file name; the original still reads.
  const [copy] = await file.copy(directory).then(
    () => directory.list(),
    () => [],
  );
  return { ...(copy instanceof File ? wrapFile(copy, true) : original), dispose };
}

function wrapFile(file: File, isTemporaryCopy: boolean): InputFile {
  return {
    name: file.name,
    // The native property is null, despite its type, for a file that does not exist.
    sizeBytes: file.size || undefined,
    readBytes: () => file.bytes(),
    dispose() {
      if (isTemporaryCopy) deleteTemporaryEntry(file);
    },
  };
}
