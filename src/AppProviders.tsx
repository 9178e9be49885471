import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { DialogHost } from './components/DialogHost';
import { ApiProvider } from './contexts/ApiContext';
import { ClockProvider } from './contexts/ClockContext';
import { LocationProvider } from './contexts/LocationContext';
import { MapFocusProvider } from './contexts/MapFocusContext';
import { SessionProvider } from './contexts/SessionContext';
import { SyncProvider } from './contexts/SyncContext';
import { useTheme } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { useIsScreenReaderEnabled } from './hooks/useIsScreenReaderEnabled';
import { createPaperTheme } from './styles/libraryThemes';

/** DialogHost is innermost, so that the dialogs in its portal can use every context. */
export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  return (
    <ClockProvider>
      <ToastProvider isScreenReaderEnabled={isScreenReaderEnabled}>
        <ApiProvider>
          <SessionProvider>
            <SyncProvider>
              <LocationProvider>
                <MapFocusProvider>
                  <PaperProvider theme={paperTheme}>
                    <DialogHost>{children}</DialogHost>
                  </PaperProvider>
                </MapFocusProvider>
              </LocationProvider>
            </SyncProvider>
          </SessionProvider>
        </ApiProvider>
      </ToastProvider>
    </ClockProvider>
  );
}
