import { selectUserId } from '@glimmerlane/mobile/src/state/session/sessionSlice';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { REFUSAL_MESSAGE } from '../../memoryServer/faults';
import { renderRuntime } from '../support/renderApp';
import { fillField, openTab, pressButton } from '../support/screenSteps';
import { startSignedInRuntime, uploadNewPhoto } from './photoSteps';

/** Opens Photo Review on a trail with two photos in `state`. `photos` are the server's records. */
async function openReview(state = 'pending') {
  const { runtime, server, trail, token } = await startSignedInRuntime();
  trail.ownerId = selectUserId(runtime.store.getState());
  const photoIds = [await uploadNewPhoto(runtime), await uploadNewPhoto(runtime)];
  const photos = photoIds.map(id => Object.assign(server.state.photos.get(id).photo, { state }));
  await renderRuntime(runtime);
  await openTab('Organise');
  await pressButton(/^Holly Lane Lights/);
  await pressButton(/^Check photos/);
  return { runtime, server, photos, token };
}

async function loadPendingImage() {
  await fireEventAsync(await screen.findByLabelText('Photo to check'), 'load');
}

async function rejectPendingPhoto(reason?: string) {
  await pressButton('Reject');
  if (reason) await fillField('Reason (optional)', reason);
  await pressButton('Reject photo');
}

test('a pending image is requested with the token in a header and not in its URL', async () => {
  const { server, photos, token } = await openReview();

  const image = await screen.findByLabelText('Photo to check');

  expect(image.props.source).toEqual([
    { uri: server.url + photos[0].imageUrl, headers: { Authorization: `Bearer ${token}` } },
  ]);
});

test('after an approval, the next photo cannot be approved until it has loaded', async () => {
  const { photos } = await openReview();
  await loadPendingImage();

  await pressButton('Approve');

  await screen.findByText('1 to check');
  expect(photos.map(photo => photo.state)).toEqual(['approved', 'pending']);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a reason goes with its own rejection only', async () => {
  const { photos } = await openReview();

  await rejectPendingPhoto('Too dark');
  await screen.findByText('1 to check');
  await rejectPendingPhoto();

  await screen.findByText('All checked');
  expect(photos.map(photo => photo.rejectReason)).toEqual(['Too dark', null]);
});

test('a review updates the pending count on Organise', async () => {
  await openReview();
  await rejectPendingPhoto();
  await screen.findByText('1 to check');

  await pressButton('Back');

  expect(await screen.findByText('1 photo to check')).toBeOnTheScreen();
});

test('a refused review shows the message and keeps the photo and the reason', async () => {
  const { server } = await openReview();
  server.addFault({ request: /review$/, refuse: 'forbidden' });

  await rejectPendingPhoto('Too dark');

  await screen.findByText(REFUSAL_MESSAGE);
  expect(screen.getByText('2 to check')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Too dark')).toBeOnTheScreen();
});

test('an approved photo that is taken down leaves the gallery', async () => {
  const { photos } = await openReview('approved');
  await fireEventAsync.press(screen.getByText('In gallery'));

  await pressButton('Photo 2');
  await pressButton('Take down');
  await pressButton('Take photo down');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Photo \d$/ })).toHaveLength(1),
  );
  expect(photos.map(photo => photo.state)).toEqual(['rejected', 'approved']);
});

test('the full-screen view continues onto the next page', async () => {
  const { runtime, photos } = await openReview('approved');
  await screen.findByText('All checked');
  jest
    .spyOn(runtime.services.api, 'listTrailPhotos')
    .mockImplementation(async (_trailId, _state, cursor) =>
      cursor === 'second'
        ? { photos: [photos[1]], nextCursor: null }
        : { photos: [photos[0]], nextCursor: 'second' },
    );
  await fireEventAsync.press(screen.getByText('In gallery'));

  await pressButton('Photo 1');
  await pressButton('Next photo');

  expect(screen.getByLabelText('Photo 2').props.source[0].uri).toContain(photos[1].id);
});
