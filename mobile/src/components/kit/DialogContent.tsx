import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Card } from './Card';

export interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  actions: ButtonProps[];
  dismissLabel?: string;
  onDismiss(): void;
}

/** The scrim and the card of a `Dialog` or a `RootDialog`. */
export function DialogContent({
  title,
  message,
  children,
  actions,
  dismissLabel,
  onDismiss,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.sm;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingVertical }]}
      >
        <Card isFloating style={styles.card}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="quietText">{message}</AppText>}
          {children}
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
          <Button
            variant="secondary"
            label={dismissLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  card: { padding: spacing.xl, borderRadius: radii.sheet },
});
