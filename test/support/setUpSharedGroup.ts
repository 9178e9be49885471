import { randomUUID } from 'node:crypto';

import { ApiUser } from '../../dev/ApiUser';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { SyncDevice, syncInOrder } from './SyncDevice';

/** Two users with one synced phone each. They share "Lunch", which holds the owner's "Café Lune". */
export async function setUpSharedGroup(connection = new FakeApi().createConnection()) {
  const [ownerSubject, memberSubject] = [randomUUID(), randomUUID()];
  const installOwnerDevice = () => SyncDevice.installSynced(connection, ownerSubject);
  const installMemberDevice = () => SyncDevice.installSynced(connection, memberSubject);

  const owner = await installOwnerDevice();
  const member = await installMemberDevice();
  const ownerUser = await ApiUser.signIn(connection, ownerSubject, null);
  const memberUser = await ApiUser.signIn(connection, memberSubject, null);

  const group = owner.addGroup('Lunch');
  const place = owner.addPlace('Café Lune', { groupId: group.id });
  const addMember = () => ownerUser.addMember(group.id, memberUser);
  const removeMember = () => ownerUser.removeMember(group.id, memberUser.userCode);

  await owner.sync();
  await addMember();
  await syncInOrder(owner, member);

  return {
    owner,
    member,
    ownerUser,
    memberUser,
    memberSubject,
    group,
    place,
    addMember,
    removeMember,
    installOwnerDevice,
    installMemberDevice,
  };
}
