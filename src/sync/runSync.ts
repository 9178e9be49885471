import { dropUnusedDefaultGroup } from './defaultGroup';
import type { Draft } from './draft';
import { mergeLocalRecords } from './mergeLocalRecords';
import { collectPendingRecords } from './pendingRecords';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { assertRunActive, commitToStore, type SyncRun } from './syncRun';
import { listRecords } from './wireFormat';

function prepareFirstPush(draft: Draft): void {
  if (draft.sync.shouldMerge) {
    mergeLocalRecords(draft);
    draft.sync = { ...draft.sync, shouldMerge: false };
  }

  dropUnusedDefaultGroup(draft);
}

export async function runSync(run: SyncRun): Promise<void> {
  const { store, refusedVersions } = run;

  if (store.getState().sync.lastPulledAt === null) {
    // Storage must name the account before it holds any of that account's records.
    await store.flushWrites();
    await pullRecords(run);
    commitToStore(run, prepareFirstPush);
    await store.flushWrites();
  }

  let pendingRecords = collectPendingRecords(store.getState(), refusedVersions);

  // A round can itself create pending records, such as private copies.
  do {
    await pushRecords(run, pendingRecords);
    await pullRecords(run);
    pendingRecords = collectPendingRecords(store.getState(), refusedVersions);
  } while (listRecords(pendingRecords).length > 0);

  assertRunActive(run);
  store.setState(({ sync }) => ({ sync: { ...sync, lastPulledAt: store.getNow() } }));
}
