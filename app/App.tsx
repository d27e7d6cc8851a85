import { PortalProvider } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { MoveFocusContext } from '@/components/overlay/OverlayTitle';
import { ServicesContext } from '@/hooks/useServices';
import { type Services } from '@/services/Services';
import { createStore } from '@/store/createStore';
import { colors } from '@/theme/colors';
import { FailureScreen } from './startup/FailureScreen';
import { Startup } from './startup/Startup';
import { ToastHost } from './startup/ToastHost';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <ErrorBoundary
            onError={(error) => services.system.logError(error)}
            fallbackRender={({ resetErrorBoundary }) => (
              <FailureScreen failure="crash" onRetry={resetErrorBoundary} />
            )}
          >
            <MoveFocusContext value={services.screenReader.moveFocus}>
              <PortalProvider>
                <Startup />
              </PortalProvider>
            </MoveFocusContext>
            <ToastHost />
          </ErrorBoundary>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
});
