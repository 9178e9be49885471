import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Post,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';

import { CurrentUser, RequireSession, type SessionUser } from '../auth/session.guard.js';
import { ApiErrorResponse } from '../http/api-exception.js';
import { RequirePlan } from '../subscription/plan.guard.js';
import { recordIdSchema } from '../sync/field.schemas.js';
import { InvitationService } from './invitation.service.js';
import {
  type Invitation,
  type InvitationRequest,
  invitationRequestSchema,
  invitationSchema,
} from './sharing.schemas.js';

@Controller('invitations')
@RequireSession()
@ApiErrorResponse()
export class InvitationController {
  constructor(private readonly invitationService: InvitationService) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'The pending invitations to the user, oldest first.',
    standardSchema: invitationSchema.array(),
  })
  listInvitations(@CurrentUser() user: SessionUser): Promise<Invitation[]> {
    return this.invitationService.listInvitations(user);
  }

  @Post()
  @RequirePlan()
  @ApiCreatedResponse({
    description: 'The invitation, which expires after 14 days.',
    standardSchema: invitationSchema,
  })
  createInvitation(
    @CurrentUser() user: SessionUser,
    @Body({ schema: invitationRequestSchema }) request: InvitationRequest,
  ): Promise<Invitation> {
    return this.invitationService.createInvitation(user, request);
  }

  @Post(':id/accept')
  @RequirePlan()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({
    description: 'The invitee is a member. The next pull returns the group.',
  })
  acceptInvitation(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: recordIdSchema }) invitationId: string,
  ): Promise<void> {
    return this.invitationService.acceptInvitation(user, invitationId);
  }

  @Post(':id/decline')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The invitee declined the invitation.' })
  declineInvitation(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: recordIdSchema }) invitationId: string,
  ): Promise<void> {
    return this.invitationService.declineInvitation(user, invitationId);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The inviter revoked the invitation.' })
  revokeInvitation(
    @CurrentUser() user: SessionUser,
    @Param('id', { schema: recordIdSchema }) invitationId: string,
  ): Promise<void> {
    return this.invitationService.revokeInvitation(user, invitationId);
  }
}
