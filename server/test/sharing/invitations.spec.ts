import { buildDeletion } from '../../dev/sync-client/record-builders.js';
import type { SyncClient } from '../../dev/sync-client/sync-client.js';
import type { Invitation } from '../../src/sharing/sharing.schemas.js';
import { DAY_MS } from '../../src/subscription/plan.js';
import { signIn } from '../support/sign-in.js';
import { getOutcome, it as syncTest } from '../support/sync-fixture.js';

const it = syncTest.extend<{ invitee: SyncClient; invitation: Invitation }>({
  invitee: async ({ createClient }, provide) => provide(await createClient()),
  invitation: async ({ shared, invitee }, provide) =>
    provide(await shared.owner.inviteUser(shared.group.id, invitee.userCode)),
});

describe('inviting', () => {
  it('puts the invitation, with the name of its group, in the inbox', async ({
    shared,
    invitee,
    invitation,
  }) => {
    expect(await invitee.sendRequest('GET', '/invitations')).toMatchObject([
      { id: invitation.id, groupName: 'Lunch', fromCode: shared.owner.userCode, status: 'pending' },
    ]);
  });

  it('answers an unknown code exactly as a user without the plan', async ({
    shared: { owner, group },
    testApp,
  }) => {
    const { userCode } = await signIn(testApp);
    const refusal = {
      status: 422,
      code: 'invitee_needs_plan',
      message: 'That user needs the monthly plan',
    };

    await expect(owner.inviteUser(group.id, userCode)).rejects.toMatchObject(refusal);
    await expect(owner.inviteUser(group.id, 'IIIIOOOO')).rejects.toMatchObject(refusal);
  });

  it.for([
    ['owner', '422 cannot_invite_self'],
    ['member', '409 already_member'],
  ] as const)('answers the code of the %s with %s', async ([role, expected], { shared }) => {
    const request = shared.owner.inviteUser(shared.group.id, shared[role].userCode);

    expect(await getOutcome(request)).toBe(expected);
  });

  it('creates one of two concurrent invitations to the same user', async ({ shared, invitee }) => {
    const inviteUser = () => getOutcome(shared.owner.inviteUser(shared.group.id, invitee.userCode));

    const outcomes = await Promise.all([inviteUser(), inviteUser()]);

    expect(outcomes.toSorted()).toEqual(['409 already_invited', 'ok']);
  });

  it('refuses a deleted group', async ({ shared: { owner, group }, invitee }) => {
    await owner.pushRecords({ groups: [buildDeletion(group, 1)] });

    expect(await getOutcome(owner.inviteUser(group.id, invitee.userCode))).toBe(
      '404 group_not_found',
    );
  });
});

describe('accepting', () => {
  it('turns the invitation into a membership', async ({ shared, invitee, invitation }) => {
    await invitee.acceptInvitation(invitation.id);

    expect(await invitee.sendRequest('GET', `/groups/${shared.group.id}/members`)).toMatchObject({
      members: [
        { userCode: shared.owner.userCode, role: 'owner' },
        { userCode: shared.member.userCode, role: 'member' },
        { userCode: invitee.userCode, role: 'member' },
      ],
      invitations: [],
    });
  });

  it('does not let a removed member reuse an invitation', async ({
    shared,
    invitee,
    invitation,
  }) => {
    await invitee.acceptInvitation(invitation.id);
    await shared.owner.removeMember(shared.group.id, invitee.userCode);

    expect(await getOutcome(invitee.acceptInvitation(invitation.id))).toBe('409 invitation_closed');
  });

  it('is refused after the group is deleted', async ({ shared, invitee, invitation }) => {
    await shared.owner.pushRecords({ groups: [buildDeletion(shared.group, 1)] });

    expect(await getOutcome(invitee.acceptInvitation(invitation.id))).toBe('409 invitation_closed');
  });
});

describe('a lapsed plan', () => {
  it("blocks the acceptance of the owner's invitations", async ({
    shared,
    invitee,
    invitation,
  }) => {
    await shared.owner.setPlan('lapsed');

    expect(await getOutcome(invitee.acceptInvitation(invitation.id))).toBe('409 owner_needs_plan');
  });

  it("does not stop the sync of the owner's members", async ({ shared }) => {
    await shared.owner.setPlan('lapsed');
    shared.member.cursor = null;

    expect((await shared.member.pullPage()).places).toMatchObject([shared.place]);
  });

  it('lets the owner revoke', async ({ shared, invitee, invitation }) => {
    await shared.owner.setPlan('lapsed');

    await shared.owner.sendRequest('DELETE', `/invitations/${invitation.id}`);

    expect(await getOutcome(invitee.acceptInvitation(invitation.id))).toBe('409 invitation_closed');
  });

  it('lets the owner remove a member', async ({ shared: { owner, member, group } }) => {
    await owner.setPlan('lapsed');

    expect(await getOutcome(owner.removeMember(group.id, member.userCode))).toBe('ok');
  });

  it('lets the invitee decline', async ({ invitee, invitation }) => {
    await invitee.setPlan('lapsed');

    await invitee.sendRequest('POST', `/invitations/${invitation.id}/decline`);

    expect(await invitee.sendRequest('GET', '/invitations')).toEqual([]);
  });
});

describe('expiry', () => {
  function setInvitationAge(invitation: Invitation, ageMs: number) {
    vi.setSystemTime(Date.parse(invitation.createdAt) + ageMs);
  }

  afterEach(() => vi.useRealTimers());

  it('allows acceptance until 14 days have passed', async ({ invitee, invitation }) => {
    setInvitationAge(invitation, 14 * DAY_MS - 1);

    expect(await getOutcome(invitee.acceptInvitation(invitation.id))).toBe('ok');
  });

  it('refuses acceptance after 14 days', async ({ invitee, invitation }) => {
    setInvitationAge(invitation, 14 * DAY_MS);

    expect(await getOutcome(invitee.acceptInvitation(invitation.id))).toBe(
      '410 invitation_expired',
    );
  });

  it('removes the invitation from the inbox', async ({ invitee, invitation }) => {
    setInvitationAge(invitation, 14 * DAY_MS);

    expect(await invitee.sendRequest('GET', '/invitations')).toEqual([]);
  });

  it('allows a new invitation to the same user', async ({ shared, invitee, invitation }) => {
    setInvitationAge(invitation, 14 * DAY_MS);

    expect(await getOutcome(shared.owner.addMember(shared.group.id, invitee))).toBe('ok');
  });
});
