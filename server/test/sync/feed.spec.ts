import {
  buildDeletion,
  buildGroup,
  buildMove,
  buildVisit,
} from '../../dev/sync-client/record-builders.js';
import { MAX_PUSH_RECORD_COUNT, PULL_PAGE_SIZE } from '../../src/sync/sync.schemas.js';
import { getIds, it } from '../support/sync-fixture.js';

describe('the feed', () => {
  it('has no cursor while it is empty', async ({ createClient }) => {
    const client = await createClient();

    expect(await client.pullPage()).toMatchObject({ cursor: null, hasMore: false });
  });

  it('sends the whole history to a member whose cursor has passed it', async ({
    shared,
    createClient,
  }) => {
    const { owner, group, place, visit } = shared;
    const newMember = await createClient();
    await newMember.pushRecords({ groups: [buildGroup()] });
    await newMember.pullPage();

    await owner.addMember(group.id, newMember);

    expect(await newMember.pullPage()).toMatchObject({
      groups: [group],
      places: [place],
      visits: [visit],
    });
  });

  it('splits one change into pages, parents first', async ({ shared, createClient }) => {
    const { owner, group, place } = shared;
    const visits = Array.from({ length: PULL_PAGE_SIZE }, () => buildVisit(place.id));
    await owner.pushRecords({ visits: visits.slice(0, MAX_PUSH_RECORD_COUNT) });
    await owner.pushRecords({ visits: visits.slice(MAX_PUSH_RECORD_COUNT) });
    const newMember = await createClient();
    await owner.addMember(group.id, newMember);

    const firstPage = await newMember.pullPage();
    const secondPage = await newMember.pullPage();

    expect(firstPage).toMatchObject({ groups: [group], places: [place], hasMore: true });
    expect(secondPage.hasMore).toBe(false);
    expect(getIds([...firstPage.visits, ...secondPage.visits]).toSorted()).toEqual(
      getIds([shared.visit, ...visits]).toSorted(),
    );
  });

  it('tells the owner that a group is private after its last member leaves', async ({ shared }) => {
    const { owner, member, group } = shared;

    await member.removeMember(group.id, member.userCode);

    expect((await owner.pullPage()).groups).toMatchObject([{ id: group.id, shared: false }]);
  });

  it('sends everything again to a member who is invited back', async ({ shared }) => {
    const { owner, member, group, place, visit } = shared;
    await owner.removeMember(group.id, member.userCode);
    await member.pullPage();

    await owner.addMember(group.id, member);

    expect(await member.pullPage()).toMatchObject({
      groups: [group],
      places: [place],
      visits: [visit],
      revokedRecords: [],
    });
  });

  it('revokes a place that is moved out, and then its visits', async ({ shared }) => {
    const { owner, member, place, visit } = shared;
    const privateGroup = buildGroup();

    await owner.pushRecords({
      groups: [privateGroup],
      places: [buildMove(place, privateGroup.id, 1)],
    });

    expect(await member.pullPage()).toMatchObject({
      groups: [],
      places: [],
      revokedRecords: [{ id: place.id }, { id: visit.id }],
    });
  });

  it('sends the visits of a place that is moved back', async ({ shared }) => {
    const { owner, member, group, place, visit } = shared;
    const privateGroup = buildGroup();
    await owner.pushRecords({
      groups: [privateGroup],
      places: [buildMove(place, privateGroup.id, 1)],
    });
    await member.pullPage();

    await owner.pushRecords({ places: [buildMove(place, group.id, 2)] });

    expect(await member.pullPage()).toMatchObject({ places: [{ id: place.id }], visits: [visit] });
  });

  it('does not resend the visits of a moved place to a user who keeps access', async ({
    shared: { owner, place },
  }) => {
    const privateGroup = buildGroup();

    await owner.pushRecords({
      groups: [privateGroup],
      places: [buildMove(place, privateGroup.id, 1)],
    });

    expect((await owner.pullPage()).visits).toEqual([]);
  });

  it('revokes a deleted group and the places that leave it in the same push', async ({
    shared,
  }) => {
    const { owner, member, group, place, visit } = shared;
    const privateGroup = buildGroup();

    await owner.pushRecords({
      groups: [buildDeletion(group, 1), privateGroup],
      places: [buildMove(place, privateGroup.id, 1)],
    });

    expect(getIds((await member.pullPage()).revokedRecords)).toEqual(getIds([group, place, visit]));
  });
});
