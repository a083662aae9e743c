import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AlertScopeNotice } from '../../../components/AlertScopeNotice';
import { BottomFade } from '../../../components/BottomFade';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { PageHeader } from '../../../components/PageHeader';
import { PageScrollView } from '../../../components/PageScrollView';
import { SnackbarAnchor } from '../../../components/SnackbarAnchor';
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
        <PageScrollView contentContainerStyle={styles.content}>
          <BackgroundStopNotice />
          <LocationNotice />
          <MuteNotice />
          <AlertScopeNotice />
          <PointCountCard />
          <StorageNotice />
          <ModeCards />
          <AdBanner />
        </PageScrollView>
        <BottomFade height={FADE_HEIGHT} />
        <SnackbarAnchor bottom={8} />
      </View>
      <MarkHereButton />
      <ExitGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 12,
    paddingTop: 4,
    paddingBottom: FADE_HEIGHT,
    paddingHorizontal: PAGE_PADDING,
  },
});
