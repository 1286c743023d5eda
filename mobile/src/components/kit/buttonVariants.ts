import type { ViewStyle } from 'react-native';
import { colors } from '../../theme/theme';
import type { ColorName } from '../../theme/theme';

export const buttonVariants = {
  primary: { surface: { backgroundColor: colors.gold }, contentColor: 'night' },
  secondary: {
    surface: { backgroundColor: colors.raised, borderColor: colors.border, borderWidth: 1 },
    contentColor: 'text',
  },
  danger: { surface: { backgroundColor: colors.berry }, contentColor: 'white' },
  plain: { surface: {}, contentColor: 'gold' },
} satisfies Record<string, { surface: ViewStyle; contentColor: ColorName }>;

export type ButtonVariant = keyof typeof buttonVariants;
