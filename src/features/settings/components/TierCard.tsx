import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import appIcon from '../../../../assets/images/icon.png';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useLibrary, useServices, useSetting } from '../../../components/hooks/useServices';
import { POINT_LIMIT_BY_TIER } from '../../../domain/model/tier';
import { formatCount, formatInteger } from '../../../domain/text/format';

export function TierCard(): ReactElement {
  const navigation = useNavigation();
  const tier = useSetting('tier');
  const pointCount = useLibrary((state) => state.pointCount);
  const usage = `${formatInteger(pointCount)} of ${formatCount(POINT_LIMIT_BY_TIER[tier], 'point')}`;
  const isLoading = useIsLibraryLoading();
  const isFull = tier === 'full';
  const hasStorageProblem = useStore(
    useServices().storage,
    (state) => state.libraryProblem !== undefined,
  );
  const isSaved = isFull && !hasStorageProblem;
  const unsavedText = isFull ? 'Not saved. Home says why.' : 'Points are not saved';
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Image source={appIcon} aria-hidden style={styles.icon} />
        <View style={styles.texts}>
          <AppText variant="sectionTitle">{isFull ? 'Full version' : 'Free version'}</AppText>
          <AppText variant="caption" color="secondaryText">
            {isLoading ? 'Loading your points…' : usage}
          </AppText>
          <AppText variant="caption" color={isSaved ? 'successText' : 'warningText'}>
            {isSaved ? 'Saved on this phone' : unsavedText}
          </AppText>
        </View>
      </View>
      {!isFull && (
        <ActionButton
          label="Upgrade"
          icon="star-four-points"
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  icon: { width: 64, height: 64, borderRadius: 16 },
  texts: { flex: 1, gap: 2 },
});
