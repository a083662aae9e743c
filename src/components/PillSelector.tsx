import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillSelectorProps<TValue> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly { readonly value: TValue; readonly label: string }[];
  readonly value: TValue;
  readonly onChange: (value: TValue) => void;
}

export function PillSelector<TValue>(props: PillSelectorProps<TValue>): ReactElement {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  // Equal widths while the labels fit; larger text widens a pill and wraps the row.
  const minWidth = `${Math.floor(99 / options.length)}%` as const;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={[styles.pill, { minWidth }, isSelected && { backgroundColor: colors.button }]}
          >
            <AppText
              variant="button"
              color={isSelected ? 'onColor' : 'secondaryText'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    marginVertical: 8,
    borderRadius: RADII.row,
  },
  pill: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.control,
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
