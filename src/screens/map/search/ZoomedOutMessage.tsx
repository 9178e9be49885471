import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Coordinates } from '../../../domain/geo';
import { useLocateUser } from '../../../hooks/useLocateUser';
import { SearchMessage } from './SearchMessage';

/** The first launch shows the whole world, so this is how most users first see Search. */
export function ZoomedOutMessage({
  onLocated,
}: {
  onLocated: (position: Coordinates) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { isLocating, locateUser } = useLocateUser(onLocated);

  return (
    <SearchMessage kind="zoomedOut">
      <Button
        label={t('search.locate')}
        icon="navigate"
        size="compact"
        isLoading={isLocating}
        onPress={locateUser}
      />
    </SearchMessage>
  );
}
