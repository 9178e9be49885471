import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from './components/ErrorScreen';
import { useServices } from './contexts/ServicesContext';
import { StoreContext } from './contexts/StoreContext';
import { useStoreLoader } from './hooks/useStoreLoader';
import { UnsupportedStorageVersionError } from './store/persistence/storageFormat';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored records are loaded. */
export function AppLoader({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { loadState, retryLoad } = useStoreLoader(useServices().storage);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  // After a font error the app is still usable, in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && loadState.status !== 'loading';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  if (loadState.status === 'failed') {
    const isNewerVersion = loadState.error instanceof UnsupportedStorageVersionError;

    return (
      <ErrorScreen
        title={t('common.storage.loadErrorTitle')}
        message={t(
          isNewerVersion ? 'common.storage.newerVersionMessage' : 'common.storage.loadErrorMessage',
        )}
        onRetry={retryLoad}
      />
    );
  }

  return <StoreContext value={loadState.store}>{children}</StoreContext>;
}
