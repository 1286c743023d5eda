/** Each EXIF orientation, with the corner of the stored pixels that it displays at the top left. */
export const EXIF_ORIENTATIONS = [
  [1, 'northwest'],
  [2, 'northeast'],
  [3, 'southeast'],
  [4, 'southwest'],
  [5, 'northwest'],
  [6, 'southwest'],
  [7, 'southeast'],
  [8, 'northeast'],
] as const;
