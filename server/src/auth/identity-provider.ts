import { HttpStatus } from '@nestjs/common';

import { ApiException } from '../http/api-exception.js';
import type { SignInRequest } from './auth.schemas.js';
import type { UserRow } from './user.table.js';

export type ProviderName = UserRow['provider'];

export interface Identity {
  subject: string;
  /** A token to pass to `revokeToken` when the account is deleted. */
  refreshToken?: string;
}

export interface IdentityProvider {
  /** Rejects with InvalidIdentityException or ProviderUnavailableException. */
  verifyIdentity(request: SignInRequest): Promise<Identity>;
  revokeToken?(refreshToken: string): Promise<void>;
}

export type IdentityProviders = Record<ProviderName, IdentityProvider>;

export const IDENTITY_PROVIDERS = Symbol('IDENTITY_PROVIDERS');

export class InvalidIdentityException extends ApiException {
  constructor(reason: string) {
    super(HttpStatus.UNAUTHORIZED, 'invalid_identity_token', `identityToken is invalid: ${reason}`);
  }
}

export class ProviderUnavailableException extends ApiException {
  constructor() {
    super(
      HttpStatus.SERVICE_UNAVAILABLE,
      'provider_unavailable',
      'The signing keys of the identity provider could not be fetched',
    );
  }
}
