import type { Point } from '@glimmerlane/core/geo/projection';
import { describe, expect, test } from 'vitest';
import { createStreet, createWay } from '../../support/sampleStreets';
import { CROSSING, FOOTPATH, PAVEMENT, writeScript, writeTurnTexts } from './scripts';

const START: Point = [20, 10];
const HOLLY_LANE = createStreet('Holly Lane', [0, 0], [90, 0], [100, 0], [110, 0], [190, 0]);
const HOLLY_LANE_END = createStreet('Holly Lane', [0, 0], [100, 0]);
const IVY_STREET = createStreet('Ivy Street', [100, 0], [100, 100]);
const IVY_STREET_HOUSE: Point = [110, 80];

function expectPrefixes(texts: string[], ...expectedPrefixes: string[]) {
  expect(texts).toEqual(expectedPrefixes.map(prefix => expect.stringMatching(`^${prefix}`)));
}

describe('junctions', () => {
  test('a turn is placed at its corner with its direction', () => {
    const { turns } = writeScript([HOLLY_LANE, IVY_STREET], [START, IVY_STREET_HOUSE]);
    expect(turns).toMatchObject([{ atRouteM: expect.closeTo(80, 0), direction: 'left' }]);
  });

  test('a turn names the street', () => {
    const texts = writeTurnTexts([HOLLY_LANE, IVY_STREET], START, IVY_STREET_HOUSE);
    expectPrefixes(texts, 'Turn left into Ivy Street');
  });

  test('passing a side street is silent', () => {
    expect(writeTurnTexts([HOLLY_LANE, IVY_STREET], START, [180, 10])).toEqual([]);
  });

  test('a right-angled bend with no other way is silent', () => {
    expect(writeTurnTexts([HOLLY_LANE_END, IVY_STREET], START, IVY_STREET_HOUSE)).toEqual([]);
  });

  test('a driveway straight ahead at a bend is not a choice', () => {
    const driveway = createWay({ highway: 'service', service: 'driveway' }, [100, 0], [130, 0]);
    expect(writeTurnTexts([HOLLY_LANE_END, IVY_STREET, driveway], START, IVY_STREET_HOUSE)).toEqual(
      [],
    );
  });

  test('a bend is spoken where a footpath leads straight on', () => {
    const ways = [
      createStreet('Holly Lane', [0, 0], [100, 0], [100, 100]),
      createWay(FOOTPATH, [100, 0], [160, 0]),
    ];
    expectPrefixes(writeTurnTexts(ways, START, IVY_STREET_HOUSE), 'Turn left following Holly Lane');
  });

  test('a T-junction is "at the end"', () => {
    const ways = [HOLLY_LANE_END, createStreet('Ivy Street', [100, -100], [100, 0], [100, 100])];
    expectPrefixes(
      writeTurnTexts(ways, START, [110, -80]),
      'Turn right at the end, into Ivy Street',
    );
  });

  test.each([
    { house: [195, 40] as Point, expected: 'Keep left at the fork, into Top Road' },
    { house: [195, -40] as Point, expected: 'Keep right at the fork, into Low Road' },
  ])('a fork says "$expected"', ({ house, expected }) => {
    const ways = [
      HOLLY_LANE_END,
      createStreet('Top Road', [100, 0], [200, 30]),
      createStreet('Low Road', [100, 0], [200, -30]),
    ];
    expectPrefixes(writeTurnTexts(ways, START, house), expected);
  });

  test('a crossroads names the street crossed', () => {
    const ways = [HOLLY_LANE, createStreet('Ivy Street', [100, -100], [100, 0], [100, 100])];
    expectPrefixes(writeTurnTexts(ways, START, [180, 10]), 'Go straight on across Ivy Street');
  });

  test('a turn 10 m past another on the same side is the second', () => {
    const ways = [HOLLY_LANE, IVY_STREET, createStreet('Fir Close', [90, 0], [90, 40])];
    expectPrefixes(
      writeTurnTexts(ways, START, IVY_STREET_HOUSE),
      'Take the second left, into Ivy Street',
    );
  });

  test('an earlier turning on the other side is not counted', () => {
    const ways = [HOLLY_LANE, IVY_STREET, createStreet('Fir Close', [90, 0], [90, -40])];
    expectPrefixes(writeTurnTexts(ways, START, IVY_STREET_HOUSE), 'Turn left into Ivy Street');
  });

  test('two turns 10 m apart make one joined line', () => {
    const ways = [
      HOLLY_LANE,
      createStreet('Ivy Street', [100, 0], [100, 10], [100, 100]),
      createStreet('Fir Close', [100, 10], [200, 30]),
    ];
    expectPrefixes(
      writeTurnTexts(ways, START, [190, 40]),
      'Turn left into Ivy Street, then turn right into Fir Close',
    );
  });

  test('a hairpin of two turns 5 m apart is spoken as both', () => {
    const ways = [
      HOLLY_LANE,
      createStreet('Ivy Street', [100, 0], [100, 5], [100, 100]),
      createStreet('Fir Close', [100, 5], [50, 8], [50, 90]),
    ];
    expectPrefixes(
      writeTurnTexts(ways, [20, -10], [45, 80]),
      'Turn left into Ivy Street, then turn left into Fir Close',
    );
  });

  test.each([
    { house: [135, 90] as Point, expected: 'Bear left into Top Road' },
    { house: [65, 90] as Point, expected: 'Turn sharp left into Back Lane' },
  ])('of two turnings on the left, one is "$expected"', ({ house, expected }) => {
    const ways = [
      HOLLY_LANE,
      createStreet('Top Road', [100, 0], [140, 100]),
      createStreet('Back Lane', [100, 0], [60, 100]),
    ];
    expectPrefixes(writeTurnTexts(ways, START, house), expected);
  });

  test('a roundabout is spoken at its entry and its exit only', () => {
    const ring: Point[] = [
      [100, 0],
      [106, 14],
      [120, 20],
      [134, 14],
      [140, 0],
      [120, -30],
      [100, 0],
    ];
    const ways = [
      HOLLY_LANE_END,
      createWay({ highway: 'residential', junction: 'roundabout' }, ...ring),
      createStreet('Top Road', [120, 20], [120, 90]),
      createStreet('Fir Close', [140, 0], [240, 0]),
    ];
    expectPrefixes(
      writeTurnTexts(ways, START, [220, 10]),
      'Turn left at the roundabout',
      'Turn left into Fir Close',
    );
  });
});

describe('footways', () => {
  test('a footpath out of a dead end is announced', () => {
    const ways = [HOLLY_LANE_END, createWay(FOOTPATH, [100, 0], [250, 0])];
    expectPrefixes(writeTurnTexts(ways, START, [240, 5]), 'Go straight on along the footpath');
  });

  test('steps are announced', () => {
    const ways = [
      HOLLY_LANE,
      createWay({ highway: 'steps' }, [100, 0], [100, 30]),
      createStreet('Top Road', [100, 30], [100, 100]),
    ];
    expectPrefixes(writeTurnTexts(ways, START, IVY_STREET_HOUSE), 'Turn left and take the steps');
  });

  test('a footpath staggered by 4 m across a street is one straight crossing', () => {
    const ways = [
      createWay(FOOTPATH, [0, 0], [100, 0]),
      createStreet('Ivy Street', [100, -100], [100, 0], [100, 4], [100, 100]),
      createWay(FOOTPATH, [100, 4], [200, 4]),
    ];
    expectPrefixes(writeTurnTexts(ways, START, [190, 10]), 'Go straight on across Ivy Street');
  });

  test('600 m straight on with three 4 m kinks at crossings speaks no left or right', () => {
    const ways = [150, 300, 450].flatMap(x => [
      createWay(PAVEMENT, [x === 150 ? 0 : x - 144, 0], [x - 6, 0], [x - 6, 4]),
      createWay(CROSSING, [x - 6, 4], [x, 4], [x + 6, 4]),
      createWay(PAVEMENT, [x - 6, 4], [x - 6, 60]),
      createWay(PAVEMENT, [x + 6, 60], [x + 6, 4], [x + 6, 0]),
      createStreet(`Street ${x}`, [x, -8], [x, 4], [x, 60]),
    ]);
    const texts = writeTurnTexts(
      [...ways, createWay(PAVEMENT, [456, 0], [600, 0])],
      [0, 5],
      [600, 5],
    );
    expect(texts.filter(text => text.startsWith('Go straight on across Street'))).toHaveLength(3);
    expect(texts.join(' ')).not.toMatch(/left|right/i);
  });

  test('changing to the far pavement names the road to cross', () => {
    const ways = [
      createWay(PAVEMENT, [0, 6], [100, 6], [200, 6]),
      createWay(CROSSING, [100, 6], [100, 0], [100, -6]),
      createWay(PAVEMENT, [0, -6], [100, -6], [200, -6]),
      createStreet('Holly Lane', [80, 0], [100, 0], [120, 0]),
    ];
    expectPrefixes(
      writeTurnTexts(ways, [5, 12], [195, -12]),
      'Turn right to cross Holly Lane, then turn left',
    );
  });

  test('a crossing between two carriageways is a turn onto it and a turn off it', () => {
    const ways = [
      HOLLY_LANE,
      createWay(CROSSING, [100, 0], [100, -15]),
      createStreet('Holly Lane', [0, -15], [100, -15], [200, -15]),
    ];
    expectPrefixes(writeTurnTexts(ways, START, [180, -25]), 'Turn right.*, then turn left');
  });

  test('a pavement that merges into its road is silent', () => {
    const ways = [
      createWay(PAVEMENT, [0, 6], [100, 6]),
      createWay(CROSSING, [100, 6], [100, 0], [100, -6]),
      createStreet('Holly Lane', [80, 0], [100, 0], [200, 0]),
    ];
    expect(writeTurnTexts(ways, [20, 12], [180, 12])).toEqual([]);
  });

  test('a pavement that rounds a street corner is spoken', () => {
    const ways = [createWay(PAVEMENT, [0, 0], [96, 0], [99, 1], [100, 4], [100, 100])];
    expectPrefixes(
      writeTurnTexts(ways, START, IVY_STREET_HOUSE),
      'Turn left following the pavement',
    );
  });
});

test('a 500 m straight gets two confirmations', () => {
  const texts = writeTurnTexts([createStreet('Long Lane', [0, 0], [600, 0])], START, [520, 10]);
  expectPrefixes(texts, 'Keep following Long Lane', 'Keep following Long Lane');
});
