import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

interface OpenNowChipProps {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function OpenNowChip({ isSelected, onChange }: OpenNowChipProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Chip
      role="checkbox"
      label={t('hours.openNow')}
      icon={isSelected ? 'time' : 'time-outline'}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
