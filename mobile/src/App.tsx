import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { LoadingState } from './components/kit/LoadingState';
import { ToastHost } from './components/kit/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { selectIsRestored } from './state/device/deviceSlice';
import { RuntimeContext, useAppSelector } from './state/hooks';
import type { Runtime } from './state/runtime';
import { colors } from './theme/theme';

interface AppProps {
  runtime: Runtime;
}

function AppContent(): ReactElement {
  return useAppSelector(selectIsRestored) ? <RootNavigator /> : <LoadingState />;
}

/** The entry point renders this inside its provider of safe-area insets. */
export function App({ runtime }: AppProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView style={styles.root}>
          <StatusBar barStyle="light-content" />
          <AppContent />
          <ToastHost />
        </GestureHandlerRootView>
      </Provider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.night },
});
