import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState';
import { useTabBarInset } from '../../../components/hooks/useTabBarInset';
import { SnackbarAnchor } from '../../../components/SnackbarAnchor';
import { SquareButton } from '../../../components/SquareButton';
import type { PermissionBlocker } from '../../../domain/model/permissions';
import { PAGE_PADDING } from '../../../theme/metrics';
import { DARK_THEME, ThemeContext } from '../../../theme/theme';
import { BLOCKER_TEXTS } from '../../permissions/blockerTexts';
import { ResolveBlockerButton } from '../../permissions/components/ResolveBlockerButton';
import { useLocationBlocker } from '../../permissions/hooks/useLocationBlocker';
import { AlertAllButton } from '../components/AlertAllButton';
import { RadarControls } from '../components/RadarControls';
import { RadarReadouts } from '../components/RadarReadouts';
import { RadarScope } from '../components/RadarScope';
import { RadarStatus } from '../components/RadarStatus';
import { useDrivingDisplay } from '../hooks/useDrivingDisplay';
import { computeScopeSize, CORNER_BUTTON_SIZE } from '../scopeSize';

export function RadarScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const blocker = useLocationBlocker();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={[styles.screen, { paddingTop: insets.top + 12, paddingBottom: tabBarInset }]}>
        {/* A hidden tab stays mounted; without this condition it would animate on every fix. */}
        {isFocused && (blocker ? <LocationExplainer blocker={blocker} /> : <RadarContent />)}
      </View>
    </ThemeContext>
  );
}

function LocationExplainer({ blocker }: { readonly blocker: PermissionBlocker }): ReactElement {
  const { icon, title, message } = BLOCKER_TEXTS[blocker];
  return (
    <ScrollView contentContainerStyle={styles.explainer}>
      <EmptyState icon={icon} title={title} message={message}>
        <ResolveBlockerButton blocker={blocker} />
      </EmptyState>
    </ScrollView>
  );
}

function RadarContent(): ReactElement {
  const navigation = useNavigation();
  const [scopeSize, setScopeSize] = useState(0);
  useDrivingDisplay();
  return (
    <View style={styles.content}>
      <RadarStatus />
      <View
        testID="radar-area"
        style={styles.scopeArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setScopeSize(computeScopeSize(layout.width - 2 * PAGE_PADDING, layout.height))
        }
      >
        <View style={styles.scope}>{scopeSize > 0 && <RadarScope size={scopeSize} />}</View>
        <View style={styles.alertAllButton}>
          <AlertAllButton size={CORNER_BUTTON_SIZE} />
        </View>
        <View style={styles.windscreenButton}>
          <SquareButton
            icon="flip-horizontal"
            label="Windscreen mode"
            size={CORNER_BUTTON_SIZE}
            onPress={() => navigation.navigate('Windscreen')}
          />
        </View>
        <SnackbarAnchor bottom={0} />
      </View>
      <RadarReadouts />
      <RadarControls />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.page },
  explainer: { flexGrow: 1, paddingHorizontal: PAGE_PADDING },
  content: { flex: 1, gap: 10, paddingHorizontal: PAGE_PADDING },
  scopeArea: { flex: 1, marginHorizontal: -PAGE_PADDING },
  // Out of the layout flow, so that the canvas never resizes the area that it is measured from.
  scope: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  alertAllButton: { position: 'absolute', top: 0, left: PAGE_PADDING },
  windscreenButton: { position: 'absolute', top: 0, right: PAGE_PADDING },
});
