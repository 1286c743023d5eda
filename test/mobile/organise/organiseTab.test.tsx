import { refreshOwnedTrails } from '@glimmerlane/mobile/src/state/drafts/draftThunks';
import { screen } from '@testing-library/react-native';
import { createPublishedTrail, createRoutedTrail } from '../../support/testClient';
import storedDrafts from '../fixtures/drafts-v1.json';
import { createFakeDisk } from '../support/fakeStorage';
import { fillField, pressButton } from '../support/screenSteps';
import { startRuntime } from '../support/startRuntime';
import { setUpOrganiser, startOwnerRuntime } from './organiserFixture';
import { openOrganiseTab, openTrailEditor } from './organiserScreens';

const fixture = setUpOrganiser();

test('signed out, it asks for sign-in', async () => {
  await openOrganiseTab(await startRuntime());

  expect(await screen.findByText('Light up your street')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Create a trail' })).toBeNull();
});

test('a trail shows its status and its pending photos', async () => {
  const trail = await createPublishedTrail(fixture.owner);
  fixture.server.state.photos.set('photo', { photo: { trailId: trail.id, state: 'pending' } });

  await openOrganiseTab(await startOwnerRuntime(fixture));

  expect(await screen.findByText('1 photo to check')).toBeVisible();
  expect(screen.getByText('Published')).toBeVisible();
});

test('offline, it shows the stored list', async () => {
  await createRoutedTrail(fixture.owner);
  const { store, services, controls } = await startOwnerRuntime(fixture);
  await store.dispatch(refreshOwnedTrails());
  await services.persistence.flush();

  await openOrganiseTab(await startRuntime({ disk: controls.disk, isOnline: false }));

  expect(await screen.findByText('Showing the trails saved on this phone')).toBeVisible();
  expect(screen.getByText('Holly Lane Lights')).toBeVisible();
});

test('a trail begun offline is listed as not sent', async () => {
  await openOrganiseTab(await startOwnerRuntime(fixture, { isOnline: false, apiUrl: undefined }));
  await pressButton('Create a trail');
  await fillField('Trail name', 'Ivy Street Lights');

  await pressButton('Back');

  expect(await screen.findByText('Not sent yet')).toBeVisible();
});

test('a new trail that is left empty is not listed', async () => {
  await openOrganiseTab(await startOwnerRuntime(fixture));
  await pressButton('Create a trail');

  await pressButton('Back');

  expect(await screen.findByText('Make your first trail')).toBeVisible();
});

test('deleting a trail removes it from the server and the list', async () => {
  await openTrailEditor(fixture, await createRoutedTrail(fixture.owner));

  await pressButton('Delete trail');
  await pressButton('Delete');

  expect(await screen.findByText('Make your first trail')).toBeVisible();
  expect((await fixture.owner.listOwnedTrails()).trails).toEqual([]);
});

test('version 1 of the stored draft records opens', async () => {
  const disk = createFakeDisk({ records: storedDrafts });

  const { store } = await startRuntime({ disk });

  expect(store.getState().drafts).toMatchObject({
    localDrafts: { H011Y234: storedDrafts['localDraft:H011Y234'].value },
    serverDrafts: { H011Y234: storedDrafts['serverDraft:H011Y234'].value },
    ownedTrails: { owner: storedDrafts['ownedTrails:owner'].value },
  });
});
