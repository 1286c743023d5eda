import { applyEdit } from '@glimmerlane/core/editing/applyEdit';
import { toStop } from '@glimmerlane/core/editing/draftContent';
import { splitLetters } from '@glimmerlane/core/rules/magicWord';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createUuid } from '../../support/samplePack';
import { contentArbitrary, createContent } from './editArbitraries';

function getLetterIndexes(content) {
  return content.stops.map(stop => stop.letterIndex);
}

function getStopIds(content) {
  return content.stops.map(stop => stop.id);
}

describe('stops', () => {
  test('reordering puts the stop at the target index and keeps the others in order', () => {
    fc.assert(
      fc.property(fc.nat(7), fc.nat(7), (sourceIndex, targetIndex) => {
        const content = createContent(8);
        const stopId = content.stops[sourceIndex].id;

        const stopIds = getStopIds(
          applyEdit(content, { type: 'reorderStop', stopId, targetIndex }),
        );

        expect(stopIds[targetIndex]).toBe(stopId);
        expect(stopIds.toSpliced(targetIndex, 1)).toEqual(
          getStopIds(content).toSpliced(sourceIndex, 1),
        );
      }),
    );
  });

  test('default names follow the new order', () => {
    const edit = { type: 'reorderStop', stopId: createUuid(2), targetIndex: 0 } as const;

    const stops = applyEdit(createContent(2), edit).stops.map(toStop);

    expect(stops).toMatchObject([
      { id: createUuid(2), order: 1, name: 'Stop 1' },
      { id: createUuid(1), order: 2, name: 'Stop 2' },
    ]);
  });

  test('a stop past the limit is not added', () => {
    expect(createContent(101).stops).toHaveLength(100);
  });

  test('editing one stop keeps the identity of the others', () => {
    const content = createContent(100, 'JOY');

    const { stops } = applyEdit(content, {
      type: 'updateStop',
      stopId: createUuid(50),
      changes: { name: 'The Old Forge' },
    });

    expect(stops.filter((stop, index) => stop !== content.stops[index])).toHaveLength(1);
  });
});

describe('letters', () => {
  test('after any edits, as many distinct letters of the word have a stop as can', () => {
    fc.assert(
      fc.property(contentArbitrary, content => {
        const letterCount = splitLetters(content.magicWord).length;
        const assignedIndexes = getLetterIndexes(content).filter(index => index !== null);

        expect(assignedIndexes).toHaveLength(Math.min(letterCount, content.stops.length));
        expect(new Set(assignedIndexes).size).toBe(assignedIndexes.length);
        expect(Math.max(...assignedIndexes)).toBeLessThan(letterCount);
      }),
    );
  });

  test('a word is spread evenly and ends at the last stop', () => {
    expect(getLetterIndexes(createContent(6, 'JOY'))).toEqual([null, 0, null, 1, null, 2]);
  });

  test('assigning a letter to a stop that has one swaps the two', () => {
    const edit = { type: 'assignLetter', letterIndex: 0, stopId: createUuid(3) } as const;

    expect(getLetterIndexes(applyEdit(createContent(3, 'JOY'), edit))).toEqual([2, 1, 0]);
  });

  test('removing a stop moves only its own letter of a manual assignment', () => {
    const edits = [
      { type: 'assignLetter', letterIndex: 0, stopId: createUuid(5) },
      { type: 'removeStop', stopId: createUuid(6) },
    ] as const;

    const content = edits.reduce(applyEdit, createContent(6, 'JOY'));

    expect(getLetterIndexes(content)).toEqual([2, null, null, 1, 0]);
  });
});
