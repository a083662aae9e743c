import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { useColors } from '../theme/theme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  readonly label: string;
  readonly error?: string;
  readonly onBlur?: () => void;
  readonly ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, error, onBlur, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = error === undefined ? restingBorderColor : colors.danger;
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.fill, borderColor },
        ]}
      />
      {error !== undefined && (
        <AppText variant="caption" color="dangerText" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingVertical: 8 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
