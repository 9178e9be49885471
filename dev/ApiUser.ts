import { createApiClient, type ApiClient } from '../src/api/createApiClient';
import * as sdk from '../src/api/generated';
import { getVisits, type PlaceEntry } from '../src/domain/placeEntry';
import type { ApiConnection } from '../src/services/Services';
import { encodeBatch, type RecordBatch } from '../src/sync/wireFormat';
import type { DevPlanName } from './account/createDevBilling';
import { MemoryStorage } from './memoryStorage';
import { createPlainTokenStorage } from './plainTokenStorage';

/** A user who acts on the fake API or the dev server without an app, for tests and scenarios. */
export class ApiUser {
  private constructor(
    readonly client: ApiClient,
    readonly userCode: string,
  ) {}

  /** `subject` names the Apple test login, as in `seedAccount`. A null `plan` is left as it is. */
  static async signIn(
    connection: ApiConnection,
    subject: string,
    plan: DevPlanName | null = 'active',
  ): Promise<ApiUser> {
    const tokenStorage = createPlainTokenStorage(new MemoryStorage());
    const client = createApiClient({
      ...connection,
      tokenStorage,
      onSessionExpired: () => undefined,
    });

    const { data } = await sdk.signInWithApple({
      client,
      body: { identityToken: `dev:${subject}` },
    });
    await tokenStorage.setToken(data.token);

    const user = new ApiUser(client, data.userCode);

    if (plan) {
      await user.setPlan(plan);
    }

    return user;
  }

  async setPlan(plan: DevPlanName): Promise<void> {
    await sdk.verifyReceipt({
      client: this.client,
      body: { store: 'apple', receipt: `dev:${plan}` },
    });
  }

  async pushRecords({
    groups = [],
    places = [],
    visits = [],
    entries = [],
  }: Partial<RecordBatch> & { entries?: PlaceEntry[] }): Promise<sdk.SyncPushResponse> {
    const body = encodeBatch({
      groups,
      places: [...places, ...entries.map(({ place }) => place)],
      visits: [...visits, ...entries.flatMap(getVisits)],
    });

    return (await sdk.pushChanges({ client: this.client, body })).data;
  }

  async pullRecords(cursor?: string | null): Promise<sdk.SyncPullResponse> {
    const query = { since: cursor ?? undefined };

    return (await sdk.pullChanges({ client: this.client, query })).data;
  }

  async inviteUser(groupId: string, toCode: string): Promise<sdk.Invitation> {
    return (await sdk.createInvitation({ client: this.client, body: { groupId, toCode } })).data;
  }

  async listInvitations(): Promise<sdk.Invitation[]> {
    return (await sdk.listInvitations({ client: this.client })).data;
  }

  async acceptInvitation(id: string): Promise<void> {
    await sdk.acceptInvitation({ client: this.client, path: { id } });
  }

  /** Invites `invitee`, who accepts. */
  async addMember(groupId: string, invitee: ApiUser): Promise<void> {
    const invitation = await this.inviteUser(groupId, invitee.userCode);

    await invitee.acceptInvitation(invitation.id);
  }

  async listMemberCodes(groupId: string): Promise<string[]> {
    const { data } = await sdk.listMembers({ client: this.client, path: { id: groupId } });

    return data.members.map((member) => member.userCode);
  }

  async removeMember(groupId: string, userCode: string): Promise<void> {
    await sdk.removeMember({ client: this.client, path: { id: groupId, code: userCode } });
  }
}
