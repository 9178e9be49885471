import axios, { getAdapter, type AxiosAdapter } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Aborts a request after 10 s in total. On iOS, axios's own `timeout` measures only inactivity. */
export function createTimeoutAdapter(
  sendRequest: AxiosAdapter = getAdapter(axios.defaults.adapter),
): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    config.signal?.addEventListener?.('abort', abortRequest);

    try {
      return await sendRequest({ ...config, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', abortRequest);
    }
  };
}
