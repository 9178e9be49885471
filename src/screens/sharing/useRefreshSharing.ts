import { useQueryClient } from '@tanstack/react-query';

import { SHARING_QUERY_KEY } from '../../hooks/useInvitations';

/** Returns a function that loads the inbox and the visible member lists again. */
export function useRefreshSharing(): () => Promise<void> {
  const queryClient = useQueryClient();

  return () => queryClient.invalidateQueries({ queryKey: [SHARING_QUERY_KEY] });
}
