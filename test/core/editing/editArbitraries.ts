import { applyEdit } from '@glimmerlane/core/editing/applyEdit';
import type { DraftEdit } from '@glimmerlane/core/editing/applyEdit';
import { EMPTY_CONTENT } from '@glimmerlane/core/editing/draftContent';
import type { DraftContent } from '@glimmerlane/core/editing/draftContent';
import fc from 'fast-check';
import { createUuid } from '../../support/samplePack';
import { toSampleLocation } from '../../support/sampleStreets';

const stopIdArbitrary = fc.integer({ min: 1, max: 8 }).map(createUuid);

/** Beside Holly Lane, some of them far enough back to have their radius widened. */
const locationArbitrary = fc
  .tuple(fc.integer({ min: 10, max: 380 }), fc.integer({ min: -40, max: -5 }))
  .map(toSampleLocation);

function createEditArbitrary(type: DraftEdit['type'], fields = {}) {
  return fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<DraftEdit>;
}

export const editArbitrary = fc.oneof(
  createEditArbitrary('addStop', { stopId: stopIdArbitrary, location: locationArbitrary }),
  createEditArbitrary('removeStop', { stopId: stopIdArbitrary }),
  createEditArbitrary('reorderStop', {
    stopId: stopIdArbitrary,
    targetIndex: fc.integer({ min: -1, max: 9 }),
  }),
  createEditArbitrary('updateStop', {
    stopId: stopIdArbitrary,
    changes: fc.record(
      {
        name: fc.string(),
        chapterText: fc.string(),
        location: locationArbitrary,
        radiusM: fc.integer({ min: 15, max: 60 }),
      },
      { requiredKeys: [] },
    ),
  }),
  createEditArbitrary('updateTrail', { changes: fc.record({ description: fc.string() }) }),
  createEditArbitrary('setWord', { magicWord: fc.constantFrom('', 'joy', 'Noe\u0308l', 'ЁЛОЧКА') }),
  createEditArbitrary('assignLetter', { stopId: stopIdArbitrary, letterIndex: fc.nat(2) }),
  createEditArbitrary('spreadLetters'),
);

/** Skips the edits that the editor never offers: a duplicate stop id, or a letter with no word. */
export function applyOfferedEdit(content: DraftContent, edit: DraftEdit) {
  const isDuplicate = edit.type === 'addStop' && content.stops.some(({ id }) => id === edit.stopId);
  const hasNoLetter =
    edit.type === 'assignLetter' &&
    !content.stops.some(stop => stop.letterIndex === edit.letterIndex);
  return isDuplicate || hasNoLetter ? content : applyEdit(content, edit);
}

/** Stop ids are `createUuid(1)` onwards. */
export function createContent(stopCount: number, magicWord = '') {
  const edits: DraftEdit[] = Array.from({ length: stopCount }, (_, index) => ({
    type: 'addStop',
    stopId: createUuid(index + 1),
    location: toSampleLocation([20 + index * 40, -10]),
  }));
  return edits.reduce(applyEdit, { ...EMPTY_CONTENT, name: 'Holly Lane Lights', magicWord });
}

export const contentArbitrary = fc
  .array(editArbitrary, { maxLength: 30 })
  .map(edits => edits.reduce(applyOfferedEdit, createContent(4)));
