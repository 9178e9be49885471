import type { AppStore } from '../appState';
import { putRecords } from '../putRecords';

/** Records what the server already knows, so the group does not become pending. */
export function markGroupPrivate(store: AppStore, groupId: string): void {
  const group = store.getState().groups.get(groupId);

  if (group?.shared) {
    putRecords(store, { groups: [{ ...group, shared: false }] });
  }
}
