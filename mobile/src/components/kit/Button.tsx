import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { colors, radii, spacing, targetSizes } from '../../theme/theme';
import type { TargetSize } from '../../theme/theme';
import { AppText } from './AppText';
import { buttonVariants } from './buttonVariants';
import type { ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** Defaults to `label`. Set it where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: TargetSize;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  // Dimmed gold turns brown on the night colour, and still looks like the next thing to tap.
  const shownVariant = isDisabled && variant === 'primary' ? 'secondary' : variant;
  const { surface, contentColor } = buttonVariants[shownVariant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, surface, { minHeight: targetSizes[size] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={contentColor} />}
      <AppText variant="label" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
