import type { RemoteImageProps } from '@glimmerlane/mobile/src/device/imaging/ImageProcessor';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { fetchBlob } from './canvas';

/** An `img` element cannot send a header, so the image is fetched first. */
export function BrowserRemoteImage({
  url,
  authorization,
  onError,
  ...imageProps
}: RemoteImageProps): ReactElement | null {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const headers = authorization === null ? undefined : { Authorization: authorization };
    fetchBlob(url, { headers, signal: controller.signal }).then(
      blob => setObjectUrl(URL.createObjectURL(blob)),
      () => {
        if (!controller.signal.aborted) onError();
      },
    );
    return () => controller.abort();
  }, [url, authorization, onError]);

  useEffect(() => (objectUrl ? () => URL.revokeObjectURL(objectUrl) : undefined), [objectUrl]);

  if (objectUrl === null) return null;
  return <Image source={{ uri: objectUrl }} onError={onError} {...imageProps} />;
}
