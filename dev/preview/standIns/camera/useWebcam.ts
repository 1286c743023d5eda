import { useEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';

interface Webcam {
  videoRef: RefObject<HTMLVideoElement | null>;
  hasFailed: boolean;
}

/** Plays the webcam in the element at `videoRef` while `isEnabled` is true. */
export function useWebcam(isEnabled: boolean): Webcam {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const request = navigator.mediaDevices
      .getUserMedia({ video: { width: { ideal: 2048 } } })
      .catch(() => null);
    void request.then(stream => {
      setHasFailed(stream === null);
      if (videoRef.current) videoRef.current.srcObject = stream;
    });
    return () => {
      setHasFailed(false);
      void request.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, [isEnabled]);

  return { videoRef, hasFailed: isEnabled && hasFailed };
}
