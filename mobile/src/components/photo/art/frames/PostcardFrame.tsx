import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { HollySprigs } from '../HollySprigs';
import { createMotif } from '../motifs';
import { palette } from '../palette';
import { createCirclePath, createPlacement, repeatPath } from '../paths';
import { Alternate, Lettering, Repeat, Stroke } from '../shapes';
import { robin } from '../stickers/characters';
import { layOutCaption } from './captionLayout';
import {
  createBorderPath,
  createWindowPath,
  mirrorPlacements,
  placeAlongEdges,
} from './frameLayout';
import type { FrameProps } from './frameLayout';

const STRIPES = [palette.red, palette.darkGreen].map(color =>
  createMotif('M-8 0H20L8 13H-20Z', color),
);
const STAMP_SIZE = { width: 88, height: 108 };
const POSTMARK_PATH = `${createCirclePath(-6, 92, 32)}${createCirclePath(-6, 92, 25)}${repeatPath(
  'M-112 0q9-8 18 0t18 0t18 0t16 0',
  [80, 92, 104].map(y => ({ x: 0, y })),
)}`;

const postageStamp = (
  <>
    <Repeat
      motif={createMotif(createCirclePath(0, 0, 4.5), palette.white)}
      at={placeAlongEdges(STAMP_SIZE, 0, 11)}
    />
    <Rect {...STAMP_SIZE} fill={palette.white} />
    <Path d={createWindowPath(STAMP_SIZE, 6, 2)} fill={palette.blue} />
    <G transform="translate(7 16) scale(0.64)">{robin}</G>
    <Stroke d={POSTMARK_PATH} color={palette.cream} width={2.2} opacity={0.8} />
  </>
);

export function PostcardFrame({ size, trailName, year }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = size;
  const { lines, fontSize } = layOutCaption(trailName, width - 80);
  const firstBaseline = height - (lines.length === 1 ? 72 : 96);
  return (
    <>
      <Path d={createBorderPath(size, 30, 8, 132)} fill={palette.cream} />
      <Alternate motifs={STRIPES} at={placeAlongEdges(size, 0, 48, 10)} />
      {lines.map((line, index) => (
        <Lettering
          key={index}
          text={line}
          x={width / 2}
          y={firstBaseline + index * 32}
          size={fontSize}
          color={palette.darkRed}
        />
      ))}
      <Lettering
        text={t('photo.lettering.postcardGreeting', { year })}
        x={width / 2}
        y={height - 32}
        size={21}
        color={palette.pine}
      />
      <HollySprigs
        at={mirrorPlacements(size, [createPlacement(width / 2 - 166, height - 36, 0.33)])}
      />
      <G transform={`translate(${width - 122} 20) rotate(7)`}>{postageStamp}</G>
    </>
  );
}
