import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import {
  BULBS,
  createBauble,
  createMotif,
  createSnowflake,
  RED_BOW,
  SPARKLE_PATH,
} from '../motifs';
import { palette } from '../palette';
import { createPlacement, createStarPath } from '../paths';
import { Alternate, Dots, Mirrored, Repeat, Stroke } from '../shapes';

const MOUSTACHE_HALF =
  'M60 52C50 40 38 46 30 54C22 62 12 60 12 50C2 58 8 78 30 78C44 78 55 72 60 64Z';

export const moustache = (
  <Mirrored>
    <Path d={MOUSTACHE_HALF} fill={palette.snowShadow} transform="translate(0.3 3.5)" />
    <Path d={MOUSTACHE_HALF} fill={palette.white} transform="translate(0.3 0)" />
    <Stroke d="M51 56Q40 70 24 69M43 53Q38 58 33 61" color={palette.snowShadow} width={2} />
  </Mirrored>
);

// The second subpath is the opening for the wearer's mouth.
const BEARD_PATH =
  'M27 14C25 6 13 8 14 20C7 24 7 34 12 39C5 46 8 58 16 61C13 72 21 82 30 81C30 93 40 100 48 98C50 112 70 112 72 98C80 100 90 93 90 81C99 82 107 72 104 61C112 58 115 46 108 39C113 34 113 24 106 20C107 8 95 6 93 14C91 28 80 33 60 31C40 33 29 28 27 14ZM46 40H74C74 60 46 60 46 40Z';

export const beard = (
  <>
    <Path d={BEARD_PATH} fill={palette.snowShadow} fillRule="evenodd" transform="translate(0 3)" />
    <Path d={BEARD_PATH} fill={palette.white} fillRule="evenodd" />
    <Mirrored>
      <Stroke
        d="M21 48q1 7 7 8M31 66q2 8 10 8M45 83q2 6 7 7"
        color={palette.snowShadow}
        width={2.6}
      />
    </Mirrored>
    <Stroke d="M54 68q6 6 12 0M56 97q4 4 8 0" color={palette.snowShadow} width={2.6} />
    <G transform="translate(19.2 -8) scale(0.68)">{moustache}</G>
  </>
);

export const litBeard = (
  <>
    {beard}
    <Stroke d="M13 50Q52 78 104 54M26 78Q58 94 92 76" color={palette.darkGreen} width={1.8} />
    <Alternate
      motifs={BULBS}
      at={[
        createPlacement(24, 57, 0.36, 24),
        createPlacement(46, 64, 0.36, 6),
        createPlacement(70, 64, 0.36, -6),
        createPlacement(93, 58, 0.36, -20),
        createPlacement(41, 84, 0.36, 14),
        createPlacement(60, 86, 0.36),
        createPlacement(79, 82, 0.36, -14),
      ]}
    />
  </>
);

function renderElfEars(skinColor: string, shadowColor: string): ReactElement {
  return (
    <Mirrored>
      <Path
        d="M32 55C27 46 13 47 3 39Q1 38 1 41C3 54 8 64 17 69C19 74 22 78 27 78Q33 77 33 71Q30 63 32 55Z"
        fill={skinColor}
      />
      <Path
        d="M28 57C23 51 15 52 8 47C10 56 15 62 21 65Q23 70 28 69Q24 63 28 57Z"
        fill={shadowColor}
      />
      <Stroke d="M17 56Q22 57 23 62" color={skinColor} width={2} />
      <Stroke d="M26 75V82" color={palette.darkGold} width={1.6} />
      <Repeat
        motif={createBauble(palette.red, palette.darkRed, palette.cream)}
        at={[createPlacement(26, 88, 0.16)]}
      />
    </Mirrored>
  );
}

export const elfEars = renderElfEars('#F9C9A6', '#EC9A86');
export const tanElfEars = renderElfEars('#D59A68', '#B06F48');
export const brownElfEars = renderElfEars('#96593A', '#6C3B28');

export const redNose = (
  <>
    {[34, 26].map(radius => (
      <Circle key={radius} cx={60} cy={60} r={radius} fill={palette.lightRed} fillOpacity={0.2} />
    ))}
    <Dots at="60,60" r={18} fill={palette.darkRed} />
    <Dots at="58.5,58.2" r={15.7} fill={palette.red} />
    <Stroke d="M49 56Q50 50 56 48.5" color={palette.pink} width={4} />
    <Repeat motif={createMotif(SPARKLE_PATH, palette.white)} at={[createPlacement(75, 46, 0.9)]} />
  </>
);

export const starGlasses = (
  <>
    <Stroke d="M53 56Q60 51 67 56" color={palette.darkGold} width={4} />
    <Mirrored>
      <Path d={createStarPath(33, 62, 25, 0.64)} fill={palette.purple} fillOpacity={0.4} />
      <Stroke d={createStarPath(33, 63.5, 25, 0.64)} color={palette.darkGold} width={5} />
      <Stroke d={createStarPath(33, 62, 25, 0.64)} color={palette.gold} width={5} />
    </Mirrored>
    <Stroke
      d="M25 62l8-8M29 66l4-4M79 62l8-8M83 66l4-4"
      color={palette.white}
      width={2}
      opacity={0.7}
    />
  </>
);

export const scarf = (
  <>
    <Stroke
      d="M47 88l-2 9M53 90l-2 9M59 91l-2 9M76 103l1 9M83 102l1 9M90 101l1 9M97 100l1 9"
      color={palette.cream}
      width={3.5}
    />
    <Stroke d="M60 46L79 52L63 90L44 85Z" color={palette.darkRed} width={3} isFilled />
    <Path d="M47 74L69 80L66 86L44.5 80Z" fill={palette.darkCream} />
    <Stroke
      d="M66 46L89 42Q97 70 99 98L74 102Q73 72 66 46Z"
      color={palette.red}
      width={3}
      isFilled
    />
    <Path
      d="M69.5 70L96 66L97.4 74L70.7 78ZM71.5 86L98.6 82L99.6 90L72.2 94Z"
      fill={palette.cream}
    />
    <Path
      d="M22 18Q60 40 98 18C108 22 108 38 101 45Q60 72 19 45C12 38 12 22 22 18Z"
      fill={palette.darkRed}
    />
    <Path
      d="M22 18Q60 40 98 18C107 22 108 35 102 41Q60 67 18 41C12 35 13 22 22 18Z"
      fill={palette.red}
    />
    <Repeat
      motif={createSnowflake(palette.cream, 11)}
      at={[
        createPlacement(30, 35, 0.14),
        createPlacement(60, 42, 0.16),
        createPlacement(90, 35, 0.14),
      ]}
    />
    <Dots at="45,40 75,40" r={2.4} fill={palette.gold} />
  </>
);

export const bow = <Repeat motif={RED_BOW} at={[createPlacement(60, 50, 1.05)]} />;
