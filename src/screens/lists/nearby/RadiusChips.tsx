import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { useNearbyRadius } from '../../../hooks/useNearbyRadius';

/** One chip per radius, for a ChipRow. A tap changes the setting itself. */
export function RadiusChips(): ReactNode {
  const { radius, options, setRadiusMeters } = useNearbyRadius();

  // The smallest radius is left to Settings, so that the default's chip fits on a small phone.
  const visibleOptions = options.filter(
    ({ meters }, index) => index > 0 || meters === radius.meters,
  );

  return visibleOptions.map(({ meters, label }) => (
    <Chip
      key={meters}
      label={label}
      isSelected={meters === radius.meters}
      onPress={() => setRadiusMeters(meters)}
    />
  ));
}
