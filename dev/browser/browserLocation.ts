import type { LocationService } from '../../src/services/LocationService';
import { DEMO_USER_POSITION } from '../demo/demoData';

/** Always finds the user in the demo city, the only area that the preview's map covers. */
export const browserLocation: LocationService = {
  requestFix: async () => ({
    outcome: 'located',
    fix: { ...DEMO_USER_POSITION, timestamp: Date.now(), isApproximate: false },
  }),
  openSettings: async () => window.alert('A phone opens its settings here.'),
};
