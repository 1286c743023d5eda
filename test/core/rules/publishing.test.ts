import { assertPublishable, findPublishProblems } from '@glimmerlane/core/rules/publishing';
import { expect, test } from 'vitest';
import { createSamplePack, createUuid } from '../../support/samplePack';

const draft = { ...createSamplePack().pack, isRouteStale: false, stopSnaps: [] };
const stopId = createUuid(3);

function createSnap(distanceToRouteM: number) {
  return { stopId, distanceToRouteM, streetLocation: draft.centre, widenedFromRadiusM: 25 };
}

test.each([
  ['a complete draft', {}, []],
  ['one stop', { stops: draft.stops.slice(0, 1), magicWord: 'J' }, [{ code: 'tooFewStops' }]],
  ['no route', { routeGeometry: null }, [{ code: 'routeMissing' }]],
  ['a stale route', { isRouteStale: true }, [{ code: 'routeStale' }]],
  ['a stop 60 m from the route', { stopSnaps: [createSnap(60)] }, []],
  ['a stop 61 m away', { stopSnaps: [createSnap(61)] }, [{ code: 'stopOutOfReach', stopId }]],
  [
    'no lines for the elf',
    { guideLines: draft.guideLines.filter(line => line.guide === 'santa') },
    [{ code: 'guideLinesMissing', guide: 'elf' }],
  ],
  ['a longer word', { magicWord: 'NOËL' }, [{ code: 'letterUnassigned', letterIndex: 3 }]],
  ['a shorter word', { magicWord: 'HO' }, [{ code: 'letterOutOfRange', stopId }]],
  ['letters but no word', { magicWord: null }, []],
  [
    'one letter at two stops',
    { stops: draft.stops.with(2, { ...draft.stops[2], letterIndex: 0 }) },
    [
      { code: 'letterDuplicated', stopId },
      { code: 'letterUnassigned', letterIndex: 2 },
    ],
  ],
])('the publish problems of %s', (_name, overrides, expectedProblems) => {
  expect(findPublishProblems({ ...draft, ...overrides })).toEqual(expectedProblems);
});

test('the refusal names a stop that is out of reach', () => {
  expect(() => assertPublishable({ ...draft, stopSnaps: [createSnap(80)] })).toThrow('House 3');
});
