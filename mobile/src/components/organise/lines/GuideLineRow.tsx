import { guideLineSchema } from '@glimmerlane/core/model/guide';
import type { GuideLine } from '@glimmerlane/core/model/guide';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, targetSizes } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { Card } from '../../kit/Card';
import { IconButton } from '../../kit/IconButton';
import { Touchable } from '../../kit/Touchable';
import { findFieldError } from '../DraftTextField';
import { formatLineCaption } from './formatLineCaption';

interface GuideLineRowProps {
  line: GuideLine;
  isPlaying: boolean;
  onEdit(lineId: string): void;
  onPlay(line: GuideLine): void;
  onStop(): void;
}

export const GuideLineRow = memo(function GuideLineRow({
  line,
  isPlaying,
  onEdit,
  onPlay,
  onStop,
}: GuideLineRowProps): ReactElement {
  const { t } = useTranslation();
  const errorMessage = findFieldError(guideLineSchema.shape.text, line.text);
  return (
    <Card style={styles.card}>
      <Touchable style={styles.text} onPress={() => onEdit(line.id)}>
        <AppText variant="caption" color="quietText">
          {formatLineCaption(line)}
        </AppText>
        <AppText>{line.text}</AppText>
        {errorMessage !== undefined && (
          <AppText variant="caption" color="berryText">
            {errorMessage}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        color="gold"
        accessibilityLabel={
          isPlaying ? t('organise.lines.stop') : t('organise.lines.listenTo', { text: line.text })
        }
        isDisabled={errorMessage !== undefined}
        onPress={() => (isPlaying ? onStop() : onPlay(line))}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, justifyContent: 'center', minHeight: targetSizes.regular },
});
