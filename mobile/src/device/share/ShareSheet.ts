export interface SharedFile {
  /** A `FileStore` path. */
  path: string;
  mimeType: string;
  fileName: string;
}

/** The system sheet that saves, prints or sends a file. Dismissing it is not an error. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
}
