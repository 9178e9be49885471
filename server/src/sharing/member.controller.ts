import { Controller, Delete, Get, Header, HttpCode, HttpStatus, Param } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';

import { CurrentUser, RequireSession, type SessionUser } from '../auth/session.guard.js';
import { userCodeSchema } from '../auth/user-code.js';
import { ApiErrorResponse } from '../http/api-exception.js';
import { recordIdSchema } from '../sync/field.schemas.js';
import { MemberService } from './member.service.js';
import { type GroupMembers, groupMembersSchema } from './sharing.schemas.js';

@Controller('groups/:id/members')
@RequireSession()
@ApiErrorResponse()
export class MemberController {
  constructor(private readonly memberService: MemberService) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'The members, owner first, and the pending invitations.',
    standardSchema: groupMembersSchema,
  })
  listMembers(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: recordIdSchema }) groupId: string,
  ): Promise<GroupMembers> {
    return this.memberService.listMembers(user, groupId);
  }

  @Delete(':code')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The member left, or the owner removed the member.' })
  removeMember(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: recordIdSchema }) groupId: string,
    @Param('code', { schema: userCodeSchema }) userCode: string,
  ): Promise<void> {
    return this.memberService.removeMember(user, groupId, userCode);
  }
}
