import type { ComponentType } from 'react';

import type { AuthProvider } from '../domain/session';

export interface IdentityCredential {
  identityToken: string;
  /** The value whose SHA-256 digest the provider put into `identityToken`. */
  nonce?: string;
  authorizationCode?: string;
}

export interface SignInButtonProps {
  provider: AuthProvider;
  disabled: boolean;
  onPress: () => void;
}

export interface AuthService {
  /** The providers that this device supports. */
  providers: readonly AuthProvider[];
  /** Opens the provider's sign-in sheet. Resolves with null when the user cancels. */
  requestCredential(provider: AuthProvider): Promise<IdentityCredential | null>;
  /** The provider's own branded button. */
  SignInButton: ComponentType<SignInButtonProps>;
}
