import type { Point } from '@glimmerlane/core/geo/projection';
import { createHouse, createRectangle, createStreet, createWay } from './sampleStreets';
import type { SampleMap } from './sampleStreets';

/** The centres of `SAMPLE_TOWN`'s houses. The last is across the main road from the others. */
export const SAMPLE_HOUSE_POINTS: Point[] = [
  [60, 12],
  [212, 80],
  [120, 212],
  [312, 112],
  [480, 12],
];

/** A block of four lanes, a close, a footpath over a green, and a main road to the east. */
export const SAMPLE_TOWN: SampleMap = {
  ways: [
    createStreet('Holly Lane', [0, 0], [200, 0], [400, 0]),
    createStreet('St Mary’s Road', [200, -100], [200, 0], [200, 100], [200, 200], [200, 300]),
    createStreet('Café Row', [0, 200], [200, 200], [400, 200]),
    createStreet('Ivy Street', [0, 0], [0, 100], [0, 200]),
    createStreet('Tŷ Gwyn', [200, 100], [330, 100]),
    createStreet('Robin Close', [400, 0], [520, 0]),
    createWay({ highway: 'footway' }, [0, 100], [200, 100]),
    createWay(
      { highway: 'primary', name: 'High Road' },
      [400, -200],
      [400, 0],
      [400, 200],
      [400, 400],
    ),
    createRectangle({ leisure: 'park' }, [30, 40], [170, 160]),
    createRectangle({ natural: 'water' }, [80, 115], [120, 145]),
    ...['Holly Lane', 'St Mary’s Road', 'Café Row', 'Tŷ Gwyn', 'Robin Close'].map((street, index) =>
      createHouse(street, SAMPLE_HOUSE_POINTS[index]),
    ),
  ],
  nodes: [{ point: [100, 90], tags: { place: 'village', name: 'Frostley' } }],
};
