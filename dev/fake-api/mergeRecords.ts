/** The server's push rules. Of its field checks, only those on names and dates are faked. */
import type { PushChangesData, RejectionCode } from '../../src/api/generated';
import { isCalendarDate } from '../../src/domain/calendarDate';
import { groupInputSchema, placeInputSchema } from '../../src/domain/inputs';
import type { FakeDatabase } from './FakeDatabase';

export type PushBody = Required<PushChangesData['body']>;

export function mergeGroup(
  database: FakeDatabase,
  userCode: string,
  pushed: PushBody['groups'][number],
): RejectionCode | null {
  const { id, name, intervalDays, color, updatedAt, deletedAt = null } = pushed;
  const stored = database.groups.get(id);

  if (!groupInputSchema.shape.name.safeParse(name).success) {
    return 'invalid_record';
  }

  if (!stored) {
    database.addMember(id, userCode, 'owner');
  } else if (!database.getRole(id, userCode)) {
    return 'no_access';
  } else if (updatedAt <= stored.updatedAt) {
    return null;
  } else if (stored.ownerCode !== userCode) {
    return 'owner_only';
  }

  database.groups.set(id, {
    id,
    name,
    intervalDays,
    color,
    updatedAt,
    deletedAt,
    ownerCode: userCode,
  });

  if (deletedAt) {
    database.removeMembers(({ groupId, role }) => groupId === id && role === 'member');
    database.invitations = database.invitations.map((invitation) =>
      invitation.groupId === id ? { ...invitation, status: 'revoked' } : invitation,
    );
  }

  return null;
}

export function mergePlace(
  database: FakeDatabase,
  userCode: string,
  pushed: PushBody['places'][number],
): RejectionCode | null {
  const defaults = {
    address: null,
    note: null,
    providerId: null,
    hoursJson: null,
    deletedAt: null,
  };
  const place = {
    ...defaults,
    ...pushed,
    groupUpdatedAt: pushed.groupUpdatedAt ?? pushed.updatedAt,
    createdBy: userCode,
  };
  const stored = database.places.get(place.id) ?? place;
  const fields = place.updatedAt > stored.updatedAt ? place : stored;
  const isMoved = place.groupUpdatedAt > stored.groupUpdatedAt;
  const changesTombstone = fields !== stored && Boolean(stored.deletedAt ?? place.deletedAt);
  const { groupId, groupUpdatedAt } = isMoved ? place : stored;
  const { createdAt, createdBy } = stored;
  const role = database.getRole(stored.groupId, userCode);

  if (!placeInputSchema.shape.name.safeParse(place.name).success) {
    return 'invalid_record';
  } else if (!role || !database.getRole(groupId, userCode)) {
    return 'no_access';
  } else if ((isMoved || changesTombstone) && role !== 'owner' && createdBy !== userCode) {
    return 'author_only';
  }

  database.places.set(place.id, { ...fields, groupId, groupUpdatedAt, createdAt, createdBy });

  return null;
}

export function mergeVisit(
  database: FakeDatabase,
  userCode: string,
  pushed: PushBody['visits'][number],
): RejectionCode | null {
  const { id, updatedAt, deletedAt = null } = pushed;
  const stored = database.visits.get(id);
  const visit = stored ?? { ...pushed, createdBy: userCode };
  const role = database.getRole(database.places.get(visit.placeId)?.groupId, userCode);

  if (!isCalendarDate(pushed.date)) {
    return 'invalid_record';
  } else if (!role) {
    return 'no_access';
  } else if (stored && updatedAt <= stored.updatedAt) {
    return null;
  } else if (role !== 'owner' && visit.createdBy !== userCode) {
    return 'author_only';
  }

  database.visits.set(id, { ...visit, updatedAt, deletedAt });

  return null;
}
