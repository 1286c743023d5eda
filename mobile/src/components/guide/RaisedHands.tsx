import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

interface RaisedHandsProps {
  sleeveColor: string;
  cuffColor: string;
  mittenColor: string;
}

export function RaisedHands({
  sleeveColor,
  cuffColor,
  mittenColor,
}: RaisedHandsProps): ReactElement {
  const arm = (
    <G>
      <Path
        d="M30 112Q14 106 12 88"
        fill="none"
        stroke={sleeveColor}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <G transform="rotate(-8 12 84)">
        <Ellipse cx={12} cy={74} rx={7.5} ry={9} fill={mittenColor} />
        <Circle cx={19.5} cy={76} r={3.6} fill={mittenColor} />
        <Rect x={3} y={80} width={18} height={7.5} rx={3.75} fill={cuffColor} />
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
