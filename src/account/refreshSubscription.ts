import type { ApiClient } from '../api/createApiClient';
import { getSubscription, type Subscription as SubscriptionResponse } from '../api/generated';
import { getSignedInAccount, type Subscription } from '../domain/session';
import { setSubscription } from '../store/actions/sessionActions';
import type { AppStore } from '../store/appState';

export function parseSubscription({
  status,
  currentPeriodEnd,
}: SubscriptionResponse): Subscription {
  return { status, currentPeriodEnd: currentPeriodEnd ? Date.parse(currentPeriodEnd) : null };
}

/** Stores the server's view of the signed-in user's subscription. */
export async function refreshSubscription(store: AppStore, client: ApiClient): Promise<void> {
  const { session } = store.getState();
  const account = getSignedInAccount(session);
  if (!account) {
    return;
  }

  const { data } = await getSubscription({ client });

  // A purchase that was verified during the request is newer than this response.
  if (store.getState().session.subscription === session.subscription) {
    setSubscription(store, account.userId, parseSubscription(data));
  }
}
