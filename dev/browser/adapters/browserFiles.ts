import { createStore } from 'zustand/vanilla';
import type { FileAccess, InputFile, OutputFile } from '../../../src/platform/FileAccess';

/** Holds the callback of the open file picker, which `FilePickerDialog` answers. */
export const filePickerStore = createStore<{ readonly answer?: (file?: InputFile) => void }>(
  () => ({}),
);

/** Picks through the preview's dialog, and shares by downloading. */
export function createBrowserFiles(files: FileAccess): FileAccess {
  return {
    ...files,
    pickFile: () =>
      new Promise((resolve) => {
        filePickerStore.setState({
          answer(file) {
            filePickerStore.setState({ answer: undefined });
            resolve(file);
          },
        });
      }),
    shareFile(file) {
      downloadFile(file);
      return files.shareFile(file);
    },
  };
}

function downloadFile({ name, mimeType, textChunks }: OutputFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([...textChunks], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
