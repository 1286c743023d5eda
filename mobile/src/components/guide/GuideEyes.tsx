import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { Expression } from './expression';

interface GuideEyesProps extends Pick<Expression, 'eyes'> {
  y: number;
  /** The distance of each eye from the face's centre line. */
  offset: number;
  radius: number;
}

const EYE_COLOR = '#2B1B24';
const FACE_CENTRE_X = 60;

export function GuideEyes({ eyes = 'open', y, offset, radius }: GuideEyesProps): ReactElement {
  const lidCurve = eyes === 'smiling' ? -radius * 2 : radius;
  return (
    <G>
      {[FACE_CENTRE_X - offset, FACE_CENTRE_X + offset].map(x =>
        eyes === 'open' ? (
          <G key={x}>
            <Ellipse cx={x} cy={y} rx={radius} ry={radius * 1.25} fill={EYE_COLOR} />
            <Circle cx={x + radius / 3} cy={y - radius / 2} r={radius / 2.6} fill="#FFFFFF" />
          </G>
        ) : (
          <Path
            key={x}
            d={`M${x - radius * 1.3} ${y + 1}q${radius * 1.3} ${lidCurve} ${radius * 2.6} 0`}
            fill="none"
            stroke={EYE_COLOR}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ),
      )}
    </G>
  );
}
