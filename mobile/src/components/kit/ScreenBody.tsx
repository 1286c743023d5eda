import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { layout } from './layout';

export interface ScreenBodyProps {
  children: ReactNode;
  /** False for content that scrolls or fills by itself, such as a list or a map. */
  isScrollable?: boolean;
}

export function ScreenBody({ children, isScrollable = true }: ScreenBodyProps): ReactElement {
  if (!isScrollable) return <View style={layout.fill}>{children}</View>;
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyStyles.content}
    >
      {children}
    </ScrollView>
  );
}

export const bodyStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
