import { FIX_LIFETIME_MS } from '../../../src/domain/locationFix';
import type { LocationService } from '../../../src/services/LocationService';
import { seedDemoData } from '../../demo/seedDemoData';
import { locateInDemoCity } from '../browserLocation';
import type { Scenario } from './scenario';

/** About 3 km from the demo places. */
const OLD_TOWN_POSITION = { lat: -34.9065, lng: -56.1998 };

function createLocationScenario(
  name: string,
  description: string,
  requestFix: LocationService['requestFix'],
): Scenario {
  return {
    name,
    description,
    seedStore: (store) => seedDemoData(store),
    overrideServices: ({ location }) => ({ location: { ...location, requestFix } }),
  };
}

export const locationScenarios: Scenario[] = [
  createLocationScenario('location-denied', 'Location denied', async () => ({ outcome: 'denied' })),
  createLocationScenario('location-off', 'Location services off', async () => ({
    outcome: 'servicesOff',
  })),
  createLocationScenario('location-timeout', 'Locating times out', async () => ({
    outcome: 'timeout',
  })),
  createLocationScenario('locating', 'Locating never ends', () => new Promise(() => undefined)),
  createLocationScenario('location-stale', 'Every fix has expired', () =>
    locateInDemoCity({ timestamp: Date.now() - 2 * FIX_LIFETIME_MS }),
  ),
  createLocationScenario('location-approximate', 'Approximate location', () =>
    locateInDemoCity({ isApproximate: true }),
  ),
  createLocationScenario('location-far', 'Far from every place', () =>
    locateInDemoCity(OLD_TOWN_POSITION),
  ),
];
