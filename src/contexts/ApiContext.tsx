import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { createApiClient, type ApiClient } from '../api/createApiClient';
import { expireSession } from '../store/actions/sessionActions';
import { useServices } from './ServicesContext';
import { useAppStore } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

const ApiContext = createContext<ApiClient | null>(null);
const ConnectionContext = createContext(true);

/** A request fails at once when offline, so that its screen can say so. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const { api, tokenStorage, network } = useServices();
  const store = useAppStore();
  const [queryClient] = useState(createQueryClient);
  const [isConnected, setIsConnected] = useState(true);

  const client = useMemo(
    () => createApiClient({ ...api, tokenStorage, onSessionExpired: () => expireSession(store) }),
    [api, tokenStorage, store],
  );

  useEffect(() => network.addListener(setIsConnected), [network]);

  return (
    <ApiContext value={client}>
      <ConnectionContext value={isConnected}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ConnectionContext>
    </ApiContext>
  );
}

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiProvider');
}

export function useIsConnected(): boolean {
  return useContext(ConnectionContext);
}
