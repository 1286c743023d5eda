import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { createMotif, DOT_PATH, STAR_PATH } from '../motifs';
import { palette } from '../palette';
import { createPlacement, placeAround } from '../paths';
import { Dots, Lettering, Mirrored, Repeat, Stroke } from '../shapes';

export function MerryChristmas(): ReactElement {
  const { t } = useTranslation();
  return (
    <G transform="rotate(-6 60 60)">
      <Repeat
        motif={createMotif(DOT_PATH, palette.cream)}
        at={placeAround({ x: 60, y: 60 }, 18, createPlacement(0, 41, 0.9))}
      />
      <Dots at="60,60" r={43} fill={palette.cream} />
      <Dots at="60,60" r={41} fill={palette.pine} />
      <Mirrored>
        <Stroke d="M20 66H3L8 76L3 86H20Z" color={palette.darkRed} width={2} isFilled />
      </Mirrored>
      <Rect x={12} y={59} width={96} height={23} rx={3} fill={palette.red} />
      <Lettering text={t('photo.lettering.merry')} x={60} y={52} size={19} color={palette.gold} />
      <Lettering
        text={t('photo.lettering.christmas')}
        x={60}
        y={76.5}
        size={16}
        color={palette.white}
      />
      <Repeat
        motif={createMotif(STAR_PATH, palette.lightGold)}
        at={[
          createPlacement(60, 29, 0.55),
          createPlacement(60, 91, 0.45),
          createPlacement(48, 89, 0.3),
          createPlacement(72, 89, 0.3),
        ]}
      />
    </G>
  );
}

const BUBBLE_PATH =
  'M60 10C92 10 114 28 114 54S92 97 60 97Q54 97 48 96Q36 110 18 111Q27 101 26 89C14 81 6 69 6 54C6 28 28 10 60 10Z';

export function HoHoHo(): ReactElement {
  const { t } = useTranslation();
  const text = t('photo.lettering.ho');
  return (
    <>
      <Path d={BUBBLE_PATH} fill={palette.darkCream} transform="translate(1 4)" />
      <Path d={BUBBLE_PATH} fill={palette.cream} />
      <G transform="rotate(-8 60 54)">
        <Lettering text={text} x={40} y={47} size={24} color={palette.red} />
        <Lettering text={text} x={80} y={47} size={24} color={palette.darkGreen} />
        <Lettering text={`${text}!`} x={60} y={82} size={33} color={palette.red} />
      </G>
    </>
  );
}
