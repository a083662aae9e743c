import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PAGE_PADDING, RADII, SHADOWS } from '../theme/metrics';
import { useColors } from '../theme/theme';

const ENTRY_OFFSET = 80;
const CLOSE_DISTANCE = 60;
const CLOSE_VELOCITY = 800;
const SLIDE_ANIMATION = { duration: 180 };

interface SheetSurfaceProps {
  /** Shown under the handle. Dragging either downwards closes the sheet. */
  readonly header: ReactNode;
  readonly onClose: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The rounded panel of a bottom sheet. Its parent positions it; `Sheet` makes it modal. */
export function SheetSurface({
  header,
  onClose,
  style,
  children,
}: SheetSurfaceProps): ReactElement {
  const colors = useColors();
  const offset = useSharedValue(ENTRY_OFFSET);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_ANIMATION));
  }, [offset]);

  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE_ANIMATION));
    },
  });

  return (
    <Animated.View style={[styles.surface, { backgroundColor: colors.card }, style, position]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.track }]} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.floating,
  },
  header: { paddingHorizontal: PAGE_PADDING },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    borderRadius: 3,
    marginTop: 10,
    marginBottom: 6,
  },
});
