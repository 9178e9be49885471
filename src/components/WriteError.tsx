import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../contexts/StoreContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';

/** Mounts again on each screen, so it leaves the announcement to WriteErrorAnnouncer. */
export function WriteErrorBanner(): ReactNode {
  const { t } = useTranslation();
  const hasWriteError = useAppState((state) => state.hasWriteError);

  if (!hasWriteError) {
    return null;
  }

  return (
    <Banner
      tone="dangerTonal"
      icon="alert-circle"
      title={t('common.storage.writeErrorTitle')}
      message={t('common.storage.writeErrorMessage')}
      isAnnounced={false}
    />
  );
}

export function WriteErrorAnnouncer(): ReactNode {
  const { t } = useTranslation();
  const hasWriteError = useAppState((state) => state.hasWriteError);

  useAnnouncement(hasWriteError ? t('common.storage.writeErrorTitle') : null);

  return null;
}
