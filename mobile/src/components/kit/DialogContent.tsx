import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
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
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
    paddingVertical: spacing.xxl * 2,
  },
  card: { padding: spacing.xl, borderRadius: radii.sheet },
});
