import { bulbColors } from '../../../theme/theme';
import { palette } from './palette';
import {
  createCirclePath,
  createDotsPath,
  createSequence,
  createStarPath,
  placeAround,
  repeatPath,
} from './paths';

/** Layers drawn around the origin, back to front. A layer with a `strokeWidth` is a line. */
export type Motif = { d: string; color: string; opacity?: number; strokeWidth?: number }[];

const ORIGIN = { x: 0, y: 0 };

export function createMotif(d: string, color: string): Motif {
  return [{ d, color }];
}

export const DOT_PATH = createCirclePath(0, 0, 10);
export const STAR_PATH = createStarPath(0, 0, 10);
export const SPARKLE_PATH = 'M0-10Q1.4-1.4 9 0Q1.4 1.4 0 10Q-1.4 1.4-9 0Q-1.4-1.4 0-10Z';

/** Points right, 100 long. */
export const HOLLY_LEAF: Motif = [
  {
    d: 'M0 0Q11-6 11-20Q29-13 39-30Q53-16 71-25Q79-7 100 0Q79 7 71 25Q53 16 39 30Q29 13 11 20Q11 6 0 0Z',
    color: palette.green,
  },
  { d: 'M100 0Q79 7 71 25Q53 16 39 30Q29 13 11 20Q11 6 0 0Z', color: palette.darkGreen },
  { d: 'M4-1.8L86 0L4 1.8Z', color: palette.lightGreen },
];

export const BERRIES: Motif = [
  { d: createDotsPath('-11,6 11,6 0,-12', 12), color: palette.darkRed },
  { d: createDotsPath('-12,4.5 10,4.5 -1,-13.5', 10.2), color: palette.red },
  { d: createDotsPath('-15,1 7,1 -4,-17', 3), color: palette.pink },
];

/** Points right, 100 long. */
export function createFirSprig(color: string): Motif {
  const needles = createSequence(8, index => {
    const spread = 22 - index * 1.5;
    return `M${index * 11 + 20} ${-spread}l-20 ${spread}l20 ${spread}`;
  });
  return [{ d: `M0 0H102${needles.join('')}`, color, strokeWidth: 5.5 }];
}

/** Radius 50. */
export function createSnowflake(color: string, strokeWidth = 7): Motif {
  const arm = 'M0 0V-50M-10-43L0-34L10-43M-13-29L0-18L13-29';
  return [{ d: repeatPath(arm, placeAround(ORIGIN, 6)), color, strokeWidth }];
}

/** Each hangs from the origin, 42 long. */
export const BULBS: Motif[] = bulbColors.map(color => [
  ...[34, 27, 20].map(radius => ({ d: createCirclePath(0, 24, radius), color, opacity: 0.14 })),
  { d: 'M0 8C16 9 14 30 0 42C-14 30-16 9 0 8Z', color },
  { d: 'M0 14C7 15 6 25 0 32C-6 25-7 15 0 14Z', color: palette.white, opacity: 0.7 },
  { d: 'M-6 0Q-6-3-3-3H3Q6-3 6 0V11H-6Z', color: palette.darkGreen },
]);

/** Radius 40, with its cap reaching 52 above the centre. */
export function createBauble(color: string, shadowColor: string, trimColor: string): Motif {
  return [
    { d: 'M-9-36V-48Q-9-52-5-52H5Q9-52 9-48V-36Z', color: palette.gold },
    { d: createCirclePath(0, 0, 40), color },
    { d: 'M28.3-28.3A40 40 0 0 1-28.3 28.3A43 43 0 0 0 28.3-28.3Z', color: shadowColor },
    { d: 'M-39-9Q0 1 39-9Q41 0 39 9Q0 19-39 9Q-41 0-39-9Z', color: trimColor },
    { d: 'M-35-2l7 8l7-6l7 8l7-6l7 7l7-7l7 6l7-8l7 6l7-8', color: shadowColor, strokeWidth: 2.6 },
    {
      d: createDotsPath('-22,20 -11,22.5 0,23 11,22.5 22,20 0,-12 11,-12.5 22,-14 -11,-12.5', 2.2),
      color: trimColor,
    },
    { d: 'M-28-17Q-22-29-10-32', color: palette.white, opacity: 0.6, strokeWidth: 5 },
  ];
}

/** 104 wide, with its knot at the origin. */
function createBow(color: string, shadowColor: string, highlightColor: string): Motif {
  return [
    {
      d: 'M-10 2Q-28 22-40 44L-24 42L-17 56Q-6 34 0 10Q6 34 17 56L24 42L40 44Q28 22 10 2Z',
      color: shadowColor,
    },
    {
      d: 'M0-4C-16-28-42-40-49-26C-54-14-54 6-47 16C-38 26-14 16 0 6C14 16 38 26 47 16C54 6 54-14 49-26C42-40 16-28 0-4Z',
      color,
    },
    {
      d: 'M-8-3Q-22-14-33-10Q-24-5-20 0Q-26 3-32 8Q-18 9-8 4ZM8-3Q22-14 33-10Q24-5 20 0Q26 3 32 8Q18 9 8 4Z',
      color: shadowColor,
    },
    { d: 'M-45-16Q-44-28-33-25M45-16Q44-28 33-25', color: highlightColor, strokeWidth: 3.5 },
    { d: 'M-8-12Q0-15 8-12Q14 0 8 13Q0 16-8 13Q-14 0-8-12Z', color: highlightColor },
  ];
}

export const RED_BOW = createBow(palette.red, palette.darkRed, palette.lightRed);
export const GREEN_BOW = createBow(palette.green, palette.darkGreen, palette.lightGreen);

/** A ball of wool or fur, radius 10. */
export function createPompom(color: string, shadowColor: string): Motif {
  const outline =
    createCirclePath(0, 0, 7) + repeatPath(createCirclePath(0, 6.6, 3.4), placeAround(ORIGIN, 9));
  return [
    { d: outline, color: shadowColor },
    { d: repeatPath(outline, [{ x: -0.5, y: -1.2, scale: 0.9 }]), color },
  ];
}

export const WHITE_POMPOM = createPompom(palette.white, palette.snowShadow);

/** Stands on the origin, 100 tall. */
export const SNOWY_FIR: Motif = [
  {
    d: 'M0-100Q10-78 22-66L13-64Q22-46 32-36L20-34Q30-14 42-4Q0 6-42-4Q-30-14-20-34L-32-36Q-22-46-13-64L-22-66Q-10-78 0-100Z',
    color: palette.darkGreen,
  },
  { d: 'M0-100Q10-78 22-66L13-64Q22-46 32-36L20-34Q30-14 42-4Q20 1 0 1Z', color: palette.pine },
  {
    d: 'M0-102Q7-85 14-76Q8-71 4-77Q0-70-5-77Q-9-72-14-76Q-7-85 0-102ZM-13-64Q0-60 13-64L19-53Q12-47 7-54Q0-46-6-54Q-13-47-19-53ZM-20-34Q0-29 20-34L27-22Q18-15 11-23Q2-13-7-23Q-17-14-27-22Z',
    color: palette.white,
  },
];
