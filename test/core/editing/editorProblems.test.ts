import { applyEdit } from '@glimmerlane/core/editing/applyEdit';
import { findEditorProblems } from '@glimmerlane/core/editing/editorProblems';
import { expect, test } from 'vitest';
import { createUuid } from '../../support/samplePack';
import { toSampleLocation } from '../../support/sampleStreets';
import { DraftServerModel } from './DraftServerModel';
import { createContent } from './editArbitraries';

const content = createContent(3, 'JOY');
const routedDraft = new DraftServerModel(content).generateRoute();
const stopId = createUuid(2);
const lineId = routedDraft.guideLines[1].id;

test('a routed draft has no problems', () => {
  expect(findEditorProblems(content, routedDraft)).toEqual([]);
});

test('a draft that was never saved lacks a route', () => {
  expect(findEditorProblems(content, null)).toEqual([{ code: 'routeMissing' }]);
});

test.each([
  { type: 'updateStop', stopId, changes: { location: toSampleLocation([70, -10]) } },
  { type: 'addStop', stopId: createUuid(4), location: toSampleLocation([70, -10]) },
  { type: 'reorderStop', stopId, targetIndex: 0 },
  { type: 'removeStop', stopId },
])('an unsent $type makes the route stale', edit => {
  expect(findEditorProblems(applyEdit(content, edit), routedDraft)).toContainEqual({
    code: 'routeStale',
  });
});

test.each([
  [{ code: 'detailsInvalid' }, { type: 'updateTrail', changes: { name: 'Ho' } }],
  [{ code: 'wordInvalid' }, { type: 'setWord', magicWord: 'J0Y' }],
  [{ code: 'wordInvalid' }, { type: 'updateTrail', changes: { treatText: 'x'.repeat(301) } }],
  [{ code: 'lettersIncomplete' }, { type: 'setWord', magicWord: 'TINSEL' }],
  [
    { code: 'guideLineInvalid', lineId },
    { type: 'setLineText', lineId, text: ' ' },
  ],
  [
    { code: 'stopInvalid', stopId },
    { type: 'updateStop', stopId, changes: { name: 'x'.repeat(61), about: 'x'.repeat(501) } },
  ],
])('reports %j once', (expectedProblem, edit) => {
  expect(findEditorProblems(applyEdit(content, edit), routedDraft)).toEqual([expectedProblem]);
});
