/** Ties the phone's records to the signed-in account, asking first when there is something to lose. */
import { isLive, LOCAL_AUTHOR } from '../domain/records';
import { getSignedInAccount, hasPlanAccess, type Account } from '../domain/session';
import { INITIAL_SYNC_STATE, type SyncState } from '../domain/syncState';
import type { AppStore, PersistedState } from '../store/appState';
import { createUneditedGroup, UNEDITED_TIMESTAMP } from '../store/initialGroups';
import { createDetachedRecords } from './detachedRecords';
import type { GroupNames } from './groupNames';
import { countPendingChanges } from './pendingRecords';

export type SetupChoice = 'uploadOrMerge' | 'differentAccount';

/** Returns the account if it is signed in and has plan access. */
function selectSyncAccount({ session }: PersistedState, now: number): Account | null {
  return hasPlanAccess(session.subscription, now) ? getSignedInAccount(session) : null;
}

/** True when the phone's records are synced under the account that signed in last. */
export function isAccountLinked({ session, sync }: PersistedState): boolean {
  return sync.dataOwner !== null && sync.dataOwner.userId === session.account?.userId;
}

function hasOtherAccountRecords({ sync, groups }: PersistedState, account: Account): boolean {
  if (sync.dataOwner) {
    return sync.dataOwner.userId !== account.userId;
  }

  // If the stored sync state was unreadable, the private groups still name their owner.
  return [...groups.values()].some(
    ({ shared, ownerCode }) => !shared && ownerCode !== null && ownerCode !== account.userCode,
  );
}

function hasUserRecords({ groups, entries }: PersistedState): boolean {
  return (
    [...groups.values()].some((group) => isLive(group) && group.updatedAt !== UNEDITED_TIMESTAMP) ||
    [...entries.values()].some(({ place }) => isLive(place))
  );
}

/** Returns the question that the user must answer before sync can start. */
export function selectSetupChoice(state: PersistedState, now: number): SetupChoice | null {
  const account = selectSyncAccount(state, now);

  if (!account || isAccountLinked(state)) {
    return null;
  }

  if (hasOtherAccountRecords(state, account)) {
    return hasUserRecords(state) || countPendingChanges(state) > 0 ? 'differentAccount' : null;
  }

  return hasUserRecords(state) ? 'uploadOrMerge' : null;
}

export function selectCanSync(state: PersistedState, now: number): boolean {
  return selectSyncAccount(state, now) !== null && selectSetupChoice(state, now) === null;
}

/** Returns null when the choice is already made, so that a double tap has one effect. */
function getUnlinkedAccount(store: AppStore): Account | null {
  const state = store.getState();

  return isAccountLinked(state) ? null : selectSyncAccount(state, store.getNow());
}

function createSyncState({ userId, userCode }: Account, shouldMerge: boolean): SyncState {
  return { ...INITIAL_SYNC_STATE, dataOwner: { userId, userCode }, shouldMerge };
}

/** A place that was deleted before the first sync has no reason to leave the phone. */
function omitUnsyncedTombstones({ entries }: PersistedState): PersistedState['entries'] {
  return new Map(
    [...entries].filter(([, { place }]) => isLive(place) || place.createdBy !== LOCAL_AUTHOR),
  );
}

/** Lets the next sync add the phone's records to the signed-in account. */
export function linkAccount(store: AppStore, mode: 'upload' | 'merge'): void {
  const state = store.getState();
  const account = getUnlinkedAccount(store);

  if (!account) {
    return;
  }

  const records = hasOtherAccountRecords(state, account)
    ? createDetachedRecords(store)
    : { entries: omitUnsyncedTombstones(state) };

  store.setState({ ...records, sync: createSyncState(account, mode === 'merge') });
}

/** Removes the previous account's records from the phone, unsynced edits included. */
export async function linkAccountWithoutRecords(store: AppStore, names: GroupNames): Promise<void> {
  // After an interrupted removal, the previous account must be able to pull its records again.
  store.setState(({ sync }) => ({ sync: { ...sync, cursor: null } }));
  await store.flushWrites();

  const account = getUnlinkedAccount(store);

  if (!account) {
    return;
  }

  const group = createUneditedGroup(store.createId(), names.default);

  store.setState({
    groups: new Map([[group.id, group]]),
    entries: new Map(),
    orphanVisits: new Map(),
    sync: createSyncState(account, false),
  });
}
