import { createHash } from 'node:crypto';

import {
  createRemoteJWKSet,
  customFetch,
  errors,
  type JWTPayload,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';

import type { SignInRequest } from '../auth.schemas.js';
import { InvalidIdentityException, ProviderUnavailableException } from '../identity-provider.js';

/** Lets a key fetch and a token exchange fit in the app's 10 s timeout. */
export const PROVIDER_TIMEOUT_MS = 4_000;

interface VerifierOptions {
  keysUrl: string;
  issuer: string[];
  audience: string[];
}

/** Verifies an OpenID Connect ID token against its provider's published keys. */
export class IdentityTokenVerifier {
  private readonly getKey: JWTVerifyGetKey;

  constructor(
    private readonly options: VerifierOptions,
    sendRequest: typeof fetch,
  ) {
    const getRemoteKey = createRemoteJWKSet(new URL(options.keysUrl), {
      timeoutDuration: PROVIDER_TIMEOUT_MS,
      [customFetch]: sendRequest,
    });

    this.getKey = (header, token) =>
      getRemoteKey(header, token).catch((error: unknown) => {
        const isUnknownKey =
          error instanceof errors.JWKSNoMatchingKey ||
          error instanceof errors.JWKSMultipleMatchingKeys;

        throw isUnknownKey ? error : new ProviderUnavailableException();
      });
  }

  /** Returns the token's subject. */
  async verifyToken({ identityToken, nonce }: SignInRequest): Promise<string> {
    const claims = await this.verifyClaims(identityToken);

    if (!nonce || claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
      throw new InvalidIdentityException('the nonce claim is not the SHA-256 digest of nonce');
    }
    if (!claims.sub) {
      throw new InvalidIdentityException('the sub claim is missing');
    }

    return claims.sub;
  }

  private async verifyClaims(identityToken: string): Promise<JWTPayload> {
    try {
      const { payload } = await jwtVerify(identityToken, this.getKey, {
        algorithms: ['RS256'],
        issuer: this.options.issuer,
        audience: this.options.audience,
        requiredClaims: ['exp'],
        clockTolerance: '30s',
      });

      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? new InvalidIdentityException(error.message) : error;
    }
  }
}
