import { restorePlan } from '../../src/account/purchases';
import { refreshSubscription } from '../../src/account/refreshSubscription';
import { signIn } from '../../src/account/session';
import { createApiClient } from '../../src/api/createApiClient';
import type { Account } from '../../src/domain/session';
import type { Services } from '../../src/services/Services';
import { expireSession } from '../../src/store/actions/sessionActions';
import type { AppStore } from '../../src/store/appState';
import { createDevBilling, type DevPlanName } from './createDevBilling';

export interface AccountSeed {
  /** The name of the Apple test login. Defaults to a new user. */
  subject?: string;
  /** Replaces the plan that the account has on the server. */
  plan?: DevPlanName;
  /** Leaves the upload-or-merge choice open. By default the records already belong to the account. */
  isFirstSignIn?: boolean;
}

/** Signs `store` in through the dev server or the fake API. */
export async function seedAccount(
  store: AppStore,
  { api, tokenStorage }: Pick<Services, 'api' | 'tokenStorage'>,
  { subject = store.createId(), plan, isFirstSignIn = false }: AccountSeed = {},
): Promise<Account> {
  const client = createApiClient({
    ...api,
    tokenStorage,
    onSessionExpired: () => expireSession(store),
  });
  const dependencies = { store, client, tokenStorage, billing: createDevBilling(plan) };

  const account = await signIn(dependencies, 'apple', { identityToken: `dev:${subject}` });
  const { userId, userCode } = account;
  await (plan ? restorePlan(dependencies, userId) : refreshSubscription(store, client));

  if (!isFirstSignIn) {
    store.setState(({ sync }) => ({ sync: { ...sync, dataOwner: { userId, userCode } } }));
  }

  return account;
}
