import type { ReactElement, ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { fonts } from '../../../theme/theme';
import type { Motif } from './motifs';
import { createDotsPath, repeatPath } from './paths';
import type { Placement } from './paths';

export const STICKER_BOX_SIDE = 120;

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  opacity?: number;
  /** Fills the path too, which gives a polygon with rounded corners. */
  isFilled?: boolean;
}

export function Stroke({ d, color, width, opacity, isFilled = false }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill={isFilled ? color : 'none'}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface DotsProps {
  /** The centres, such as "0,0 10,5". */
  at: string;
  r: number;
  fill: string;
}

export function Dots({ at, r, fill }: DotsProps): ReactElement {
  return <Path d={createDotsPath(at, r)} fill={fill} />;
}

/** Draws one half of a sticker, and its reflection. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <G transform={`translate(${STICKER_BOX_SIDE} 0) scale(-1 1)`}>{children}</G>
    </>
  );
}

interface RepeatProps {
  motif: Motif;
  at: Placement[];
}

/** Merges the copies of each layer into one path, because each SVG element is a native view. */
export function Repeat({ motif, at }: RepeatProps): ReactElement {
  const strokeScale = at[0]?.scale ?? 1;
  return (
    <>
      {motif.map(({ d, color, opacity, strokeWidth }, index) =>
        strokeWidth === undefined ? (
          <Path key={index} d={repeatPath(d, at)} fill={color} fillOpacity={opacity} />
        ) : (
          <Stroke
            key={index}
            d={repeatPath(d, at)}
            color={color}
            opacity={opacity}
            width={strokeWidth * strokeScale}
          />
        ),
      )}
    </>
  );
}

/** Gives the placements to `motifs` in turn. */
export function Alternate({ motifs, at }: { motifs: Motif[]; at: Placement[] }): ReactElement {
  return (
    <>
      {motifs.slice(0, at.length).map((motif, motifIndex) => (
        <Repeat
          key={motifIndex}
          motif={motif}
          at={at.filter((_, index) => index % motifs.length === motifIndex)}
        />
      ))}
    </>
  );
}

interface LetteringProps {
  text: string;
  /** The middle of the baseline. */
  x: number;
  y: number;
  size: number;
  color: string;
}

export function Lettering({ text, x, y, size, color }: LetteringProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fontFamily={fonts.display}
      fontSize={size}
      textAnchor="middle"
      fill={color}
      stroke={color}
      strokeWidth={size / 36}
      strokeLinejoin="round"
    >
      {text}
    </Text>
  );
}
