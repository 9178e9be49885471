import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import type { SessionUser } from '../auth/session.guard.js';
import { userTable } from '../auth/user.table.js';
import { type Database, InjectDatabase, type Transaction } from '../database/database.js';
import { SubscriptionService } from '../subscription/subscription.service.js';
import { lockSessionUser, lockUser, runWriteTransaction } from '../sync/write-transaction.js';
import {
  findInvitation,
  insertInvitation,
  listPendingInvitations,
  setInvitationStatus,
} from './invitation.queries.js';
import { assertMember, grantAccess, lockGroup, publishGroup } from './locked-group.js';
import { SharingException } from './sharing-exception.js';
import type { Invitation, InvitationRequest } from './sharing.schemas.js';

@Injectable()
export class InvitationService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly subscriptionService: SubscriptionService,
  ) {}

  listInvitations(user: SessionUser): Promise<Invitation[]> {
    return listPendingInvitations(this.database, { toCode: user.userCode });
  }

  async createInvitation(
    user: SessionUser,
    { groupId, toCode }: InvitationRequest,
  ): Promise<Invitation> {
    const inviteeId = await this.findSubscriberId(toCode);

    return runWriteTransaction(this.database, async (transaction) => {
      const isSubscriber = inviteeId !== null && (await lockUser(transaction, inviteeId)).exists;
      const group = await lockGroup(transaction, groupId);
      assertMember(group.members, user);

      if (group.deletedAt) {
        throw new SharingException('group_not_found');
      }
      if (group.ownerCode !== user.userCode) {
        throw new SharingException('owner_only');
      }
      if (toCode === user.userCode) {
        throw new SharingException('cannot_invite_self');
      }
      if (group.members.some((member) => member.userCode === toCode)) {
        throw new SharingException('already_member');
      }

      const pendingInvitations = await listPendingInvitations(transaction, { groupId });
      if (pendingInvitations.some((invitation) => invitation.toCode === toCode)) {
        throw new SharingException('already_invited');
      }
      if (!isSubscriber) {
        throw new SharingException('invitee_needs_plan');
      }

      const invitation = await insertInvitation(transaction, group, toCode);
      await publishGroup(transaction, group);

      return invitation;
    });
  }

  async acceptInvitation(user: SessionUser, invitationId: string): Promise<void> {
    const { groupId, fromCode } = await this.requireInvitation(invitationId, 'toCode', user);
    const ownerId = await this.findSubscriberId(fromCode);

    await runWriteTransaction(this.database, async (transaction) => {
      await lockSessionUser(transaction, user.id);
      const group = await lockGroup(transaction, groupId);

      await this.assertPending(transaction, invitationId);
      if (ownerId === null) {
        throw new SharingException('owner_needs_plan');
      }

      await setInvitationStatus(transaction, invitationId, 'accepted');
      await grantAccess(transaction, group, user.id);
    });
  }

  async declineInvitation(user: SessionUser, invitationId: string): Promise<void> {
    const invitation = await this.requireInvitation(invitationId, 'toCode', user);

    await this.closeInvitation(invitation, 'declined');
  }

  async revokeInvitation(user: SessionUser, invitationId: string): Promise<void> {
    const invitation = await this.requireInvitation(invitationId, 'fromCode', user);

    await this.closeInvitation(invitation, 'revoked');
  }

  private closeInvitation(invitation: Invitation, status: 'declined' | 'revoked'): Promise<void> {
    return runWriteTransaction(this.database, async (transaction) => {
      const group = await lockGroup(transaction, invitation.groupId);
      await this.assertPending(transaction, invitation.id);

      await setInvitationStatus(transaction, invitation.id, status);
      await publishGroup(transaction, group);
    });
  }

  private async requireInvitation(
    invitationId: string,
    codeField: 'fromCode' | 'toCode',
    user: SessionUser,
  ): Promise<Invitation> {
    const invitation = await findInvitation(this.database, invitationId);
    if (!invitation || invitation[codeField] !== user.userCode) {
      throw new SharingException('invitation_not_found');
    }

    return invitation;
  }

  /** Call with the invitation's group locked. */
  private async assertPending(transaction: Transaction, invitationId: string): Promise<void> {
    const invitation = await findInvitation(transaction, invitationId);

    if (invitation?.status === 'expired') {
      throw new SharingException('invitation_expired');
    }
    if (invitation?.status !== 'pending') {
      throw new SharingException('invitation_closed');
    }
  }

  /** Returns null for an unknown code too, so that a refusal does not reveal which codes exist. */
  private async findSubscriberId(userCode: string): Promise<string | null> {
    const [user] = await this.database
      .select({ id: userTable.id })
      .from(userTable)
      .where(eq(userTable.userCode, userCode));

    return user && (await this.subscriptionService.hasPlanAccess(user.id)) ? user.id : null;
  }
}
