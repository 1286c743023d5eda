import { memo } from 'react';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { FRAME_ARTWORK } from './frameCatalog';
import { FRAME_SHORT_EDGE } from './frames/frameLayout';

interface FrameArtProps {
  frameId: string;
  /** The photo's width divided by its height. */
  aspectRatio: number;
  trailName: string;
  year: number;
}

/** Fills its parent. Its layout depends on `aspectRatio` alone, so it is the same at every size. */
export const FrameArt = memo(function FrameArt({
  frameId,
  aspectRatio,
  trailName,
  year,
}: FrameArtProps): ReactElement | null {
  const Frame = FRAME_ARTWORK[frameId];
  if (!Frame) return null;
  const width = FRAME_SHORT_EDGE * Math.max(1, aspectRatio);
  const height = width / aspectRatio;
  return (
    // The parent's size is rounded to whole pixels, which must not leave a gap at an edge.
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      <Frame size={{ width, height }} trailName={trailName} year={year} />
    </Svg>
  );
});
