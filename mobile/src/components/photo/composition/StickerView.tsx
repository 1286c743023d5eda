import type { Sticker } from '@glimmerlane/core/model/photo';
import type { Size } from '@glimmerlane/core/photo/size';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { layout } from '../../kit/layout';
import { StickerArt } from '../art/StickerArt';
import { getBaseSide, getStickerTransform } from './stickerLayout';

interface StickerViewProps extends ComponentProps<typeof Animated.View> {
  sticker: Sticker;
  canvas: Size;
}

export function StickerView({
  sticker,
  canvas,
  style,
  ...viewProps
}: StickerViewProps): ReactElement {
  const baseSide = getBaseSide(canvas);
  const placement = {
    width: baseSide,
    height: baseSide,
    transform: getStickerTransform(sticker, canvas),
  };
  return (
    <Animated.View style={[layout.centered, styles.sticker, placement, style]} {...viewProps}>
      {/* A phone rasterises SVG at its layout size, so the art is laid out at its final size. */}
      <View style={{ transform: [{ scale: 1 / sticker.scale }] }}>
        <StickerArt stickerId={sticker.id} size={baseSide * sticker.scale} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sticker: { position: 'absolute', top: 0, left: 0 },
});
