import { HttpStatus } from '@nestjs/common';

import { ApiException } from '../http/api-exception.js';

const SHARING_ERRORS = {
  group_not_found: [HttpStatus.NOT_FOUND, 'The group does not exist, or the user is not a member'],
  member_not_found: [HttpStatus.NOT_FOUND, 'code does not belong to a member of the group'],
  invitation_not_found: [HttpStatus.NOT_FOUND, 'The user has no invitation with this id'],
  owner_only: [HttpStatus.FORBIDDEN, 'Only the owner of the group may invite or remove members'],
  owner_cannot_leave: [HttpStatus.CONFLICT, 'The owner cannot leave the group'],
  already_member: [HttpStatus.CONFLICT, 'toCode belongs to a member of the group'],
  already_invited: [HttpStatus.CONFLICT, 'toCode has a pending invitation to the group'],
  invitation_closed: [HttpStatus.CONFLICT, 'The invitation was already answered or revoked'],
  owner_needs_plan: [HttpStatus.CONFLICT, 'The owner of the group has no plan access'],
  invitation_expired: [HttpStatus.GONE, 'The invitation has expired'],
  cannot_invite_self: [HttpStatus.UNPROCESSABLE_ENTITY, 'toCode belongs to the inviter'],
  invitee_needs_plan: [HttpStatus.UNPROCESSABLE_ENTITY, 'That user needs the monthly plan'],
} as const;

export class SharingException extends ApiException {
  constructor(code: keyof typeof SHARING_ERRORS) {
    const [status, message] = SHARING_ERRORS[code];

    super(status, code, message);
  }
}
