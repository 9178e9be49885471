import { randomUUID } from 'node:crypto';

import { ApiUser } from '../../../dev/ApiUser';
import { ApiError } from '../../../src/api/ApiError';
import type { ApiConnection } from '../../../src/services/Services';
import { buildGroup, buildPlace, buildVisit } from '../../support/builders';

export type SharedGroup = Awaited<ReturnType<typeof createSharedGroup>>;

/** A group with one place and visit by its owner, one member and one pending invitation. */
export async function createSharedGroup(connection: ApiConnection) {
  const [owner, member, invitee, nonMember] = await Promise.all(
    Array.from({ length: 4 }, () => ApiUser.signIn(connection, randomUUID())),
  );
  const group = buildGroup({ id: randomUUID() });
  const place = buildPlace({ groupId: group.id });
  const visit = buildVisit({ placeId: place.id });

  await owner.pushRecords({ groups: [group], places: [place], visits: [visit] });
  await owner.addMember(group.id, member);
  const invitation = await owner.inviteUser(group.id, invitee.userCode);

  return { owner, member, invitee, nonMember, group, place, visit, invitation };
}

/** Returns the status and the error code, for example `404 group_not_found`. */
export async function getFailure(request: Promise<unknown>) {
  const result = await request.catch((error: unknown) => error);

  return result instanceof ApiError ? `${result.status} ${result.code}` : 'no ApiError';
}
