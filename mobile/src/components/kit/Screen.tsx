import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme/theme';
import { layout } from './layout';
import { ScreenBody } from './ScreenBody';
import type { ScreenBodyProps } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends ScreenBodyProps {
  /** Without a title there is no header. */
  title?: string;
  headerAction?: ReactNode;
  /** The main actions, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a screen on the stack. */
export function Screen({ title, headerAction, footer, ...bodyProps }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { paddingTop: insets.top }]}>
        {title !== undefined && <ScreenHeader title={title} action={headerAction} />}
        <ScreenBody {...bodyProps} />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
