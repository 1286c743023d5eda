import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraMove } from '../../../device/map/MapView';
import { computeCamera } from './cameraTarget';
import type { CameraTarget } from './cameraTarget';
import type { MapFrame } from './viewport';

interface CameraMoveResult {
  cameraMove: CameraMove | null;
  /** Leaves the camera to the user until there is a new target. */
  releaseCamera(): void;
}

const REFRAME_ANIMATION = { durationMs: 600, easing: 'ease' } as const;
/** Lasts from one fix to the next, so that the map glides. */
const FOLLOW_ANIMATION = { durationMs: 1000, easing: 'linear' } as const;

/** The move that shows `target`. It changes with `frame` too, until the camera is released. */
export function useCameraMove(
  target: CameraTarget | null,
  frame: MapFrame,
  minZoom: number,
): CameraMoveResult {
  const isMotionReduced = useReducedMotion();
  const [releasedTarget, setReleasedTarget] = useState<CameraTarget | null>(null);

  const cameraMove = useMemo(() => {
    if (target === null || target === releasedTarget) return null;
    const { durationMs, easing } = target.lookAhead ? FOLLOW_ANIMATION : REFRAME_ANIMATION;
    const camera = computeCamera(target, frame, minZoom);
    return { ...camera, easing, durationMs: isMotionReduced ? 0 : durationMs };
  }, [target, releasedTarget, frame, minZoom, isMotionReduced]);

  return { cameraMove, releaseCamera: () => setReleasedTarget(target) };
}
