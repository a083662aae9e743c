import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomFade } from '../../../components/BottomFade';
import { useLibrary, useServices } from '../../../components/hooks/useServices';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { PageHeader } from '../../../components/PageHeader';
import { PageScrollView } from '../../../components/PageScrollView';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SnackbarAnchor } from '../../../components/SnackbarAnchor';
import { formatInteger } from '../../../domain/text/format';
import { PAGE_PADDING } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import { AlertSettings } from '../components/AlertSettings';
import { DisplaySettings } from '../components/DisplaySettings';
import { MapCacheSection } from '../components/MapCacheSection';
import { TierCard } from '../components/TierCard';

export function SettingsScreen(): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const { appVersion } = useServices().adapters.device;
  const categoryCount = useLibrary((state) => state.categories.length);
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <PageHeader title="Settings" />
      <PageScrollView contentContainerStyle={[styles.content, { paddingBottom: tabBarInset }]}>
        <TierCard />
        <Section label="Your points">
          <Row
            icon="shape"
            iconColor={colors.danger}
            title="Categories"
            value={formatInteger(categoryCount)}
            onPress={() => navigation.navigate('Categories')}
          />
          <Row
            icon="content-duplicate"
            iconColor={colors.violet}
            title="Duplicates"
            onPress={() => navigation.navigate('Duplicates')}
          />
          <Row
            icon="tray-arrow-down"
            title="Import"
            onPress={() => navigation.navigate('Import')}
          />
          <Row
            icon="export-variant"
            iconColor={colors.success}
            title="Export"
            onPress={() => navigation.navigate('Export')}
          />
        </Section>
        <AlertSettings />
        <DisplaySettings />
        <MapCacheSection />
        <Section label="About" footnote={`Roadcue ${appVersion}`}>
          <Row
            icon="book-open-page-variant"
            title="Manual"
            onPress={() => navigation.navigate('Manual')}
          />
          <Row
            icon="shield-lock"
            iconColor={colors.success}
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon="license"
            iconColor={colors.violet}
            title="Licences and credits"
            onPress={() => navigation.navigate('Licences')}
          />
        </Section>
      </PageScrollView>
      <BottomFade height={tabBarInset} />
      <SnackbarAnchor bottom={tabBarInset} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 20, paddingTop: 4, paddingHorizontal: PAGE_PADDING },
});
