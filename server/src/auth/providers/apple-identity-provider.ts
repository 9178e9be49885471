import { Logger } from '@nestjs/common';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import type { VerifiersConfig } from '../../config/verifiers.config.js';
import type { SignInRequest } from '../auth.schemas.js';
import type { Identity, IdentityProvider } from '../identity-provider.js';
import { IdentityTokenVerifier, PROVIDER_TIMEOUT_MS } from './identity-token-verifier.js';

const APPLE_ID_URL = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export class AppleIdentityProvider implements IdentityProvider {
  private readonly logger = new Logger(AppleIdentityProvider.name);
  private readonly tokenVerifier: IdentityTokenVerifier;

  constructor(
    private readonly config: VerifiersConfig,
    private readonly sendRequest: typeof fetch,
  ) {
    const options = {
      keysUrl: `${APPLE_ID_URL}/auth/keys`,
      issuer: [APPLE_ID_URL],
      audience: [config.APPLE_BUNDLE_ID],
    };

    this.tokenVerifier = new IdentityTokenVerifier(options, sendRequest);
  }

  async verifyIdentity(request: SignInRequest): Promise<Identity> {
    const subject = await this.tokenVerifier.verifyToken(request);
    if (!request.authorizationCode) {
      return { subject };
    }

    try {
      return { subject, refreshToken: await this.exchangeCode(request.authorizationCode, subject) };
    } catch (error) {
      // The identity is already verified, and the next sign-in exchanges a new code.
      this.logger.warn(`authorizationCode exchange failed: ${String(error)}`);

      return { subject };
    }
  }

  async revokeToken(refreshToken: string): Promise<void> {
    await this.postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
  }

  private async exchangeCode(code: string, subject: string): Promise<string> {
    const responseText = await this.postForm('/auth/token', {
      code,
      grant_type: 'authorization_code',
    });
    const tokens = tokenResponseSchema.parse(JSON.parse(responseText));

    if (decodeJwt(tokens.id_token).sub !== subject) {
      throw new Error('authorizationCode and identityToken have different subjects');
    }

    return tokens.refresh_token;
  }

  private async postForm(path: string, fields: Record<string, string>): Promise<string> {
    const response = await this.sendRequest(`${APPLE_ID_URL}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: this.config.APPLE_BUNDLE_ID,
        client_secret: await this.createClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    const responseText = await response.text();

    if (!response.ok) {
      throw new Error(`POST ${path} returned status ${response.status}`);
    }

    return responseText;
  }

  private createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: this.config.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(this.config.APPLE_TEAM_ID)
      .setSubject(this.config.APPLE_BUNDLE_ID)
      .setAudience(APPLE_ID_URL)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(this.config.APPLE_SIGN_IN_KEY_FILE);
  }
}
