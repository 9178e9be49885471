import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceCategory } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { CATEGORIES, CATEGORY_ICONS } from './categories';

interface CategoryChipsProps {
  value: PlaceCategory | null;
  /** Receives null when the selected chip is pressed again. */
  onChange: (category: PlaceCategory | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();

  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      label={t(`search.categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      isSelected={category === value}
      isFloating
      onPress={() => onChange(category === value ? null : category)}
    />
  ));
}
