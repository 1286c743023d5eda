import { useEffect, useImperativeHandle, useRef } from 'react';
import type { CSSProperties, ReactElement, Ref } from 'react';
import { useStore } from 'zustand';
import { cameraSource } from './cameraSource';
import { drawToCanvas } from './canvas';
import { createSceneUrl } from './scene';
import { useWebcam } from './useWebcam';

export interface CameraFeedHandle {
  /** The current frame at its full size, or null before the first one. */
  drawFrame(): CanvasRenderingContext2D | null;
}

interface CameraFeedProps {
  ref: Ref<CameraFeedHandle>;
  objectFit: 'contain' | 'cover';
  onReady?(): void;
  onUnavailable(): void;
}

/** Shows whatever `cameraSource` selects. */
export function CameraFeed({
  ref,
  objectFit,
  onReady,
  onUnavailable,
}: CameraFeedProps): ReactElement | null {
  const { kind, imageUrl, isLandscape } = useStore(cameraSource);
  const imageRef = useRef<HTMLImageElement>(null);
  const { videoRef, hasFailed } = useWebcam(kind === 'webcam');
  const isUnavailable = kind === 'none' || hasFailed;

  useEffect(() => {
    if (isUnavailable) onUnavailable();
  }, [isUnavailable, onUnavailable]);

  useImperativeHandle(ref, () => ({
    drawFrame() {
      const video = videoRef.current;
      const image = imageRef.current;
      if (video?.videoWidth) return drawToCanvas(video, video.videoWidth, video.videoHeight);
      if (image?.naturalWidth) return drawToCanvas(image, image.naturalWidth, image.naturalHeight);
      return null;
    },
  }));

  if (isUnavailable) return null;

  const style: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit,
  };
  if (kind === 'webcam') {
    return <video ref={videoRef} autoPlay muted playsInline style={style} onPlaying={onReady} />;
  }
  const url = kind === 'image' && imageUrl !== null ? imageUrl : createSceneUrl(isLandscape);
  return (
    <img ref={imageRef} alt="" src={url} style={style} onLoad={onReady} onError={onUnavailable} />
  );
}
