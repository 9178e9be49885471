import { useAppState, useAppStore } from '../contexts/StoreContext';
import { listRadiusOptions } from '../domain/nearbyRadius';
import { formatDistance } from '../i18n/formatDistance';
import { updateSettings } from '../store/actions/settingsActions';

export interface RadiusOption {
  meters: number;
  label: string;
}

interface NearbyRadius {
  radius: RadiusOption;
  /** Ascending, `radius` included. */
  options: RadiusOption[];
  setRadiusMeters: (meters: number) => void;
}

export function useNearbyRadius(): NearbyRadius {
  const store = useAppStore();
  const unit = useAppState((state) => state.settings.unit);
  const radiusMeters = useAppState((state) => state.settings.nearbyRadiusM);

  function toOption(meters: number): RadiusOption {
    return { meters, label: formatDistance(meters, unit) };
  }

  return {
    radius: toOption(radiusMeters),
    options: listRadiusOptions(radiusMeters, unit).map(toOption),
    setRadiusMeters: (nearbyRadiusM) => updateSettings(store, { nearbyRadiusM }),
  };
}
