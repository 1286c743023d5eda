import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme/theme';

const limb = { fill: 'none', strokeLinecap: 'round' } as const;

/** A grown-up and a child in bobble hats, hand in hand. */
export function HoldHandsArt({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Circle cx={36} cy={36} r={36} fill={colors.paper} />
      <Path d="M21 48V61M29 48V61" {...limb} stroke={colors.card} strokeWidth={5} />
      <Path d="M47.5 54V61M53.5 54V61" {...limb} stroke={colors.card} strokeWidth={4} />
      <Path d="M19 31L13 44M31 31L38 43" {...limb} stroke="#1E8F5F" strokeWidth={5} />
      <Path d="M18 32Q18 27 25 27T32 32L34 50H16Z" fill="#2FB87A" />
      <Circle cx={25} cy={21} r={6.5} fill="#E3A878" />
      <Path d="M18.3 20A6.7 8 0 0 1 31.7 20Z" fill={colors.berry} />
      <Circle cx={25} cy={10.5} r={2.6} fill={colors.berry} />
      <Path d="M46 44L40 45M55 44L59 50" {...limb} stroke="#3585CC" strokeWidth={4} />
      <Path d="M45.5 45Q45.5 41 50.5 41T55.5 45L57 55H44Z" fill={colors.sky} />
      <Circle cx={50.5} cy={36} r={5.5} fill="#E3A878" />
      <Path d="M44.8 35A5.7 7 0 0 1 56.2 35Z" fill="#E9A52B" />
      <Circle cx={50.5} cy={26.8} r={2.3} fill="#E9A52B" />
      <Circle cx={39} cy={44.5} r={3.8} fill={colors.berry} />
    </Svg>
  );
}
