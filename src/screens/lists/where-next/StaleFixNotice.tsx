import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useLocationFix } from '../../../contexts/LocationContext';

export function StaleFixNotice(): ReactNode {
  const { t } = useTranslation();
  const { isStale, status, requestFix } = useLocationFix();

  if (!isStale) {
    return null;
  }

  return (
    <Button
      label={t('lists.staleDistances')}
      icon="navigate-outline"
      tone="neutral"
      size="compact"
      isLoading={status === 'locating'}
      onPress={() => void requestFix()}
    />
  );
}
