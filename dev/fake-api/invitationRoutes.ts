import moment from 'moment';

import type { Invitation, InvitationRequest } from '../../src/api/generated';
import { hasPlan, type FakeDatabase } from './FakeDatabase';
import { FakeHttpError, type FakeRequest, type FakeResponse, type FakeRoute } from './fakeRoute';

const INVITATION_LIFETIME_DAYS = 14;

export function createInvitationRoutes(database: FakeDatabase): FakeRoute[] {
  let invitationCount = 0;

  function listInvitations(request: FakeRequest): FakeResponse {
    const { userCode } = database.requireUser(request);
    const body = database.listPendingInvitations().filter(({ toCode }) => toCode === userCode);

    return { status: 200, body };
  }

  function createInvitation(request: FakeRequest): FakeResponse {
    const { userCode } = database.requireSubscriber(request);
    const { groupId, toCode } = request.body as InvitationRequest;
    const group = database.groups.get(groupId);
    const isInvited = database
      .listPendingInvitations()
      .some((pending) => pending.groupId === groupId && pending.toCode === toCode);

    if (!group || group.deletedAt || !database.getRole(groupId, userCode)) {
      throw new FakeHttpError(404, 'group_not_found');
    } else if (group.ownerCode !== userCode) {
      throw new FakeHttpError(403, 'owner_only');
    } else if (toCode === userCode) {
      throw new FakeHttpError(422, 'cannot_invite_self');
    } else if (database.getRole(groupId, toCode)) {
      throw new FakeHttpError(409, 'already_member');
    } else if (isInvited) {
      throw new FakeHttpError(409, 'already_invited');
    } else if (!hasPlan(database.usersByCode.get(toCode))) {
      throw new FakeHttpError(422, 'invitee_needs_plan', 'That user needs the monthly plan');
    }

    const invitation: Invitation = {
      id: `invitation-${++invitationCount}`,
      groupId,
      groupName: group.name,
      fromCode: userCode,
      toCode,
      status: 'pending',
      createdAt: new Date().toISOString(),
      expiresAt: moment.utc().add(INVITATION_LIFETIME_DAYS, 'days').toISOString(),
    };
    database.invitations.push(invitation);

    return { status: 201, body: invitation };
  }

  function requirePendingInvitation(
    request: FakeRequest,
    codeField: 'fromCode' | 'toCode',
  ): Invitation {
    const { userCode } = database.requireUser(request);
    const invitation = database.invitations.find(({ id }) => id === request.pathParams.id);

    if (!invitation || invitation[codeField] !== userCode) {
      throw new FakeHttpError(404, 'invitation_not_found');
    } else if (invitation.status !== 'pending') {
      throw new FakeHttpError(409, 'invitation_closed');
    } else if (Date.parse(invitation.expiresAt) <= Date.now()) {
      throw new FakeHttpError(410, 'invitation_expired');
    }

    return invitation;
  }

  function acceptInvitation(request: FakeRequest): FakeResponse {
    const { userCode } = database.requireSubscriber(request);
    const invitation = requirePendingInvitation(request, 'toCode');

    if (!hasPlan(database.usersByCode.get(invitation.fromCode))) {
      throw new FakeHttpError(409, 'owner_needs_plan');
    }

    invitation.status = 'accepted';
    database.addMember(invitation.groupId, userCode, 'member');

    return { status: 204 };
  }

  function declineInvitation(request: FakeRequest): FakeResponse {
    requirePendingInvitation(request, 'toCode').status = 'declined';

    return { status: 204 };
  }

  function revokeInvitation(request: FakeRequest): FakeResponse {
    requirePendingInvitation(request, 'fromCode').status = 'revoked';

    return { status: 204 };
  }

  return [
    { method: 'get', path: /^\/invitations$/, handleRequest: listInvitations },
    { method: 'post', path: /^\/invitations$/, handleRequest: createInvitation },
    { method: 'post', path: /^\/invitations\/(?<id>.+)\/accept$/, handleRequest: acceptInvitation },
    {
      method: 'post',
      path: /^\/invitations\/(?<id>.+)\/decline$/,
      handleRequest: declineInvitation,
    },
    { method: 'delete', path: /^\/invitations\/(?<id>.+)$/, handleRequest: revokeInvitation },
  ];
}
