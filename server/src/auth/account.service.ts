import { Inject, Injectable, Logger } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { type Database, InjectDatabase } from '../database/database.js';
import { deleteUserRecords } from '../sync/delete-user-records.js';
import { runWriteTransaction } from '../sync/write-transaction.js';
import type { Session, SignInRequest } from './auth.schemas.js';
import {
  IDENTITY_PROVIDERS,
  type IdentityProviders,
  type ProviderName,
} from './identity-provider.js';
import { SessionService, type SessionUser } from './session.service.js';
import { generateUserCode } from './user-code.js';
import { type UserRow, userTable } from './user.table.js';

@Injectable()
export class AccountService {
  private readonly logger = new Logger(AccountService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    @Inject(IDENTITY_PROVIDERS) private readonly identityProviders: IdentityProviders,
    private readonly sessionService: SessionService,
  ) {}

  async signIn(provider: ProviderName, request: SignInRequest): Promise<Session> {
    const identity = await this.identityProviders[provider].verifyIdentity(request);
    const user = await this.findOrCreateUser(provider, identity.subject);

    if (identity.refreshToken) {
      await this.database
        .update(userTable)
        .set({ providerRefreshToken: identity.refreshToken })
        .where(eq(userTable.id, user.id));
    }

    return this.sessionService.createSession(user);
  }

  async deleteAccount(user: SessionUser): Promise<void> {
    const [deletedUser] = await runWriteTransaction(this.database, async (transaction) => {
      await deleteUserRecords(transaction, user);

      return transaction.delete(userTable).where(eq(userTable.id, user.id)).returning();
    });

    if (deletedUser?.providerRefreshToken) {
      await this.revokeToken(deletedUser.provider, deletedUser.providerRefreshToken);
    }
  }

  private async findOrCreateUser(provider: ProviderName, subject: string): Promise<UserRow> {
    const [existingUser] = await this.database
      .select()
      .from(userTable)
      .where(and(eq(userTable.provider, provider), eq(userTable.subject, subject)));
    if (existingUser) {
      return existingUser;
    }

    const [createdUser] = await this.database
      .insert(userTable)
      .values({ provider, subject, userCode: generateUserCode() })
      .onConflictDoNothing()
      .returning();

    // A conflict means that the user code is taken, or that a concurrent sign-in created the user.
    return createdUser ?? this.findOrCreateUser(provider, subject);
  }

  /** A provider outage must not keep a user from deleting their data. */
  private async revokeToken(provider: ProviderName, refreshToken: string): Promise<void> {
    try {
      await this.identityProviders[provider].revokeToken?.(refreshToken);
    } catch (error) {
      this.logger.warn(`Token revocation failed for provider ${provider}: ${String(error)}`);
    }
  }
}
