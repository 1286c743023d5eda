import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { ElfArt } from '../../../guide/ElfArt';
import { SantaArt } from '../../../guide/SantaArt';
import { HollySprigs } from '../HollySprigs';
import { BERRIES, createFirSprig, WHITE_POMPOM } from '../motifs';
import { palette } from '../palette';
import { createPlacement } from '../paths';
import { Dots, Mirrored, Repeat, Stroke } from '../shapes';
import { santaHat } from './hats';

/** A portrait ends in a straight edge, which the garland hides. */
function renderGuide(portrait: ReactElement): ReactElement {
  return (
    <>
      <G transform="translate(8 -2) scale(0.867)">{portrait}</G>
      <Stroke d="M24 101Q60 108 96 101" color={palette.pine} width={12} />
      <Mirrored>
        <Repeat
          motif={createFirSprig(palette.darkGreen)}
          at={[createPlacement(44, 104, 0.4, 188)]}
        />
        <Repeat
          motif={createFirSprig(palette.lightGreen)}
          at={[createPlacement(60, 106, 0.34, 182)]}
        />
        <Dots at="19,100 37,107" r={2.8} fill={palette.gold} />
      </Mirrored>
      <Repeat motif={BERRIES} at={[createPlacement(60, 107, 0.42)]} />
    </>
  );
}

export const santa = renderGuide(<SantaArt eyes="smiling" isMouthOpen areHandsRaised />);
export const elf = renderGuide(<ElfArt eyes="open" isMouthOpen areHandsRaised />);

export const reindeer = (
  <>
    <Mirrored>
      <Stroke
        d="M47 44C44 30 32 26 30 6M39 30Q24 32 17 21M34 21Q45 18 46 8"
        color={palette.tan}
        width={6.5}
      />
      <Path d="M38 56C32 42 18 39 7 43C10 58 24 64 38 56Z" fill={palette.brown} />
      <Path d="M33 54C28 47 21 45 15 47C19 54 25 56 33 54Z" fill={palette.pink} />
    </Mirrored>
    <Path
      d="M60 36C80 36 90 50 91 68C97 94 82 112 60 112S23 94 29 68C30 50 40 36 60 36Z"
      fill={palette.ginger}
    />
    <Path
      d="M46 39Q52 29 58 34Q64 27 67 35Q73 34 74 39Q68 50 63 45Q56 53 53 44Q48 45 46 39Z"
      fill={palette.brown}
    />
    <Path
      d="M60 75C78 75 87 85 85 97C80 107 71 112 60 112S40 107 35 97C33 85 42 75 60 75Z"
      fill={palette.cream}
    />
    <Dots at="46,66 74,66" r={4.5} fill={palette.coal} />
    <Dots at="47.5,64.5 75.5,64.5" r={1.5} fill={palette.white} />
    <Dots at="36,77 84,77" r={5} fill={palette.lightRed} />
    <Stroke d="M49 98Q60 108 71 98" color={palette.darkBrown} width={2.6} />
    <Dots at="60,83" r={11} fill={palette.red} />
    <Dots at="56,79" r={3} fill={palette.pink} />
  </>
);

export const snowman = (
  <>
    <Stroke
      d="M36 78L12 62M20 67L10 71M20 67L19 56M84 78L106 56M99 63L110 64M99 63L98 52"
      color={palette.brown}
      width={3.5}
    />
    <Dots at="60,89" r={29} fill={palette.snowShadow} />
    <Dots at="57.5,86.5" r={25.6} fill={palette.white} />
    <Dots at="60,46" r={22} fill={palette.snowShadow} />
    <Dots at="58.5,44.5" r={20} fill={palette.white} />
    <Stroke d="M71 68L79 67L83 90L73 92Z" color={palette.darkRed} width={3} isFilled />
    <Stroke d="M42 63Q60 73 78 63" color={palette.red} width={9} />
    <G transform="rotate(-10 60 28)">
      <Rect x={45} y={3} width={30} height={25} rx={4} fill={palette.slate} />
      <Rect x={45} y={18} width={30} height={8} fill={palette.green} />
      <Stroke d="M38 28H82" color={palette.slate} width={6} />
    </G>
    <Dots at="46,50 73,50" r={3.8} fill={palette.pink} />
    <Dots at="52,42 67,41 58,82 58,93 59,104" r={2.7} fill={palette.coal} />
    <Stroke d="M53 55Q60 60 67 55" color={palette.coal} width={2} />
    <Stroke d="M59 45.5L73 47L59 50.5Z" color={palette.orange} width={2} isFilled />
  </>
);

export const robin = (
  <>
    <Stroke d="M54 92V106M68 92V106" color={palette.darkGold} width={3} />
    <Stroke d="M16 110Q60 103 104 108" color={palette.darkBrown} width={5} />
    <Stroke d="M34 72L6 50L12 42L40 56Z" color={palette.darkBrown} width={4} isFilled />
    <Stroke d="M96 42L110 47L96 52Z" color={palette.gold} width={2} isFilled />
    <Path
      d="M72 22C90 22 99 36 98 52C104 78 86 97 62 97C40 97 24 82 24 56Q40 56 46 44C50 30 60 22 72 22Z"
      fill={palette.brown}
    />
    <Path d="M96 76C90 90 77 97 62 97Q44 97 34 85Q56 84 66 68Z" fill={palette.cream} />
    <Path
      d="M93 33Q99 41 98 52Q102 68 95 79C80 88 62 78 64 62C66 52 68 34 80 32Q87 31 93 33Z"
      fill={palette.red}
    />
    <Path d="M58 54C66 68 52 86 22 74C34 68 40 48 58 54Z" fill={palette.darkBrown} />
    <Stroke d="M52 62Q46 70 36 72" color={palette.brown} width={2.4} />
    <Dots at="84,43" r={3.8} fill={palette.coal} />
    <Dots at="85.3,41.7" r={1.3} fill={palette.white} />
    <G transform="translate(89 -6) scale(-0.4 0.38) rotate(8)">{santaHat}</G>
    <HollySprigs at={[createPlacement(94, 106, 0.22, -14)]} />
  </>
);

export const penguin = (
  <>
    <Path d="M34 114C34 102 56 102 56 114ZM64 114C64 102 86 102 86 114Z" fill={palette.orange} />
    <Path
      d="M32 58C18 66 12 80 14 92C24 90 32 82 36 74ZM86 60C98 58 104 48 108 38C116 54 106 74 88 80Z"
      fill={palette.slate}
    />
    <Path
      d="M60 18C80 18 89 34 89 54C100 86 90 109 60 109S20 86 31 54C31 34 40 18 60 18Z"
      fill={palette.slate}
    />
    <Path
      d="M60 42C66 28 84 32 82 56C92 86 82 104 60 104S28 86 38 56C36 32 54 28 60 42Z"
      fill={palette.white}
    />
    <Dots at="49,46 71,46" r={3.3} fill={palette.coal} />
    <Dots at="43.5,54 76.5,54" r={3.8} fill={palette.pink} />
    <Stroke d="M55 51H65L60 57Z" color={palette.orange} width={3} isFilled />
    <Stroke d="M40 68L49 70L46 92L36 90Z" color={palette.darkGreen} width={3} isFilled />
    <Stroke d="M33 62Q60 75 87 62" color={palette.green} width={9} />
    <Path d="M36 28C38 6 82 6 84 28Z" fill={palette.red} />
    <Stroke d="M37 29Q60 21 83 29" color={palette.darkRed} width={8} />
    <Repeat motif={WHITE_POMPOM} at={[createPlacement(60, 8.5, 0.75)]} />
  </>
);

const GINGERBREAD_LIMBS = 'M22 54L60 60L98 54M40 102L54 72V54H66V72L80 102';

export const gingerbreadMan = (
  <>
    <G transform="translate(1.5 3)">
      <Stroke d={GINGERBREAD_LIMBS} color={palette.brown} width={25} />
      <Dots at="60,27" r={24} fill={palette.brown} />
    </G>
    <Stroke d={GINGERBREAD_LIMBS} color={palette.ginger} width={25} />
    <Dots at="60,27" r={24} fill={palette.ginger} />
    <Mirrored>
      <Stroke
        d="M27 45q-5 2-1 5t-1 5t0 5t-2 4M34 90q1 5 5 2t5 2t5 2t4 3"
        color={palette.white}
        width={2.6}
      />
      <Stroke d="M60 54L50 49V59Z" color={palette.red} width={3} isFilled />
    </Mirrored>
    <Dots at="51,23 69,23" r={3.2} fill={palette.darkBrown} />
    <Dots at="44,31 76,31" r={3.8} fill={palette.lightRed} />
    <Stroke d="M51 33Q60 43 69 33" color={palette.white} width={3} />
    <Dots at="60,67" r={4} fill={palette.green} />
    <Dots at="60,78" r={4} fill={palette.cream} />
  </>
);
