import { fitSize } from '@glimmerlane/core/photo/size';
import type { Size } from '@glimmerlane/core/photo/size';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { LocalPhoto } from '../../../state/photos/ownPhoto';
import { spacing } from '../../../theme/theme';
import { layout } from '../../kit/layout';
import { PhotoComposition } from '../composition/PhotoComposition';
import { EditableSticker } from './EditableSticker';
import { SelectionBox } from './SelectionBox';
import type { DecorationEditor } from './useDecorationEditor';
import { useStickerGesture } from './useStickerGesture';

interface EditorStageProps {
  photo: LocalPhoto;
  editor: DecorationEditor;
  stage: Size;
}

/** The photo being decorated. Touches count in the margin too, which leaves room to pinch. */
export function EditorStage({ photo, editor, stage }: EditorStageProps): ReactElement {
  const { decoration, selectedSticker } = editor;
  const { width, height } = photo;
  const canvas = useMemo(
    () =>
      fitSize(
        { width, height },
        { width: stage.width - spacing.xl, height: stage.height - spacing.sm },
      ),
    [width, height, stage],
  );
  const { gesture, liveStickers, anchor } = useStickerGesture({
    stickers: decoration.stickers,
    selectedKey: selectedSticker?.key ?? null,
    stage,
    canvas,
    onSelect: editor.selectSticker,
    onStickerChange: editor.changeSticker,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[layout.centered, stage]}>
        <View testID="editor-canvas">
          <PhotoComposition
            photo={photo}
            canvas={canvas}
            decoration={decoration}
            renderSticker={sticker => (
              <EditableSticker
                key={sticker.key}
                sticker={sticker}
                canvas={canvas}
                liveStickers={liveStickers}
                onAction={editor.runStickerAction}
              />
            )}
          />
          {selectedSticker && (
            <SelectionBox
              key={selectedSticker.key}
              sticker={selectedSticker}
              canvas={canvas}
              liveStickers={liveStickers}
              anchor={anchor}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
