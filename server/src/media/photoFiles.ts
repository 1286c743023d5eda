import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { EncodedPhoto } from './encodePhoto';

export const PHOTO_VARIANTS = ['image', 'thumbnail'] as const;
type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export interface StoredImage {
  renderedKey: string;
  width: number;
  height: number;
}

export function getPhotoFileLocation(
  mediaDirectory: string,
  renderedKey: string,
  variant: PhotoVariant,
): string {
  return join(mediaDirectory, 'photos', renderedKey.slice(0, 2), `${renderedKey}-${variant}.jpg`);
}

export async function removePhotoFiles(mediaDirectory: string, renderedKey: string): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await rm(getPhotoFileLocation(mediaDirectory, renderedKey, variant), { force: true });
  }
}

/** Stores both variants or neither. The key is new, so racing uploads never share a file. */
export async function storePhotoFiles(
  mediaDirectory: string,
  photo: EncodedPhoto,
): Promise<StoredImage> {
  const renderedKey = randomUUID();
  try {
    for (const variant of PHOTO_VARIANTS) {
      const location = getPhotoFileLocation(mediaDirectory, renderedKey, variant);
      await mkdir(dirname(location), { recursive: true });
      await writeFileAtomic(location, photo[variant]);
    }
  } catch (error) {
    await removePhotoFiles(mediaDirectory, renderedKey);
    throw error;
  }
  return { renderedKey, width: photo.width, height: photo.height };
}
