import type { PlacedSticker } from '@glimmerlane/core/photo/decoration';
import type { Size } from '@glimmerlane/core/photo/size';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { colors, floatingShadow, radii } from '../../../theme/theme';
import { Icon } from '../../kit/Icon';
import { layout } from '../../kit/layout';
import type { GestureAnchor } from './gestureAnchor';
import { chooseHandleCorner, getBoxSide, getCentre, getHandlePosition } from './stickerGeometry';
import { useLiveSticker } from './useLiveSticker';

interface SelectionBoxProps {
  sticker: PlacedSticker;
  canvas: Size;
  liveStickers: SharedValue<PlacedSticker[]>;
  anchor: SharedValue<GestureAnchor | null>;
}

const HANDLE_DIAMETER = 32;

/** Draws the selected sticker's outline and handle. `useStickerGesture` handles their touches. */
export function SelectionBox({
  sticker,
  canvas,
  liveStickers,
  anchor,
}: SelectionBoxProps): ReactElement {
  const liveSticker = useLiveSticker(sticker, liveStickers);

  const outlineStyle = useAnimatedStyle(() => {
    const side = getBoxSide(liveSticker.get(), canvas);
    const { x, y } = getCentre(liveSticker.get(), canvas);
    return {
      width: side,
      height: side,
      transform: [
        { translateX: x - side / 2 },
        { translateY: y - side / 2 },
        { rotate: `${liveSticker.get().rotation}deg` },
      ],
    };
  });

  const handleStyle = useAnimatedStyle(() => {
    // The handle keeps its corner until the gesture ends.
    const cornerAngleDeg = chooseHandleCorner(anchor.get()?.sticker ?? liveSticker.get(), canvas);
    const { x, y } = getHandlePosition(liveSticker.get(), canvas, cornerAngleDeg);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <View aria-hidden style={layout.inertOverlay}>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View testID="sticker-handle" style={[layout.centered, styles.handle, handleStyle]}>
        <Icon name="arrow-top-left-bottom-right" size={18} color="night" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderColor: colors.text,
    borderRadius: radii.field,
    borderWidth: 2,
  },
  handle: {
    ...floatingShadow,
    position: 'absolute',
    top: -HANDLE_DIAMETER / 2,
    left: -HANDLE_DIAMETER / 2,
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    backgroundColor: colors.text,
    borderRadius: radii.pill,
  },
});
