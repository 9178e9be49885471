import { deleteAccount as requestAccountDeletion } from '../api/generated';
import { endSession, resetSession } from '../store/actions/sessionActions';
import { detachFromAccount } from '../sync/detachFromAccount';
import type { SessionDependencies } from './accountDependencies';

/** Deletes the account on the server. The phone keeps its places. */
export async function deleteAccount({
  store,
  client,
  tokenStorage,
}: SessionDependencies): Promise<void> {
  await requestAccountDeletion({ client });

  endSession(store);

  try {
    // Reads the deleted account from the session, so it runs before the reset.
    await detachFromAccount(store);
  } finally {
    resetSession(store);
    await tokenStorage.deleteToken();
  }
}
