import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reconcileSession, refreshSessionToken } from '../account/session';
import { useAccountDependencies } from './useAccountDependencies';
import { useOnForeground } from './useOnForeground';

/** Keeps an active user signed in, and one account's cached responses away from the next account. */
export function useSessionLifecycle(): void {
  const dependencies = useAccountDependencies();
  const queryClient = useQueryClient();
  // A failure needs no handling: the current token stays valid until the next attempt.
  const { mutate: refreshToken } = useMutation({
    mutationFn: () => refreshSessionToken(dependencies),
  });

  useEffect(() => {
    void reconcileSession(dependencies).then(() => refreshToken());
  }, [dependencies, refreshToken]);

  useOnForeground(refreshToken);

  useEffect(
    () =>
      dependencies.store.subscribe(({ session }, previousState) => {
        const previousAccount = previousState.session.account;

        if (previousAccount && previousAccount.userId !== session.account?.userId) {
          queryClient.removeQueries();
        }
      }),
    [dependencies, queryClient],
  );
}
