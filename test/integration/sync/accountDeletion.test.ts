import { deleteAccount } from '../../../src/api/generated';
import { recordVisit } from '../../../src/store/actions/visitActions';
import { setUpSharedGroup } from '../../support/setUpSharedGroup';
import { syncInOrder } from '../../support/SyncDevice';
import { setUpDevServer } from '../support/setUpDevServer';

const devServer = setUpDevServer();

it('leaves a member a private copy when the owner deletes the account', async () => {
  const { member, ownerUser, place } = await setUpSharedGroup(devServer.createConnection());
  recordVisit(member.store, place.id, '2025-03-01');
  await member.sync();

  await deleteAccount({ client: ownerUser.client });
  await member.sync();

  expect(member.listPlaces()).toEqual([
    { name: 'Café Lune', group: 'Lunch (copy)', dates: ['2025-03-01'] },
  ]);
});

it('removes the visits of a member who deletes the account', async () => {
  const { owner, member, memberUser, place } = await setUpSharedGroup(devServer.createConnection());
  recordVisit(member.store, place.id, '2025-03-01');
  recordVisit(owner.store, place.id, '2025-03-02');
  await syncInOrder(member, owner);

  await deleteAccount({ client: memberUser.client });
  await owner.sync();

  expect(owner.listPlaces()).toMatchObject([{ dates: ['2025-03-02'] }]);
});
