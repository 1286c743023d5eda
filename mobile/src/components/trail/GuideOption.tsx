import type { Guide } from '@glimmerlane/core/model/guide';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/theme';
import { GuidePortrait } from '../guide/GuidePortrait';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';

interface GuideOptionProps {
  guide: Guide;
  isAvailable: boolean;
  isSelected: boolean;
  sampleStatus: 'idle' | 'loading' | 'playing';
  onSelect(): void;
  onToggleSample(): void;
}

export function GuideOption({
  guide,
  isAvailable,
  isSelected,
  sampleStatus,
  onSelect,
  onToggleSample,
}: GuideOptionProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = sampleStatus === 'playing';
  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={t(`trail.guides.${guide}.name`)}
        disabled={!isAvailable}
        onPress={onSelect}
        style={styles.choice}
      >
        <GuidePortrait guide={guide} size={88} mood={isPlaying ? 'speaking' : 'idle'} />
        <AppText variant="heading" style={styles.name}>
          {t(`trail.guides.${guide}.name`)}
        </AppText>
        <AppText variant="caption" color="quietText" isCentered>
          {t(`trail.guides.${guide}.manner`)}
        </AppText>
        <View style={styles.tick}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'gold' : 'outline'}
          />
        </View>
      </Touchable>
      {isAvailable ? (
        <Button
          variant="secondary"
          icon={isPlaying ? 'stop' : 'volume-high'}
          label={t(isPlaying ? 'trail.stopHearing' : 'trail.hear')}
          accessibilityLabel={t(isPlaying ? 'trail.stopHearing' : `trail.guides.${guide}.hear`)}
          isLoading={sampleStatus === 'loading'}
          onPress={onToggleSample}
        />
      ) : (
        <AppText variant="caption" color="gold" isCentered>
          {t('trail.voiceNotDownloaded')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.sm, borderColor: colors.card, borderWidth: 2 },
  selectedCard: { borderColor: colors.gold },
  choice: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.md },
  name: { marginTop: spacing.sm },
  tick: { position: 'absolute', top: 0, right: 0 },
});
