import { GROUP_COLORS } from '../../../src/domain/inputs';
import { createGroup } from '../../../src/domain/recordFactories';
import type { Services } from '../../../src/services/Services';
import type { AppStore } from '../../../src/store/appState';
import { putRecords } from '../../../src/store/putRecords';
import { getGroupEntries } from '../../../src/sync/draft';
import type { DevPlanName } from '../../account/createDevBilling';
import { seedAccount } from '../../account/seedAccount';
import { ApiUser } from '../../ApiUser';
import { seedDemoData } from '../../demo/seedDemoData';
import type { Scenario } from './scenario';

async function shareDemoGroup(
  store: AppStore,
  groupName: string,
  { owner, member }: Record<'owner' | 'member', ApiUser>,
): Promise<string> {
  const group = [...store.getState().groups.values()].find(({ name }) => name === groupName);

  if (!group) {
    throw new RangeError(`groupName must name a demo group, received ${groupName}`);
  }

  await owner.pushRecords({
    groups: [group],
    entries: getGroupEntries(store.getState(), group.id),
  });
  await owner.addMember(group.id, member);
  putRecords(store, { groups: [{ ...group, ownerCode: owner.userCode, shared: true }] });

  return group.id;
}

/** The user owns Lunch, is a member of Date night, and is invited to a third group. */
async function seedSharing(
  store: AppStore,
  services: Services,
  {
    plan = 'active',
    invitedGroupName = 'Sunday brunch',
  }: { plan?: DevPlanName; invitedGroupName?: string } = {},
): Promise<void> {
  const subject = store.createId();
  const user = await ApiUser.signIn(services.api, subject);
  const colleague = await ApiUser.signIn(services.api, store.createId());
  const partner = await ApiUser.signIn(services.api, store.createId());
  const friend = await ApiUser.signIn(services.api, store.createId());

  seedDemoData(store);
  const lunchId = await shareDemoGroup(store, 'Lunch', { owner: user, member: colleague });
  await shareDemoGroup(store, 'Date night', { owner: partner, member: user });
  await user.inviteUser(lunchId, partner.userCode);

  const groupInput = { name: invitedGroupName, intervalDays: 30, color: GROUP_COLORS.pink };
  const invitedGroup = createGroup(store.createId(), groupInput, store.getNow());
  await friend.pushRecords({ groups: [invitedGroup] });
  await friend.inviteUser(invitedGroup.id, user.userCode);

  await seedAccount(store, services, { subject, plan });
}

export const sharingScenarios: Scenario[] = [
  { name: 'sharing', description: 'Sharing: owner, member and invitee', seedStore: seedSharing },
  {
    name: 'sharing-lapsed',
    description: 'Sharing: the plan has lapsed',
    seedStore: (store, services) =>
      seedSharing(store, services, {
        plan: 'lapsed',
        invitedGroupName: 'Long Sunday brunches with all the family',
      }),
  },
];
