import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import type { IdentityCredential } from '../../services/AuthService';
import { createNonce } from './createNonce';

export interface GoogleClientIds {
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

export async function requestGoogleCredential({
  webClientId,
  iosClientId,
}: GoogleClientIds): Promise<IdentityCredential | null> {
  if (!webClientId) {
    throw new Error('webClientId is required; set EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
  }

  const { nonce, digest } = await createNonce();
  GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce: digest });
  await GoogleOneTapSignIn.checkPlayServices();

  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') {
    return null;
  }
  if (!data) {
    throw new Error(`Google returned no credential; the response type is ${type}`);
  }

  // The app has its own session, so Google's SDK need not keep the user's tokens.
  // A failure to clear them must not fail the sign-in.
  await Promise.allSettled([GoogleOneTapSignIn.signOut()]);

  return { identityToken: data.idToken, nonce };
}
