import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../domain/model/category';
import type { Point } from '../../domain/model/point';
import { LIGHT_COLORS } from '../../theme/colors';
import { SHADOWS } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { Icon } from '../Icon';
import { createDiscStyle, MARKER_FRAME_STYLE } from './markerFrame';

/** The same in both themes, like a category's colour. */
const DISABLED_COLOR = LIGHT_COLORS.secondaryText;
const PIN_SIZE = 34;
const SELECTED_PIN_SIZE = 50;

interface PointPinProps {
  readonly point: Point;
  readonly category: Category;
  readonly isSelected: boolean;
}

/** A disc in the category's colour. A point that cannot alert is grey, with a struck-out bell. */
export function PointPin({ point, category, isSelected }: PointPinProps): ReactElement {
  const colors = useColors();
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const isEnabled = point.enabled && category.enabled;
  const paint = {
    borderColor: colors.onColor,
    backgroundColor: isEnabled ? category.color : DISABLED_COLOR,
  };
  return (
    <View collapsable={false} style={MARKER_FRAME_STYLE}>
      <View style={[createDiscStyle(size), styles.pin, paint]}>
        <Icon
          name={isEnabled ? category.icon : 'bell-off'}
          size={size / 2}
          color={colors.onColor}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { borderWidth: 2.5, boxShadow: SHADOWS.thumb },
});
