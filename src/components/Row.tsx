import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface RowContentProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  /** `#RRGGBB`; the accent colour by default. */
  readonly iconColor?: string;
}

interface RowProps extends RowContentProps {
  /** The current value, shown at the end of the row. */
  readonly value?: string;
  /** Replaces the chevron. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
}

/** A row of a `Section`. With `onPress` it is a button that shows a chevron. */
export function Row({ onPress, trailing, ...props }: RowProps): ReactElement {
  const colors = useColors();
  const { title, subtitle, icon, iconColor = colors.accent, value } = props;
  const chevron = onPress && <Icon name="chevron-right" color={colors.secondaryText} />;
  const content = (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} color={iconColor} size={38} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="secondaryText" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing ?? chevron}
    </View>
  );
  if (!onPress) return content;
  const label = value === undefined ? title : `${title}, ${value}`;
  return (
    <Touchable label={label} accessibilityHint={subtitle} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // The value wraps below the title when both do not fit on one line.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
});
