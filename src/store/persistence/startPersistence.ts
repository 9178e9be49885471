import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { AppState, AppStore } from '../appState';
import { createEmptyChangeSet, findChanges, isChangeSetEmpty, mergeChangeSets } from './changeSet';
import type { StoredState } from './readStoredState';
import { writeChanges } from './writeChanges';

export const WRITE_RETRY_DELAY_MS = 5000;

/** Writes each change of `store`, one write at a time, and retries a failed write until it succeeds. */
export function startPersistence(
  store: StoreApi<AppState>,
  storage: KeyValueStorage,
  storedState: StoredState,
): Pick<AppStore, 'flushWrites'> {
  let unwrittenChanges = findChanges(storedState, store.getState());
  let writeQueue = Promise.resolve();
  let writeError: Error | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptWrite(): Promise<void> {
    const changes = unwrittenChanges;
    unwrittenChanges = createEmptyChangeSet();
    clearTimeout(retryTimer);

    try {
      await writeChanges(storage, store.getState(), changes);
      writeError = null;
    } catch (cause) {
      writeError = new Error('Writing to device storage failed', { cause });
      unwrittenChanges = mergeChangeSets(changes, unwrittenChanges);
      retryTimer = setTimeout(enqueueWrite, WRITE_RETRY_DELAY_MS);
    }

    const hasWriteError = writeError !== null;

    if (store.getState().hasWriteError !== hasWriteError) {
      store.setState({ hasWriteError });
    }
  }

  function enqueueWrite(): void {
    writeQueue = writeQueue.then(attemptWrite);
  }

  async function flushWrites(): Promise<void> {
    enqueueWrite();
    await writeQueue;

    if (writeError) {
      throw writeError;
    }
  }

  store.subscribe((state, previousState) => {
    const changes = findChanges(previousState, state);

    if (!isChangeSetEmpty(changes)) {
      unwrittenChanges = mergeChangeSets(unwrittenChanges, changes);
      enqueueWrite();
    }
  });

  enqueueWrite();

  return { flushWrites };
}
