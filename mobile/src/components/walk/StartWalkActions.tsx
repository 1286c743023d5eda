import type { ReactElement } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectLatestWalk } from '../../state/walks/walksSlice';
import { NewWalkActions } from '../launch/NewWalkActions';
import type { NewWalkActionsProps } from '../launch/NewWalkActions';
import { ResumeWalkActions } from '../launch/ResumeWalkActions';

/** Trail Detail's footer: Resume for a walk in progress, and otherwise Start walk. */
export function StartWalkActions(props: Omit<NewWalkActionsProps, 'leftWalk'>): ReactElement {
  const walk = useAppSelector(state => selectLatestWalk(state, props.trailId));
  if (!walk || walk.state === 'finished') return <NewWalkActions {...props} />;
  if (walk.state === 'left') {
    return (
      <NewWalkActions {...props} leftWalk={walk.visitedStopIds.length > 0 ? walk : undefined} />
    );
  }
  return (
    <ResumeWalkActions walk={walk} publishedVersion={props.publishedVersion} guide={props.guide} />
  );
}
