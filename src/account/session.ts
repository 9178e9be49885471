import { refreshSession, signInWithApple, signInWithGoogle } from '../api/generated';
import { getSignedInAccount, type Account, type AuthProvider } from '../domain/session';
import type { IdentityCredential } from '../services/AuthService';
import { endSession, expireSession, startSession } from '../store/actions/sessionActions';
import type { SessionDependencies } from './accountDependencies';

const SIGN_IN_REQUESTS = { apple: signInWithApple, google: signInWithGoogle };

export async function signIn(
  { store, client, tokenStorage }: SessionDependencies,
  provider: AuthProvider,
  credential: IdentityCredential,
): Promise<Account> {
  const { data } = await SIGN_IN_REQUESTS[provider]({ client, body: credential });
  const account = { userId: data.userId, userCode: data.userCode, provider };

  // With an unwritten sign-out, a relaunch would pair the previous account with the new token.
  await store.flushWrites();
  await tokenStorage.setToken(data.token);
  startSession(store, account);

  return account;
}

export async function signOut({ store, tokenStorage }: SessionDependencies): Promise<void> {
  endSession(store);
  await tokenStorage.deleteToken();
}

/** Runs at launch, when the token and the stored session can disagree. */
export async function reconcileSession({
  store,
  tokenStorage,
}: SessionDependencies): Promise<void> {
  try {
    if (store.getState().session.status !== 'signedIn') {
      // The iOS keychain keeps the token of an earlier install.
      await tokenStorage.deleteToken();
    } else if ((await tokenStorage.getToken()) === null) {
      // A restored backup holds the session but not the token.
      expireSession(store);
    }
  } catch {
    // A token that cannot be decrypted is replaced by the next sign-in.
    expireSession(store);
  }
}

export async function refreshSessionToken({
  store,
  client,
  tokenStorage,
}: SessionDependencies): Promise<void> {
  if (store.getState().session.status !== 'signedIn') {
    return;
  }

  const { data } = await refreshSession({ client });

  if (getSignedInAccount(store.getState().session)?.userId === data.userId) {
    await tokenStorage.setToken(data.token);
  }
}
