import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { RemoteImageProps } from './ImageProcessor';

export function NativeRemoteImage({
  url,
  authorization,
  ...imageProps
}: RemoteImageProps): ReactElement {
  const headers = authorization === null ? undefined : { Authorization: authorization };
  // On Android, `Image` forwards `headers` only when `source` is an array.
  return <Image source={[{ uri: url, headers }]} {...imageProps} />;
}
