import {
  buildDeletion,
  buildPlace,
  buildTimestamp,
  buildVisit,
} from '../../dev/sync-client/record-builders.js';
import { it } from '../support/sync-fixture.js';

it('hides the content of a deleted place from a new member', async ({ shared, createClient }) => {
  const { owner, group } = shared;
  const texts = { name: 'secret', note: 'secret', address: 'secret', providerId: 'secret' };
  const place = buildPlace(group.id, { ...texts, hoursJson: 'secret', lat: 12.3456, lng: 12.3456 });
  await owner.pushRecords({ places: [buildDeletion(place, 1)] });
  const newMember = await createClient();

  await owner.addMember(group.id, newMember);

  expect(JSON.stringify(await newMember.pullPage())).not.toMatch(/secret|12\.3456/);
});

it('hides the date of a deleted visit from another member', async ({ shared }) => {
  const { owner, member, place } = shared;
  const visit = buildVisit(place.id, { date: '2019-02-14', createdAt: '2019-02-14T20:00:00Z' });

  await owner.pushRecords({ visits: [buildDeletion(visit, 1)] });

  expect(JSON.stringify(await member.pullPage())).not.toContain('2019-02-14');
});

it.for(['owner', 'member'] as const)(
  "keeps the content of a member's deleted place for the %s, who may restore it",
  async (role, { shared }) => {
    const tombstone = buildDeletion(buildPlace(shared.group.id), 1);

    await shared.member.pushRecords({ places: [tombstone] });

    expect((await shared[role].pullPage()).places).toMatchObject([tombstone]);
  },
);

it('sends the content again when the place is restored', async ({ shared }) => {
  const { owner, member, place } = shared;
  const restoredPlace = { ...place, updatedAt: buildTimestamp(2) };
  await owner.pushRecords({ places: [buildDeletion(place, 1)] });
  await member.pullPage();

  await owner.pushRecords({ places: [restoredPlace] });

  expect((await member.pullPage()).places).toMatchObject([restoredPlace]);
});

it('does not let another member overwrite the content of a deleted place', async ({ shared }) => {
  const { owner, member, place } = shared;
  await owner.pushRecords({ places: [buildDeletion(place, 1)] });

  const response = await member.pushRecords({ places: [buildDeletion({ ...place, lat: 0 }, 2)] });

  expect(response.rejectedRecords).toMatchObject([{ code: 'author_only' }]);
});
