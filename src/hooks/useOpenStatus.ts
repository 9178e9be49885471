import { useMemo } from 'react';

import { useClock } from '../contexts/ClockContext';
import { getOpenStatus, type OpenStatus } from '../domain/openingHours';
import { formatOpenStatus, formatShortOpenStatus } from '../i18n/formatHours';

interface OpenStatusText {
  state: OpenStatus['state'];
  label: string;
  shortLabel: string;
}

export function useOpenStatus(hoursJson: string | null): OpenStatusText {
  const clock = useClock();

  return useMemo(() => {
    const status = getOpenStatus(hoursJson, clock.now);

    return {
      state: status.state,
      label: formatOpenStatus(status, clock),
      shortLabel: formatShortOpenStatus(status, clock),
    };
  }, [hoursJson, clock]);
}
