import { randomUUID } from 'node:crypto';

import { type Session, sessionSchema } from '../../src/auth/auth.schemas.js';
import { apiErrorSchema } from '../../src/http/api-exception.js';
import { type Invitation, invitationSchema } from '../../src/sharing/sharing.schemas.js';
import {
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  type PushResponse,
  pushResponseSchema,
} from '../../src/sync/sync.schemas.js';
import type { DevPlanName } from '../stand-in-verifiers.js';

export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** One device of one user, for tests and benchmarks. It keeps a cursor but no records. */
export class SyncClient {
  cursor: string | null = null;
  private session: Session = { token: '', userId: '', userCode: '' };

  private constructor(public serverUrl: string) {}

  /** Signs in with an active plan. The same `subject` gives another device of the same user. */
  static async signIn(serverUrl: string, subject: string = randomUUID()): Promise<SyncClient> {
    const client = new SyncClient(serverUrl);
    const identityToken = `dev:${subject}`;

    client.session = sessionSchema.parse(
      await client.sendRequest('POST', '/auth/google', { identityToken }),
    );
    await client.setPlan('active');

    return client;
  }

  get userId(): string {
    return this.session.userId;
  }

  get userCode(): string {
    return this.session.userCode;
  }

  get authorization(): string {
    return `Bearer ${this.session.token}`;
  }

  signOut(): void {
    this.session = { ...this.session, token: '' };
  }

  /** Resolves to the response body, or rejects with a ResponseError. */
  async sendRequest(method: string, path: string, body?: unknown): Promise<unknown> {
    const response = await fetch(`${this.serverUrl}${path}`, {
      method,
      headers: { Authorization: this.authorization, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });

    if (!response.ok) {
      const { code, message } = apiErrorSchema.parse(await response.json());

      throw new ResponseError(response.status, code, message);
    }

    return response.body ? response.json() : undefined;
  }

  async setPlan(plan: DevPlanName): Promise<void> {
    await this.sendRequest('POST', '/subscription/verify', {
      store: 'google',
      receipt: `dev:${plan}`,
    });
  }

  async pushRecords(records: Partial<PushRequest>): Promise<PushResponse> {
    return pushResponseSchema.parse(await this.sendRequest('POST', '/sync', records));
  }

  async pullPage(): Promise<PullResponse> {
    const path = this.cursor ? `/sync?since=${this.cursor}` : '/sync';
    const page = pullResponseSchema.parse(await this.sendRequest('GET', path));
    this.cursor = page.cursor;

    return page;
  }

  async inviteUser(groupId: string, toCode: string): Promise<Invitation> {
    return invitationSchema.parse(
      await this.sendRequest('POST', '/invitations', { groupId, toCode }),
    );
  }

  async acceptInvitation(invitationId: string): Promise<void> {
    await this.sendRequest('POST', `/invitations/${invitationId}/accept`);
  }

  /** Invites `invitee`, who accepts. */
  async addMember(groupId: string, invitee: SyncClient): Promise<void> {
    const invitation = await this.inviteUser(groupId, invitee.userCode);

    await invitee.acceptInvitation(invitation.id);
  }

  async removeMember(groupId: string, userCode: string): Promise<void> {
    await this.sendRequest('DELETE', `/groups/${groupId}/members/${userCode}`);
  }
}
