import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { colors, radii, spacing, targetSizes, typography } from '../../theme/theme';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quietText}
        // On iOS the keyboard can cover a multiline input that scrolls by itself.
        scrollEnabled={!inputProps.multiline}
        selectionColor={colors.gold}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {hasError && (
        <AppText role="alert" aria-live="polite" variant="caption" color="berryText">
          {errorMessage}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="quietText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  input: {
    minHeight: targetSizes.regular + spacing.xs,
    padding: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.gold,
    outlineColor: colors.gold,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.berryText, outlineColor: colors.berryText },
});
