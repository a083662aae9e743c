import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../../components/ActionButton';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { POINT_LIMIT_BY_TIER } from '../../../domain/model/tier';
import { formatInteger } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';
import { StorageNotice } from './StorageNotice';
import { UpgradeHero } from './UpgradeHero';

/** The Upgrade screen on the full tier, also straight after a purchase. */
export function FullTierSummary(): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const isLoading = useIsLibraryLoading();
  const pointCount = useLibrary((state) => state.pointCount);
  const isSaving = useStore(useServices().storage, (state) => !state.libraryProblem);

  return (
    <StackScreen
      title="Upgrade"
      footer={<ActionButton label="Done" onPress={() => navigation.goBack()} />}
    >
      <UpgradeHero
        icon="check-bold"
        title="You have the full version"
        message="Thank you. There is nothing more to pay."
      />
      <StorageNotice />
      <Section
        label="Included"
        footnote="On a new phone, sign in to the same store account and choose Restore purchase."
      >
        <Row
          icon="map-marker-multiple"
          title={`Room for ${formatInteger(POINT_LIMIT_BY_TIER.full)} points`}
          subtitle={isLoading ? 'Loading your points…' : `${formatInteger(pointCount)} in use`}
        />
        <Row
          icon="content-save-check"
          iconColor={colors.success}
          title="Automatic saving"
          subtitle={
            isSaving ? 'Points and categories stay on this phone' : 'Interrupted; see above'
          }
        />
        <Row
          icon="advertisements-off"
          iconColor={colors.violet}
          title="No ads"
          subtitle="Just your points and the road"
        />
      </Section>
    </StackScreen>
  );
}
