import { useEffect, useState } from 'react';

import { useClock } from '../contexts/ClockContext';
import { FIX_LIFETIME_MS, isFixStale, type LocationFix } from '../domain/locationFix';

/** The timer marks the exact expiry. The clock covers time in the background, where timers stop. */
export function useIsFixStale(fix: LocationFix | null): boolean {
  const { now } = useClock();
  const [expiredFix, setExpiredFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!fix) {
      return undefined;
    }

    const remainingLifetimeMs = Math.max(0, fix.timestamp + FIX_LIFETIME_MS - Date.now());
    const timer = setTimeout(() => setExpiredFix(fix), remainingLifetimeMs);

    return () => clearTimeout(timer);
  }, [fix]);

  return fix !== null && (fix === expiredFix || isFixStale(fix, now.getTime()));
}
