export interface FileDownload {
  /** Resolves with the HTTP status, error statuses included. It may never settle on a stall. */
  completion: Promise<number>;
  cancel(): void;
}

/** A value that this platform's `FormData` accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's private files. Every path is relative, because the absolute location of the documents
 * directory changes across iOS app updates. Writes require the parent directory to exist.
 */
export interface FileStore {
  /** A URI for an image, map or share sheet. Never store it. */
  getUri(path: string): string;
  /** Also creates missing parents. */
  createDirectory(path: string, options?: { isExcludedFromBackup: boolean }): Promise<void>;
  /** Entry names; empty if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  /** `targetPath` must not exist: iOS rejects if it does. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist: iOS rejects if it does. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Moves a temporary file from the camera or the resizer into the store, as `moveFile` does. */
  importFile(sourceUri: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  downloadFile(
    url: string,
    targetPath: string,
    onProgress: (byteCount: number) => void,
  ): FileDownload;
  createUploadPart(path: string, mimeType: string): Promise<UploadPart>;
}
