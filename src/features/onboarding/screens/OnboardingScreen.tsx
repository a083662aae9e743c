import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../../components/ActionButton';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { PAGE_PADDING } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import {
  AlertIllustration,
  ImportIllustration,
  PrivacyIllustration,
} from '../components/Illustrations';
import { OnboardingPage } from '../components/OnboardingPage';

const PAGES = [
  {
    Illustration: AlertIllustration,
    title: 'Know what is ahead',
    message:
      'Roadcue warns you before each camera on your own lists, offline and with the screen locked.',
  },
  {
    Illustration: PrivacyIllustration,
    title: 'Private by design',
    message:
      'To warn you, Roadcue needs your precise location. It is compared with your points on this phone. No account, no tracking.',
  },
  {
    Illustration: ImportIllustration,
    title: 'Bring your own list',
    message:
      'Import a CSV, GPX, KML, OV2 or RUPI file. Camera warnings are restricted in some countries, so check the law where you drive.',
  },
];
const LOCATION_PAGE_INDEX = 1;
const LAST_PAGE_INDEX = PAGES.length - 1;

export function OnboardingScreen(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { driving, settings } = useServices();
  const isMotionReduced = useReducedMotion();
  const canRequestLocation = useDrive((state) => state.permissions?.location === 'undetermined');
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [pageHeight, setPageHeight] = useState<number>();

  function showPage(index: number): void {
    setPageIndex(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  function finishOnboarding(destination: 'Home' | 'Import'): void {
    settings.setState({ hasCompletedOnboarding: true });
    const routes = destination === 'Home' ? (['Tabs'] as const) : (['Tabs', 'Import'] as const);
    navigation.reset({ index: routes.length - 1, routes: routes.map((name) => ({ name })) });
  }

  async function requestLocation(): Promise<void> {
    await driving.requestPermission('location');
    showPage(LOCATION_PAGE_INDEX + 1);
  }

  function renderPrimaryButton(): ReactElement {
    if (pageIndex === LAST_PAGE_INDEX) {
      return (
        <ActionButton
          label="Import a file"
          icon="tray-arrow-down"
          onPress={() => finishOnboarding('Import')}
        />
      );
    }
    if (pageIndex === LOCATION_PAGE_INDEX && canRequestLocation) {
      return <ActionButton label="Continue" onPress={() => void requestLocation()} />;
    }
    return <ActionButton label="Next" onPress={() => showPage(pageIndex + 1)} />;
  }

  useBackHandler(pageIndex > 0 && isFocused, () => showPage(pageIndex - 1));

  const padding = { paddingTop: insets.top + 12, paddingBottom: Math.max(insets.bottom, 8) };
  return (
    <View style={[styles.fill, padding, { backgroundColor: colors.page }]}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        style={styles.fill}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {PAGES.map(({ Illustration, title, message }, index) => (
          <OnboardingPage
            key={title}
            title={title}
            message={message}
            isCurrent={index === pageIndex}
            pageHeight={pageHeight}
          >
            <Illustration />
          </OnboardingPage>
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`}
        style={styles.dots}
      >
        {PAGES.map(({ title }, index) => (
          <View
            key={title}
            style={[
              styles.dot,
              index === pageIndex
                ? { width: 24, backgroundColor: colors.accent }
                : { backgroundColor: colors.track },
            ]}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        {renderPrimaryButton()}
        <ActionButton
          label={pageIndex === LAST_PAGE_INDEX ? 'Later' : 'Skip'}
          variant="text"
          onPress={() => finishOnboarding('Home')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: 16 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  buttons: { gap: 4, paddingHorizontal: PAGE_PADDING },
});
