import type { Decoration, PlacedSticker } from '@glimmerlane/core/photo/decoration';
import type { Size } from '@glimmerlane/core/photo/size';
import dayjs from 'dayjs';
import type { ReactElement, Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../state/hooks';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { colors } from '../../../theme/theme';
import { layout } from '../../kit/layout';
import { FrameArt } from '../art/FrameArt';
import { StickerView } from './StickerView';

interface PhotoCompositionProps {
  photo: LocalPhoto;
  canvas: Size;
  /** Defaults to the photo's own. */
  decoration?: Decoration;
  isThumbnail?: boolean;
  /** Must return a keyed `StickerView`. The editor uses it to animate the stickers. */
  renderSticker?(sticker: PlacedSticker): ReactElement;
  onImageLoad?(): void;
  onImageError?(): void;
  ref?: Ref<View>;
}

/** The photo, its frame and its stickers. The editor, the lists and the export all draw this. */
export function PhotoComposition({
  photo,
  canvas,
  decoration = photo.decoration,
  isThumbnail = false,
  renderSticker = sticker => <StickerView key={sticker.key} sticker={sticker} canvas={canvas} />,
  onImageLoad,
  onImageError,
  ref,
}: PhotoCompositionProps): ReactElement {
  const { files } = useServices().device;
  return (
    <View ref={ref} collapsable={false} style={[styles.canvas, canvas]}>
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri: files.getUri(isThumbnail ? photo.thumbnailPath : photo.originalPath) }}
        // Android fades an image in, and an export would capture it half transparent.
        fadeDuration={0}
        onLoad={onImageLoad}
        onError={onImageError}
        style={canvas}
      />
      <View aria-hidden style={layout.inertOverlay}>
        <FrameArt
          frameId={decoration.frameId}
          aspectRatio={photo.width / photo.height}
          trailName={photo.trailName}
          year={dayjs(photo.createdAtMs).year()}
        />
      </View>
      {decoration.stickers.map(renderSticker)}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', backgroundColor: colors.card },
});
