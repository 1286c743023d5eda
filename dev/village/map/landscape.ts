import { createCurve, createRoundedPolygon, createStrip, parsePoints } from './curves';
import { createArea } from './feature';
import type { Feature, Tags } from './feature';

const RIVER_WIDTH_M = 15;

const RIVER_COURSE = createCurve(`
  300,780 345,670 330,560 292,450 265,399 228,325 218,245 240,165 248,85 228,10 226,-61
  244,-145 226,-227 190,-295 150,-360 132,-450 165,-560 140,-700`);

const WOOD = { natural: 'wood' };

function createRoundedArea(corners: string, tags: Tags): Feature {
  return createArea(createRoundedPolygon(corners), tags);
}

/** Land that houses stay off. */
export const OPEN_SPACES: Feature[] = [
  createRoundedArea('-15,56 -24,62 -60,96 -84,138 -86,148 -22,171 52,155 52,144 32,100 -6,62', {
    leisure: 'park',
    landuse: 'village_green',
    name: 'Hollybridge Green',
  }),
  createRoundedArea('-30,122 -24,146 4,152 24,138 14,116 -10,118', {
    natural: 'water',
    water: 'pond',
    name: 'Duck Pond',
  }),
  createRoundedArea('-128,172 -142,205 -144,262 -170,280 -215,272 -224,235 -218,180 -180,165', {
    landuse: 'grass',
    name: 'St Mary’s Churchyard',
  }),
  createRoundedArea('-200,100 -208,135 -170,150 -135,140 -125,108 -160,104', {
    leisure: 'park',
    name: 'School Field',
  }),
  createRoundedArea('262,-105 268,-170 240,-270 330,-290 420,-240 430,-120 350,-100', {
    leisure: 'park',
    name: 'Water Meadow',
  }),
  createRoundedArea(
    '-300,350 -260,440 -200,530 -260,620 -420,600 -540,520 -560,390 -470,300 -390,335',
    { ...WOOD, name: 'Beacon Wood' },
  ),
  createRoundedArea('60,520 160,485 250,440 300,520 310,640 200,660 90,610', {
    ...WOOD,
    name: 'Holly Copse',
  }),
  createRoundedArea('-60,-390 30,-360 120,-340 110,-440 130,-540 30,-560 -70,-490', {
    ...WOOD,
    name: 'Tanners Wood',
  }),
  createRoundedArea('500,130 495,220 520,330 610,370 680,290 650,160 570,105', WOOD),
  createRoundedArea('135,175 140,215 195,222 222,170 215,140 175,165', WOOD),
  createArea(createStrip(RIVER_COURSE, RIVER_WIDTH_M), { natural: 'water', water: 'river' }),
];

export const WATERWAYS: Feature[] = [
  { points: RIVER_COURSE, tags: { waterway: 'river', name: 'Afon Celyn' } },
  {
    points: createCurve('720,-300 600,-350 470,-320 360,-350 260,-330 190,-295'),
    tags: { waterway: 'stream', name: 'Meadow Brook' },
  },
];

export const VILLAGE_CENTRE: Feature = {
  points: parsePoints('-15,75'),
  tags: { place: 'village', name: 'Hollybridge' },
};
