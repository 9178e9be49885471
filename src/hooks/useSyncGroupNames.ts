import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupNames } from '../sync/groupNames';

export function useSyncGroupNames(): GroupNames {
  const { t } = useTranslation();

  return useMemo(
    () => ({ default: t('common.groupNames.default'), copySuffix: t('sync.copySuffix') }),
    [t],
  );
}
