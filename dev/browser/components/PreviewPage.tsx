import type { ReactElement } from 'react';
import { App } from '../../../src/App';
import '../preview.css';
import type { PreviewApi } from '../previewApi';
import { ControlPanel } from './ControlPanel';
import { FilePickerDialog } from './FilePickerDialog';

/** The app in a phone-sized frame, beside its controls. */
export function PreviewPage({ preview }: { readonly preview: PreviewApi }): ReactElement {
  return (
    <div className="preview">
      <div className="phone">
        <App services={preview.services} />
        <FilePickerDialog />
      </div>
      <ControlPanel preview={preview} />
    </div>
  );
}
