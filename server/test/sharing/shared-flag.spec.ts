import {
  buildDeletion,
  buildGroup,
  buildTimestamp,
} from '../../dev/sync-client/record-builders.js';
import type { SyncClient } from '../../dev/sync-client/sync-client.js';
import { it } from '../support/sync-fixture.js';

/** The owner has pulled the group while it was still private. */
async function inviteToPrivateGroup(createClient: () => Promise<SyncClient>) {
  const [owner, invitee] = await Promise.all([createClient(), createClient()]);
  const group = buildGroup();
  await owner.pushRecords({ groups: [group] });
  await owner.pullPage();

  return { owner, invitee, group, invitation: await owner.inviteUser(group.id, invitee.userCode) };
}

type InvitedGroup = Awaited<ReturnType<typeof inviteToPrivateGroup>>;

afterEach(() => vi.useRealTimers());

it('delivers the group as shared once an invitation is pending', async ({ createClient }) => {
  const { owner } = await inviteToPrivateGroup(createClient);

  expect((await owner.pullPage()).groups).toMatchObject([{ shared: true }]);
});

it('keeps the group shared when it is renamed', async ({ createClient }) => {
  const { owner, group } = await inviteToPrivateGroup(createClient);

  const response = await owner.pushRecords({
    groups: [{ ...group, name: 'Dinner', updatedAt: buildTimestamp(1) }],
  });

  expect(response.groups).toMatchObject([{ shared: true }]);
});

it.for<[string, (invitedGroup: InvitedGroup) => unknown]>([
  [
    'the owner revokes',
    ({ owner, invitation }) => owner.sendRequest('DELETE', `/invitations/${invitation.id}`),
  ],
  [
    'the invitee declines',
    ({ invitee, invitation }) =>
      invitee.sendRequest('POST', `/invitations/${invitation.id}/decline`),
  ],
  ['the invitee deletes the account', ({ invitee }) => invitee.sendRequest('DELETE', '/account')],
  [
    'the owner deletes it',
    ({ owner, group }) => owner.pushRecords({ groups: [buildDeletion(group, 1)] }),
  ],
  ['the invitation expires', ({ invitation }) => vi.setSystemTime(invitation.expiresAt)],
])('delivers the group as private after %s', async ([, closeInvitation], { createClient }) => {
  const invitedGroup = await inviteToPrivateGroup(createClient);
  await invitedGroup.owner.pullPage();

  await closeInvitation(invitedGroup);

  expect((await invitedGroup.owner.pullPage()).groups).toMatchObject([{ shared: false }]);
});
