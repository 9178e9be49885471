import './i18n';

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppLoader } from './AppLoader';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { UnreadableDataDialog } from './components/UnreadableDataDialog';
import { WriteErrorAnnouncer } from './components/WriteError';
import { ServicesContext } from './contexts/ServicesContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

/** The error boundary is inside the loader, so that a retry keeps the store and its unwritten changes. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <ThemeProvider>
          <StatusBar style="auto" />
          <AppLoader>
            <ErrorBoundary>
              <AppProviders>
                <RootNavigator />
                <UnreadableDataDialog />
                <WriteErrorAnnouncer />
              </AppProviders>
            </ErrorBoundary>
          </AppLoader>
        </ThemeProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
