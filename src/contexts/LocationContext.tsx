import {
  createContext,
  useCallback,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationFix } from '../domain/locationFix';
import { useIsFixStale } from '../hooks/useIsFixStale';
import { useOpenLocationSettings } from '../hooks/useOpenLocationSettings';
import type { LocationFailure } from '../services/LocationService';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

export type LocationStatus = 'idle' | 'locating' | 'located' | LocationFailure;

interface LocationState {
  /** The last fix. It is held in memory only. */
  fix: LocationFix | null;
  isStale: boolean;
  status: LocationStatus;
  /** Concurrent calls share one reading. On failure it shows a toast and resolves to null. */
  requestFix: () => Promise<LocationFix | null>;
}

const LocationContext = createContext<LocationState | null>(null);

export function LocationProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { location } = useServices();
  const { showToast } = useToast();
  const openSettings = useOpenLocationSettings();
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [status, setStatus] = useState<LocationStatus>('idle');
  const isStale = useIsFixStale(fix);
  const pendingRequest = useRef<Promise<LocationFix | null> | null>(null);

  const handleFailure = useCallback(
    (failure: LocationFailure) => {
      const message = t(`location.failures.${failure}`);

      if (failure === 'timeout' || failure === 'unavailable') {
        showToast({ message });

        return;
      }

      // The user has turned location off, so an earlier fix is discarded too.
      setFix(null);
      showToast({
        message,
        action: { label: t('location.openSettings'), onPress: () => openSettings(failure) },
      });
    },
    [openSettings, showToast, t],
  );

  const requestFix = useCallback(() => {
    async function readFix(): Promise<LocationFix | null> {
      setStatus('locating');
      const result = await location.requestFix();
      pendingRequest.current = null;
      setStatus(result.outcome);

      if (result.outcome !== 'located') {
        handleFailure(result.outcome);

        return null;
      }

      setFix(result.fix);

      return result.fix;
    }

    pendingRequest.current ??= readFix();

    return pendingRequest.current;
  }, [location, handleFailure]);

  const state = useMemo(
    () => ({ fix, isStale, status, requestFix }),
    [fix, isStale, status, requestFix],
  );

  return <LocationContext value={state}>{children}</LocationContext>;
}

export function useLocationFix(): LocationState {
  return useRequiredContext(LocationContext, 'LocationProvider');
}
