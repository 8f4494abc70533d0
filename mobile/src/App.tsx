import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ToastHost } from './components/common/Toast';
import { DeviceContext } from './device/device-context';
import { useLiveUpdates } from './hooks/useLiveUpdates';
import './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { useNotifications } from './notifications/useNotifications';
import { useOutboxSync } from './hooks/useOutboxSync';
import { RuntimeContext, type Runtime } from './runtime/runtime';
import { LockGate } from './screens/auth/LockGate';
import { SplashScreen } from './screens/auth/SplashScreen';
import { useAppSelector } from './store/hooks';
import { selectIsSignedIn } from './store/session-slice';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void runtime.ready.then(() => setIsReady(true));
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={runtime.device.initialSafeAreaMetrics}>
        <RuntimeContext value={runtime}>
          <DeviceContext value={runtime.device}>
            <StoreProvider store={runtime.store}>
              <ThemeProvider>
                <ErrorBoundary>{isReady ? <AppContent /> : <SplashScreen />}</ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </StoreProvider>
          </DeviceContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <>
      {isSignedIn && <SessionEffects />}
      <LockGate>
        <RootNavigator />
      </LockGate>
    </>
  );
}

/** Work that runs while a user is signed in, also behind the lock. */
function SessionEffects(): null {
  useLiveUpdates();
  useOutboxSync();
  useNotifications();
  return null;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
