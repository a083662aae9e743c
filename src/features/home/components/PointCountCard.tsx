import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useIsLibraryLoading } from '../../../components/hooks/useIsLibraryLoading';
import { useIsShortScreen } from '../../../components/hooks/useIsShortScreen';
import { useLibrary, useServices, useSetting } from '../../../components/hooks/useServices';
import { ProgressTrack } from '../../../components/ProgressTrack';
import { Touchable } from '../../../components/Touchable';
import { POINT_LIMIT_BY_TIER } from '../../../domain/model/tier';
import { formatCount, formatInteger } from '../../../domain/text/format';
import { RADII } from '../../../theme/metrics';
import { useNearestDistance } from '../hooks/useNearestDistance';

export function PointCountCard(): ReactElement {
  const navigation = useNavigation();
  const tier = useSetting('tier');
  const pointCount = useLibrary((state) => state.pointCount);
  const pointLimit = POINT_LIMIT_BY_TIER[tier];
  const isLoading = useIsLibraryLoading();
  const isShortScreen = useIsShortScreen();
  const description = useLibraryDescription();
  const nearestDistance = useNearestDistance();
  return (
    <Touchable
      label={`${formatInteger(pointCount)} of ${formatCount(pointLimit, 'point')}, ${tier} version`}
      accessibilityHint={description}
      onPress={() => navigation.navigate(pointCount === 0 ? 'Import' : 'Categories')}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.figures}>
            <AppText variant={isShortScreen ? 'pageTitle' : 'hero'}>
              {isLoading ? '–' : formatInteger(pointCount)}
            </AppText>
            <AppText
              variant={isShortScreen ? 'caption' : 'rowTitle'}
              color="secondaryText"
              maxFontSizeMultiplier={1.4}
            >{`/ ${formatInteger(pointLimit)}`}</AppText>
          </View>
          <Badge text={tier} tone={tier === 'full' ? 'success' : 'accent'} />
        </View>
        <AppText
          variant={isShortScreen ? 'caption' : 'body'}
          color="secondaryText"
          style={styles.description}
        >
          {nearestDistance === undefined
            ? description
            : `${description} · ${preventLineBreaks(`nearest ${nearestDistance}`)}`}
        </AppText>
        <ProgressTrack
          label="Points used"
          progress={pointCount / pointLimit}
          tone={pointCount >= pointLimit ? 'warning' : 'accent'}
        />
      </Card>
    </Touchable>
  );
}

function useLibraryDescription(): string {
  const { library } = useServices();
  return useLibrary(({ status, pointCount, categories }) => {
    if (status === 'loading') return 'Loading your points…';
    if (pointCount === 0) return 'Import a camera list to get your first alert.';
    const usedCategories = categories.filter(({ id }) => library.getCategoryPointCount(id) > 0);
    const silentCount = usedCategories.filter(({ enabled, mute }) => !enabled || mute).length;
    const summary = `${pointCount === 1 ? 'point' : 'points'} in ${formatCount(usedCategories.length, 'category', 'categories')}`;
    return silentCount > 0 ? `${summary} · ${silentCount} silent` : summary;
  });
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 18, paddingTop: 14, paddingBottom: 18, borderRadius: RADII.hero },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  description: { fontWeight: '500', marginBottom: 10 },
});
