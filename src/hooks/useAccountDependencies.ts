import { useMemo } from 'react';

import type { PurchaseDependencies, SessionDependencies } from '../account/accountDependencies';
import { useApiClient } from '../contexts/ApiContext';
import { useServices } from '../contexts/ServicesContext';
import { useAppStore } from '../contexts/StoreContext';

export function useAccountDependencies(): SessionDependencies & PurchaseDependencies {
  const store = useAppStore();
  const client = useApiClient();
  const { tokenStorage, billing } = useServices();

  return useMemo(
    () => ({ store, client, tokenStorage, billing }),
    [store, client, tokenStorage, billing],
  );
}
