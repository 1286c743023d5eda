export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata. It never enlarges. */
  resizeImage(uri: string, longEdgePx: number, quality: number): Promise<TemporaryImage>;
}
