import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/theme';

interface RaisedHandsProps {
  sleeveColor: string;
}

/** Drawn in front of the guide and close to the face, so that a portrait's circle does not clip them. */
export function RaisedHands({ sleeveColor }: RaisedHandsProps): ReactElement {
  const arm = (
    <G>
      <Path
        d="M33 111Q24 104 20 91"
        fill="none"
        stroke={sleeveColor}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <G transform="translate(19 88) rotate(-22)">
        <Ellipse cy={-11} rx={8.5} ry={10.5} fill={colors.gold} />
        <Circle cx={8.5} cy={-8.5} r={4} fill={colors.gold} />
        <Rect x={-9.5} y={-4} width={19} height={7.5} rx={3.75} fill={colors.white} />
      </G>
    </G>
  );
  return (
    <G>
      {arm}
      <G transform="translate(120 0) scale(-1 1)">{arm}</G>
    </G>
  );
}
