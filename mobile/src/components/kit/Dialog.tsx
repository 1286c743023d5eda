import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Card } from './Card';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  actions: ButtonProps[];
  dismissLabel?: string;
  onDismiss(): void;
}

/** A modal question. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  children,
  actions,
  dismissLabel,
  onDismiss,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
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
    </Modal>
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
