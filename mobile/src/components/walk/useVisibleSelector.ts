import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { useIsScreenVisible } from '../kit/useIsScreenVisible';

/**
 * As `useAppSelector`, but keeps its last value while the screen is covered or in the background.
 * Android queues every commit made in the background, and replays them all at unlock.
 */
export function useVisibleSelector<Value>(selector: (state: RootState) => Value): Value {
  const isVisible = useIsScreenVisible();
  return useAppSelector(selector, (previous, next) => !isVisible || previous === next);
}
