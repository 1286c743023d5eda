import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { spacing } from '../../theme/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
}

export function Row({
  gap = 'md',
  isWrapping = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
