import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import {
  createExportFile,
  type ExportFormat,
  type ExportScope,
} from '../../../services/export/createExportFile';

/** There is no "done": the share sheet does not tell whether the user shared or cancelled. */
type ExportStatus = 'idle' | 'writing' | 'sharing' | 'failed';

export interface ExportController {
  readonly status: ExportStatus;
  /** 0 to 1, while writing. */
  readonly progress: number;
  /** Ignored while an export is running. */
  start(format: ExportFormat, scope: ExportScope): Promise<void>;
  cancel(): void;
}

/** Runs one export at a time. Unmounting cancels it, so no share sheet opens over another screen. */
export function useExport(): ExportController {
  const services = useServices();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const [progress, setProgress] = useState(0);
  const runningExportRef = useRef<AbortController>(undefined);
  useEffect(() => () => runningExportRef.current?.abort(), []);

  async function start(format: ExportFormat, scope: ExportScope): Promise<void> {
    if (runningExportRef.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    runningExportRef.current = controller;
    setStatus('writing');
    setProgress(0);
    try {
      const options = { signal, onProgress: setProgress };
      const file = await createExportFile(services, format, scope, options);
      if (!file || signal.aborted) return;
      setStatus('sharing');
      await services.adapters.files.shareFile(file);
      setStatus('idle');
    } catch {
      if (!signal.aborted) setStatus('failed');
    } finally {
      // After a cancellation, a newer export may be running.
      if (runningExportRef.current === controller) runningExportRef.current = undefined;
    }
  }

  function cancel(): void {
    runningExportRef.current?.abort();
    runningExportRef.current = undefined;
    setStatus('idle');
  }

  return { status, progress, start, cancel };
}
