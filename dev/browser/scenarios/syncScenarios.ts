import axios, { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import { refreshSubscription } from '../../../src/account/refreshSubscription';
import { createPlaceEntry, getVisits, type PlaceEntry } from '../../../src/domain/placeEntry';
import type { Services } from '../../../src/services/Services';
import { recordVisit } from '../../../src/store/actions/visitActions';
import type { AppStore } from '../../../src/store/appState';
import { putRecords } from '../../../src/store/putRecords';
import { seedAccount } from '../../account/seedAccount';
import { ApiUser } from '../../ApiUser';
import { createStandaloneEngine } from '../../createStandaloneEngine';
import { generateDemoGroups } from '../../demo/generateDemoGroups';
import { seedDemoData } from '../../demo/seedDemoData';
import type { Scenario } from './scenario';

const SHARED_PLACE_NAME = 'Mercado Verde';
const SLOW_SYNC_PLACE_COUNT = 200;
const SLOW_SYNC_DELAY_MS = 4000;

function getEntryByName(store: AppStore, placeName: string): PlaceEntry {
  const entry = [...store.getState().entries.values()].find(
    ({ place }) => place.name === placeName,
  );

  if (!entry) {
    throw new RangeError(`placeName must name a demo place, received ${placeName}`);
  }

  return entry;
}

async function syncStore(store: AppStore, services: Services): Promise<void> {
  if (!(await createStandaloneEngine(store, services).syncNow())) {
    throw new Error(`Syncing the scenario with ${services.api.baseUrl} failed`);
  }
}

/** Shares the Lunch group with a new user, who has logged every other visit to one of its places. */
async function seedSharedGroup(store: AppStore, services: Services): Promise<ApiUser> {
  seedDemoData(store);
  const entry = getEntryByName(store, SHARED_PLACE_NAME);
  const memberVisits = getVisits(entry).filter((_, index) => index % 2 === 0);
  const ownerVisits = getVisits(entry).filter((_, index) => index % 2 === 1);
  putRecords(store, { entries: [createPlaceEntry(entry.place, ownerVisits)] });

  const subject = store.createId();
  await seedAccount(store, services, { subject, plan: 'active' });
  await syncStore(store, services);

  const owner = await ApiUser.signIn(services.api, subject, null);
  const member = await ApiUser.signIn(services.api, store.createId());
  await owner.addMember(entry.place.groupId, member);
  await member.pushRecords({ visits: memberVisits });
  await syncStore(store, services);

  return owner;
}

/** Runs `beforeRequest` ahead of each request to the sync route. */
function interceptSync(beforeRequest: () => Promise<void>): Scenario['overrideServices'] {
  const adapter: AxiosAdapter = async (config) => {
    if (config.url?.includes('/sync')) {
      await beforeRequest();
    }

    return getAdapter(axios.defaults.adapter)(config);
  };

  return ({ api }) => ({ api: { ...api, adapter } });
}

export const syncScenarios: Scenario[] = [
  {
    name: 'upload-or-merge',
    description: 'Sync: first sign-in with local data',
    async seedStore(store, services) {
      seedDemoData(store);
      await seedAccount(store, services, { plan: 'active', isFirstSignIn: true });
    },
  },
  {
    name: 'different-account',
    description: 'Sync: the data is from another account',
    async seedStore(store, services) {
      seedDemoData(store);
      await seedAccount(store, services, { plan: 'active' });
      await syncStore(store, services);
      recordVisit(store, getEntryByName(store, SHARED_PLACE_NAME).place.id);
      await seedAccount(store, services, { plan: 'active', isFirstSignIn: true });
    },
  },
  {
    name: 'sync-slow',
    description: 'Sync: a slow first upload',
    async seedStore(store, services) {
      seedDemoData(store, generateDemoGroups(SLOW_SYNC_PLACE_COUNT));
      await seedAccount(store, services, { plan: 'active' });
    },
    overrideServices: interceptSync(
      () => new Promise((resolve) => setTimeout(resolve, SLOW_SYNC_DELAY_MS)),
    ),
  },
  {
    name: 'sync-fails',
    description: 'Sync: the server is unreachable',
    async seedStore(store, services) {
      seedDemoData(store);
      await seedAccount(store, services, { plan: 'active' });
    },
    overrideServices: interceptSync(() => Promise.reject(new AxiosError('Simulated fault'))),
  },
  {
    name: 'shared-group',
    description: 'Sync: Lunch is shared',
    async seedStore(store, services) {
      await seedSharedGroup(store, services);
    },
  },
  {
    name: 'shared-read-only',
    description: 'Sync: Lunch is shared, the plan has lapsed',
    async seedStore(store, services) {
      const owner = await seedSharedGroup(store, services);
      await owner.setPlan('lapsed');
      await refreshSubscription(store, owner.client);
    },
  },
];
