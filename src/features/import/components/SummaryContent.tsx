import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useLibrary, useServices, useSetting } from '../../../components/hooks/useServices';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { POINT_LIMIT_BY_TIER } from '../../../domain/model/tier';
import { formatCount } from '../../../domain/text/format';
import type { ImportSummary } from '../../../services/import/importState';
import { getNewestEntry } from '../../../store/library/undoStack';
import { useColors } from '../../../theme/theme';
import { CountTiles, type CountTileProps } from './CountTiles';

export function SummaryContent({ summary }: { readonly summary: ImportSummary }): ReactElement {
  const { importer } = useServices();
  const colors = useColors();
  const { counts, importedCount, skippedCount, changeSet } = summary;
  const canUndo = useLibrary(
    ({ undoStack }) => changeSet !== undefined && getNewestEntry(undoStack) === changeSet,
  );
  const allTiles: CountTileProps[] = [
    { count: counts.added, label: 'added', tone: 'success' },
    { count: counts.updated, label: 'updated', tone: 'accent' },
    { count: counts.unchanged, label: 'unchanged', tone: 'accent' },
    { count: counts.removed, label: 'removed', tone: 'danger' },
    { count: skippedCount, label: 'skipped', tone: 'warning' },
  ];
  const tiles = allTiles.filter(({ count }) => count > 0);
  return (
    <>
      <EmptyState
        icon="check-bold"
        tone="success"
        title={changeSet ? `Imported ${formatCount(importedCount, 'point')}` : 'Already up to date'}
        message={describeOutcome(summary)}
      />
      {tiles.length > 1 && (
        <Card>
          <CountTiles tiles={tiles} />
        </Card>
      )}
      <TierNotice overLimitCount={counts.overLimit} />
      <Section>
        <Row icon="plus" title="Import another file" onPress={() => void importer.pickFile()} />
        {canUndo && (
          <Row icon="undo" iconColor={colors.danger} title="Undo import" onPress={importer.undo} />
        )}
      </Section>
    </>
  );
}

function describeOutcome({ categoryName, changeSet }: ImportSummary): string {
  if (!changeSet) return 'You already have every point of this file, so nothing was changed.';
  return categoryName === undefined
    ? 'The file’s categories came with them.'
    : `Find them in the category “${categoryName}”.`;
}

function TierNotice({ overLimitCount }: { readonly overLimitCount: number }): ReactElement | null {
  const navigation = useNavigation();
  const isFree = useSetting('tier') === 'free';
  const actions = isFree
    ? [{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') }]
    : [];
  const storageMessage = isFree
    ? `The free version holds ${POINT_LIMIT_BY_TIER.free} points, and only until Roadcue closes.`
    : undefined;
  if (overLimitCount > 0) {
    const title = `${formatCount(overLimitCount, 'point')} did not fit`;
    return (
      <Notice
        tone="warning"
        icon="alert"
        title={title}
        message={storageMessage}
        actions={actions}
      />
    );
  }
  if (!isFree) return null;
  return (
    <Notice
      tone="warning"
      icon="content-save-off"
      title="Not saved"
      message={storageMessage}
      actions={actions}
    />
  );
}
