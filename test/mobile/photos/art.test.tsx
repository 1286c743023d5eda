import { FrameArt } from '@glimmerlane/mobile/src/components/photo/art/FrameArt';
import { FRAME_IDS } from '@glimmerlane/mobile/src/components/photo/art/frameCatalog';
import { layOutCaption } from '@glimmerlane/mobile/src/components/photo/art/frames/captionLayout';
import { StickerArt } from '@glimmerlane/mobile/src/components/photo/art/StickerArt';
import { STICKER_ARTWORK } from '@glimmerlane/mobile/src/components/photo/art/stickerCatalog';
import { initializeText } from '@glimmerlane/mobile/src/text/initializeText';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import svgpath from 'svgpath';

beforeAll(initializeText);

// A browser skips malformed path data, but react-native-svg's Android parser throws on it.
function listPathErrors() {
  return screen
    .UNSAFE_getAllByType(Path)
    .map(path => svgpath(path.props.d).err)
    .filter(Boolean);
}

test.each(Object.keys(STICKER_ARTWORK))('sticker %s has valid paths', stickerId => {
  render(<StickerArt stickerId={stickerId} size={100} />);

  expect(listPathErrors()).toEqual([]);
});

test.each(FRAME_IDS.filter(frameId => frameId !== 'none'))(
  'frame %s has valid paths in both orientations',
  frameId => {
    render(
      <>
        {[3 / 4, 16 / 9].map(aspectRatio => (
          <FrameArt
            key={aspectRatio}
            frameId={frameId}
            aspectRatio={aspectRatio}
            trailName="Holly Lane"
            year={2026}
          />
        ))}
      </>,
    );

    expect(listPathErrors()).toEqual([]);
  },
);

test.each([
  ['Holly Lane Lights', ['Holly Lane Lights']],
  [
    'The Great Wintersham and Little Marlow Christmas Lights Walk',
    ['The Great Wintersham and Little', 'Marlow Christmas Lights Walk'],
  ],
  ['W'.repeat(60), ['W'.repeat(30), 'W'.repeat(30)]],
  ['🎄'.repeat(41), ['🎄'.repeat(20), '🎄'.repeat(21)]],
])('the postcard sets "%s" as %j', (trailName, expectedLines) => {
  expect(layOutCaption(trailName, 520).lines).toEqual(expectedLines);
});
