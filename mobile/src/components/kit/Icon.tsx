import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';
import { colors } from '../../theme/theme';
import type { ColorName } from '../../theme/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
