// The access and conflict rules of a push. A push that loses a conflict is ignored, not rejected.
import type { SessionUser } from '../auth/session.guard.js';
import type { Batch } from './parse-batch.js';
import type { PushedGroup, PushedPlace, PushedVisit, RecordType } from './record.schemas.js';
import type { PlaceRow } from './records.table.js';
import { canRead, isAuthorOrOwner, type Snapshot } from './snapshot.js';
import type { RejectedRecord, RejectionCode } from './sync.schemas.js';

export interface MergeContext {
  user: SessionUser;
  /** Receives the accepted records. */
  snapshot: Snapshot;
  /** Places that the user once read, and that were erased with their group owner's account. */
  erasedPlaceIds: Set<string>;
}

function mergeGroup({ user, snapshot }: MergeContext, pushed: PushedGroup): RejectionCode | null {
  const stored = snapshot.groups.get(pushed.id);

  if (stored && !canRead(snapshot, user.id, { type: 'group', id: stored.id })) {
    return 'no_access';
  }
  if (stored && pushed.updatedAt <= stored.updatedAt) {
    return null;
  }
  if (stored && stored.ownerCode !== user.userCode) {
    return 'owner_only';
  }

  snapshot.groups.set(pushed.id, { ...pushed, ownerCode: user.userCode });

  // Deleting a group removes its other members, whose apps then keep private copies.
  if (!stored || pushed.deletedAt) {
    snapshot.memberIds.set(pushed.id, [user.id]);
    snapshot.groupIdsWithInvitation.delete(pushed.id);
  }

  return null;
}

function mergeStoredPlace(
  context: MergeContext,
  stored: PlaceRow,
  pushed: PushedPlace,
): RejectionCode | null {
  const { user, snapshot } = context;
  const isEdited = pushed.updatedAt > stored.updatedAt;
  const isMoved = pushed.groupUpdatedAt > stored.groupUpdatedAt;
  const fields = isEdited ? pushed : stored;
  const { groupId, groupUpdatedAt } = isMoved ? pushed : stored;

  const groupIds = [stored.groupId, groupId];
  if (!groupIds.every((id) => canRead(snapshot, user.id, { type: 'group', id }))) {
    return 'no_access';
  }

  const changesTombstone = isEdited && (stored.deletedAt !== null || pushed.deletedAt !== null);
  const needsAuthor = isMoved || changesTombstone;
  if (needsAuthor && !isAuthorOrOwner(snapshot, user.userCode, stored)) {
    return 'author_only';
  }

  if (isEdited || isMoved) {
    snapshot.places.set(stored.id, {
      ...fields,
      groupId,
      groupUpdatedAt,
      createdAt: stored.createdAt,
      createdBy: stored.createdBy,
    });
  }

  return null;
}

function mergePlace(context: MergeContext, pushed: PushedPlace): RejectionCode | null {
  const { user, snapshot, erasedPlaceIds } = context;
  const stored = snapshot.places.get(pushed.id);
  if (stored) {
    return mergeStoredPlace(context, stored, pushed);
  }

  const canReadGroup = canRead(snapshot, user.id, { type: 'group', id: pushed.groupId });
  if (!canReadGroup || erasedPlaceIds.has(pushed.id)) {
    return 'no_access';
  }

  snapshot.places.set(pushed.id, { ...pushed, createdBy: user.userCode });

  return null;
}

function mergeVisit(context: MergeContext, pushed: PushedVisit): RejectionCode | null {
  const { user, snapshot } = context;
  const stored = snapshot.visits.get(pushed.id);
  const place = snapshot.places.get((stored ?? pushed).placeId);

  if (!place || !canRead(snapshot, user.id, { type: 'place', id: place.id })) {
    return 'no_access';
  }
  if (!stored) {
    snapshot.visits.set(pushed.id, { ...pushed, createdBy: user.userCode });

    return null;
  }
  if (pushed.updatedAt <= stored.updatedAt) {
    return null;
  }
  if (!isAuthorOrOwner(snapshot, user.userCode, stored)) {
    return 'author_only';
  }

  const { updatedAt, deletedAt } = pushed;
  snapshot.visits.set(stored.id, { ...stored, updatedAt, deletedAt });

  return null;
}

/** Merges parents first, so that a record may refer to a new parent in the same batch. */
export function mergeBatch(context: MergeContext, batch: Batch): RejectedRecord[] {
  function mergeRecords<Pushed extends { id: string }>(
    type: RecordType,
    records: Pushed[],
    mergeRecord: (context: MergeContext, pushed: Pushed) => RejectionCode | null,
  ): RejectedRecord[] {
    return records.flatMap((record) => {
      const code = mergeRecord(context, record);

      return code ? { type, id: record.id, code } : [];
    });
  }

  return [
    ...mergeRecords('group', batch.groups, mergeGroup),
    ...mergeRecords('place', batch.places, mergePlace),
    ...mergeRecords('visit', batch.visits, mergeVisit),
  ];
}
