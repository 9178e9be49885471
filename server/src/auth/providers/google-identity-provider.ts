import type { VerifiersConfig } from '../../config/verifiers.config.js';
import type { SignInRequest } from '../auth.schemas.js';
import type { Identity, IdentityProvider } from '../identity-provider.js';
import { IdentityTokenVerifier } from './identity-token-verifier.js';

export class GoogleIdentityProvider implements IdentityProvider {
  private readonly tokenVerifier: IdentityTokenVerifier;

  constructor(config: VerifiersConfig, sendRequest: typeof fetch) {
    const options = {
      keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: config.GOOGLE_CLIENT_IDS,
    };

    this.tokenVerifier = new IdentityTokenVerifier(options, sendRequest);
  }

  async verifyIdentity(request: SignInRequest): Promise<Identity> {
    return { subject: await this.tokenVerifier.verifyToken(request) };
  }
}
