import type { LocationFix } from '../../src/domain/locationFix';
import type { LocationResult, LocationService } from '../../src/services/LocationService';
import { TEST_POSITION } from '../support/builders';

/** Answers each request with the current `outcome`. A fix has the time of its request. */
export class FakeLocation implements LocationService {
  outcome: LocationResult['outcome'];
  position: Omit<LocationFix, 'timestamp'> = { ...TEST_POSITION, isApproximate: false };

  constructor(outcome: LocationResult['outcome'] = 'located') {
    this.outcome = outcome;
  }

  requestFix = jest.fn(async (): Promise<LocationResult> =>
    this.outcome === 'located'
      ? { outcome: 'located', fix: { ...this.position, timestamp: Date.now() } }
      : { outcome: this.outcome },
  );

  openSettings = jest.fn(async () => undefined);
}
