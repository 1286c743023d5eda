/** A fault in the file being imported. The message is one line, written for the operator. */
export class MapFileError extends Error {
  override name = 'MapFileError';
}
