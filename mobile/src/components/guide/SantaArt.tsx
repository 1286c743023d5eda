import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { Expression } from './expression';
import { GuideEyes } from './GuideEyes';
import { RaisedHands } from './RaisedHands';

const RED = '#E0353F';
const DARK_RED = '#B21F33';
const FUR = '#FFFFFF';
const BEARD = '#F1F2F8';
const BEARD_SHADOW = '#D5DAEB';
const SKIN = '#F9C9A6';

/** Drawn in a 120 by 120 box. */
export function SantaArt({ eyes, isMouthOpen, areHandsRaised }: Expression): ReactElement {
  return (
    <G>
      <Path
        d="M17 115C18 96 34 86 60 86S102 96 103 115Q103 120 98 120H22Q17 120 17 115Z"
        fill={RED}
      />
      <Path
        d="M31 46C22 49 21 60 26 65C19 72 22 84 30 87C29 97 38 104 46 102C49 114 71 114 74 102C82 104 91 97 90 87C98 84 101 72 94 65C99 60 98 49 89 46Z"
        fill={BEARD}
      />
      <Path
        d="M38 88q2 6 8 6M82 88q-2 6 -8 6M55 100q5 5 10 0"
        fill="none"
        stroke={BEARD_SHADOW}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d="M34 42H86V60C86 72 76 78 60 78S34 72 34 60Z" fill={SKIN} />
      <Ellipse cx={42} cy={65} rx={6.5} ry={5} fill="#F59A8E" />
      <Ellipse cx={78} cy={65} rx={6.5} ry={5} fill="#F59A8E" />
      <GuideEyes eyes={eyes} y={58} offset={11} radius={2.9} />
      <Path
        d="M43 51q5 -4 10 -1.5M77 51q-5 -4 -10 -1.5"
        fill="none"
        stroke={FUR}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
      <Path
        d={isMouthOpen ? 'M51 76H69C69 96 51 96 51 76Z' : 'M51 76H69C68 88 52 88 51 76Z'}
        fill="#7A1F2E"
      />
      <Ellipse
        cx={60}
        cy={isMouthOpen ? 87.5 : 83}
        rx={4.2}
        ry={isMouthOpen ? 3 : 1.8}
        fill="#F47C86"
      />
      <Path
        d="M60 70C52 64 45 73 35 71C37 83 54 83 60 76C66 83 83 83 85 71C75 73 68 64 60 70Z"
        fill={BEARD_SHADOW}
        transform="translate(0 1.6)"
      />
      <Path
        d="M60 70C52 64 45 73 35 71C37 83 54 83 60 76C66 83 83 83 85 71C75 73 68 64 60 70Z"
        fill={FUR}
      />
      <Ellipse cx={60} cy={66} rx={6.4} ry={5.4} fill="#EE8878" />
      <Ellipse cx={58} cy={64.2} rx={2} ry={1.3} fill="#FBC0B0" />
      <Path d="M70 8C90 8 102 22 106 42L97 44C94 34 88 28 80 26Z" fill={DARK_RED} />
      <Path d="M31 38C33 16 48 5 66 6C82 7 88 22 89 38Z" fill={RED} />
      <Path
        d="M41 25q4 -9 13 -12"
        fill="none"
        stroke="#F26A6C"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M32 41Q60 30 88 41"
        fill="none"
        stroke={BEARD_SHADOW}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <Path
        d="M32 39.4Q60 28.4 88 39.4"
        fill="none"
        stroke={FUR}
        strokeWidth={13.5}
        strokeLinecap="round"
      />
      <Circle cx={103.5} cy={47.5} r={8.5} fill={BEARD_SHADOW} />
      <Circle cx={104} cy={46.3} r={7.8} fill={FUR} />
      {areHandsRaised && <RaisedHands sleeveColor={DARK_RED} />}
    </G>
  );
}
