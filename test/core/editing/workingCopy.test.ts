import { applyLineTexts, parseDraftContent } from '@glimmerlane/core/editing/draftValidation';
import { isContentSaved } from '@glimmerlane/core/editing/rebaseContent';
import {
  beginSubmission,
  confirmSubmission,
  createWorkingCopy,
  hasUnsavedChanges,
  reconcileWorkingCopy,
} from '@glimmerlane/core/editing/workingCopy';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createUuid } from '../../support/samplePack';
import { toSampleLocation } from '../../support/sampleStreets';
import { DraftServerModel } from './DraftServerModel';
import { applyOfferedEdit, createContent, editArbitrary } from './editArbitraries';

class DeviceModel {
  constructor(server) {
    this.server = server;
    this.cachedDraft = server.getDraft();
    this.copy = createWorkingCopy(this.cachedDraft);
  }

  applyEdit(edit) {
    this.copy = { ...this.copy, content: applyOfferedEdit(this.copy.content, edit), isDirty: true };
  }

  receiveDraft(latestDraft, updateCopy = reconcileWorkingCopy) {
    this.copy = updateCopy(this.copy, { cachedDraft: this.cachedDraft, latestDraft });
    this.cachedDraft = latestDraft;
  }

  saveDraft(outcome = 'delivered') {
    this.copy = beginSubmission(this.copy);
    if (outcome === 'requestLost') return;
    // The app answers a 409 by fetching the draft.
    const isStale = this.copy.baseRevision !== this.server.revision;
    if (isStale) return this.receiveDraft(this.server.getDraft());
    const input = parseDraftContent(this.copy.submittedContent, this.cachedDraft.guideLines).data;
    const reply = this.server.saveDraft({ ...input, baseRevision: this.copy.baseRevision });
    if (outcome === 'delivered') this.receiveDraft(reply, confirmSubmission);
  }

  saveAllEdits() {
    while (hasUnsavedChanges(this.copy) && !this.copy.hasConflict) this.saveDraft();
  }
}

function createDevices() {
  const server = new DraftServerModel(createContent(4, 'JOY'));
  server.generateRoute();
  return { server, device: new DeviceModel(server), otherDevice: new DeviceModel(server) };
}

function canGenerateRoute({ document }) {
  return new Set(document.stops.map(stop => stop.location.lng)).size > 1;
}

const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('edit', 'editDuringRouting'), edit: editArbitrary }),
  fc.record({ type: fc.constantFrom('delivered', 'requestLost', 'replyLost', 'refresh') }),
);

function runStep(device, { type, edit }) {
  if (type === 'edit') return device.applyEdit(edit);
  if (type === 'refresh') return device.receiveDraft(device.server.getDraft());
  if (type !== 'editDuringRouting') return device.saveDraft(type);
  device.saveAllEdits();
  device.applyEdit(edit);
  if (canGenerateRoute(device.server)) device.receiveDraft(device.server.generateRoute());
}

test('a single device converges with the server and never conflicts with itself', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), steps => {
      const { server, device } = createDevices();

      for (const step of steps) runStep(device, step);
      device.saveAllEdits();

      expect(device.copy.hasConflict).toBe(false);
      expect(isContentSaved(device.copy.content, server.getDraft())).toBe(true);
    }),
  );
});

test('any edit saved by another device is a conflict that keeps the local content', () => {
  fc.assert(
    fc.property(editArbitrary, otherEdit => {
      const { server, device, otherDevice } = createDevices();
      otherDevice.applyEdit(otherEdit);
      otherDevice.saveAllEdits();
      fc.pre(!isContentSaved(device.copy.content, server.getDraft()));
      device.applyEdit({ type: 'updateTrail', changes: { name: 'Local name' } });
      const { content } = device.copy;

      device.receiveDraft(server.getDraft());

      expect(device.copy).toMatchObject({ hasConflict: true, content });
    }),
  );
});

test('a device without edits adopts a newer revision', () => {
  const { server, device, otherDevice } = createDevices();
  otherDevice.applyEdit({ type: 'updateTrail', changes: { name: 'Newer name' } });
  otherDevice.saveAllEdits();

  device.receiveDraft(server.getDraft());

  expect(device.copy).toMatchObject({ hasConflict: false, content: { name: 'Newer name' } });
});

test('two edits of the same guide line conflict', () => {
  const { server, device, otherDevice } = createDevices();
  const lineId = server.getDraft().guideLines[0].id;
  otherDevice.applyEdit({ type: 'setLineText', lineId, text: 'Remote text' });
  otherDevice.saveAllEdits();
  device.applyEdit({ type: 'setLineText', lineId, text: 'Local text' });

  device.receiveDraft(server.getDraft());

  expect(device.copy.hasConflict).toBe(true);
});

test('a radius widened by routing merges with an edit made meanwhile', () => {
  const { device } = createDevices();
  const stopId = createUuid(1);
  const location = toSampleLocation([20, -39.5]);
  device.applyEdit({ type: 'updateStop', stopId, changes: { location } });

  runStep(device, {
    type: 'editDuringRouting',
    edit: { type: 'updateStop', stopId, changes: { name: 'The Manor' } },
  });

  expect(device.copy.content.stops[0]).toMatchObject({ name: 'The Manor', radiusM: 50 });
});

test('a confirmed save keeps trailing whitespace in the editor', () => {
  const { device } = createDevices();
  device.applyEdit({ type: 'updateTrail', changes: { description: 'Park at the ' } });

  device.saveAllEdits();

  expect(device.copy.content.description).toBe('Park at the ');
});

test('a line whose edit was undone follows a renamed stop again', () => {
  const { server, device } = createDevices();
  const line = server.getDraft().guideLines.find(({ text }) => text.includes('Stop 2'));
  device.applyEdit({ type: 'setLineText', lineId: line.id, text: line.text });

  device.applyEdit({ type: 'updateStop', stopId: createUuid(2), changes: { name: 'The Manor' } });
  device.saveAllEdits();

  const shownLines = applyLineTexts(device.copy.content, server.getDraft().guideLines);
  expect(shownLines.find(({ id }) => id === line.id).text).toContain('The Manor');
});
