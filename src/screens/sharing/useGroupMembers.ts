import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMembers, type GroupMembers } from '../../api/generated';
import { useApiClient, useIsConnected } from '../../contexts/ApiContext';
import { useAppStore } from '../../contexts/StoreContext';
import { useSync } from '../../contexts/SyncContext';
import { SHARING_QUERY_KEY, SHARING_REFETCH_INTERVAL_MS } from '../../hooks/useInvitations';
import { useSignedInAccount } from '../../hooks/useSignedInAccount';
import { markGroupPrivate } from '../../store/actions/markGroupPrivate';
import { ignoreGroupNotFound } from './sharingErrors';

/** The data is null for a group that has not synced yet, or that the user was removed from. */
export function useGroupMembers(
  groupId: string,
  isEnabled: boolean,
): UseQueryResult<GroupMembers | null> {
  const client = useApiClient();
  const store = useAppStore();
  const account = useSignedInAccount();
  const isConnected = useIsConnected();
  const { canSync, syncNow } = useSync();

  /** Without the plan no pull arrives, and a group that is private again would stay read-only. */
  function updateSharedFlag(isShared: boolean): void {
    if (isShared === store.getState().groups.get(groupId)?.shared) {
      return;
    }

    if (canSync) {
      void syncNow();
    } else if (!isShared) {
      markGroupPrivate(store, groupId);
    }
  }

  async function fetchMembers(): Promise<GroupMembers | null> {
    const response = await ignoreGroupNotFound(listMembers({ client, path: { id: groupId } }));

    if (!response) {
      return null;
    }

    const { members, invitations } = response.data;
    updateSharedFlag(members.length > 1 || invitations.length > 0);

    return response.data;
  }

  return useQuery({
    queryKey: [SHARING_QUERY_KEY, account?.userId, 'members', groupId],
    queryFn: fetchMembers,
    enabled: isEnabled && isConnected,
    refetchInterval: SHARING_REFETCH_INTERVAL_MS,
  });
}
