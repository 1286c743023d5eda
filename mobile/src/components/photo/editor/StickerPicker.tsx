import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/theme';
import { layout } from '../../kit/layout';
import { Touchable } from '../../kit/Touchable';
import { StickerArt } from '../art/StickerArt';
import type { StickerId } from '../art/stickerCatalog';

interface StickerPickerProps {
  stickerIds: StickerId[];
  height: number;
  onChoose(stickerId: StickerId): void;
}

const TILE_SIDE = 64;
const TILE_GAP = 6;

export function getPickerHeight(rowCount: number): number {
  return rowCount * (TILE_SIDE + TILE_GAP) - TILE_GAP;
}

/** Lays the stickers out in as many rows as `height` holds. */
export function StickerPicker({ stickerIds, height, onChoose }: StickerPickerProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = Math.ceil(stickerIds.length / Math.floor(height / TILE_SIDE));
  return (
    <View style={[styles.grid, { height, width: columnCount * (TILE_SIDE + TILE_GAP) }]}>
      {stickerIds.map(stickerId => (
        <Touchable
          key={stickerId}
          aria-label={t('photo.editor.addSticker', { name: t(`photo.stickers.${stickerId}`) })}
          onPress={() => onChoose(stickerId)}
          style={[layout.centered, styles.tile]}
        >
          <StickerArt stickerId={stickerId} size={TILE_SIDE - spacing.sm} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    backgroundColor: colors.raised,
    borderRadius: radii.field,
  },
});
