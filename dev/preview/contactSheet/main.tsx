import { NO_FRAME_ID } from '@glimmerlane/core/model/photo';
import { FrameArt } from '@glimmerlane/mobile/src/components/photo/art/FrameArt';
import { FRAME_IDS } from '@glimmerlane/mobile/src/components/photo/art/frameCatalog';
import { StickerArt } from '@glimmerlane/mobile/src/components/photo/art/StickerArt';
import { STICKER_ARTWORK } from '@glimmerlane/mobile/src/components/photo/art/stickerCatalog';
import { initializeText } from '@glimmerlane/mobile/src/text/initializeText';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { loadFonts } from '../phone/loadFonts';
import { createSceneUrl } from '../standIns/camera/scene';

function renderFrames(width: number, height: number, trailName: string): ReactElement {
  const background = `url("${createSceneUrl(width > height)}") center / cover`;
  return (
    <section>
      {FRAME_IDS.filter(frameId => frameId !== NO_FRAME_ID).map(frameId => (
        <div key={frameId} title={frameId} style={{ width, height, background }}>
          <FrameArt
            frameId={frameId}
            aspectRatio={width / height}
            trailName={trailName}
            year={new Date().getFullYear()}
          />
        </div>
      ))}
    </section>
  );
}

initializeText();
await loadFonts();

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <section>
      {Object.keys(STICKER_ARTWORK).map(stickerId => (
        <div key={stickerId} title={stickerId}>
          <StickerArt stickerId={stickerId} size={200} />
        </div>
      ))}
    </section>
    {renderFrames(375, 500, 'Holly Lane Lights')}
    {renderFrames(480, 360, 'The Great Wintersham and Little Marlow Christmas Lights Walk')}
  </>,
);
