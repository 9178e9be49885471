import type { SessionUser } from '../auth/session.guard.js';
import type { RecordType, SyncGroup, SyncPlace, SyncVisit } from './record.schemas.js';
import type { GroupRow, PlaceRow, VisitRow } from './records.table.js';
import { canRead, getIdsOfType, getReaderIds, isAuthorOrOwner, type Snapshot } from './snapshot.js';
import type { RecordReference, SyncRecords } from './sync.schemas.js';

type VersionField = 'updatedAt' | 'deletedAt';

const REDACTED_PLACE_FIELDS = {
  name: '',
  lat: 0,
  lng: 0,
  address: null,
  note: null,
  providerId: null,
  hoursJson: null,
};
const REDACTED_VISIT_FIELDS = { date: '1970-01-01', createdAt: new Date(0) };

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
  user: SessionUser,
  records: RecordReference[],
): SyncRecords {
  const readableRecords = records.filter((record) => canRead(snapshot, user.id, record));

  function getRows<Row>(type: RecordType, rowsById: Map<string, Row>): Row[] {
    return getIdsOfType(readableRecords, type).flatMap((id) => rowsById.get(id) ?? []);
  }

  /** A member who joins later must not learn what was deleted before. */
  function redactTombstone<Row extends PlaceRow | VisitRow>(row: Row, fields: Partial<Row>): Row {
    const isRedacted = row.deletedAt !== null && !isAuthorOrOwner(snapshot, user.userCode, row);

    return isRedacted ? { ...row, ...fields } : row;
  }

  return {
    groups: getRows('group', snapshot.groups).map((group) => serializeGroup(group, snapshot)),
    places: getRows('place', snapshot.places)
      .map((place) => redactTombstone(place, REDACTED_PLACE_FIELDS))
      .map(serializePlace),
    visits: getRows('visit', snapshot.visits)
      .map((visit) => redactTombstone(visit, REDACTED_VISIT_FIELDS))
      .map(serializeVisit),
  };
}
