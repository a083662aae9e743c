import { Directory, Paths, type File } from 'expo-file-system';

const ROOT_DIRECTORY_NAME = 'transfers';
/** An Android app can still be reading a shared file long after the share sheet has closed. */
export const RETENTION_MS = 60 * 60 * 1000;

let directoryCount = 0;

/** Creates an empty directory in the cache. Its name starts with its creation time. */
export function createTemporaryDirectory(): Directory {
  deleteExpiredDirectories();
  const name = `${Date.now()}-${directoryCount++}`;
  const directory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME, name);
  directory.create({ intermediates: true });
  return directory;
}

export function deleteExpiredDirectories(): void {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  if (!rootDirectory.exists) return;
  for (const entry of rootDirectory.list()) {
    if (Date.now() - parseInt(entry.name, 10) >= RETENTION_MS) deleteTemporaryEntry(entry);
  }
}

export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // The system may have cleared the cache already, and a leftover must not fail the transfer.
  }
}
