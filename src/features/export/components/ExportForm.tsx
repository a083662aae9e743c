import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { useServices } from '../../../components/hooks/useServices';
import { Notice } from '../../../components/Notice';
import { ProgressFooter } from '../../../components/ProgressFooter';
import type { StackRoutes } from '../../../components/routes';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { formatCount } from '../../../domain/text/format';
import {
  countScopePoints,
  getExportFileName,
  type ExportFormat,
  type ExportScope,
} from '../../../services/export/createExportFile';
import { useExport } from '../hooks/useExport';
import { useExportScopes } from '../hooks/useExportScopes';
import { FormatSection } from './FormatSection';
import { ScopeSection } from './ScopeSection';

type ExportPreset = NonNullable<StackRoutes['Export']>;

export function ExportForm({ preset }: { readonly preset: ExportPreset }): ReactElement {
  const { library, adapters } = useServices();
  const [format, setFormat] = useState<ExportFormat>('native');
  const [chosenKind, setChosenKind] = useState(getPresetKind(preset));
  const [categoryId, setCategoryId] = useState(preset.categoryId);
  const scopes = useExportScopes(categoryId, preset.pointIds);
  const { status, progress, start, cancel } = useExport();

  const isWaitingForResult = chosenKind === 'result' && scopes.isSearching;
  const scope = scopes.scopeByKind[chosenKind] ?? { kind: 'all' };
  const pointCount = countScopePoints(library, scope);
  const buttonLabel =
    pointCount > 0 ? `Export ${formatCount(pointCount, 'point')}` : 'No points to export';

  const action =
    status === 'writing' ? (
      <ProgressFooter label="Writing the file…" progress={progress} onCancel={cancel} />
    ) : (
      <ActionButton
        label={isWaitingForResult ? 'Searching…' : buttonLabel}
        icon="export-variant"
        isDisabled={pointCount === 0}
        isBusy={status === 'sharing' || isWaitingForResult}
        onPress={() => void start(format, scope)}
      />
    );
  const footer = (
    <>
      {status === 'failed' && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title="The file could not be shared"
          message="Check that your phone has free space, then try again."
        />
      )}
      {action}
    </>
  );
  return (
    <StackScreen title="Export" footer={footer}>
      <ScopeSection
        scopes={scopes}
        selectedKind={isWaitingForResult ? 'result' : scope.kind}
        onSelectKind={setChosenKind}
        onSelectCategory={setCategoryId}
      />
      <FormatSection format={format} onChange={setFormat} />
      <Section label="File">
        <Row
          icon="file-document"
          title={getExportFileName(format, scope, adapters.clock.now())}
          subtitle="You choose where to save or send it next."
        />
      </Section>
    </StackScreen>
  );
}

function getPresetKind({ pointIds, categoryId, scope }: ExportPreset): ExportScope['kind'] {
  if (pointIds) return 'selection';
  return categoryId === undefined ? (scope ?? 'all') : 'category';
}
