import type { PlacedSticker } from '@glimmerlane/core/photo/decoration';
import type { Size } from '@glimmerlane/core/photo/size';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import type { StickerId } from '../art/stickerCatalog';
import { getStickerTransform } from '../composition/stickerLayout';
import { StickerView } from '../composition/StickerView';
import { STICKER_ACTION_NAMES } from './stickerActions';
import type { StickerActionName } from './stickerActions';
import { useLiveSticker } from './useLiveSticker';

interface EditableStickerProps {
  sticker: PlacedSticker;
  canvas: Size;
  liveStickers: SharedValue<PlacedSticker[]>;
  onAction(name: StickerActionName, sticker: PlacedSticker): void;
}

export const EditableSticker = memo(function EditableSticker({
  sticker,
  canvas,
  liveStickers,
  onAction,
}: EditableStickerProps): ReactElement {
  const { t } = useTranslation();
  const liveSticker = useLiveSticker(sticker, liveStickers);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getStickerTransform(liveSticker.get(), canvas),
  }));

  return (
    <StickerView
      accessible
      role="img"
      aria-label={t('photo.editor.placedSticker', {
        name: t(`photo.stickers.${sticker.id as StickerId}`),
        x: Math.round(sticker.x * 100),
        y: Math.round(sticker.y * 100),
        size: Math.round(sticker.scale * 100),
        rotation: Math.round(sticker.rotation),
      })}
      accessibilityActions={STICKER_ACTION_NAMES.map(name => ({
        name,
        label: t(`photo.editor.actions.${name}`),
      }))}
      onAccessibilityAction={event =>
        onAction(event.nativeEvent.actionName as StickerActionName, sticker)
      }
      sticker={sticker}
      canvas={canvas}
      style={animatedStyle}
    />
  );
});
