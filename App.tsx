import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmProvider } from '@/components/common/ConfirmProvider';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { FailureView } from '@/components/common/FailureView';
import { SystemThemeProvider } from '@/components/common/SystemThemeProvider';
import { ToastHost } from '@/components/common/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createStore } from '@/redux/store';
import type { Services } from '@/services';

const STARTUP_FAILURES = {
  newerDatabase: {
    title: 'Your data needs a newer Tideover',
    message:
      'It was saved by a later version of the app. Update Tideover to open it. Nothing has been changed.',
  },
  unreadableDatabase: {
    title: 'Your data could not be opened',
    message:
      'Nothing has been deleted. Check that the phone has free storage, or restart it, then try again.',
  },
};

function StartupGate(): ReactElement | null {
  const { status, retryStartup } = useStartup();

  if (status === 'loading') return null;
  if (status === 'ready') return <RootNavigator />;
  return <FailureView {...STARTUP_FAILURES[status]} onRetry={retryStartup} />;
}

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <SystemThemeProvider>
              <ErrorBoundary onError={() => services.systemUi.hideSplashScreen()}>
                <ConfirmProvider>
                  <StartupGate />
                </ConfirmProvider>
              </ErrorBoundary>
              <ToastHost />
            </SystemThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
