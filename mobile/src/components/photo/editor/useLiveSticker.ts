import type { PlacedSticker } from '@glimmerlane/core/photo/decoration';
import { useDerivedValue } from 'react-native-reanimated';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';

/** Changes only when this sticker moves, so moving another one recomputes none of its styles. */
export function useLiveSticker(
  sticker: PlacedSticker,
  liveStickers: SharedValue<PlacedSticker[]>,
): DerivedValue<PlacedSticker> {
  return useDerivedValue(
    () => liveStickers.get().find(({ key }) => key === sticker.key) ?? sticker,
  );
}
