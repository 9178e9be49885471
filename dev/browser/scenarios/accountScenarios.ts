import type { Billing } from '../../../src/services/Billing';
import { seedAccount, type AccountSeed } from '../../account/seedAccount';
import { seedDemoData } from '../../demo/seedDemoData';
import type { Scenario } from './scenario';

const rejectWithFault = (): Promise<never> => Promise.reject(new Error('Simulated fault'));
const waitForever = (): Promise<never> => new Promise(() => undefined);

function createSeed(accountSeed?: AccountSeed): Scenario['seedStore'] {
  return async (store, services) => {
    seedDemoData(store);
    await seedAccount(store, services, accountSeed);
  };
}

function overrideBilling(overrides: Partial<Billing>): Scenario['overrideServices'] {
  return ({ billing }) => ({ billing: { ...billing, ...overrides } });
}

export const accountScenarios: Scenario[] = [
  {
    name: 'sign-in-slow',
    description: 'Account: sign-in never finishes',
    overrideServices: ({ auth }) => ({ auth: { ...auth, requestCredential: waitForever } }),
  },
  {
    name: 'sign-in-fails',
    description: 'Account: sign-in fails',
    overrideServices: ({ auth }) => ({ auth: { ...auth, requestCredential: rejectWithFault } }),
  },
  {
    name: 'signed-in',
    description: 'Account: signed in, no plan',
    seedStore: createSeed({ isFirstSignIn: true }),
  },
  {
    name: 'session-expired',
    description: 'Account: the server refuses the session',
    async seedStore(store, services) {
      seedDemoData(store);
      await seedAccount(store, services, { plan: 'active' });
      await services.tokenStorage.setToken('expired');
    },
  },
  { name: 'subscribed', description: 'Plan: active', seedStore: createSeed({ plan: 'active' }) },
  {
    name: 'plan-canceled',
    description: 'Plan: canceled, still running',
    seedStore: createSeed({ plan: 'canceled' }),
  },
  {
    name: 'plan-past-due',
    description: 'Plan: payment failed',
    seedStore: createSeed({ plan: 'past_due' }),
  },
  { name: 'plan-lapsed', description: 'Plan: lapsed', seedStore: createSeed({ plan: 'lapsed' }) },
  {
    name: 'purchase-slow',
    description: 'Plan: the purchase never finishes',
    seedStore: createSeed(),
    overrideServices: overrideBilling({ purchase: waitForever }),
  },
  {
    name: 'purchase-pending',
    description: 'Plan: the purchase awaits approval',
    seedStore: createSeed(),
    overrideServices: overrideBilling({ purchase: async () => ({ state: 'pending' }) }),
  },
  {
    name: 'purchase-fails',
    description: 'Plan: the purchase fails',
    seedStore: createSeed(),
    overrideServices: overrideBilling({ purchase: rejectWithFault }),
  },
  {
    name: 'store-unavailable',
    description: 'Plan: the store is unavailable',
    seedStore: createSeed(),
    overrideServices: overrideBilling({ getPrice: rejectWithFault, restore: rejectWithFault }),
  },
];
