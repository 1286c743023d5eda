import { getStopName } from '@glimmerlane/core/editing/draftContent';
import type { EditableStop } from '@glimmerlane/core/editing/draftContent';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme/theme';
import { IconButton } from '../../kit/IconButton';
import { layout } from '../../kit/layout';
import { ListRow } from '../../kit/ListRow';
import { Row } from '../../kit/Row';
import { Badge } from '../Badge';

interface StopListRowProps {
  stop: EditableStop;
  index: number;
  isLast: boolean;
  letter: string | undefined;
  onOpen(stopId: string): void;
  onReorder(stopId: string, targetIndex: number): void;
}

export const StopListRow = memo(function StopListRow({
  stop,
  index,
  isLast,
  letter,
  onOpen,
  onReorder,
}: StopListRowProps): ReactElement {
  const { t } = useTranslation();
  const name = getStopName(stop, index);
  const features = [
    letter !== undefined && t('organise.stopList.letter', { letter }),
    stop.isPhotoPoint && t('organise.stop.photoPoint'),
    stop.chapterText.trim() !== '' && t('organise.stopList.chapter'),
  ].filter(Boolean);
  return (
    <Row gap="xs" style={styles.row}>
      <View style={layout.fill}>
        <ListRow
          leading={<Badge>{index + 1}</Badge>}
          title={name}
          subtitle={features.join(' · ') || undefined}
          trailing={null}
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
