import { useAppStore } from '../contexts/StoreContext';
import { useSync } from '../contexts/SyncContext';
import { copyGroupPrivately } from '../sync/privateCopies';
import { removeLeftGroup } from '../sync/revocations';
import { useSyncGroupNames } from './useSyncGroupNames';

type FinishLeaving = (groupId: string, options: { shouldCopyAll: boolean }) => Promise<void>;

/**
 * Returns a function to call once the server has ended the user's membership. The places that the
 * user added or visited are always copied; `shouldCopyAll` copies the others too.
 */
export function useFinishLeaving(): FinishLeaving {
  const store = useAppStore();
  const { syncNow } = useSync();
  const groupNames = useSyncGroupNames();

  return async (groupId, { shouldCopyAll }) => {
    if (shouldCopyAll && store.getState().groups.has(groupId)) {
      copyGroupPrivately(store, groupId, groupNames);
    }

    if (!(await syncNow())) {
      removeLeftGroup(store, groupId, groupNames);
    }
  };
}
