import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWalkController } from '../../state/hooks';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { HoldHandsArt } from './HoldHandsArt';

export function HoldHandsCard(): ReactElement {
  const { t } = useTranslation();
  const { dismissHoldHandsCard } = useWalkController();
  return (
    <Card isFloating role="alert" aria-live="assertive" style={styles.card}>
      <HoldHandsArt size={56} />
      <View style={layout.fill}>
        <AppText variant="heading" color="white" maxFontSizeMultiplier={1.3}>
          {t('walk.holdHandsTitle')}
        </AppText>
        <AppText variant="caption" color="white" maxFontSizeMultiplier={1.3}>
          {t('walk.holdHandsMessage')}
        </AppText>
      </View>
      <IconButton
        icon="check-bold"
        size="large"
        color="berry"
        accessibilityLabel={t('walk.holdHandsDismiss')}
        onPress={dismissHoldHandsCard}
        style={styles.dismissButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.berry,
    borderWidth: 0,
  },
  dismissButton: { backgroundColor: colors.white, borderWidth: 0 },
});
