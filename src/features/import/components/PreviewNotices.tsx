import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import { Notice } from '../../../components/Notice';
import { formatCount, formatInteger } from '../../../domain/text/format';
import type { ImportPreview } from '../../../services/import/importState';
import { describeCounts, describeLimit } from '../importTexts';

interface PreviewNoticesProps {
  readonly preview: ImportPreview;
  readonly onChooseRegion: () => void;
}

export function PreviewNotices({ preview, onChooseRegion }: PreviewNoticesProps): ReactElement {
  const { importer } = useServices();
  const { plan, result, earlierImport, pointCount } = preview;
  const { region } = preview.choices;
  // The user may have cut the list to one country, and not want the others back.
  const offersRegion = !region && plan.counts.overLimit === 0 && plan.counts.added > pointCount / 2;
  return (
    <>
      {result.pointCount === 0 && (
        <Notice
          tone="warning"
          icon="map-marker-question"
          title="No points found"
          message={result.emptyReason}
        />
      )}
      {region && (
        <Notice
          tone={pointCount > 0 ? 'accent' : 'warning'}
          icon="earth"
          title={`Only ${region.name}`}
          message={`${formatInteger(pointCount)} of ${formatCount(result.pointCount, 'point')}`}
          actions={[
            { label: 'Clear', onPress: () => importer.updateChoices({ region: undefined }) },
          ]}
        />
      )}
      {earlierImport && plan.targetCategory && (
        <Notice
          tone="accent"
          icon="update"
          title={
            earlierImport.isUpdate
              ? `This is an update of ${plan.targetCategory.name}`
              : `${plan.targetCategory.name} already has points from this list`
          }
          message={describeCounts(plan.counts)}
          actions={offersRegion ? [{ label: 'Choose region', onPress: onChooseRegion }] : []}
        />
      )}
      {plan.counts.overLimit > 0 && (
        <LimitNotice preview={preview} onChooseRegion={onChooseRegion} />
      )}
    </>
  );
}

function LimitNotice({ preview, onChooseRegion }: PreviewNoticesProps): ReactElement {
  const { entitlement } = useServices();
  const navigation = useNavigation();
  const tier = useSetting('tier');
  const isRestoring = useStore(entitlement, (state) => state.activity === 'restoring');
  const purchaseActions = [
    { label: 'Upgrade', onPress: () => navigation.navigate('Upgrade') },
    { label: isRestoring ? 'Restoring…' : 'Restore', onPress: () => void entitlement.restore() },
  ];
  return (
    <Notice
      tone="warning"
      icon="alert"
      {...describeLimit(preview, tier)}
      actions={[
        { label: 'Choose region', onPress: onChooseRegion },
        ...(tier === 'free' ? purchaseActions : []),
      ]}
    />
  );
}
