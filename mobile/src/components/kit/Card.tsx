import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { colors, floatingShadow, radii, spacing } from '../../theme/theme';

interface CardProps extends ViewProps {
  /** Adds a shadow, for a card over the map. */
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, isFloating && floatingShadow, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
