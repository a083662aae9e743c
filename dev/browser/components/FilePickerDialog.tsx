import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { createSampleList, SAMPLE_LIST_FILE_NAME } from '../../sampleData/sampleDrive';
import { createInputFile } from '../../standIns/fakeFiles';
import { filePickerStore } from '../adapters/browserFiles';

const LARGE_LIST_CAMERA_COUNT = 100_000;

/** Stands in for the phone's file picker. */
export function FilePickerDialog(): ReactElement | null {
  const answer = useStore(filePickerStore, (state) => state.answer);
  if (!answer) return null;

  async function pickLocalFile(file: File | undefined): Promise<void> {
    answer?.(file && createInputFile(file.name, new Uint8Array(await file.arrayBuffer())));
  }

  return (
    <div className="scrim">
      <div className="dialog" role="dialog" aria-label="File picker">
        <h2>File picker</h2>
        <button
          className="primary"
          onClick={() => answer(createInputFile(SAMPLE_LIST_FILE_NAME, createSampleList()))}
        >
          {SAMPLE_LIST_FILE_NAME}
        </button>
        <button
          onClick={() =>
            answer(createInputFile('Europe.csv', createSampleList(LARGE_LIST_CAMERA_COUNT)))
          }
        >
          Europe.csv (100,000 cameras)
        </button>
        <label className="field">
          A file from this computer
          <input type="file" onChange={(event) => void pickLocalFile(event.target.files?.[0])} />
        </label>
        <button onClick={() => answer()}>Cancel</button>
      </div>
    </div>
  );
}
