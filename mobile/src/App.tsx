import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { LoadingState } from './components/kit/LoadingState';
import { StorageWarning } from './components/kit/StorageWarning';
import { ToastHost } from './components/kit/ToastHost';
import { PhotoConsentDialog } from './components/photo/PhotoConsentDialog';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { selectIsRestored } from './state/device/deviceSlice';
import { RuntimeContext, useAppSelector } from './state/hooks';
import type { Runtime } from './state/runtime';
import { colors } from './theme/theme';

interface AppProps {
  runtime: Runtime;
}

function AppContent(): ReactElement {
  if (!useAppSelector(selectIsRestored)) return <LoadingState />;
  return (
    <>
      <RootNavigator />
      <PhotoConsentDialog />
    </>
  );
}

/** The entry point renders this inside its provider of safe-area insets. */
export function App({ runtime }: AppProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView style={styles.root}>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <AppContent />
          </ErrorBoundary>
          <StorageWarning />
          <ToastHost />
        </GestureHandlerRootView>
      </Provider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.night },
});
