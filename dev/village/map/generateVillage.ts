import type { Feature } from './feature';
import { LANDMARKS } from './landmarks';
import { OPEN_SPACES, VILLAGE_CENTRE, WATERWAYS } from './landscape';
import { placeHouses } from './placeHouses';
import { MARKED_CROSSING, STREETS } from './streets';

/** Every map feature of Hollybridge, an invented village. The result is deterministic. */
export function generateVillage(): Feature[] {
  return [
    VILLAGE_CENTRE,
    MARKED_CROSSING,
    ...OPEN_SPACES,
    ...WATERWAYS,
    ...STREETS,
    ...LANDMARKS,
    ...placeHouses(STREETS, [...OPEN_SPACES, ...LANDMARKS]),
  ];
}
