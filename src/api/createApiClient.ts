import { create as createAxios, isAxiosError, type AxiosError } from 'axios';

import type { ApiConnection } from '../services/Services';
import type { TokenStorage } from '../services/TokenStorage';
import { ApiError } from './ApiError';
import { createClient, type Client } from './generated/client';
import { createTimeoutAdapter } from './timeoutAdapter';

export type ApiClient = Client;

interface ApiClientOptions extends ApiConnection {
  tokenStorage: TokenStorage;
  /** Called when the server refuses the current session token. */
  onSessionExpired: () => void;
}

/** Pass the result as `client` to the functions in `generated/`. Only routes that need the token get it. */
export function createApiClient({
  baseUrl,
  adapter,
  tokenStorage,
  onSessionExpired,
}: ApiClientOptions): ApiClient {
  const instance = createAxios({ adapter: createTimeoutAdapter(adapter) });

  // A late response to a request of an earlier session must not end the current one.
  async function hasCurrentToken({ config }: AxiosError): Promise<boolean> {
    return config?.headers.Authorization === `Bearer ${await tokenStorage.getToken()}`;
  }

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }

    const apiError = new ApiError(error);

    if (apiError.kind === 'unauthorized' && (await hasCurrentToken(error))) {
      await tokenStorage.deleteToken();
      onSessionExpired();
    }

    throw apiError;
  });

  return createClient({
    axios: instance,
    baseURL: baseUrl,
    throwOnError: true,
    auth: async () => (await tokenStorage.getToken()) ?? undefined,
  });
}
