import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface SideButtonProps extends Omit<ButtonProps, 'variant' | 'isLoading' | 'style'> {
  icon: IconName;
}

/** At a font scale of 1. */
const MIN_LABELLED_WINDOW_WIDTH = 330;

/** A secondary action beside the main button. It shows `icon` where `label` would not fit. */
export function SideButton({
  icon,
  label,
  accessibilityLabel = label,
  ...buttonProps
}: SideButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width < MIN_LABELLED_WINDOW_WIDTH * fontScale) {
    return <IconButton icon={icon} accessibilityLabel={accessibilityLabel} {...buttonProps} />;
  }
  return (
    <Button
      variant="secondary"
      label={label}
      accessibilityLabel={accessibilityLabel}
      {...buttonProps}
    />
  );
}
