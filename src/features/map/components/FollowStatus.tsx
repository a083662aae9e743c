import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FloatingCard } from '../../../components/FloatingCard';
import { useDrive } from '../../../components/hooks/useServices';
import { SquareButton } from '../../../components/SquareButton';
import { RADII } from '../../../theme/metrics';
import { BLOCKER_TEXTS } from '../../permissions/blockerTexts';
import { ResolveBlockerButton } from '../../permissions/components/ResolveBlockerButton';
import { useLocationBlocker } from '../../permissions/hooks/useLocationBlocker';
import { MapBanner } from './MapBanner';
import { MAX_MAP_FONT_SCALE } from './mapMetrics';

/** Says why the map cannot follow the user yet. Renders nothing once there is a position. */
export function FollowStatus({ onClose }: { readonly onClose: () => void }): ReactElement | null {
  const blocker = useLocationBlocker();
  const hasFix = useDrive(({ fix }) => fix !== undefined);
  if (!blocker) {
    const action = { label: 'Cancel', onPress: onClose };
    return hasFix ? null : (
      <MapBanner icon="crosshairs-question" text="Finding your position…" action={action} />
    );
  }
  return (
    <FloatingCard role="alert" style={styles.card}>
      <View style={styles.header}>
        <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={styles.title}>
          {BLOCKER_TEXTS[blocker].title}
        </AppText>
        <SquareButton icon="close" label="Not now" variant="plain" onPress={onClose} />
      </View>
      <ResolveBlockerButton blocker={blocker} />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 4, borderRadius: RADII.row },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  title: { flex: 1 },
});
