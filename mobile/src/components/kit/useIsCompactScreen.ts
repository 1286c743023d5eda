import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 640;

/** True on a short screen, where decoration shrinks to leave room for the content. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
