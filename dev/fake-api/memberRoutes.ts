import type { GroupMembers } from '../../src/api/generated';
import type { FakeDatabase } from './FakeDatabase';
import { FakeHttpError, type FakeRequest, type FakeResponse, type FakeRoute } from './fakeRoute';

export function createMemberRoutes(database: FakeDatabase): FakeRoute[] {
  function requireMemberCode(request: FakeRequest): string {
    const { userCode } = database.requireUser(request);

    if (!database.getRole(request.pathParams.id, userCode)) {
      throw new FakeHttpError(404, 'group_not_found');
    }

    return userCode;
  }

  function listMembers(request: FakeRequest): FakeResponse {
    requireMemberCode(request);

    const { id } = request.pathParams;
    const body: GroupMembers = {
      members: database.listMembers(id),
      invitations: database.listPendingInvitations().filter(({ groupId }) => groupId === id),
    };

    return { status: 200, body };
  }

  function removeMember(request: FakeRequest): FakeResponse {
    const userCode = requireMemberCode(request);
    const { id, code = '' } = request.pathParams;

    if (code !== userCode && database.getRole(id, userCode) !== 'owner') {
      throw new FakeHttpError(403, 'owner_only');
    } else if (database.getRole(id, code) === 'owner') {
      throw new FakeHttpError(409, 'owner_cannot_leave');
    } else if (!database.getRole(id, code)) {
      throw new FakeHttpError(404, 'member_not_found');
    }

    database.removeMembers((member) => member.groupId === id && member.userCode === code);

    return { status: 204 };
  }

  return [
    { method: 'get', path: /^\/groups\/(?<id>.+)\/members$/, handleRequest: listMembers },
    {
      method: 'delete',
      path: /^\/groups\/(?<id>.+)\/members\/(?<code>.+)$/,
      handleRequest: removeMember,
    },
  ];
}
