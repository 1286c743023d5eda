import type { ComponentProps, ReactElement } from 'react';
import type { WalkProps } from '../../navigation/withWalk';
import { selectGuidance } from '../../state/walks/walkSelectors';
import { WalkMap } from '../map/WalkMap';
import { useVisibleSelector } from './useVisibleSelector';

type MapControlProps = Pick<
  ComponentProps<typeof WalkMap>,
  'cameraMode' | 'onCameraModeChange' | 'onStopPress' | 'padding'
>;

/** The one component that re-renders on every fix, while it is visible. */
export function GuidedMap({
  walk,
  pack,
  ...controlProps
}: WalkProps & MapControlProps): ReactElement | null {
  const guidance = useVisibleSelector(state => selectGuidance(state, walk.id));
  if (!guidance) return null;
  return (
    <WalkMap
      pack={pack}
      visitedStopIds={walk.visitedStopIds}
      nextStopId={guidance.targetStopId}
      progressM={guidance.progressM}
      legEndM={guidance.legEndM}
      position={guidance.position}
      detour={guidance.detour}
      isTwinkling={walk.state === 'active'}
      {...controlProps}
    />
  );
}
