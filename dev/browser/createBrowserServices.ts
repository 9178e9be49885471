import type { Services } from '../../src/services/Services';
import { updateSettings } from '../../src/store/actions/settingsActions';
import { createDevBilling } from '../account/createDevBilling';
import { testLoginAuth } from '../account/testLoginAuth';
import { createScreenReaderStandIn } from '../createScreenReaderStandIn';
import { DEMO_CAMERA } from '../demo/demoData';
import { loadStandaloneStore } from '../loadStandaloneStore';
import { createPlainTokenStorage } from '../plainTokenStorage';
import { browserFiles } from './browserFiles';
import { browserLocation } from './browserLocation';
import { browserNetwork } from './browserNetwork';
import { createBrowserStorage } from './browserStorage';
import { CalendarDatePicker } from './CalendarDatePicker';
import { createMapLibreMapView } from './map/createMapLibreMapView';
import type { Scenario } from './scenarios/scenario';

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

async function seedStorage(scenario: Scenario, services: Services): Promise<void> {
  const store = await loadStandaloneStore(services.storage);

  updateSettings(store, { lastCamera: DEMO_CAMERA });
  await scenario.seedStore?.(store, services);
  await store.flushWrites();
}

/** A scenario is seeded on its first visit only, so that edits survive a reload. */
export async function createBrowserServices(scenario: Scenario): Promise<Services> {
  const storage = createBrowserStorage(scenario.name);
  const services: Services = {
    storage,
    tokenStorage: createPlainTokenStorage(storage),
    api: { baseUrl: API_URL },
    auth: testLoginAuth,
    billing: createDevBilling(),
    network: browserNetwork,
    screenReader: createScreenReaderStandIn({ isEnabled: false }),
    location: browserLocation,
    files: browserFiles,
    MapView: createMapLibreMapView({ hasTiles: true }),
    DatePicker: CalendarDatePicker,
  };

  if ((await storage.getAllKeys()).length === 0) {
    await seedStorage(scenario, services);
  }

  return { ...services, ...scenario.overrideServices?.(services) };
}
