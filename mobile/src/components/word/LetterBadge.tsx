import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, spacing, targetSizes } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';
import { formatLetterSummary } from './letterText';
import type { CollectedLetters } from './letterText';

interface LetterBadgeProps {
  letters: CollectedLetters;
  onPress(): void;
}

export function LetterBadge({ letters, onPress }: LetterBadgeProps): ReactElement {
  const { t } = useTranslation();
  const text = formatLetterSummary(letters);
  return (
    <Touchable
      aria-label={t('walk.word.badge', { letters: text })}
      onPress={onPress}
      style={styles.badge}
    >
      <Icon name="creation" size={20} color="gold" />
      <AppText variant="label" color="gold" maxFontSizeMultiplier={1.3} style={styles.letters}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...floatingShadow,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: targetSizes.large,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  letters: { flexShrink: 1, letterSpacing: 1 },
});
