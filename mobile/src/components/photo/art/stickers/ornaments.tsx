import { Rect } from 'react-native-svg';
import {
  BERRIES,
  BULBS,
  createBauble,
  createFirSprig,
  createMotif,
  createSnowflake,
  DOT_PATH,
  HOLLY_LEAF,
  RED_BOW,
  SPARKLE_PATH,
  STAR_PATH,
} from '../motifs';
import type { Motif } from '../motifs';
import { palette } from '../palette';
import { createCirclePath, createPlacement, createStarPath, placeAround } from '../paths';
import { Alternate, Dots, Repeat, Stroke } from '../shapes';

const CENTRE = { x: 60, y: 60 };

export const tree = (
  <>
    <Rect x={52} y={100} width={16} height={18} rx={4} fill={palette.brown} />
    <Stroke
      d="M60 50Q78 84 102 98Q92 106 81 102Q70 110 60 104Q50 110 39 102Q28 106 18 98Q42 84 60 50Z"
      color={palette.pine}
      width={4}
      isFilled
    />
    <Stroke
      d="M60 32Q74 62 92 74Q82 82 72 77Q60 85 48 77Q38 82 28 74Q46 62 60 32Z"
      color={palette.darkGreen}
      width={4}
      isFilled
    />
    <Stroke
      d="M60 20Q68 40 81 50Q73 56 67 52Q60 58 53 52Q47 56 39 50Q52 40 60 20Z"
      color={palette.green}
      width={4}
      isFilled
    />
    <Stroke d="M43 62Q60 74 82 68M33 88Q60 100 86 86" color={palette.lightGold} width={2.2} />
    <Dots at="55,43 73,62 43,98 70,87" r={3.8} fill={palette.red} />
    <Dots at="67,46 41,72 54,87 86,96" r={3.3} fill={palette.gold} />
    <Dots at="57,63 66,100" r={3} fill={palette.blue} />
    <Stroke d={createStarPath(60, 16, 12)} color={palette.gold} width={3} isFilled />
  </>
);

export const bauble = (
  <>
    <Stroke d="M60 22C46 2 74 2 60 22" color={palette.darkGold} width={3} />
    <Repeat
      motif={createBauble(palette.red, palette.darkRed, palette.cream)}
      at={[createPlacement(60, 73, 1.06)]}
    />
  </>
);

const BELL: Motif = [
  { d: createCirclePath(0, 66, 7.5), color: palette.brown },
  {
    d: 'M0 4C16 4 20 18 20 32C20 46 24 50 28 55Q30 62 22 63Q0 66-22 63Q-30 62-28 55C-24 50-20 46-20 32C-20 18-16 4 0 4Z',
    color: palette.gold,
  },
  {
    d: 'M4 4C17 6 20 18 20 32C20 46 24 50 28 55Q30 62 22 63L14 64Q18 58 13 48C10 36 15 16 4 4Z',
    color: palette.darkGold,
  },
  { d: 'M-22 50Q0 54 22 50', color: palette.darkGold, strokeWidth: 3 },
  { d: 'M-12 38Q-13 20-7 15', color: palette.lightGold, strokeWidth: 4 },
];

export const bells = (
  <>
    <Repeat
      motif={HOLLY_LEAF}
      at={[createPlacement(60, 34, 0.5, -12), createPlacement(60, 34, 0.5, -168)]}
    />
    <Repeat motif={BELL} at={[createPlacement(66, 36, 0.95, -24)]} />
    <Repeat motif={BELL} at={[createPlacement(54, 38, 1, 20)]} />
    <Repeat motif={RED_BOW} at={[createPlacement(60, 30, 0.52)]} />
  </>
);

export const wreath = (
  <>
    <Stroke d={createCirclePath(60, 60, 39)} color={palette.pine} width={22} />
    <Repeat
      motif={createFirSprig(palette.darkGreen)}
      at={placeAround(CENTRE, 14, createPlacement(-14, -43, 0.38, -4))}
    />
    <Repeat
      motif={createFirSprig(palette.green)}
      at={placeAround(CENTRE, 10, createPlacement(-14, -34, 0.34, -6))}
    />
    <Repeat motif={BERRIES} at={placeAround(CENTRE, 5, createPlacement(0, -40, 0.32))} />
    <Repeat
      motif={createMotif(STAR_PATH, palette.gold)}
      at={placeAround(CENTRE, 5, createPlacement(0, 41, 0.62))}
    />
    <Repeat motif={RED_BOW} at={[createPlacement(60, 94, 0.45)]} />
  </>
);

export const holly = (
  <>
    <Repeat
      motif={createFirSprig(palette.lightGreen)}
      at={[createPlacement(54, 72, 0.5, -140), createPlacement(54, 72, 0.56, -36)]}
    />
    <Repeat
      motif={HOLLY_LEAF}
      at={[
        createPlacement(54, 72, 0.66, -84),
        createPlacement(54, 74, 0.64, 14),
        createPlacement(54, 74, 0.54, 158),
      ]}
    />
    <Repeat motif={BERRIES} at={[createPlacement(54, 75, 0.78, 14)]} />
  </>
);

export const star = (
  <>
    <Stroke d={createStarPath(61, 66, 50, 0.54)} color={palette.darkGold} width={10} isFilled />
    <Stroke d={createStarPath(60, 63, 50, 0.54)} color={palette.gold} width={10} isFilled />
    <Stroke d="M50 37L58 21" color={palette.lightGold} width={4} />
    <Dots at="41,69 79,69" r={5} fill={palette.orange} />
    <Stroke d="M43 61q5-6 10 0M67 61q5-6 10 0M53 70q7 8 14 0" color={palette.darkBrown} width={3} />
  </>
);

export const snowflake = (
  <>
    <Repeat motif={createSnowflake(palette.blue, 6)} at={[createPlacement(61, 62)]} />
    <Repeat motif={createSnowflake(palette.white, 5.5)} at={[CENTRE]} />
    <Repeat
      motif={createMotif(DOT_PATH, palette.ice)}
      at={placeAround(CENTRE, 6, createPlacement(44, 0, 0.28))}
    />
    <Dots at="60,60" r={8.5} fill={palette.white} />
    <Dots at="60,60" r={4} fill={palette.blue} />
  </>
);

export const sparkles = (
  <>
    <Repeat motif={createMotif(SPARKLE_PATH, palette.gold)} at={[createPlacement(50, 64, 4.4)]} />
    <Repeat
      motif={createMotif(SPARKLE_PATH, palette.lightGold)}
      at={[createPlacement(50, 64, 2), createPlacement(92, 28, 2.1), createPlacement(92, 94, 1.5)]}
    />
    <Dots at="20,28 106,62 22,100" r={3.2} fill={palette.white} />
  </>
);

export const lights = (
  <>
    <Stroke d="M4 30Q24 56 60 56T116 30" color={palette.darkGreen} width={2.6} />
    <Alternate
      motifs={BULBS}
      at={[
        createPlacement(22, 46, 0.52, 18),
        createPlacement(41, 54, 0.52, 9),
        createPlacement(60, 56, 0.52),
        createPlacement(79, 54.5, 0.52, -9),
        createPlacement(98, 47, 0.52, -18),
      ]}
    />
  </>
);
