import { useMemo } from 'react';

import { useClock } from '../contexts/ClockContext';
import { getOpenStatus, type OpenStatus } from '../domain/openingHours';
import { formatOpenStatus } from '../i18n/formatHours';

export function useOpenStatus(hoursJson: string | null): {
  state: OpenStatus['state'];
  label: string;
} {
  const clock = useClock();

  return useMemo(() => {
    const status = getOpenStatus(hoursJson, clock.now);

    return { state: status.state, label: formatOpenStatus(status, clock) };
  }, [hoursJson, clock]);
}
