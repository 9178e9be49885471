import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { isFixStale, type LocationFix } from '../domain/locationFix';
import type { LocationFailure } from '../services/LocationService';
import { useClock } from './ClockContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

export type LocationStatus = 'idle' | 'locating' | 'located' | LocationFailure;

interface LocationState {
  /** The last fix. It is held in memory only. */
  fix: LocationFix | null;
  isStale: boolean;
  status: LocationStatus;
  /** Reads the position once. On failure it shows a toast and resolves to null. */
  requestFix: () => Promise<LocationFix | null>;
}

const LocationContext = createContext<LocationState | null>(null);

export function LocationProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { showToast } = useToast();
  const { now } = useClock();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [status, setStatus] = useState<LocationStatus>('idle');

  const requestFix = useCallback(async () => {
    setStatus('locating');
    const result = await location.requestFix();
    setStatus(result.outcome);

    if (result.outcome === 'located') {
      setFix(result.fix);

      return result.fix;
    }

    const failure = result.outcome;
    const action =
      failure === 'denied' || failure === 'servicesOff'
        ? { label: t('location.openSettings'), onPress: () => void location.openSettings(failure) }
        : undefined;
    showToast({ message: t(`location.failures.${failure}`), action });

    return null;
  }, [location, showToast, t]);

  const isStale = fix !== null && isFixStale(fix, now.getTime());
  const state = useMemo(
    () => ({ fix, isStale, status, requestFix }),
    [fix, isStale, status, requestFix],
  );

  return <LocationContext value={state}>{children}</LocationContext>;
}

export function useLocationFix(): LocationState {
  return useRequiredContext(LocationContext, 'LocationProvider');
}
