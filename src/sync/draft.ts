import { shallow } from 'zustand/vanilla/shallow';

import type { Viewer } from '../domain/permissions';
import type { PlaceEntry } from '../domain/placeEntry';
import { LOCAL_AUTHOR, type Group, type Visit } from '../domain/records';
import type { SyncState } from '../domain/syncState';
import { getViewer } from '../store/actions/guards';
import type { AppStore, PersistedState } from '../store/appState';

/** A mutable copy of the synced state, so that thousands of records cost one state change. */
export interface Draft {
  readonly userId: string;
  readonly viewer: Viewer;
  readonly now: number;
  readonly groups: Map<string, Group>;
  readonly entries: Map<string, PlaceEntry>;
  readonly orphanVisits: Map<string, readonly Visit[]>;
  sync: SyncState;
}

/** An unchanged part keeps its identity, so that it is neither written nor ranked again. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** `editDraft` must be synchronous, so that no edit of the user falls between the read and the write. */
export function updateWithDraft<Result>(
  store: AppStore,
  editDraft: (draft: Draft) => Result,
): Result {
  const state = store.getState();
  const draft: Draft = {
    userId: (state.sync.dataOwner ?? state.session.account)?.userId ?? LOCAL_AUTHOR,
    viewer: getViewer(store),
    now: store.getNow(),
    groups: new Map(state.groups),
    entries: new Map(state.entries),
    orphanVisits: new Map(state.orphanVisits),
    sync: state.sync,
  };

  const result = editDraft(draft);

  store.setState({
    groups: reuseIfEqual(state.groups, draft.groups),
    entries: reuseIfEqual(state.entries, draft.entries),
    orphanVisits: reuseIfEqual(state.orphanVisits, draft.orphanVisits),
    sync: reuseIfEqual(state.sync, draft.sync),
  });

  return result;
}

export function isPrivateGroup({ groups, sync }: Draft, groupId: string): boolean {
  return groups.get(groupId)?.shared === false && !sync.revokedGroupIds.includes(groupId);
}

export function getGroupEntries(
  { entries }: Pick<PersistedState, 'entries'>,
  groupId: string,
): PlaceEntry[] {
  return [...entries.values()].filter(({ place }) => place.groupId === groupId);
}
