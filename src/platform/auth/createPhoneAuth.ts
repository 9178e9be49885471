import { Platform } from 'react-native';

import type { AuthProvider } from '../../domain/session';
import type { AuthService } from '../../services/AuthService';
import { NativeSignInButton } from './NativeSignInButton';
import { requestAppleCredential } from './requestAppleCredential';
import { requestGoogleCredential, type GoogleClientIds } from './requestGoogleCredential';

function listProviders({ iosClientId }: GoogleClientIds): AuthProvider[] {
  if (Platform.OS !== 'ios') {
    return ['google'];
  }

  // Google's iOS SDK crashes the app when the client ID's URL scheme is not registered.
  return iosClientId ? ['apple', 'google'] : ['apple'];
}

export function createPhoneAuth(googleClientIds: GoogleClientIds): AuthService {
  return {
    providers: listProviders(googleClientIds),
    SignInButton: NativeSignInButton,
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(googleClientIds),
  };
}
