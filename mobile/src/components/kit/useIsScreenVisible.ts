import { useIsFocused } from '@react-navigation/native';
import { selectIsForeground } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return isFocused && isForeground;
}
