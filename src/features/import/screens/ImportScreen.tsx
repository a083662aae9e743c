import { useEffect, type ReactElement } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackScreen } from '../../../components/StackScreen';
import { FileCard } from '../components/FileCard';
import { ImportFailure } from '../components/ImportFailure';
import { ImportFooter } from '../components/ImportFooter';
import { ImportStart } from '../components/ImportStart';
import { PreviewContent } from '../components/PreviewContent';
import { SummaryContent } from '../components/SummaryContent';
import { useImportState } from '../hooks/useImportState';

export function ImportScreen(): ReactElement {
  const { importer } = useServices();
  useEffect(() => importer.close, [importer]);
  const stepKey = useImportState(({ file, summary }) => (summary ? '' : file?.name));
  // The key resets the scroll position, so that a new file and the summary start at the top.
  return (
    <StackScreen key={stepKey} title="Import" footer={<ImportFooter />}>
      <ImportContent />
    </StackScreen>
  );
}

function ImportContent(): ReactElement {
  const file = useImportState((state) => state.file);
  const preview = useImportState((state) => state.preview);
  const summary = useImportState((state) => state.summary);
  const failure = useImportState((state) => state.failure);

  if (!file) return <ImportStart />;
  if (summary) return <SummaryContent summary={summary} />;
  if (failure) return <ImportFailure file={file} failure={failure} />;
  if (preview) return <PreviewContent file={file} preview={preview} />;
  return (
    <>
      <FileCard file={file} />
      <SkeletonRows label="Preparing the preview" />
    </>
  );
}
