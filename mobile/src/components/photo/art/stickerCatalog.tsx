import type { ReactElement } from 'react';
import {
  elf,
  gingerbreadMan,
  penguin,
  reindeer,
  robin,
  santa,
  snowman,
} from './stickers/characters';
import {
  litBeard,
  beard,
  bow,
  brownElfEars,
  elfEars,
  moustache,
  redNose,
  scarf,
  starGlasses,
  tanElfEars,
} from './stickers/faceProps';
import { HoHoHo, MerryChristmas } from './stickers/greetings';
import {
  antlers,
  bobbleHat,
  earmuffs,
  elfHat,
  halo,
  crown,
  santaHat,
  topHat,
} from './stickers/hats';
import {
  bauble,
  bells,
  holly,
  lights,
  snowflake,
  sparkles,
  star,
  tree,
  wreath,
} from './stickers/ornaments';
import { candyCane, cocoa, cracker, present, pudding, stocking } from './stickers/treats';

// Stored photos refer to these keys, so never rename or remove one.
const COSTUMES = {
  santaHat,
  elfHat,
  antlers,
  beard,
  redNose,
  starGlasses,
  bobbleHat,
  crown,
  elfEars,
  tanElfEars,
  brownElfEars,
  moustache,
  topHat,
  litBeard,
  earmuffs,
  halo,
  scarf,
  bow,
};

const FESTIVE_STICKERS = {
  santa,
  elf,
  merryChristmas: <MerryChristmas />,
  hoHoHo: <HoHoHo />,
  reindeer,
  snowman,
  robin,
  penguin,
  gingerbreadMan,
  tree,
  present,
  stocking,
  star,
  snowflake,
  sparkles,
  lights,
  bauble,
  bells,
  wreath,
  holly,
  candyCane,
  pudding,
  cocoa,
  cracker,
};

export type StickerId = keyof typeof COSTUMES | keyof typeof FESTIVE_STICKERS;

export const STICKER_ARTWORK: Record<string, ReactElement | undefined> = {
  ...COSTUMES,
  ...FESTIVE_STICKERS,
};

export const STICKER_GROUPS = {
  costumes: Object.keys(COSTUMES) as StickerId[],
  festive: Object.keys(FESTIVE_STICKERS) as StickerId[],
};
