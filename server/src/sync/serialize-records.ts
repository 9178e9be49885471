import type { RecordType, SyncGroup, SyncPlace, SyncVisit } from './record.schemas.js';
import type { GroupRow, PlaceRow, VisitRow } from './records.table.js';
import { canRead, getIdsOfType, getReaderIds, type Snapshot } from './snapshot.js';
import type { RecordReference, SyncRecords } from './sync.schemas.js';

type VersionField = 'updatedAt' | 'deletedAt';

function serializeVersion(row: Pick<GroupRow, VersionField>): Pick<SyncGroup, VersionField> {
  return {
    updatedAt: row.updatedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
  };
}

function serializeGroup(group: GroupRow, snapshot: Snapshot): SyncGroup {
  const memberCount = getReaderIds(snapshot, { type: 'group', id: group.id }).length;
  const shared = memberCount > 1 || snapshot.groupIdsWithInvitation.has(group.id);

  return { ...group, ...serializeVersion(group), shared };
}

function serializePlace(place: PlaceRow): SyncPlace {
  return {
    ...place,
    ...serializeVersion(place),
    createdAt: place.createdAt.toISOString(),
    groupUpdatedAt: place.groupUpdatedAt.toISOString(),
  };
}

function serializeVisit(visit: VisitRow): SyncVisit {
  return { ...visit, ...serializeVersion(visit), createdAt: visit.createdAt.toISOString() };
}

/** Every record leaves the server through this function, which omits what the user cannot read. */
export function serializeReadableRecords(
  snapshot: Snapshot,
  userId: string,
  records: RecordReference[],
): SyncRecords {
  const readableRecords = records.filter((record) => canRead(snapshot, userId, record));

  function getRows<Row>(type: RecordType, rowsById: Map<string, Row>): Row[] {
    return getIdsOfType(readableRecords, type).flatMap((id) => rowsById.get(id) ?? []);
  }

  return {
    groups: getRows('group', snapshot.groups).map((group) => serializeGroup(group, snapshot)),
    places: getRows('place', snapshot.places).map(serializePlace),
    visits: getRows('visit', snapshot.visits).map(serializeVisit),
  };
}
