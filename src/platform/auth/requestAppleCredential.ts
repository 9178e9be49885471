import { signInAsync } from 'expo-apple-authentication';

import type { IdentityCredential } from '../../services/AuthService';
import { createNonce } from './createNonce';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export async function requestAppleCredential(): Promise<IdentityCredential | null> {
  const { nonce, digest } = await createNonce();

  try {
    // No scopes: the account needs neither a name nor an email address.
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [],
      nonce: digest,
    });
    if (!identityToken) {
      throw new Error('Apple returned a credential without identityToken');
    }

    return { identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }

    throw error;
  }
}
