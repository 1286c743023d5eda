import type { Point } from '@glimmerlane/core/geo/projection';
import { describe, expect, test } from 'vitest';
import { createStreet } from '../../support/sampleStreets';
import { SAMPLE_HOUSE_POINTS, SAMPLE_TOWN } from '../../support/sampleTown';
import { writeScript, writeTurnTexts } from './scripts';

const WAYS = [
  createStreet('Holly Lane', [0, 0], [100, 0], [200, 0]),
  createStreet('Fir Close', [100, 0], [100, 80]),
];
const START: Point = [20, 10];
const END: Point = [180, 10];
const DEAD_END_HOUSE: Point = [100, 92];
const THREE_HOUSES: Point[] = [START, [60, 10], END];

describe('the departure', () => {
  test.each([
    { pin: [20, 10], expected: 'Go right as you face the lights, along Holly Lane' },
    { pin: [20, -10], expected: 'Go left as you face the lights, along Holly Lane' },
    { pin: [-10, 0], expected: 'Set off with the lights behind you, along Holly Lane' },
    { pin: [20, 0], expected: 'Head east on your map, along Holly Lane' },
  ])('from a pin at $pin is "$expected"', ({ pin, expected }) => {
    expect(writeScript(WAYS, [pin as Point, END]).departure.text).toContain(expected);
  });

  test("follows the first stop's announcement and carries its id", () => {
    const { departure, announcements, stops } = writeScript(WAYS, [START, END]);
    expect(departure.atRouteM).toBeGreaterThan(announcements[0].atRouteM);
    expect(departure.stopId).toBe(stops[0].id);
  });
});

describe("a stop's announcement", () => {
  test.each([
    { pin: [60, 10], expected: 'House 2 is coming up on your left' },
    { pin: [60, -10], expected: 'House 2 is coming up on your right' },
    { pin: [60, 1], expected: 'House 2 is just along here' },
    { pin: DEAD_END_HOUSE, expected: 'House 2 is straight ahead' },
  ])('for a pin at $pin is "$expected"', ({ pin, expected }) => {
    expect(writeScript(WAYS, [START, pin as Point, END]).announcements[1].text).toContain(expected);
  });

  test('fires before the last stop ticks and ends the walk, even with a 60 m radius', () => {
    const { announcements, route } = writeScript(WAYS, [START, [180, 0]], [{}, { radiusM: 60 }]);
    expect(announcements[1].atRouteM - 15).toBeLessThan(route.lengthM - 60);
  });

  test('does not fire before the previous stop because of a large radius', () => {
    const { announcements, route } = writeScript(
      WAYS,
      [START, [100, -10], [140, 10], END],
      [{}, {}, { radiusM: 60 }],
    );
    expect(announcements[2].atRouteM - 15).toBeGreaterThan(route.stops[1].atRouteM);
  });

  test('mentions a photo only at a photo point', () => {
    const { announcements } = writeScript(WAYS, THREE_HOUSES, [{}, { isPhotoPoint: true }]);
    expect(announcements.map(line => /photo/i.test(line.text))).toEqual([false, true, false]);
  });

  test('starts with "After that" if it is heard before the previous corner', () => {
    const { announcements } = writeScript(WAYS, [START, [108, 12]]);
    expect(announcements[1].text).toMatch(/^After that, .* is coming up on your right/);
  });

  test.each(['{} $& $1', '<b>Tŷ Gwyn</b>', 'St Mary’s'])('keeps the name "%s" as text', name => {
    const { announcements } = writeScript(WAYS, THREE_HOUSES, [{}, { name }]);
    expect(announcements[1].text).toContain(`${name} is coming up on your left`);
  });

  test.each(['🎄🎅', 'a b c d e f g h i j k l m n'])('replaces the unusable name "%s"', name => {
    const { announcements } = writeScript(WAYS, THREE_HOUSES, [{}, { name }]);
    expect(announcements[1].text).toMatch(/^Our next stop is coming up on your left/);
  });
});

describe('the way on from a stop', () => {
  test('a dead end says to turn round, and carries the id of its stop', () => {
    const { turns, stops } = writeScript(WAYS, [START, DEAD_END_HOUSE, END]);
    expect(turns[1]).toMatchObject({
      direction: 'uTurn',
      stopId: stops[1].id,
      text: expect.stringMatching(/^When you've seen the lights, turn round/),
    });
  });

  test("a turn-round leaves room for its stop's announcement", () => {
    const { turns, announcements } = writeScript(WAYS, [START, DEAD_END_HOUSE, END]);
    expect(turns[1].atRouteM - announcements[1].atRouteM).toBeGreaterThanOrEqual(8);
  });

  test('a turn heard before reaching a stop says "after this stop"', () => {
    const [text] = writeTurnTexts(WAYS, START, [92, -10], DEAD_END_HOUSE);
    expect(text).toMatch(/^Turn left after this stop, into Fir Close/);
  });

  test('a stop 5 m inside a side street needs no turns', () => {
    expect(writeTurnTexts(WAYS, START, [103, 5], END)).toEqual([]);
  });

  test('facing houses 3 m out of order need no turn-round', () => {
    expect(writeTurnTexts(WAYS, START, [63, 10], [60, -10], END)).toEqual([]);
  });

  test('a stop 4 m into a turning head needs only a turn-round there', () => {
    const turningHead = createStreet('Fir Close', [85, 80], [100, 80], [115, 80]);
    const { turns } = writeScript([...WAYS, turningHead], [START, [104, 92], END]);
    expect(turns.map(line => line.direction)).toEqual(['left', 'uTurn', 'left']);
  });
});

test('each busy zone gets one hold-hands line at its start', () => {
  const { route, lines } = writeScript(SAMPLE_TOWN.ways, SAMPLE_HOUSE_POINTS);
  expect(route.busyZones).not.toHaveLength(0);
  expect(
    lines.filter(line => line.guide === 'elf' && line.triggerType === 'busyRoad'),
  ).toMatchObject(
    route.busyZones.map(zone => ({
      atRouteM: zone.startM,
      text: expect.stringMatching(/hold hands/i),
    })),
  );
});

test.each([
  { letterIndex: 0, expected: true },
  { letterIndex: null, expected: false },
])(
  'the finish mentions the magic word: $expected, for letterIndex $letterIndex',
  ({ letterIndex, expected }) => {
    const { lines } = writeScript(WAYS, [START, END], [{ letterIndex }]);
    const finishLines = lines.filter(line => line.triggerType === 'finish');
    expect(finishLines.map(line => line.text.includes('magic word'))).toEqual([expected, expected]);
  },
);
