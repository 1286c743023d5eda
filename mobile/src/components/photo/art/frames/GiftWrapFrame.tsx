import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { createMotif, RED_BOW, STAR_PATH } from '../motifs';
import type { Motif } from '../motifs';
import { palette } from '../palette';
import { createDotsPath, createPlacement } from '../paths';
import { Alternate, Dots, Lettering, Repeat, Stroke } from '../shapes';
import { createBorderPath, listEdges, placeAlongEdges } from './frameLayout';
import type { FrameProps } from './frameLayout';

const RIBBON: Motif = [
  { d: 'M0 142L142 0H190L0 190Z', color: palette.darkGold },
  { d: 'M0 149L149 0H183L0 183Z', color: palette.gold },
];

const PAPER_MOTIFS = [
  createMotif(STAR_PATH, palette.lightGold),
  createMotif(createDotsPath('0,-10 0,10', 3.5), palette.lightGreen),
];

export function GiftWrapFrame({ size }: FrameProps): ReactElement {
  const { t } = useTranslation();
  const [topLeft, , bottomRight] = listEdges(size, 0);
  return (
    <>
      <Path d={createBorderPath(size, 46, 14)} fill={palette.cream} />
      <Path d={createBorderPath(size, 41, 18)} fill={palette.pine} />
      <Repeat motif={createMotif('M0 0H150L0 150Z', palette.pine)} at={[topLeft, bottomRight]} />
      <Alternate motifs={PAPER_MOTIFS} at={placeAlongEdges(size, 21, 29, 6)} />
      <Repeat motif={RIBBON} at={[topLeft, bottomRight]} />
      <Repeat motif={RED_BOW} at={[createPlacement(82, 82, 1.5, -45)]} />
      <G transform={`translate(${size.width - 96} ${size.height - 76}) rotate(-10)`}>
        <Stroke d="M-164-30H-26L-2 3L-26 36H-164Z" color={palette.darkCream} width={10} isFilled />
        <Stroke d="M-164-33H-26L-2 0L-26 33H-164Z" color={palette.cream} width={10} isFilled />
        <Dots at="-14,0" r={5} fill={palette.darkGold} />
        <Stroke d="M-14 0Q4-18 18-8Q6 8-14 0" color={palette.red} width={3} />
        <Lettering
          text={t('photo.lettering.merry')}
          x={-94}
          y={-5}
          size={25}
          color={palette.pine}
        />
        <Lettering
          text={t('photo.lettering.christmas')}
          x={-94}
          y={23}
          size={23}
          color={palette.darkRed}
        />
      </G>
    </>
  );
}
