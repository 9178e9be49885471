import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { useNearbyRadius } from '../../../hooks/useNearbyRadius';

/** One chip per radius, for a ChipRow. A tap changes the setting itself. */
export function RadiusChips(): ReactNode {
  const { radius, options, setRadiusMeters } = useNearbyRadius();

  return options.map(({ meters, label }) => (
    <Chip
      key={meters}
      label={label}
      isSelected={meters === radius.meters}
      onPress={() => setRadiusMeters(meters)}
    />
  ));
}
