import { Injectable } from '@nestjs/common';

import type { SessionUser } from '../auth/session.guard.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { runWriteTransaction } from '../sync/write-transaction.js';
import { listPendingInvitations } from './invitation.queries.js';
import { assertMember, lockGroup, revokeAccess } from './locked-group.js';
import { listMembers } from './membership.queries.js';
import { SharingException } from './sharing-exception.js';
import type { GroupMembers } from './sharing.schemas.js';

@Injectable()
export class MemberService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async listMembers(user: SessionUser, groupId: string): Promise<GroupMembers> {
    const members = await listMembers(this.database, groupId);
    assertMember(members, user);

    return {
      members: members.map(({ userCode, isOwner, joinedAt }) => ({
        groupId,
        userCode,
        role: isOwner ? 'owner' : 'member',
        joinedAt: joinedAt.toISOString(),
      })),
      invitations: await listPendingInvitations(this.database, { groupId }),
    };
  }

  /** A member leaves by removing their own `userCode`. */
  removeMember(user: SessionUser, groupId: string, userCode: string): Promise<void> {
    return runWriteTransaction(this.database, async (transaction) => {
      const group = await lockGroup(transaction, groupId);
      assertMember(group.members, user);

      if (userCode !== user.userCode && group.ownerCode !== user.userCode) {
        throw new SharingException('owner_only');
      }
      if (userCode === group.ownerCode) {
        throw new SharingException('owner_cannot_leave');
      }

      const member = group.members.find((candidate) => candidate.userCode === userCode);
      if (!member) {
        throw new SharingException('member_not_found');
      }

      await revokeAccess(transaction, group, member.userId);
    });
  }
}
