import type { Point } from '@glimmerlane/core/geo/projection';
import type { Stop } from '@glimmerlane/core/model/stop';
import { applyDraftInput, applyPlannedRoute } from '@glimmerlane/core/rules/drafting';
import type { DraftDocument } from '@glimmerlane/core/rules/drafting';
import { describe, expect, test } from 'vitest';
import { createStreet, planSampleRoute, toSampleLocation } from '../../support/sampleStreets';
import { createDraftInput, createStops } from '../../support/testClient';

const MAP = { ways: [createStreet('Holly Lane', [0, 0], [400, 0])] };

/** Three pins, of which the second is `setbackM` from the street. */
function listPins(setbackM: number): Point[] {
  return [
    [50, 10],
    [200, setbackM],
    [350, 10],
  ];
}

function createRoutedDocument(setbackM = 10) {
  const pins = listPins(setbackM);
  const document = applyDraftInput(null, createDraftInput({ stops: createStops(pins) }));
  return applyPlannedRoute(document, planSampleRoute(MAP, pins));
}

function editSecondStop(document: DraftDocument, changes: Partial<Stop>) {
  const stops = document.stops.with(1, { ...document.stops[1], ...changes });
  return applyDraftInput({ document, revision: 1 }, { ...document, stops });
}

function moveSecondStopAndReroute(document: DraftDocument, setbackM: number) {
  const pins = listPins(setbackM);
  const movedDocument = editSecondStop(document, { location: toSampleLocation(pins[1]) });
  return applyPlannedRoute(movedDocument, planSampleRoute(MAP, pins));
}

function listSecondStopLines({ guideLines, stops }: DraftDocument) {
  return guideLines.filter(
    line => line.triggerType === 'approachStop' && line.stopId === stops[1].id,
  );
}

describe('set-back houses', () => {
  test.each([
    [14, 25, null],
    [29.5, 40, 25],
    [55, 60, 25],
  ])(
    'a house %d m from the street gets a radius of %i m',
    (setbackM, radiusM, widenedFromRadiusM) => {
      const { stops, route } = createRoutedDocument(setbackM);

      expect(stops[1].radiusM).toBe(radiusM);
      expect(route?.stopSnaps[1]).toMatchObject({
        widenedFromRadiusM,
        distanceToRouteM: expect.closeTo(setbackM, 0),
      });
    },
  );

  test('an unrelated edit keeps the record of the widening', () => {
    const { route } = editSecondStop(createRoutedDocument(29.5), { about: 'A long drive.' });

    expect(route?.stopSnaps[1].widenedFromRadiusM).toBe(25);
  });

  test('a radius that no longer reaches the route is widened again', () => {
    expect(editSecondStop(createRoutedDocument(29.5), { radiusM: 15 }).stops[1].radiusM).toBe(40);
  });

  test('moving the pin to the street restores the chosen radius', () => {
    expect(moveSecondStopAndReroute(createRoutedDocument(55), 0).stops[1].radiusM).toBe(25);
  });
});

describe('guide lines', () => {
  test('unedited lines follow a renamed stop while edited ones stay', () => {
    const document = createRoutedDocument();
    listSecondStopLines(document)[0].text = 'Here we are!';

    const [editedLine, otherLine] = listSecondStopLines(
      editSecondStop(document, { name: 'Rose Cottage' }),
    );

    expect(editedLine.text).toBe('Here we are!');
    expect(otherLine.text).toContain('Rose Cottage');
  });

  test('lines follow a changed photo flag', () => {
    const document = createRoutedDocument();

    const editedDocument = editSecondStop(document, { isPhotoPoint: false });

    expect(listSecondStopLines(editedDocument)).not.toEqual(listSecondStopLines(document));
  });

  test('a rename keeps an added line and does not restore a removed one', () => {
    const document = createRoutedDocument();
    const [removedLine, ...otherLines] = document.guideLines;
    document.guideLines = [...otherLines, { ...removedLine, id: 'added' }];

    const { guideLines } = editSecondStop(document, { name: 'Rose Cottage' });

    expect(guideLines.map(line => line.id)).toEqual(document.guideLines.map(line => line.id));
  });

  test('an edit survives a new route', () => {
    const document = createRoutedDocument();
    listSecondStopLines(document)[0].text = 'Here we are!';

    const [line] = listSecondStopLines(moveSecondStopAndReroute(document, -10));

    expect(line.text).toBe('Here we are!');
  });
});
