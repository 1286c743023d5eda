import { memo } from 'react';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { STICKER_BOX_SIDE } from './shapes';
import { STICKER_ARTWORK } from './stickerCatalog';

interface StickerArtProps {
  stickerId: string;
  size: number;
}

export const StickerArt = memo(function StickerArt({
  stickerId,
  size,
}: StickerArtProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${STICKER_BOX_SIDE} ${STICKER_BOX_SIDE}`}>
      {STICKER_ARTWORK[stickerId]}
    </Svg>
  );
});
