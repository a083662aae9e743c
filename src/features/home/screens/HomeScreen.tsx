import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AlertScopeNotice } from '../../../components/AlertScopeNotice';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { PageHeader } from '../../../components/PageHeader';
import { SnackbarAnchor } from '../../../components/SnackbarAnchor';
import { applyOpacity } from '../../../theme/colors';
import { PAGE_PADDING } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import { BackgroundStopNotice } from '../../permissions/components/BackgroundStopNotice';
import { AdBanner } from '../../upgrade/components/AdBanner';
import { ExitGuard } from '../../upgrade/components/ExitGuard';
import { StorageNotice } from '../../upgrade/components/StorageNotice';
import { GpsStatusLine } from '../components/GpsStatusLine';
import { LocationNotice } from '../components/LocationNotice';
import { MarkHereButton } from '../components/MarkHereButton';
import { ModeCards } from '../components/ModeCards';
import { MuteNotice } from '../components/MuteNotice';
import { PointCountCard } from '../components/PointCountCard';

const FADE_HEIGHT = 16;

export function HomeScreen(): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingBottom: tabBarInset }]}>
      <PageHeader title="Roadcue" subtitle={<GpsStatusLine />}>
        <ActionButton
          label="Import"
          icon="tray-arrow-down"
          variant="tonal"
          onPress={() => navigation.navigate('Import')}
        />
      </PageHeader>
      <View style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <BackgroundStopNotice />
          <LocationNotice />
          <MuteNotice />
          <AlertScopeNotice />
          <PointCountCard />
          <StorageNotice />
          <ModeCards />
          <AdBanner />
        </ScrollView>
        <LinearGradient colors={[applyOpacity(colors.page, 0), colors.page]} style={styles.fade} />
        <SnackbarAnchor bottom={8} />
      </View>
      <MarkHereButton />
      <ExitGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 12, paddingTop: 4, paddingBottom: FADE_HEIGHT, paddingHorizontal: PAGE_PADDING },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
