import type { Guidance } from '@glimmerlane/core/walk/guidance';
import { selectGuidance } from '../../state/walks/walkSelectors';
import { useVisibleSelector } from './useVisibleSelector';

/** Re-renders on a fix only if the picked value changes, so pick a primitive. */
export function useGuidanceValue<Value>(
  walkId: string,
  pickValue: (guidance: Guidance) => Value,
): Value | null {
  return useVisibleSelector(state => {
    const guidance = selectGuidance(state, walkId);
    return guidance ? pickValue(guidance) : null;
  });
}
