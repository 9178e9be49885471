import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listInvitations, type Invitation } from '../api/generated';
import { useApiClient, useIsConnected } from '../contexts/ApiContext';
import { useAppState } from '../contexts/StoreContext';
import { useSignedInAccount } from './useSignedInAccount';

/** The first element of every sharing query's key. */
export const SHARING_QUERY_KEY = 'sharing';
export const SHARING_REFETCH_INTERVAL_MS = 30_000;

/** The pending invitations to the user. A user who never had the plan cannot have any. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const client = useApiClient();
  const isConnected = useIsConnected();
  const account = useSignedInAccount();
  const hasSubscribed = useAppState(({ session }) => session.subscription.status !== 'none');

  return useQuery({
    queryKey: [SHARING_QUERY_KEY, account?.userId, 'invitations'],
    queryFn: async () => (await listInvitations({ client })).data,
    enabled: isConnected && account !== null && hasSubscribed,
    refetchInterval: SHARING_REFETCH_INTERVAL_MS,
  });
}
