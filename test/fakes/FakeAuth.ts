import { testLoginAuth } from '../../dev/account/testLoginAuth';
import type { AuthService, IdentityCredential } from '../../src/services/AuthService';

/** Signs in as `subject` without a dialog. */
export class FakeAuth implements AuthService {
  readonly providers = testLoginAuth.providers;
  readonly SignInButton = testLoginAuth.SignInButton;
  subject = 'user-a';

  requestCredential = jest.fn(async (): Promise<IdentityCredential | null> => ({
    identityToken: `dev:${this.subject}`,
  }));
}
