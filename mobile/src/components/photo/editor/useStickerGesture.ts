import type { PlacedSticker } from '@glimmerlane/core/photo/decoration';
import type { Size } from '@glimmerlane/core/photo/size';
import { useEffect } from 'react';
import { GestureStateManager, useManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createAnchor, followPointers } from './gestureAnchor';
import type { GestureAnchor, Pointer } from './gestureAnchor';
import { findStickerAt, isOnHandle } from './stickerGeometry';

export interface StickerGestureOptions {
  stickers: PlacedSticker[];
  selectedKey: number | null;
  /** The view that receives the touches. The canvas is at its centre. */
  stage: Size;
  canvas: Size;
  onSelect(key: number | null): void;
  /** Runs once for each gesture, when the last pointer lifts. */
  onStickerChange(sticker: PlacedSticker): void;
}

interface StickerGesture {
  gesture: ReturnType<typeof useManualGesture>;
  /** `stickers`, with the gesture in progress applied. */
  liveStickers: SharedValue<PlacedSticker[]>;
  anchor: SharedValue<GestureAnchor | null>;
}

/**
 * Drags, sizes and turns stickers on the UI thread. It reads raw touches, because the stock pan,
 * pinch and rotation recognisers discard the movement that precedes their activation.
 */
export function useStickerGesture({
  stickers,
  selectedKey,
  stage,
  canvas,
  onSelect,
  onStickerChange,
}: StickerGestureOptions): StickerGesture {
  const liveStickers = useSharedValue(stickers);
  const liveSelectedKey = useSharedValue(selectedKey);
  const anchor = useSharedValue<GestureAnchor | null>(null);
  const changedSticker = useSharedValue<PlacedSticker | null>(null);
  useEffect(() => liveStickers.set(stickers), [liveStickers, stickers]);
  useEffect(() => liveSelectedKey.set(selectedKey), [liveSelectedKey, selectedKey]);

  function convertTouches(touches: Pointer[]): Pointer[] {
    'worklet';
    const left = (stage.width - canvas.width) / 2;
    const top = (stage.height - canvas.height) / 2;
    return touches.map(({ id, x, y }) => ({ id, x: x - left, y: y - top }));
  }

  function createFirstAnchor(pointers: Pointer[]): GestureAnchor | null {
    'worklet';
    const selected = liveStickers.get().find(({ key }) => key === liveSelectedKey.get());
    if (selected && pointers.length === 1 && isOnHandle(pointers[0], selected, canvas)) {
      return { sticker: selected, pointers, target: 'handle' };
    }
    const touched = pointers.map(pointer => findStickerAt(pointer, liveStickers.get(), canvas));
    const sticker = touched.find(candidate => candidate !== undefined) ?? selected;
    if (!sticker) return null;
    liveSelectedKey.set(sticker.key);
    scheduleOnRN(onSelect, sticker.key);
    return createAnchor(sticker, pointers, canvas);
  }

  function resetAnchor(touches: Pointer[]): void {
    'worklet';
    const pointers = convertTouches(touches);
    const sticker = changedSticker.get() ?? anchor.get()?.sticker;
    anchor.set(sticker ? createAnchor(sticker, pointers, canvas) : createFirstAnchor(pointers));
  }

  const gesture = useManualGesture({
    onTouchesDown: ({ allTouches, handlerTag }) => {
      'worklet';
      resetAnchor(allTouches);
      GestureStateManager.activate(handlerTag);
    },
    onTouchesMove: ({ allTouches }) => {
      'worklet';
      const currentAnchor = anchor.get();
      if (!currentAnchor || (currentAnchor.target === 'background' && allTouches.length < 2))
        return;
      const sticker = followPointers(currentAnchor, convertTouches(allTouches), canvas);
      changedSticker.set(sticker);
      liveStickers.set(
        liveStickers.get().map(other => (other.key === sticker.key ? sticker : other)),
      );
    },
    onTouchesUp: ({ allTouches, changedTouches, handlerTag }) => {
      'worklet';
      const remaining = allTouches.filter(
        ({ id }) => !changedTouches.some(touch => touch.id === id),
      );
      if (remaining.length > 0) resetAnchor(remaining);
      else GestureStateManager.deactivate(handlerTag);
    },
    onFinalize: () => {
      'worklet';
      const sticker = changedSticker.get();
      if (sticker) scheduleOnRN(onStickerChange, sticker);
      else if (anchor.get()?.target === 'background') scheduleOnRN(onSelect, null);
      changedSticker.set(null);
      anchor.set(null);
    },
  });

  return { gesture, liveStickers, anchor };
}
