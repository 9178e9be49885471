import { StoreUnavailableException } from '../receipt-verifier.js';

/** Lets a lookup and an acknowledgement fit in the app's 10 s timeout. */
export const STORE_TIMEOUT_MS = 4_000;

/** Apple's client has no timeout, and Google's retries its token request after one. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const error = new StoreUnavailableException(`no response within ${STORE_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), STORE_TIMEOUT_MS);

    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
