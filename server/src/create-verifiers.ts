import type { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import type { Verifiers } from './app.module.js';
import { AppleIdentityProvider } from './auth/providers/apple-identity-provider.js';
import { GoogleIdentityProvider } from './auth/providers/google-identity-provider.js';
import type { VerifiersConfig } from './config/verifiers.config.js';
import { AppStoreVerifier } from './subscription/stores/app-store-verifier.js';
import { GooglePlayVerifier } from './subscription/stores/google-play-verifier.js';

/** Carries every request to Apple and Google. */
export interface VendorTransport {
  sendRequest: typeof fetch;
  AppStoreClient: typeof AppStoreServerAPIClient;
}

export function createVerifiers(
  config: VerifiersConfig,
  { sendRequest, AppStoreClient }: VendorTransport,
): Verifiers {
  return {
    identityProviders: {
      apple: new AppleIdentityProvider(config, sendRequest),
      google: new GoogleIdentityProvider(config, sendRequest),
    },
    receiptVerifiers: {
      apple: new AppStoreVerifier(config, AppStoreClient),
      google: new GooglePlayVerifier(config, sendRequest),
    },
  };
}
