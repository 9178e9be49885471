import type { GroupRow, PlaceRow, VisitRow } from './records.table.js';
import type { RecordReference } from './sync.schemas.js';

/** Some stored records by ID, with the parents and memberships that decide who can read them. */
export interface Snapshot {
  groups: Map<string, GroupRow>;
  places: Map<string, PlaceRow>;
  visits: Map<string, VisitRow>;
  /** User IDs by group ID. */
  memberIds: Map<string, string[]>;
  /** Of the requested groups, those with a pending invitation. */
  groupIdsWithInvitation: Set<string>;
}

/** The copy shares its rows with `snapshot`, so a replaced row is found by identity. */
export function copySnapshot(snapshot: Snapshot): Snapshot {
  return {
    groups: new Map(snapshot.groups),
    places: new Map(snapshot.places),
    visits: new Map(snapshot.visits),
    memberIds: new Map(snapshot.memberIds),
    groupIdsWithInvitation: new Set(snapshot.groupIdsWithInvitation),
  };
}

/** Returns no IDs for a record that does not exist. */
export function getReaderIds(snapshot: Snapshot, { type, id }: RecordReference): string[] {
  if (type === 'visit') {
    const visit = snapshot.visits.get(id);

    return visit ? getReaderIds(snapshot, { type: 'place', id: visit.placeId }) : [];
  }

  if (type === 'place') {
    const place = snapshot.places.get(id);

    return place ? getReaderIds(snapshot, { type: 'group', id: place.groupId }) : [];
  }

  return snapshot.memberIds.get(id) ?? [];
}

export function canRead(snapshot: Snapshot, userId: string, record: RecordReference): boolean {
  return getReaderIds(snapshot, record).includes(userId);
}

/** These two users may delete, restore or move a place or a visit. */
export function isAuthorOrOwner(
  snapshot: Snapshot,
  userCode: string,
  record: PlaceRow | VisitRow,
): boolean {
  const place = 'placeId' in record ? snapshot.places.get(record.placeId) : record;
  const group = place && snapshot.groups.get(place.groupId);

  return record.createdBy === userCode || group?.ownerCode === userCode;
}

export function getIdsOfType(records: RecordReference[], type: RecordReference['type']): string[] {
  return [...new Set(records.filter((record) => record.type === type).map(({ id }) => id))];
}
