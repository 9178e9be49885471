import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useLocationFix } from '../../contexts/LocationContext';
import type { Coordinates } from '../../domain/geo';

export const MAP_BUTTON_SIZE = 48;

export function LocateButton({
  onLocated,
}: {
  onLocated: (position: Coordinates) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { fix, isStale, status, requestFix } = useLocationFix();

  async function locateUser(): Promise<void> {
    const newFix = await requestFix();

    if (newFix) {
      onLocated(newFix);
    }
  }

  return (
    <IconButton
      icon={fix && !isStale ? 'navigate' : 'navigate-outline'}
      label={t('map.locate')}
      tone="surface"
      size={MAP_BUTTON_SIZE}
      isFloating
      isLoading={status === 'locating'}
      disabled={status === 'locating'}
      onPress={() => void locateUser()}
    />
  );
}
