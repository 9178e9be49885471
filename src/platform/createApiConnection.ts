import { AxiosError, type AxiosAdapter } from 'axios';

import type { ApiConnection } from '../services/Services';

const rejectRequest: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('EXPO_PUBLIC_API_URL is not set', AxiosError.ERR_NETWORK, config));

/** A build without `baseUrl` sends nothing, and behaves as if the server were unreachable. */
export function createApiConnection(baseUrl: string | undefined): ApiConnection {
  return baseUrl
    ? { baseUrl: baseUrl.replace(/\/$/, '') }
    : { baseUrl: '', adapter: rejectRequest };
}
