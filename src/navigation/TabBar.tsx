import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { useTabBarBottomMargin } from '../components/hooks/useTabBarInset';
import { Icon, type IconName } from '../components/Icon';
import type { TabRoutes } from '../components/routes';
import { Touchable } from '../components/Touchable';
import { SHADOWS, TAB_BAR } from '../theme/metrics';
import { DARK_THEME, ThemeContext } from '../theme/theme';

const ICON_BY_TAB: Readonly<Record<keyof TabRoutes, IconName>> = {
  Home: 'home-variant',
  Radar: 'radar',
  List: 'format-list-bulleted',
  Map: 'map',
  Settings: 'cog',
};

/** The floating pill. Only the focused tab shows its label. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  const appTheme = useContext(ThemeContext);
  const bottom = useTabBarBottomMargin();
  const focusedRoute = state.routes[state.index];
  // A screen hides the bar with React Navigation's `tabBarStyle: { display: 'none' }` option.
  const tabBarStyle = focusedRoute && descriptors[focusedRoute.key]?.options.tabBarStyle;
  if ((tabBarStyle as ViewStyle | undefined)?.display === 'none') return null;

  const { colors, isDark } = focusedRoute?.name === 'Radar' ? DARK_THEME : appTheme;
  const surface = {
    backgroundColor: colors.card,
    borderColor: isDark ? colors.border : colors.card,
  };
  return (
    <View role="tablist" style={[styles.bar, surface, { bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isFocused = index === state.index;
        const color = isFocused ? colors.accentText : colors.secondaryText;
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isFocused) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={ICON_BY_TAB[name as keyof TabRoutes]} size={26} color={color} />
            {isFocused && (
              <AppText allowFontScaling={false} style={[styles.label, { color }]}>
                {name}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    height: TAB_BAR.height,
    paddingHorizontal: 8,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: TAB_BAR.radius,
    boxShadow: SHADOWS.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
});
