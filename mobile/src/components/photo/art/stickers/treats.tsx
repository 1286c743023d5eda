import { G, Path, Rect } from 'react-native-svg';
import { HollySprigs } from '../HollySprigs';
import {
  createMotif,
  createSnowflake,
  GREEN_BOW,
  RED_BOW,
  SPARKLE_PATH,
  WHITE_POMPOM,
} from '../motifs';
import { palette } from '../palette';
import { createPlacement, createSequence, createStarPath } from '../paths';
import { Dots, Mirrored, Repeat, Stroke } from '../shapes';

export const present = (
  <>
    <Rect x={20} y={54} width={80} height={60} rx={7} fill={palette.green} />
    <Dots at="30,76 42,86 30,96 42,106 90,76 78,86 90,96 78,106" r={3} fill={palette.cream} />
    <Rect x={51} y={54} width={18} height={60} fill={palette.red} />
    <Rect x={20} y={58} width={80} height={9} fill={palette.darkPine} fillOpacity={0.3} />
    <Rect x={14} y={40} width={92} height={21} rx={6} fill={palette.lightGreen} />
    <Rect x={50} y={40} width={20} height={21} fill={palette.red} />
    <Repeat motif={RED_BOW} at={[createPlacement(60, 31, 0.66)]} />
  </>
);

export const stocking = (
  <>
    <Stroke d="M78 34L81 14C83 2 98 4 97 15" color={palette.white} width={6.5} />
    <Stroke d="M77 24l5-2M79.5 12l5 1M89 5v4M95 12l4-1" color={palette.red} width={2.6} />
    <G transform="rotate(-14 58 22)">
      <Rect x={47} y={11} width={22} height={24} rx={3} fill={palette.blue} />
      <Rect x={55.5} y={11} width={5} height={24} fill={palette.gold} />
    </G>
    <Path
      d="M47 40H89V82C89 94 84 100 74 105L50 115C28 122 14 98 32 87L42 81Q47 78 47 70Z"
      fill={palette.red}
    />
    <Path
      d="M50 115C28 122 14 98 32 87Q50 94 50 115ZM89 76V82C89 94 84 100 74 105C66 92 74 78 89 76Z"
      fill={palette.green}
    />
    <Repeat motif={createSnowflake(palette.cream, 9)} at={[createPlacement(66, 68, 0.22)]} />
    <Repeat
      motif={WHITE_POMPOM}
      at={createSequence(4, index => createPlacement(51 + index * 11.5, 39, 1.15, index * 5))}
    />
  </>
);

const CANE_PATH = 'M76 112V36A20 20 0 0 0 36 36V42';

export const candyCane = (
  <G transform="rotate(18 60 60) translate(2 -3)">
    <Stroke d={CANE_PATH} color={palette.white} width={16} />
    <Path
      d="M68 108l16-9v9l-16 7ZM68 90l16-9v9l-16 9ZM68 72l16-9v9l-16 9ZM68 54l16-9v9l-16 9ZM68 36L82 25.5Q84 31 84 36L68 45ZM63 26.2L66 9.9Q72 12 76 16.4L66.5 30.2ZM55 24L43 11.2Q49 8 55 8L59.5 24.5ZM45.5 30.2L28.5 31Q29.5 25 33.5 19.4L49.5 26ZM28 39L44 36V42Q44 44 43 46L31 48.2Q28 46 28 42Z"
      fill={palette.red}
    />
    <Repeat motif={GREEN_BOW} at={[createPlacement(76, 68, 0.44)]} />
  </G>
);

export const pudding = (
  <>
    <Path d="M8 102H112Q106 115 90 115H30Q14 115 8 102Z" fill={palette.blue} />
    <Path d="M28 102C6 72 24 30 60 30S114 72 92 102Z" fill={palette.brown} />
    <Path
      d="M92 102C106 82 103 58 90 44Q98 80 76 102Z"
      fill={palette.darkBrown}
      fillOpacity={0.4}
    />
    <Stroke
      d="M31 83l1 2M45 94l2-1M57 84l2 1M70 95l1-1M86 84l1-2"
      color={palette.darkBrown}
      width={5}
    />
    <Dots at="37,94 75,85 59,96" r={2} fill={palette.orange} />
    <Path
      d="M19 62C23 42 39 28 60 28S97 42 101 62C100 70 91 69 89 63C85 58 81 62 81 68C81 80 67 80 66 69C65 60 57 60 55 66C53 72 50 80 43 79C35 78 38 66 33 64C28 63 21 73 19 62Z"
      fill={palette.cream}
    />
    <Stroke d="M10 102H110" color={palette.ice} width={5} />
    <HollySprigs at={[createPlacement(60, 27, 0.38)]} />
  </>
);

export const cocoa = (
  <>
    <Stroke d="M86 64C114 58 114 98 84 96" color={palette.darkRed} width={9} />
    <Stroke d="M72 46L88 14" color={palette.brown} width={7} />
    <Path
      d="M22 54C16 42 26 35 33 36C31 26 40 21 47 21C53 19 54 14 53 9C64 11 69 19 67 26C75 27 78 33 76 38C86 38 90 47 86 54Z"
      fill={palette.cream}
    />
    <Stroke d="M34 37Q50 42 66 28M42 49Q62 50 75 39" color={palette.darkCream} width={2.6} />
    <Dots at="46,29 56,24 32,45 56,42 76,47" r={1.6} fill={palette.brown} />
    <Path d="M18 54H90V88C90 104 80 114 66 114H42C28 114 18 104 18 88Z" fill={palette.red} />
    <Path d="M80 54H90V88C90 104 80 114 66 114H58Q80 108 80 86Z" fill={palette.darkRed} />
    <Stroke d="M19 55H89" color={palette.lightRed} width={7} />
    <Repeat motif={createSnowflake(palette.white, 8)} at={[createPlacement(51, 85, 0.33)]} />
  </>
);

export const cracker = (
  <G transform="rotate(-38 60 60)">
    <Mirrored>
      <Path
        d="M26 56L14 46H-3L1 49.5L-3 53L1 56.5L-3 60L1 63.5L-3 67L1 70.5L-3 74H14L26 64L34 74H61V46H34Z"
        fill={palette.red}
      />
      <Path d="M14 46L26 56L34 46V74L26 64L14 74Z" fill={palette.darkRed} />
      <Path d="M6 46H10V74H6ZM38 46H42V74H38Z" fill={palette.gold} />
      <Stroke
        d="M25 55V65M25 55Q18 44 23 38M25 55Q33 44 29 37"
        color={palette.lightGreen}
        width={3.5}
      />
    </Mirrored>
    <Stroke d={createStarPath(60, 60, 10)} color={palette.lightGold} width={2.5} isFilled />
    <Repeat
      motif={createMotif(SPARKLE_PATH, palette.gold)}
      at={[
        createPlacement(48, 26, 0.9),
        createPlacement(74, 31, 0.5),
        createPlacement(70, 94, 0.8),
      ]}
    />
  </G>
);
