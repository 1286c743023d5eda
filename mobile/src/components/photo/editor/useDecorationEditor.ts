import { LIMITS } from '@glimmerlane/core/model/limits';
import {
  addSticker,
  canAddSticker,
  getNextStickerKey,
  replaceSticker,
} from '@glimmerlane/core/photo/decoration';
import type { Decoration, PlacedSticker } from '@glimmerlane/core/photo/decoration';
import { createEditHistory, reduceEditHistory } from '@glimmerlane/core/photo/editHistory';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch } from '../../../state/hooks';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { photoDecorated } from '../../../state/photos/photosSlice';
import { showToast } from '../../kit/showToast';
import type { StickerId } from '../art/stickerCatalog';
import { STICKER_ACTIONS } from './stickerActions';
import type { StickerActionName } from './stickerActions';

export interface DecorationEditor {
  decoration: Decoration;
  selectedSticker: PlacedSticker | undefined;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit(): void;
  redoEdit(): void;
  chooseFrame(frameId: string): void;
  placeSticker(artworkId: StickerId): void;
  selectSticker(key: number | null): void;
  changeSticker(sticker: PlacedSticker): void;
  runStickerAction(name: StickerActionName, sticker: PlacedSticker): void;
}

/** Edits the decoration of `photo`, and stores each change. */
export function useDecorationEditor(photo: LocalPhoto): DecorationEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [history, applyEdit] = useReducer(reduceEditHistory, photo.decoration, createEditHistory);
  const [selectedKey, selectSticker] = useState<number | null>(null);
  const decoration = history.present;

  useEffect(() => {
    if (decoration !== photo.decoration)
      dispatch(photoDecorated({ photoId: photo.id, decoration }));
  }, [dispatch, photo.id, photo.decoration, decoration]);

  const changeSticker = useCallback(
    (sticker: PlacedSticker) => applyEdit(current => replaceSticker(current, sticker)),
    [],
  );
  const runStickerAction = useCallback(
    (name: StickerActionName, sticker: PlacedSticker) =>
      applyEdit(current => STICKER_ACTIONS[name](current, sticker)),
    [],
  );

  function placeSticker(artworkId: StickerId): void {
    if (!canAddSticker(decoration)) {
      showToast(t('photo.editor.stickerLimit', { count: LIMITS.maxStickerCount }), 'warning');
      return;
    }
    selectSticker(getNextStickerKey(decoration));
    applyEdit(current => addSticker(current, artworkId));
    const name = t(`photo.stickers.${artworkId}`);
    AccessibilityInfo.announceForAccessibility(t('photo.editor.stickerAdded', { name }));
  }

  return {
    decoration,
    selectedSticker: decoration.stickers.find(({ key }) => key === selectedKey),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undoEdit: () => applyEdit('undo'),
    redoEdit: () => applyEdit('redo'),
    chooseFrame: frameId => applyEdit(current => ({ ...current, frameId })),
    placeSticker,
    selectSticker,
    changeSticker,
    runStickerAction,
  };
}
