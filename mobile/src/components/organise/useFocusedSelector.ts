import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { selectOwnerId } from '../../state/session/sessionSlice';

/**
 * As `useAppSelector`, but a covered screen keeps its last value until the account changes.
 * Otherwise each keystroke in a form would also render the map and the lists below it.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  const selection = useAppSelector(
    state => ({ ownerId: selectOwnerId(state), value: selector(state) }),
    (previous, next) =>
      previous.ownerId === next.ownerId && (!isFocused || previous.value === next.value),
  );
  return selection.value;
}
