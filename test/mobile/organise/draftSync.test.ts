import { conflictResolved } from '@glimmerlane/mobile/src/state/drafts/draftsSlice';
import { listDraftOutboxItems } from '@glimmerlane/mobile/src/state/drafts/draftOutbox';
import {
  createDraft,
  deleteTrail,
  generateRoute,
  publishTrail,
  refreshOwnedTrails,
} from '@glimmerlane/mobile/src/state/drafts/draftThunks';
import { selectTrailList } from '@glimmerlane/mobile/src/state/drafts/trailListSelectors';
import { selectUserId } from '@glimmerlane/mobile/src/state/session/sessionSlice';
import { beginSession, endSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { registerUser } from '../../support/testClient';
import { holdRequest } from '../support/backend';
import {
  createDraftDriver,
  openRoutedDraft,
  setUpOrganiser,
  startOwnerRuntime,
} from './organiserFixture';

const fixture = setUpOrganiser();

function listSaves() {
  return fixture.server.requests.filter(request => request.method === 'PUT');
}

function getServerDraft(phone) {
  return fixture.owner.getDraft(phone.trailId);
}

/** The old runtime goes offline, so that only the new one sends. */
async function restartApp(phone, options = {}) {
  phone.controls.setOnline(false);
  const runtime = await startOwnerRuntime(fixture, { disk: phone.controls.disk, ...options });
  return createDraftDriver(runtime, phone.trailId);
}

function reconnectPhone(phone) {
  phone.controls.setOnline(false);
  phone.controls.setOnline(true);
}

async function openNewDraft(options) {
  const runtime = await startOwnerRuntime(fixture, options);
  const ownerId = selectUserId(runtime.store.getState());
  return createDraftDriver(runtime, runtime.store.dispatch(createDraft(ownerId)));
}

describe('saving', () => {
  test('a burst of keystrokes is sent as one request', async () => {
    const phone = await openRoutedDraft(fixture);

    for (const name of ['Ivy', 'Ivy ', 'Ivy W', 'Ivy Wa', 'Ivy Way']) {
      phone.applyEdit({ type: 'updateTrail', changes: { name } });
      await phone.services.persistence.flush();
    }
    await phone.waitForStatus('saved');

    expect(listSaves().map(request => request.body.name)).toEqual(['Ivy Way']);
  });

  test('invalid text survives a restart and is not sent', async () => {
    const phone = await openRoutedDraft(fixture);
    phone.updateTrail({ name: 'Iv' });
    await phone.services.persistence.flush();

    const restartedPhone = await restartApp(phone);

    await restartedPhone.waitForStatus('invalid');
    expect(restartedPhone.getDraft().content.name).toBe('Iv');
    expect(listSaves()).toEqual([]);
  });

  test('an edit made during a save survives its reply', async () => {
    const phone = await openRoutedDraft(fixture);
    const save = holdRequest(fixture.server, 'PUT');
    phone.updateTrail({ name: 'First name' });
    await save.waitForArrival();

    phone.updateTrail({ name: 'Second name' });
    save.release();

    await phone.waitForStatus('saved');
    expect((await getServerDraft(phone)).name).toBe('Second name');
  });

  test('an edit made during route generation survives its reply', async () => {
    const phone = await openRoutedDraft(fixture);
    const routing = holdRequest(fixture.server, `POST /trails/${phone.trailId}/route`);
    const generation = phone.dispatch(generateRoute(phone.trailId));
    await routing.waitForArrival();

    phone.updateTrail({ name: 'Typed meanwhile' });
    routing.release();
    await generation;

    await phone.waitForStatus('saved');
    expect((await getServerDraft(phone)).name).toBe('Typed meanwhile');
  });

  test('publishing first sends an edit that is still debounced', async () => {
    const phone = await openRoutedDraft(fixture);
    phone.applyEdit({ type: 'updateTrail', changes: { name: 'Last keystroke' } });

    await phone.dispatch(publishTrail(phone.trailId));

    expect((await fixture.owner.getTrail(phone.trailId)).name).toBe('Last keystroke');
  });
});

describe('faults', () => {
  test('a draft created offline is sent after a restart with a connection', async () => {
    const phone = await openNewDraft({ isOnline: false });
    phone.updateTrail({ name: 'Made offline' });
    await phone.services.persistence.flush();

    const restartedPhone = await restartApp(phone);

    await restartedPhone.waitForStatus('saved');
    expect((await getServerDraft(phone)).name).toBe('Made offline');
  });

  test.each(['request', 'reply'])('a lost %s loses no edit and is no conflict', async fail => {
    const phone = await openRoutedDraft(fixture);
    fixture.server.addFault({ request: 'PUT', count: 1, fail });
    phone.updateTrail({ name: 'Before the fault' });
    await phone.waitForStatus('waiting');

    phone.updateTrail({ description: 'After the fault' });
    reconnectPhone(phone);

    await phone.waitForStatus('saved');
    expect(await getServerDraft(phone)).toMatchObject({
      name: 'Before the fault',
      description: 'After the fault',
    });
  });

  test('an edit after a lost route reply is no conflict', async () => {
    const phone = await openRoutedDraft(fixture);
    fixture.server.addFault({ request: /route$/, fail: 'reply' });
    await expect(phone.dispatch(generateRoute(phone.trailId))).rejects.toThrow();

    phone.updateTrail({ name: 'After the fault' });

    await phone.waitForStatus('saved');
    expect((await getServerDraft(phone)).name).toBe('After the fault');
  });

  // Write 1 stores the edit, 2 the submission, and 3 and 4 the two records of the reply.
  test.each([2, 3, 4])('a kill at write %i of a save loses no edit', async killAtWrite => {
    const phone = await restartApp(await openRoutedDraft(fixture), { killAtWrite });
    phone.updateTrail({ name: 'Before the kill' });
    await phone.controls.writeGate.killed;

    const restartedPhone = await restartApp(phone);
    restartedPhone.updateTrail({ description: 'After the kill' });

    await restartedPhone.waitForStatus('saved');
    expect(await getServerDraft(phone)).toMatchObject({
      name: 'Before the kill',
      description: 'After the kill',
    });
  });

  test('a full disk does not stop an edit from reaching the server', async () => {
    const phone = await openRoutedDraft(fixture);
    phone.controls.disk.isFull = true;

    phone.updateTrail({ name: 'No space left' });

    await phone.waitForStatus('saved');
    expect((await getServerDraft(phone)).name).toBe('No space left');
  });

  test.each(['forbidden', 'id_conflict'])('%s keeps the edit and is not retried', async refuse => {
    const phone = await openRoutedDraft(fixture);
    fixture.server.addFault({ request: 'PUT', refuse });

    phone.updateTrail({ name: 'Refused name' });

    await phone.waitForStatus('refused');
    expect(phone.getDraft().content.name).toBe('Refused name');
    expect(listDraftOutboxItems(phone.store.getState())).toEqual([]);
  });
});

describe('a newer version on the server', () => {
  async function openConflict() {
    const phone = await openRoutedDraft(fixture);
    const draft = await getServerDraft(phone);
    await fixture.owner.saveDraft(phone.trailId, { ...draft, name: 'Remote name' });
    phone.updateTrail({ name: 'Local name' });
    await phone.waitForStatus('conflict');
    return phone;
  }

  test('neither version is overwritten until the organiser chooses', async () => {
    const phone = await openConflict();

    expect(phone.getDraft().content.name).toBe('Local name');
    expect((await getServerDraft(phone)).name).toBe('Remote name');
  });

  test.each([
    ['local', 'Local name'],
    ['server', 'Remote name'],
  ])('choosing the %s version applies it on both sides', async (choice, expectedName) => {
    const phone = await openConflict();

    phone.dispatch(conflictResolved({ trailId: phone.trailId, choice }));

    await phone.waitForStatus('saved');
    expect(phone.getDraft().content.name).toBe(expectedName);
    expect((await getServerDraft(phone)).name).toBe(expectedName);
  });

  test('the conflict blocks publishing', async () => {
    const phone = await openConflict();

    await expect(phone.dispatch(publishTrail(phone.trailId))).rejects.toThrow(/Choose a version/);
  });
});

describe('accounts', () => {
  async function openUnsentDraft() {
    const phone = await openNewDraft({ isOnline: false });
    phone.updateTrail({ name: 'Unsent trail' });
    return phone;
  }

  test('an edit refused for an expired token is sent after signing in again', async () => {
    const phone = await openRoutedDraft(fixture);
    fixture.server.addFault({ request: 'PUT', count: 1, refuse: 'unauthenticated' });
    phone.updateTrail({ name: 'Typed too late' });
    await phone.waitForStatus('signedOut');

    await phone.dispatch(beginSession(fixture.owner.token));

    await phone.waitForStatus('saved');
    expect((await getServerDraft(phone)).name).toBe('Typed too late');
  });

  test.each(['signedOut', 'expired'])('after %s, another account gets no draft', async reason => {
    const phone = await openUnsentDraft();
    await phone.dispatch(endSession(reason));

    await phone.dispatch(beginSession((await registerUser(fixture.server.url)).token));

    expect(phone.getDraft()).toBeNull();
    expect(selectTrailList(phone.store.getState())).toEqual([]);
    expect(listDraftOutboxItems(phone.store.getState())).toEqual([]);
  });

  test('an unsent draft returns with its owner', async () => {
    const phone = await openUnsentDraft();
    await phone.dispatch(endSession('signedOut'));

    await phone.dispatch(beginSession(fixture.owner.token));

    expect(selectTrailList(phone.store.getState())).toMatchObject([{ name: 'Unsent trail' }]);
  });

  test('deleting an account removes only its own stored drafts', async () => {
    const phone = await openRoutedDraft(fixture);
    await phone.dispatch(refreshOwnedTrails());
    const otherTrailId = phone.dispatch(createDraft('other-user'));

    await phone.dispatch(endSession('accountDeleted'));
    await phone.services.persistence.flush();

    const keys = [...phone.controls.disk.records.keys()];
    expect(keys.filter(key => /Draft|ownedTrails/.test(key))).toEqual([
      `localDraft:${otherTrailId}`,
    ]);
  });
});

describe('deleting', () => {
  test('a draft that was never sent is deleted offline', async () => {
    const phone = await openNewDraft({ isOnline: false, apiUrl: undefined });
    phone.updateTrail({ name: 'Unsent trail' });

    await phone.dispatch(deleteTrail(phone.trailId));

    expect(selectTrailList(phone.store.getState())).toEqual([]);
  });

  test('a trail deleted elsewhere leaves the list', async () => {
    const phone = await openRoutedDraft(fixture);
    await fixture.owner.archiveTrail(phone.trailId);

    await phone.dispatch(refreshOwnedTrails());

    expect(selectTrailList(phone.store.getState())).toEqual([]);
  });

  test('a trail deleted elsewhere stays while it has unsent edits', async () => {
    const phone = await openRoutedDraft(fixture);
    await fixture.owner.archiveTrail(phone.trailId);
    phone.updateTrail({ name: 'Unsent edit' });
    await phone.waitForStatus('refused');

    await phone.dispatch(refreshOwnedTrails());

    expect(selectTrailList(phone.store.getState())).toMatchObject([{ name: 'Unsent edit' }]);
  });
});
