import { useState, type ReactElement } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import type { ImportPreview } from '../../../services/import/importState';
import { useColors } from '../../../theme/theme';
import { useImportState } from '../hooks/useImportState';
import { ReadOptionRows } from './ReadOptionRows';

interface MoreOptionsProps {
  readonly preview: ImportPreview;
  readonly onChooseRegion: () => void;
}

/** The choices that few files need. They are expanded at once when the file gave no points. */
export function MoreOptions({ preview, onChooseRegion }: MoreOptionsProps): ReactElement {
  const { importer } = useServices();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { region, reverseDirections = false } = useImportState((state) => state.choices);
  const { result } = preview;
  if (result.pointCount === 0) return <ReadOptionRows result={result} />;

  const canReverse = preview.hasDirections && !result.library;
  if (!isExpanded) {
    return (
      <Row
        icon="tune-variant"
        title="More options"
        subtitle={canReverse ? 'Region, directions, format, encoding' : 'Region, format, encoding'}
        trailing={<Icon name="chevron-down" color={colors.secondaryText} />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <Row
        icon="map-search"
        iconColor={colors.success}
        title="Region"
        value={region?.name ?? 'Everywhere'}
        onPress={onChooseRegion}
      />
      {canReverse && (
        <SwitchRow
          icon="swap-vertical"
          iconColor={colors.warning}
          title="Reverse directions"
          subtitle="For a list that gives the way each camera faces, not the way the traffic goes"
          isOn={reverseDirections}
          onChange={(isOn) => importer.updateChoices({ reverseDirections: isOn })}
        />
      )}
      <ReadOptionRows result={result} />
    </>
  );
}
