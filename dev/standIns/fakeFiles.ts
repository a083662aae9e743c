import type { FileAccess, InputFile, OutputFile } from '../../src/platform/FileAccess';
import { createEmitter } from '../../src/store/emitter';

export interface FakeFiles extends FileAccess {
  readonly sharedFiles: OutputFile[];
  /** Sets the file that the next `pickFile` returns. Without one, the picker is cancelled. */
  setNextPick(name: string, content: Uint8Array | string): void;
  /** Simulates "Open with Roadcue". */
  openWithApp(name: string, content: Uint8Array | string): void;
}

export function createInputFile(name: string, content: Uint8Array | string): InputFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: () => Promise.resolve(bytes),
    dispose: () => undefined,
  };
}

export function createFakeFiles(): FakeFiles {
  let nextPick: InputFile | undefined;
  const sharedFiles: OutputFile[] = [];
  const incomingFiles = createEmitter<InputFile>();
  return {
    sharedFiles,
    subscribeToIncomingFiles: incomingFiles.subscribe,
    pickFile() {
      const file = nextPick;
      nextPick = undefined;
      return Promise.resolve(file);
    },
    shareFile(file) {
      sharedFiles.push(file);
      return Promise.resolve();
    },
    setNextPick(name, content) {
      nextPick = createInputFile(name, content);
    },
    openWithApp(name, content) {
      incomingFiles.emit(createInputFile(name, content));
    },
  };
}
