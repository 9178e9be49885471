import type { LocationFix } from '../../src/domain/locationFix';
import type { LocationResult, LocationService } from '../../src/services/LocationService';
import { DEMO_USER_POSITION } from '../demo/demoData';

export async function locateInDemoCity(overrides?: Partial<LocationFix>): Promise<LocationResult> {
  return {
    outcome: 'located',
    fix: { ...DEMO_USER_POSITION, timestamp: Date.now(), isApproximate: false, ...overrides },
  };
}

/** Always finds the user in the demo city, the only area that the preview's map covers. */
export const browserLocation: LocationService = {
  requestFix: () => locateInDemoCity(),
  openSettings: async () => window.alert('A phone opens its settings here.'),
};
