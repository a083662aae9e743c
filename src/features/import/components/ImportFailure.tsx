import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/Section';
import type { FileDescription, ReadFailure } from '../../../services/import/importState';
import { FileCard } from './FileCard';
import { ReadOptionRows } from './ReadOptionRows';

interface ImportFailureProps {
  readonly file: FileDescription;
  readonly failure: ReadFailure;
}

export function ImportFailure({ file, failure }: ImportFailureProps): ReactElement {
  return (
    <>
      <FileCard file={file} />
      <EmptyState
        icon="file-alert"
        tone="danger"
        title="Nothing was imported"
        message={failure.message}
      />
      {failure.canRetry && (
        <Section label="Read it another way">
          <ReadOptionRows />
        </Section>
      )}
    </>
  );
}
