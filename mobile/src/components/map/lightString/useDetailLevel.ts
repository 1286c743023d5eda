import { useRef, useState } from 'react';
import type { MapCamera } from '../../../device/map/MapView';
import { getDetailLevel, isSameDetailLevel } from './detailLevel';
import type { DetailLevel } from './detailLevel';

/** Call `updateCamera` with each frame of a move. It causes a render only when the level changes. */
export function useDetailLevel(): [
  level: DetailLevel | null,
  updateCamera: (camera: MapCamera) => void,
] {
  const [level, setLevel] = useState<DetailLevel | null>(null);
  const latestLevelRef = useRef(level);

  function updateCamera(camera: MapCamera): void {
    const nextLevel = getDetailLevel(camera);
    if (latestLevelRef.current && isSameDetailLevel(latestLevelRef.current, nextLevel)) return;
    latestLevelRef.current = nextLevel;
    setLevel(nextLevel);
  }

  return [level, updateCamera];
}
