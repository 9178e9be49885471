import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useLocationFix } from '../../contexts/LocationContext';
import type { Coordinates } from '../../domain/geo';
import { useLocateUser } from '../../hooks/useLocateUser';

export const MAP_BUTTON_SIZE = 48;

export function LocateButton({
  onLocated,
}: {
  onLocated: (position: Coordinates) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { fix, isStale } = useLocationFix();
  const { isLocating, locateUser } = useLocateUser(onLocated);

  return (
    <IconButton
      icon={fix && !isStale ? 'navigate' : 'navigate-outline'}
      label={t('map.locate')}
      tone="surface"
      size={MAP_BUTTON_SIZE}
      isFloating
      isLoading={isLocating}
      disabled={isLocating}
      onPress={locateUser}
    />
  );
}
