import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  listMembers,
  revokeInvitation,
} from '../../../src/api/generated';
import type { ApiConnection } from '../../../src/services/Services';
import { createSharedGroup, getFailure, type SharedGroup } from './support';

export function describeSharingContract(createConnection: () => ApiConnection) {
  describe('sharing', () => {
    let shared: SharedGroup;

    beforeEach(async () => {
      shared = await createSharedGroup(createConnection());
    });

    it('answers 201 with the invitation that the inbox then lists', async () => {
      const { owner, nonMember, group } = shared;
      const body = { groupId: group.id, toCode: nonMember.userCode };

      const { status, data } = await createInvitation({ client: owner.client, body });

      expect(status).toBe(201);
      expect(await nonMember.listInvitations()).toEqual([data]);
    });

    it('lists the members and pending invitations of a group', async () => {
      const { owner, member, group, invitation } = shared;

      const { data } = await listMembers({ client: member.client, path: { id: group.id } });

      expect(data).toMatchObject({
        members: [
          { userCode: owner.userCode, role: 'owner' },
          { userCode: member.userCode, role: 'member' },
        ],
        invitations: [invitation],
      });
    });

    it.each([
      ['owner', 'owner', '422 cannot_invite_self'],
      ['owner', 'member', '409 already_member'],
      ['owner', 'invitee', '409 already_invited'],
      ['member', 'nonMember', '403 owner_only'],
      ['nonMember', 'invitee', '404 group_not_found'],
    ] as const)(
      'answers an invitation from the %s to the %s with %s',
      async (from, to, expected) => {
        const request = shared[from].inviteUser(shared.group.id, shared[to].userCode);

        expect(await getFailure(request)).toBe(expected);
      },
    );

    it.each([
      ['owner', '402 plan_required'],
      ['nonMember', '422 invitee_needs_plan'],
    ] as const)('answers an invitation with a lapsed %s with %s', async (role, expected) => {
      await shared[role].setPlan('lapsed');

      const request = shared.owner.inviteUser(shared.group.id, shared.nonMember.userCode);

      expect(await getFailure(request)).toBe(expected);
    });

    it.each([
      ['owner', '409 owner_needs_plan'],
      ['invitee', '402 plan_required'],
    ] as const)('answers an acceptance with a lapsed %s with %s', async (role, expected) => {
      await shared[role].setPlan('lapsed');

      const request = shared.invitee.acceptInvitation(shared.invitation.id);

      expect(await getFailure(request)).toBe(expected);
    });

    describe.each([
      { action: 'accept', role: 'invitee', sendRequest: acceptInvitation },
      { action: 'decline', role: 'invitee', sendRequest: declineInvitation },
      { action: 'revoke', role: 'owner', sendRequest: revokeInvitation },
    ] as const)('$action', ({ role, sendRequest }) => {
      it(`succeeds once for the ${role}`, async () => {
        const options = { client: shared[role].client, path: { id: shared.invitation.id } };

        expect((await sendRequest(options)).status).toBe(204);
        expect(await getFailure(sendRequest(options))).toBe('409 invitation_closed');
      });

      it('is refused for another user', async () => {
        const options = { client: shared.member.client, path: { id: shared.invitation.id } };

        expect(await getFailure(sendRequest(options))).toBe('404 invitation_not_found');
      });
    });

    it.each([
      ['owner', 'owner', '409 owner_cannot_leave'],
      ['owner', 'invitee', '404 member_not_found'],
      ['member', 'owner', '403 owner_only'],
      ['invitee', 'member', '404 group_not_found'],
    ] as const)(
      'answers a removal by the %s of the %s with %s',
      async (actor, target, expected) => {
        const request = shared[actor].removeMember(shared.group.id, shared[target].userCode);

        expect(await getFailure(request)).toBe(expected);
      },
    );
  });
}
