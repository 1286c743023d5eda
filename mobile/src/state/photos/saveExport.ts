import { LIMITS } from '@glimmerlane/core/model/limits';
import { v4 as createUuid } from 'uuid';
import type { ImageProcessor } from '../../device/imaging/ImageProcessor';
import type { AppThunk } from '../store';
import type { LocalPhoto } from './ownPhoto';
import { getExportDirectory } from './photoPaths';
import { photoRendered } from './photosSlice';

const EXPORT_QUALITIES = [92, 80, 60];

/** Resolves with the URI of the best encoding that the server accepts. */
async function encodeWithinLimit(imageProcessor: ImageProcessor, uri: string): Promise<string> {
  for (const quality of EXPORT_QUALITIES) {
    const image = await imageProcessor.resizeImage(uri, LIMITS.photoLongEdgePx, quality);
    if (image.byteCount <= LIMITS.maxPhotoBytes) return image.uri;
    await imageProcessor.removeTemporaryImage(image.uri);
  }
  throw new Error(`The export exceeds ${LIMITS.maxPhotoBytes} bytes at every quality`);
}

/** Stores a capture of the photo's composition. Resolves with its `FileStore` path. */
export function saveExport(
  { id: photoId, decoration }: LocalPhoto,
  captureUri: string,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { device: { files, imageProcessor } }) => {
    const directory = getExportDirectory(photoId);
    // Image views cache by URI, so each export needs a new name.
    const renderedPath = `${directory}/${createUuid()}.jpg`;
    try {
      await files.remove(directory);
      await files.createDirectory(directory);
      await files.importFile(await encodeWithinLimit(imageProcessor, captureUri), renderedPath);
    } finally {
      await imageProcessor.removeTemporaryImage(captureUri);
    }

    const photo = getState().photos.records[photoId];
    if (photo?.origin !== 'local' || photo.decoration !== decoration) {
      throw new Error(`Photo ${photoId} changed during its export`);
    }
    dispatch(photoRendered({ photoId, renderedPath }));
    return renderedPath;
  };
}
