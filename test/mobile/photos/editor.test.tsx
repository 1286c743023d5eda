import { LIMITS } from '@glimmerlane/core/model/limits';
import { StickerView } from '@glimmerlane/mobile/src/components/photo/composition/StickerView';
import { photoDecorated } from '@glimmerlane/mobile/src/state/photos/photosSlice';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Image, PixelRatio } from 'react-native';
import { createSticker } from '../../support/sampleOwnPhoto';
import { renderRuntime } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenSteps';
import { restartRuntime, startRuntime } from '../support/startRuntime';
import { capturePhoto, listVisiblePhotos } from './photoSteps';

const HAT_AND_STAR = [createSticker(), createSticker({ key: 2, id: 'star' })];

async function openEditor(stickers = []) {
  const runtime = await startRuntime({ isOnline: false });
  const photoId = await capturePhoto(runtime);
  runtime.store.dispatch(photoDecorated({ photoId, decoration: { frameId: 'none', stickers } }));
  await renderRuntime(runtime);
  await openTab('My Walks');
  await pressButton('Decorate photo: House 2');
  await fireEventAsync(screen.getByTestId('measured-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 450 } },
  });
  return runtime;
}

function runScreenReaderAction(label, actionName) {
  return fireEventAsync(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function getExportedImage() {
  return within(
    screen.getByTestId('photo-exporter', { includeHiddenElements: true }),
  ).UNSAFE_getByType(Image);
}

async function pressAndExport(buttonName) {
  await pressButton(buttonName);
  await act(async () => getExportedImage().props.onLoad());
}

test('each change to the decoration survives a restart', async () => {
  const runtime = await openEditor();

  await fireEventAsync.press(screen.getByLabelText('Postcard'));
  await fireEventAsync.press(screen.getByText('Dress up'));
  await fireEventAsync.press(screen.getByLabelText('Add Antlers'));

  const [photo] = listVisiblePhotos(await act(() => restartRuntime(runtime)));
  expect(photo.decoration).toMatchObject({ frameId: 'postcard', stickers: [{ id: 'antlers' }] });
});

test('a screen reader can move, size and turn a sticker', async () => {
  await openEditor(HAT_AND_STAR);

  for (const name of ['moveLeft', 'moveDown', 'enlarge', 'rotateRight'])
    await runScreenReaderAction(/^Santa hat sticker/, name);

  expect(
    screen.getByLabelText('Santa hat sticker, 45% across, 55% down, size 120%, turned 15 degrees'),
  ).toBeOnTheScreen();
});

test.each([
  ['bringToFront', ['star', 'santaHat']],
  ['remove', ['star']],
])('%s changes the drawing order to %j', async (actionName, expectedIds) => {
  const runtime = await openEditor(HAT_AND_STAR);

  await runScreenReaderAction(/^Santa hat sticker/, actionName);

  expect(listVisiblePhotos(runtime)[0].decoration.stickers.map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('moving one sticker does not render another again', async () => {
  await openEditor(HAT_AND_STAR);
  const getStarProps = () =>
    within(screen.getByTestId('editor-canvas')).UNSAFE_getAllByType(StickerView)[1].props;
  const initialProps = getStarProps();

  await runScreenReaderAction(/^Santa hat sticker/, 'moveLeft');

  expect(getStarProps() === initialProps).toBe(true);
});

test('a sticker beyond the limit is refused with the limit named', async () => {
  await openEditor(
    Array.from({ length: LIMITS.maxStickerCount }, (_, key) => createSticker({ key, id: 'star' })),
  );

  await fireEventAsync.press(screen.getByText('Dress up'));
  await fireEventAsync.press(screen.getByLabelText('Add Antlers'));

  expect(await screen.findByText('A photo can have at most 40 stickers.')).toBeOnTheScreen();
});

test('the export is laid out at 2048 physical pixels', async () => {
  await openEditor();

  await pressButton('Save to phone');

  expect(getExportedImage().props.style.height * PixelRatio.get()).toBe(2048);
});

test('Save to phone shares the export and submits nothing', async () => {
  const runtime = await openEditor();

  await pressAndExport('Save to phone');

  await waitFor(() => expect(runtime.controls.sharedFiles).toHaveLength(1));
  expect(listVisiblePhotos(runtime)).toMatchObject([
    { status: 'draft', renderedPath: runtime.controls.sharedFiles[0].path },
  ]);
});

test('a photo submitted while signed out awaits its check and a sign-in', async () => {
  await openEditor();

  await pressAndExport('Submit');
  await pressButton('Submit photo');

  expect(screen.getByText('Awaiting check')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for you to sign in.')).toBeOnTheScreen();
});

test('an export on a full disk says so and keeps the draft', async () => {
  const runtime = await openEditor();
  runtime.controls.disk.isFull = true;

  await pressAndExport('Submit');

  expect(await screen.findByText(/^We could not finish your photo/)).toBeOnTheScreen();
  expect(listVisiblePhotos(runtime)).toMatchObject([{ status: 'draft' }]);
});
