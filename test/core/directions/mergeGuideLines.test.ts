import { mergeGuideLines } from '@glimmerlane/core/directions/mergeGuideLines';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { GuideLine } from '@glimmerlane/core/model/guide';
import { expect, test } from 'vitest';
import { createStreet } from '../../support/sampleStreets';
import { writeScript } from './scripts';

const WAYS = [
  createStreet('Holly Lane', [0, 0], [100, 0]),
  createStreet('Warwick Road', [100, -100], [100, 0], [100, 100]),
];
const START: Point = [40, 10];
const END: Point = [110, 80];
const EDITED_TEXT = 'Left into Worrick Road.';

const original = writeScript(WAYS, [START, END]);

function editAndReroute(editedLine: GuideLine, ...pins: Point[]) {
  const mergedLines = mergeGuideLines({
    previousGenerated: original.lines,
    current: original.lines.map(line =>
      line === editedLine ? { ...line, text: EDITED_TEXT } : line,
    ),
    nextGenerated: writeScript(WAYS, pins).lines,
  });
  return mergedLines.filter(line => line.text === EDITED_TEXT);
}

test('an edit survives a new route where its turn remains, at the new distance', () => {
  expect(editAndReroute(original.turns[0], [10, 10], END)).toMatchObject([
    { guide: 'santa', direction: 'left', atRouteM: expect.closeTo(90, 0) },
  ]);
});

test('an edit is dropped when the route turns the other way at its corner', () => {
  expect(editAndReroute(original.turns[0], START, [110, -80])).toEqual([]);
});

test('an edit is dropped when the same turn is made from another approach', () => {
  expect(editAndReroute(original.turns[0], [110, -80], START)).toEqual([]);
});

test("an edit of a stop's announcement follows the stop when it moves", () => {
  expect(editAndReroute(original.announcements[1], START, [110, 50])).toMatchObject([
    {
      stopId: original.stops[1].id,
      atRouteM: expect.closeTo(original.announcements[1].atRouteM - 30, 0),
    },
  ]);
});

test('an unedited line takes its new wording', () => {
  const nextGenerated = writeScript(WAYS, [START, [90, 80]]).lines;
  const { lines } = original;
  expect(mergeGuideLines({ previousGenerated: lines, current: lines, nextGenerated })).toEqual(
    nextGenerated,
  );
});
