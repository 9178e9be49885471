import type { LocationFix } from '../domain/locationFix';

/** A failure that the user resolves in the system settings. */
export type LocationSettingsFailure = 'denied' | 'servicesOff';

export type LocationFailure = LocationSettingsFailure | 'timeout' | 'unavailable';

export type LocationResult =
  { outcome: 'located'; fix: LocationFix } | { outcome: LocationFailure };

export interface LocationService {
  /** Asks for foreground permission if needed, then reads the position once. Never rejects. */
  requestFix(): Promise<LocationResult>;
  /** Opens the system settings page on which the user can resolve `failure`. */
  openSettings(failure: LocationSettingsFailure): Promise<void>;
}
