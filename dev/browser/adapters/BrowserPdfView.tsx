import { Asset } from 'expo-asset';
import { useEffect, type ReactElement } from 'react';
import type { PdfViewProps } from '../../../src/platform/PdfView';

/** Shows the PDF in the browser's own viewer, which does not report the current page. */
export function BrowserPdfView({ assetId, onLoad, onError }: PdfViewProps): ReactElement {
  const { uri } = Asset.fromModule(assetId);
  useEffect(() => {
    fetch(uri)
      .then((response) => response.text())
      .then((source) => onLoad(source.match(/\/Type\s*\/Page\b/g)?.length ?? 1), onError);
  }, [onError, onLoad, uri]);
  return (
    <iframe title="Manual" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}
