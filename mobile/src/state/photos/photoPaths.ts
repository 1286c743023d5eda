export function getPhotoDirectory(photoId: string): string {
  return `photos/${photoId}`;
}

export function getExportDirectory(photoId: string): string {
  return `${getPhotoDirectory(photoId)}/export`;
}
