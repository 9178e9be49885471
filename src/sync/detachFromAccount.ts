import { INITIAL_SYNC_STATE } from '../domain/syncState';
import type { AppStore } from '../store/appState';
import { createDetachedRecords } from './detachedRecords';
import { isAccountLinked } from './syncSetup';

/** After the session's account is deleted, turns its records into the phone's own. */
export async function detachFromAccount(store: AppStore): Promise<void> {
  if (isAccountLinked(store.getState())) {
    store.setState({ ...createDetachedRecords(store), sync: INITIAL_SYNC_STATE });
    await store.flushWrites();
  }
}
