import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '../contexts/ToastContext';

export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t('common.linkFailed') }));
  };
}
