import type { LocationService } from '../services/LocationService';

export const phoneLocation: LocationService = {
  requestFix: async () => ({ outcome: 'unavailable' }),
  openSettings: async () => undefined,
};
