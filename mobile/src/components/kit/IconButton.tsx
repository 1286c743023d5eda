import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii, targetSizes } from '../../theme/theme';
import type { ColorName, TargetSize } from '../../theme/theme';
import { buttonVariants } from './buttonVariants';
import type { ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: TargetSize;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  size = 'regular',
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { surface, contentColor } = buttonVariants[variant];
  const diameter = targetSizes[size];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, surface, { width: diameter, height: diameter }, style]}
    >
      <Icon name={icon} size={diameter / 2} color={color ?? contentColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
