import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Supplies the insets of a real phone of the window's size. */
export function SimulatedSafeArea({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}
      >
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
