import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme/theme';

const half = (
  <G>
    <Path d="M34 1H78" stroke="#D9BF8C" strokeWidth={1.2} strokeLinecap="round" />
    <Path d="M3 0Q8 -2 9 -7Q13 -3 18 -7Q20 -2 27 -1Q21 1 19 7Q14 3 10 7Q8 2 3 0Z" fill="#1E8F5F" />
    <Circle cx={3.2} cy={2} r={3.4} fill={colors.berry} />
  </G>
);

/** The ornament above a chapter's title. */
export function HollySprig(): ReactElement {
  return (
    <Svg aria-hidden width={160} height={18} viewBox="-80 -9 160 18">
      {half}
      <G transform="scale(-1 1)">{half}</G>
      <Circle cy={-3} r={3.4} fill="#F0505C" />
    </Svg>
  );
}
