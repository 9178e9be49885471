import {
  buildDeletion,
  buildGroup,
  buildMove,
  buildPlace,
  buildTimestamp,
  buildVisit,
} from '../../dev/sync-client/record-builders.js';
import { it } from '../support/sync-fixture.js';

describe('conflicts', () => {
  it('delivers an offline edit that is pushed after a later pull', async ({ shared }) => {
    const { owner, member, place } = shared;
    const offlineEdit = { ...place, name: 'Edited offline', updatedAt: buildTimestamp(22) };
    await owner.pushRecords({ visits: [buildVisit(place.id, { updatedAt: buildTimestamp(24) })] });
    await owner.pullPage();

    await member.pushRecords({ places: [offlineEdit] });

    expect((await owner.pullPage()).places).toMatchObject([offlineEdit]);
  });

  it.for([4, 5])(
    'keeps the edit of second 5 over one of second %i',
    async (seconds, { shared }) => {
      const { owner, member, place } = shared;
      await owner.pushRecords({
        places: [{ ...place, name: 'Kept', updatedAt: buildTimestamp(5) }],
      });

      const response = await member.pushRecords({
        places: [{ ...place, name: 'Ignored', updatedAt: buildTimestamp(seconds) }],
      });

      expect(response).toMatchObject({ places: [{ name: 'Kept' }], rejectedRecords: [] });
    },
  );

  it('adds nothing to the feed for a repeated push', async ({ shared }) => {
    const { owner, member, group, place, visit } = shared;

    await owner.pushRecords({ groups: [group], places: [place], visits: [visit] });

    expect(await member.pullPage()).toMatchObject({ groups: [], places: [], visits: [] });
  });

  it('keeps a place deleted after a rename from a fast clock', async ({ shared }) => {
    const { owner, member, place } = shared;
    const fastTime = Date.now() + 5 * 60_000;
    const rename = { ...place, name: 'Renamed', updatedAt: new Date(fastTime) };
    await member.pushRecords({ places: [rename] });
    const deletedAt = new Date().toISOString();

    await owner.pushRecords({
      places: [{ ...rename, deletedAt, updatedAt: new Date(fastTime + 1) }],
    });
    await member.pushRecords({ places: [rename] });

    expect((await member.pullPage()).places).toMatchObject([{ deletedAt }]);
  });

  it('restores a visit whose deletion has synced', async ({ shared }) => {
    const { owner, member, visit } = shared;
    await owner.pushRecords({ visits: [buildDeletion(visit, 1)] });
    await member.pullPage();

    await owner.pushRecords({ visits: [{ ...visit, updatedAt: buildTimestamp(2) }] });

    expect((await member.pullPage()).visits).toMatchObject([{ id: visit.id, deletedAt: null }]);
  });

  it('keeps the visits of two members to one place on one date', async ({ shared }) => {
    const { owner, member, place, visit } = shared;

    await member.pushRecords({ visits: [buildVisit(place.id, { date: visit.date })] });

    owner.cursor = null;
    const authors = (await owner.pullPage()).visits.map(({ createdBy }) => createdBy);
    expect(authors).toEqual([owner.userCode, member.userCode]);
  });

  it('does not let a later rename undo a move', async ({ shared: { owner, place } }) => {
    const privateGroup = buildGroup();
    await owner.pushRecords({
      groups: [privateGroup],
      places: [buildMove(place, privateGroup.id, 1)],
    });

    const { places } = await owner.pushRecords({
      places: [{ ...place, name: 'Renamed', updatedAt: buildTimestamp(2) }],
    });

    expect(places).toMatchObject([{ name: 'Renamed', groupId: privateGroup.id }]);
  });

  it('applies a move that arrives after a later rename', async ({ shared: { owner, place } }) => {
    const privateGroup = buildGroup();
    await owner.pushRecords({
      places: [{ ...place, name: 'Renamed', updatedAt: buildTimestamp(2) }],
    });

    const { places } = await owner.pushRecords({
      groups: [privateGroup],
      places: [buildMove(place, privateGroup.id, 1)],
    });

    expect(places).toMatchObject([{ name: 'Renamed', groupId: privateGroup.id }]);
  });

  it('never changes the place or the date of a visit', async ({ shared }) => {
    const { owner, group, visit } = shared;
    const otherPlace = buildPlace(group.id);
    const changes = { placeId: otherPlace.id, date: '2020-02-02', updatedAt: buildTimestamp(1) };

    const { visits } = await owner.pushRecords({
      places: [otherPlace],
      visits: [{ ...visit, ...changes }],
    });

    expect(visits).toMatchObject([{ placeId: visit.placeId, date: visit.date }]);
  });

  it('ignores the pushed createdBy, ownerCode and shared', async ({ shared }) => {
    const { owner, member } = shared;
    const group = { ...buildGroup(), ownerCode: owner.userCode, shared: true };
    const place = { ...buildPlace(group.id), createdBy: owner.userCode };
    const visit = { ...buildVisit(place.id), createdBy: owner.userCode };

    const response = await member.pushRecords({
      groups: [group],
      places: [place],
      visits: [visit],
    });

    expect(response).toMatchObject({
      groups: [{ ownerCode: member.userCode, shared: false }],
      places: [{ createdBy: member.userCode }],
      visits: [{ createdBy: member.userCode }],
    });
  });

  it.for(['owner', 'member'] as const)(
    'lets the %s delete what the member added',
    async (role, { shared }) => {
      const place = buildPlace(shared.group.id);
      const visit = buildVisit(place.id);
      await shared.member.pushRecords({ places: [place], visits: [visit] });
      const deletions = { places: [buildDeletion(place, 1)], visits: [buildDeletion(visit, 1)] };

      expect(await shared[role].pushRecords(deletions)).toMatchObject(deletions);
    },
  );

  it('returns the stored version of a rejected record', async ({ shared: { member, place } }) => {
    const { places } = await member.pushRecords({ places: [buildDeletion(place, 1)] });

    expect(places).toMatchObject([{ ...place, deletedAt: null }]);
  });

  it('keeps the latest of two versions in one batch', async ({ shared: { owner } }) => {
    const group = buildGroup({ name: 'Latest', updatedAt: buildTimestamp(2) });

    const { groups } = await owner.pushRecords({ groups: [group, buildGroup({ id: group.id })] });

    expect(groups).toMatchObject([group]);
  });
});
