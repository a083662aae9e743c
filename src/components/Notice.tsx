import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { getTintStyle } from '../theme/tintStyle';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MIN_BODY_WIDTH = 170;

export interface LabelledAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface NoticeProps {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly messageLineLimit?: number;
  readonly actions?: readonly LabelledAction[];
}

/** A standing message inside a screen, with the actions that resolve it. */
export function Notice(props: NoticeProps): ReactElement {
  const { tone, icon, title, message, messageLineLimit, actions = [] } = props;
  const colors = useColors();
  const textColor = `${tone}Text` as const;
  return (
    <View style={[styles.notice, getTintStyle(colors, tone)]}>
      <View style={[styles.body, { flexBasis: MIN_BODY_WIDTH * PixelRatio.getFontScale() }]}>
        <Icon name={icon} color={colors[textColor]} />
        <View style={styles.texts}>
          <AppText variant="button" color={textColor}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" numberOfLines={messageLineLimit}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
              <View style={[styles.pill, { backgroundColor: colors.tintHighlight }]}>
                <AppText variant="caption" color={textColor} style={styles.actionLabel}>
                  {label}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The actions wrap below the text when both do not fit on one line.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: RADII.row,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingRight: 4,
  },
  texts: { flex: 1, gap: 2 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 3,
    paddingVertical: 8,
    justifyContent: 'center',
  },
  pill: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: 18 },
  actionLabel: { fontWeight: '700' },
});
