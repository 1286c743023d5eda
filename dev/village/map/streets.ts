import { createCurve, parsePoints } from './curves';
import type { Feature, Tags } from './feature';
import type { HousingType } from './housingStyles';

export interface Street extends Feature {
  /** The buildings that line the street; null for none. */
  housing: HousingType | null;
}

function createStreet(name: string, housing: HousingType | null, knots: string): Street {
  return {
    housing,
    points: createCurve(knots),
    tags: { highway: 'residential', lit: 'yes', name },
  };
}

function createWay(knots: string, tags: Tags): Street {
  return { housing: null, points: createCurve(knots), tags };
}

const MAIN_ROAD = { highway: 'primary', name: 'Ludlow Road', lit: 'yes', maxspeed: '30 mph' };
const COUNTRY_LANE = { highway: 'unclassified', lit: 'no' };
const LIT_PATH = { highway: 'footway', lit: 'yes' };
const UNLIT_PATH = { highway: 'path', lit: 'no' };
const PAVEMENT = { ...LIT_PATH, footway: 'sidewalk', name: 'Toll Walk' };
const BRIDGE = { bridge: 'yes', layer: '1' };

/** Earlier streets get the corner plots. */
export const STREETS: Street[] = [
  // The centre
  createStreet('The Parade', 'shop', '-24,-165 30,-176 85,-168'),
  createStreet('Market Street', 'shop', '-20,-42 -30,-105 -24,-165'),
  createStreet('Café Row', 'terrace', '85,-168 120,-140 143,-105 149,-76'),
  createStreet('The Green', 'cottage', '-15,50 -66,92 -95,150'),
  createStreet('The Green', 'cottage', '-95,150 -22,178 60,160'),
  createStreet('The Green', 'cottage', '60,160 38,95 -15,50'),
  createStreet('Forge Lane', 'terrace', '-20,-42 -10,5 -15,50'),
  createStreet('Tŷ Gwyn Close', 'detached', '-100,295 -120,338 -116,385'),
  createStreet(
    'St Mary’s Lane',
    'cottage',
    '-95,150 -130,195 -134,250 -100,295 -30,312 45,296 100,255',
  ),
  createStreet('Mill Lane', 'cottage', '60,160 84,208 100,255 135,325 190,385 248,398'),
  createStreet('Glebe Meadow', 'semidetached', '38,95 95,70 150,82 178,122'),

  // East of the river
  createStreet('Orchard Way', 'semidetached', '298,-52 298,-41 306,40 316,130 300,232'),
  createStreet('Upper Orchard', 'detached', '300,232 322,315 345,392'),
  createStreet('Bramley Close', 'detached', '316,130 385,132 435,170'),
  createStreet('Pippin Close', 'semidetached', '322,315 395,300 455,268'),
  createStreet('Russet Drive', 'semidetached', '306,40 365,52 410,28 420,-20'),

  // North and west
  createStreet('School Lane', 'terrace', '-215,40 -135,52 -66,92'),
  createStreet('Church Road', 'semidetached', '-200,-38 -215,40 -245,120 -262,210 -252,300'),
  createStreet('Larch Close', 'detached', '0,470 10,425 2,385'),
  createStreet('Beacon Hill', 'detached', '-252,300 -212,395 -125,462 0,470 110,445 190,385'),
  createStreet('Yew Tree Close', 'detached', '-385,170 -430,150 -478,158'),
  createStreet(
    'Rowan Crescent',
    'semidetached',
    '-245,120 -325,122 -385,170 -385,250 -325,300 -252,300',
  ),
  createStreet('Drovers Way', 'detached', '-330,-52 -338,10 -385,52 -455,50'),

  // South
  createStreet('Robin Close', 'semidetached', '-200,-150 -198,-210 -160,-258'),
  createStreet('Hazel Grove', 'semidetached', '-24,-165 -110,-168 -200,-150 -325,-170'),
  createStreet('Weavers Lane', 'terrace', '-24,-165 -22,-230 -50,-290'),
  createStreet(
    'Maes Celyn',
    'detached',
    '-50,-290 -130,-345 -230,-335 -305,-270 -325,-170 -330,-52',
  ),
  createStreet('Tanyard Lane', 'cottage', '85,-168 108,-222 85,-285 20,-310 -50,-290'),
  createStreet('Wren Court', 'terrace', '-110,-168 -112,-135 -120,-102'),

  // The main road, its pavement and its crossing
  createWay('-900,20 -760,22 -620,-10 -470,-45 -330,-52', MAIN_ROAD),
  { ...createWay('-330,-52 -200,-38 -20,-42 150,-60 210,-62', MAIN_ROAD), housing: 'villa' },
  createWay('210,-62 242,-61', { ...MAIN_ROAD, ...BRIDGE }),
  { ...createWay('242,-61 298,-52 420,-20', MAIN_ROAD), housing: 'villa' },
  createWay('420,-20 530,25 680,62 880,70', MAIN_ROAD),
  createWay('151,-49 210,-51', PAVEMENT),
  createWay('210,-51 242,-50', { ...PAVEMENT, ...BRIDGE }),
  createWay('242,-50 298,-41', PAVEMENT),
  createWay('151,-49 150,-60 149,-76', { ...LIT_PATH, footway: 'crossing', crossing: 'marked' }),

  // Lanes out of the village
  createWay('248,398 282,400', { highway: 'residential', name: 'Mill Lane', ...BRIDGE }),
  createStreet('Mill Lane', null, '282,400 345,392'),
  createWay('345,392 440,412 540,490 700,540', { ...COUNTRY_LANE, name: 'Cider House Lane' }),
  createWay('-125,462 -150,550 -130,640 -170,760', { ...COUNTRY_LANE, name: 'Moor Lane' }),
  createWay('-130,-345 -140,-440 -200,-540 -215,-680', { ...COUNTRY_LANE, name: 'Heol Isaf' }),

  // Footpaths and steps
  createWay('-66,92 -42,130 -22,178', LIT_PATH),
  createWay('-66,92 -12,100 38,95', LIT_PATH),
  createWay('-130,195 -170,190 -222,202', { ...LIT_PATH, name: 'Church Walk' }),
  createWay('-222,202 -262,210', { highway: 'steps', name: 'Jacob’s Ladder', lit: 'yes' }),
  createWay('100,255 150,240 204,244', { ...LIT_PATH, name: 'Millers Walk' }),
  createWay('204,244 232,245', { ...LIT_PATH, ...BRIDGE, name: 'Millers Walk' }),
  createWay('232,245 268,242 300,232', { ...LIT_PATH, name: 'Millers Walk' }),
  createWay('-160,-258 -105,-262 -50,-290', LIT_PATH),
  createWay('-325,300 -352,370 -420,420 -440,500', { ...UNLIT_PATH, name: 'Beacon Wood Path' }),
  createWay('108,-222 170,-228 210,-226', UNLIT_PATH),
  createWay('210,-226 242,-228', { ...UNLIT_PATH, ...BRIDGE }),
  createWay('242,-228 290,-190 305,-120 298,-52', { ...UNLIT_PATH, name: 'Meadow Path' }),
];

export const MARKED_CROSSING: Feature = {
  points: parsePoints('150,-60'),
  tags: { highway: 'crossing', crossing: 'marked' },
};
