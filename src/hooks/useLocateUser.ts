import { useLocationFix } from '../contexts/LocationContext';
import type { LocationFix } from '../domain/locationFix';

interface LocateUser {
  isLocating: boolean;
  locateUser: () => void;
}

/** `onLocated` is not called on a failure, which shows its own toast. */
export function useLocateUser(onLocated: (fix: LocationFix) => void): LocateUser {
  const { status, requestFix } = useLocationFix();

  async function reportFix(): Promise<void> {
    const fix = await requestFix();

    if (fix) {
      onLocated(fix);
    }
  }

  return { isLocating: status === 'locating', locateUser: () => void reportFix() };
}
