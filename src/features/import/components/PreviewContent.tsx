import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../components/hooks/useServices';
import { Section } from '../../../components/Section';
import { countImportedPoints } from '../../../domain/import/importPlan';
import type { FileDescription, ImportPreview } from '../../../services/import/importState';
import { DISABLED_OPACITY } from '../../../theme/metrics';
import { RegionSheet } from '../../regions/components/RegionSheet';
import { useImportState } from '../hooks/useImportState';
import { CountTiles, type CountTileProps } from './CountTiles';
import { FileCard } from './FileCard';
import { FirstRows } from './FirstRows';
import { InterpretationRows } from './InterpretationRows';
import { MoreOptions } from './MoreOptions';
import { PreviewNotices } from './PreviewNotices';
import { SkippedRowsSheet } from './SkippedRowsSheet';
import { TargetRows } from './TargetRows';

interface PreviewContentProps {
  readonly file: FileDescription;
  readonly preview: ImportPreview;
}

export function PreviewContent({ file, preview }: PreviewContentProps): ReactElement {
  const { importer } = useServices();
  const isImporting = useImportState((state) => state.status === 'importing');
  const [openSheet, setOpenSheet] = useState<'skippedRows' | 'region'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const openRegionSheet = (): void => setOpenSheet('region');

  const { plan, result, filePoints, firstPoints } = preview;
  const readyCount = countImportedPoints(plan);
  const hasSkippedRows = result.skippedCount > 0;
  const tiles: CountTileProps[] = [
    {
      count: readyCount,
      label: readyCount === 1 ? 'point ready' : 'points ready',
      tone: 'success',
    },
    {
      count: result.skippedCount,
      label: hasSkippedRows ? 'skipped · see why' : 'skipped',
      tone: 'warning',
      onPress: hasSkippedRows ? () => setOpenSheet('skippedRows') : undefined,
    },
  ];

  return (
    <View style={[styles.content, isImporting && styles.locked]}>
      <FileCard file={file} format={result.format}>
        <CountTiles tiles={tiles} />
      </FileCard>
      <PreviewNotices preview={preview} onChooseRegion={openRegionSheet} />
      <Section>
        {!result.library && <InterpretationRows preview={preview} />}
        {(result.pointCount > 0 || result.library) && <TargetRows preview={preview} />}
        <MoreOptions preview={preview} onChooseRegion={openRegionSheet} />
      </Section>
      {firstPoints.length > 0 && <FirstRows points={firstPoints} />}

      {openSheet === 'skippedRows' && <SkippedRowsSheet result={result} onClose={closeSheet} />}
      {openSheet === 'region' && (
        <RegionSheet
          points={filePoints}
          onSelect={(region) => importer.updateChoices({ region })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  locked: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
