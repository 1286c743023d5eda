import type { ComponentType } from 'react';
import type { ImageProps, View } from 'react-native';

export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  url: string;
  /** The value of the request's Authorization header, or null to send none. */
  authorization: string | null;
  onError(): void;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata. It never enlarges. `quality` is from 0 to 100. */
  resizeImage(uri: string, longEdgePx: number, quality: number): Promise<TemporaryImage>;
  /** Draws `view` at its size in physical pixels. Resolves with the URI of a temporary JPEG. */
  captureView(view: View): Promise<string>;
  /** Never rejects. */
  removeTemporaryImage(uri: string): Promise<void>;
  RemoteImage: ComponentType<RemoteImageProps>;
}
