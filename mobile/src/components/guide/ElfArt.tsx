import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { Expression } from './expression';
import { GuideEyes } from './GuideEyes';
import { RaisedHands } from './RaisedHands';

const GREEN = '#2FB87A';
const DARK_GREEN = '#1E8F5F';
const RED = '#E0353F';
const GOLD = '#FFC94D';
const SKIN = '#E3A878';
const SKIN_SHADOW = '#C9855B';
const HAIR = '#6B3423';

const ear = (
  <G>
    <Path d="M38 58C28 57 19 53 11 47C11 63 20 76 38 76Z" fill={SKIN} />
    <Path d="M35 63C29 62 23 60 18 56C20 65 26 71 35 71Z" fill={SKIN_SHADOW} />
  </G>
);

/** Drawn in a 120 by 120 box. */
export function ElfArt({ eyes, isMouthOpen, areHandsRaised }: Expression): ReactElement {
  return (
    <G>
      <Path
        d="M25 115C26 100 40 92 60 92S94 100 95 115Q95 120 90 120H30Q25 120 25 115Z"
        fill={GREEN}
      />
      <Path
        d="M42 92L35 106L49 102L60 113L71 102L85 106L78 92Z"
        fill={RED}
        stroke={RED}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={34} cy={108} r={3.2} fill={GOLD} />
      <Circle cx={60} cy={115} r={3.2} fill={GOLD} />
      <Circle cx={86} cy={108} r={3.2} fill={GOLD} />
      {ear}
      <G transform="translate(120 0) scale(-1 1)">{ear}</G>
      <Path d="M32 48H88V68C88 86 75 97 60 97S32 86 32 68Z" fill={SKIN} />
      <Path
        d="M30 44H90C92 52 91 60 87 66C86 60 84 57 80 54C76 58 70 58 66 53C60 60 52 60 47 54C42 58 38 57 36 57C34 60 33 63 33 66C29 60 28 52 30 44Z"
        fill={HAIR}
      />
      <Ellipse cx={41} cy={78} rx={5.6} ry={4.2} fill="#E9836F" />
      <Ellipse cx={79} cy={78} rx={5.6} ry={4.2} fill="#E9836F" />
      <GuideEyes eyes={eyes} y={69} offset={12} radius={3.6} />
      <Path
        d="M44 61.8q4 -1.6 8 0M68 60.8q4 -3 8 -0.4"
        fill="none"
        stroke={HAIR}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Ellipse cx={60} cy={75.5} rx={3.8} ry={2.9} fill={SKIN_SHADOW} />
      <Path
        d={
          isMouthOpen
            ? 'M50 81Q60 83 71 80C69 97 52 97 50 81Z'
            : 'M49 81Q60 84 72 79.5C68 92 53 92 49 81Z'
        }
        fill="#6E1D2B"
      />
      <Path d="M53 82Q60 83.4 68 81.2L67 84.4Q60 86.4 54 84.8Z" fill="#FFFFFF" />
      {isMouthOpen && <Ellipse cx={60.4} cy={90.2} rx={4.4} ry={2.3} fill="#F47C86" />}
      <Path d="M66 6C80 1 95 6 102 20C94 15 86 15 78 20Z" fill={DARK_GREEN} />
      <Path d="M31 44C35 22 50 7 72 4.6C82 4 80 14 81 21C82 28 86 35 89 44Z" fill={GREEN} />
      <Path
        d="M44 27q6 -10 16 -14"
        fill="none"
        stroke="#6FDCA8"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M32 45Q60 34 88 45"
        fill="none"
        stroke={RED}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M39 46L41 38.4M52 43L55 36M65 43.4L69 36.6M78 45.4L82.4 39.4"
        stroke="#FFFFFF"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={103} cy={24} r={6.4} fill={GOLD} />
      <Path
        d="M103 25.5v4.4M97.5 22.6h11"
        stroke="#C98A1B"
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      {areHandsRaised && <RaisedHands sleeveColor={DARK_GREEN} />}
    </G>
  );
}
