import { parsePoints } from './curves';
import { createArea } from './feature';
import type { Feature } from './feature';

function createLandmark(name: string, building: string, street: string, corners: string): Feature {
  return createArea(parsePoints(corners), { building, name, 'addr:street': street });
}

/** As with generated houses, the first two corners of each are the ends of its front wall. */
export const LANDMARKS: Feature[] = [
  createLandmark(
    'St Mary’s Church',
    'church',
    'St Mary’s Lane',
    `-149,224 -149,232 -158,232 -158,240 -167,240 -167,234 -183,234 -183,232 -191,232
     -191,224 -183,224 -183,222 -167,222 -167,216 -158,216 -158,224`,
  ),
  createLandmark(
    'Hollybridge School',
    'school',
    'School Lane',
    '-182,56 -146,61 -150,90 -161,88.5 -158.5,70.5 -173,68.5 -174.5,79 -185,77.5',
  ),
  createLandmark(
    'The Old Mill',
    'yes',
    'Millers Walk',
    '182,249 204,251 202.5,270 191,269 191.6,261 181,260',
  ),
  createLandmark(
    'The Toll House',
    'house',
    'Toll Walk',
    '196,-44 202,-44 206,-40 206,-30 192,-30 192,-40',
  ),
  createLandmark(
    'Hollybridge Village Hall',
    'civic',
    'The Green',
    '-10,188 14,185.5 15.4,199 8,199.8 8.6,206 -8,207.8',
  ),
];
