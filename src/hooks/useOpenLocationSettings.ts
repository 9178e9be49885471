import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { LocationSettingsFailure } from '../services/LocationService';

export function useOpenLocationSettings(): (failure: LocationSettingsFailure) => void {
  const { t } = useTranslation();
  const { location } = useServices();
  const { showToast } = useToast();

  return useCallback(
    async (failure) => {
      try {
        await location.openSettings(failure);
      } catch {
        showToast({ message: t('location.openSettingsFailed') });
      }
    },
    [location, showToast, t],
  );
}
