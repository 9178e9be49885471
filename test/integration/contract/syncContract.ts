import { deleteAccount } from '../../../src/api/generated';
import type { ApiConnection } from '../../../src/services/Services';
import { decodeBatch } from '../../../src/sync/wireFormat';
import { buildVisit, TEST_NOW } from '../../support/builders';
import { createSharedGroup, getFailure, type SharedGroup } from './support';

const DELETION = { updatedAt: TEST_NOW + 1, deletedAt: TEST_NOW + 1 };

const ACCESS_LOSSES: Record<string, (shared: SharedGroup) => Promise<unknown>> = {
  removal: ({ owner, member, group }) => owner.removeMember(group.id, member.userCode),
  leaving: ({ member, group }) => member.removeMember(group.id, member.userCode),
  'group deletion': ({ owner, group }) =>
    owner.pushRecords({ groups: [{ ...group, ...DELETION }] }),
  'owner deletion': ({ owner }) => deleteAccount({ client: owner.client }),
};

export function describeSyncContract(createConnection: () => ApiConnection) {
  describe('sync', () => {
    let shared: SharedGroup;

    beforeEach(async () => {
      shared = await createSharedGroup(createConnection());
    });

    it('returns the pushed records to a member, attributed to their author', async () => {
      const { owner, member, group, place, visit } = shared;

      expect(decodeBatch(await member.pullRecords())).toEqual({
        groups: [{ ...group, isPending: false, ownerCode: owner.userCode, shared: true }],
        places: [{ ...place, isPending: false, createdBy: owner.userCode }],
        visits: [{ ...visit, isPending: false, createdBy: owner.userCode }],
      });
    });

    it('returns nothing after the latest cursor', async () => {
      const { cursor } = await shared.member.pullRecords();

      expect(await shared.member.pullRecords(cursor)).toEqual({
        groups: [],
        places: [],
        visits: [],
        revokedRecords: [],
        cursor,
        hasMore: false,
      });
    });

    it('answers a stale edit with the stored record', async () => {
      const { member, place } = shared;

      const response = await member.pushRecords({ places: [{ ...place, name: 'Stale' }] });

      expect(response).toMatchObject({ places: [{ name: place.name }], rejectedRecords: [] });
    });

    it('rejects an invalid record without its batch', async () => {
      const validVisit = buildVisit({ placeId: shared.place.id });
      const invalidVisit = buildVisit({ placeId: shared.place.id, date: '2027-02-30' });

      const response = await shared.member.pushRecords({ visits: [invalidVisit, validVisit] });

      expect(response).toMatchObject({
        visits: [{ id: validVisit.id }],
        rejectedRecords: [{ type: 'visit', id: invalidVisit.id, code: 'invalid_record' }],
      });
    });

    it.each([
      { role: 'member', codes: ['owner_only', 'author_only', 'author_only'] },
      { role: 'nonMember', codes: ['no_access', 'no_access', 'no_access'] },
    ] as const)('rejects deletions by a $role', async ({ role, codes }) => {
      const { rejectedRecords } = await shared[role].pushRecords({
        groups: [{ ...shared.group, ...DELETION }],
        places: [{ ...shared.place, ...DELETION }],
        visits: [{ ...shared.visit, ...DELETION }],
      });

      expect(rejectedRecords.map(({ code }) => code)).toEqual(codes);
    });

    it.each(Object.keys(ACCESS_LOSSES))('revokes the records after %s', async (cause) => {
      const { cursor } = await shared.member.pullRecords();

      await ACCESS_LOSSES[cause](shared);

      expect((await shared.member.pullRecords(cursor)).revokedRecords).toEqual([
        { type: 'group', id: shared.group.id },
        { type: 'place', id: shared.place.id },
        { type: 'visit', id: shared.visit.id },
      ]);
    });

    it('refuses a push of 501 records', async () => {
      const request = shared.owner.pushRecords({ visits: Array(501).fill(shared.visit) });

      expect(await getFailure(request)).toBe('400 validation_failed');
    });

    it('refuses to sync without plan access', async () => {
      await shared.member.setPlan('lapsed');

      expect(await getFailure(shared.member.pullRecords())).toBe('402 plan_required');
      expect(await getFailure(shared.member.pushRecords({}))).toBe('402 plan_required');
    });
  });
}
