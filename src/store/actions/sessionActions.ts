import {
  getSignedInAccount,
  INITIAL_SESSION,
  type Account,
  type Session,
  type Subscription,
} from '../../domain/session';
import type { AppStore } from '../appState';

function updateSession(store: AppStore, changes: Partial<Session>): void {
  store.setState(({ session }) => ({ session: { ...session, ...changes } }));
}

/** Keeps the stored subscription only when `account` is the one that signed in last. */
export function startSession(store: AppStore, account: Account): void {
  const { session } = store.getState();
  const keptSession = session.account?.userId === account.userId ? session : INITIAL_SESSION;

  store.setState({ session: { ...keptSession, status: 'signedIn', account } });
}

export function endSession(store: AppStore): void {
  updateSession(store, { status: 'signedOut' });
}

export function expireSession(store: AppStore): void {
  if (store.getState().session.status === 'signedIn') {
    updateSession(store, { status: 'expired' });
  }
}

export function resetSession(store: AppStore): void {
  store.setState({ session: INITIAL_SESSION });
}

/** Ignores a response that arrives after `userId` has signed out. */
export function setSubscription(store: AppStore, userId: string, subscription: Subscription): void {
  if (getSignedInAccount(store.getState().session)?.userId === userId) {
    updateSession(store, { subscription });
  }
}

export function dismissLapsedPlanBanner(store: AppStore): void {
  const { currentPeriodEnd } = store.getState().session.subscription;

  updateSession(store, { dismissedPeriodEnd: currentPeriodEnd });
}
