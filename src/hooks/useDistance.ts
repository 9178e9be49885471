import { useLocationFix } from '../contexts/LocationContext';
import { useAppState } from '../contexts/StoreContext';
import { getDistanceMeters, type Coordinates } from '../domain/geo';
import { formatDistance } from '../i18n/formatDistance';

export interface Distance {
  label: string;
  isStale: boolean;
}

/** Returns the distance from the last fix, or null without one. */
export function useDistance(destination: Coordinates): Distance | null {
  const { fix, isStale } = useLocationFix();
  const unit = useAppState((state) => state.settings.unit);

  return (
    fix && {
      label: formatDistance(getDistanceMeters(fix, destination), unit),
      isStale,
    }
  );
}
