import { getStopName } from '@glimmerlane/core/editing/draftContent';
import type { EditableStop } from '@glimmerlane/core/editing/draftContent';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../text/format';
import { colors, spacing } from '../../../theme/theme';
import { IconButton } from '../../kit/IconButton';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { StopButton } from './StopButton';

interface StopListRowProps {
  stop: EditableStop;
  index: number;
  isLast: boolean;
  /** Marks the row, because unnamed stops look the same after a swap. */
  wasMoved: boolean;
  /** The straight-line distance from the previous stop; null for the first. */
  gapM: number | null;
  letter: string | undefined;
  onOpen(stopId: string): void;
  onReorder(stopId: string, targetIndex: number): void;
}

export const StopListRow = memo(function StopListRow({
  stop,
  index,
  isLast,
  wasMoved,
  gapM,
  letter,
  onOpen,
  onReorder,
}: StopListRowProps): ReactElement {
  const { t } = useTranslation();
  const name = getStopName(stop, index);
  const facts = [
    gapM === null
      ? t('organise.stopList.start')
      : t('organise.stopList.gap', { distance: formatDistance(gapM) }),
    letter !== undefined && t('organise.stopList.letter', { letter }),
    stop.isPhotoPoint && t('organise.stop.photoPoint'),
    stop.chapterText.trim() !== '' && t('organise.stopList.chapter'),
  ].filter(Boolean);
  return (
    <Row gap="xs" style={styles.row}>
      <View style={layout.fill}>
        <StopButton
          stop={stop}
          index={index}
          nameLineCount={2}
          caption={facts.join(' · ')}
          isHighlighted={wasMoved}
          onPress={() => onOpen(stop.id)}
        />
      </View>
      <IconButton
        icon="arrow-up"
        accessibilityLabel={t('organise.stopList.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onReorder(stop.id, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        accessibilityLabel={t('organise.stopList.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onReorder(stop.id, index + 1)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
