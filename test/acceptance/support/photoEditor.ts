import { buffer } from 'node:stream/consumers';
// Declares `window.runtime`.
import type {} from '@glimmerlane/dev/preview/phone/main';
import type { LocalPhoto } from '@glimmerlane/mobile/src/state/photos/ownPhoto';
import { photoAdded } from '@glimmerlane/mobile/src/state/photos/photosSlice';
import { createLocalPhoto } from '../../support/sampleOwnPhoto';
import { createSolidImage } from '../../support/samplePhoto';
import type { Phone } from './phone';

/** Puts a draft on the phone, as taking a photo does. The default image is plain navy. */
export async function storePhoto(
  phone: Phone,
  overrides: Partial<LocalPhoto> = {},
  image?: Buffer,
) {
  const photo = createLocalPhoto(overrides);
  const content = image ?? (await createSolidImage(photo.width, photo.height).jpeg().toBuffer());
  await phone.page.evaluate(
    async ({ action, paths, base64 }) => {
      const { store, services } = window.runtime;
      for (const path of paths) await services.device.files.writeFile(path, base64, 'base64');
      store.dispatch(action);
    },
    {
      action: photoAdded(photo),
      paths: [photo.originalPath, photo.thumbnailPath],
      base64: content.toString('base64'),
    },
  );
  return photo;
}

/** Opens the newest draft from My Walks. Resolves with the photo's rectangle on the screen. */
export async function openEditor(phone: Phone) {
  await phone.openTab('My Walks');
  await phone
    .getButton(/^Decorate photo/)
    .first()
    .click();
  return locateElement(phone, 'editor-canvas');
}

export async function locateElement(phone: Phone, testId: string) {
  const box = await phone.page.getByTestId(testId).filter({ visible: true }).boundingBox();
  if (!box) throw new Error(`${testId} has no bounding box`);
  return {
    ...box,
    /** The screen position at these fractions of the element's width and height. */
    getPoint: (x: number, y: number) => ({ x: box.x + x * box.width, y: box.y + y * box.height }),
  };
}

/** Taps Save to phone, and resolves with the saved file. */
export async function saveExport(phone: Phone) {
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Save to phone');
  return buffer(await (await download).createReadStream());
}
