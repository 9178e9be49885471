import type { SyncPullResponse, SyncPushResponse } from '../../src/api/generated';
import type { FakeDatabase, FakeRecords } from './FakeDatabase';
import type { FakeFeeds } from './FakeFeeds';
import { FakeHttpError, type FakeRequest, type FakeResponse, type FakeRoute } from './fakeRoute';
import { mergeGroup, mergePlace, mergeVisit, type PushBody } from './mergeRecords';

const PULL_PAGE_SIZE = 1000;
const MAX_PUSH_RECORD_COUNT = 500;

export function createSyncRoutes(database: FakeDatabase, feeds: FakeFeeds): FakeRoute[] {
  function findReadableRecords(userCode: string, references: { id: string }[]): FakeRecords {
    const ids = new Set(references.map(({ id }) => id));
    const { groups, places, visits } = database.listReadableRecords(userCode);

    return {
      groups: groups.filter(({ id }) => ids.has(id)),
      places: places.filter(({ id }) => ids.has(id)),
      visits: visits.filter(({ id }) => ids.has(id)),
    };
  }

  function pullChanges(request: FakeRequest): FakeResponse {
    const { userCode } = database.requireSubscriber(request);
    const since = request.query.get('since');
    const entries = feeds.listEntries(userCode, since);
    const page = entries.slice(0, PULL_PAGE_SIZE);

    const body: SyncPullResponse = {
      ...findReadableRecords(userCode, page),
      revokedRecords: page
        .filter(({ json }) => json === null)
        .map(({ type, id }) => ({ type, id })),
      cursor: page.at(-1)?.changedAt ?? since,
      hasMore: entries.length > page.length,
    };

    return { status: 200, body };
  }

  function pushChanges(request: FakeRequest): FakeResponse {
    const { userCode } = database.requireSubscriber(request);
    const { groups = [], places = [], visits = [] } = request.body as Partial<PushBody>;

    if (groups.length + places.length + visits.length > MAX_PUSH_RECORD_COUNT) {
      throw new FakeHttpError(400, 'validation_failed');
    }

    const results = [
      ...groups.map((group) => ['group', group.id, mergeGroup(database, userCode, group)] as const),
      ...places.map((place) => ['place', place.id, mergePlace(database, userCode, place)] as const),
      ...visits.map((visit) => ['visit', visit.id, mergeVisit(database, userCode, visit)] as const),
    ];
    const body: SyncPushResponse = {
      ...findReadableRecords(userCode, [...groups, ...places, ...visits]),
      rejectedRecords: results.flatMap(([type, id, code]) => (code ? { type, id, code } : [])),
    };

    return { status: 200, body };
  }

  return [
    { method: 'get', path: /^\/sync$/, handleRequest: pullChanges },
    { method: 'post', path: /^\/sync$/, handleRequest: pushChanges },
  ];
}
