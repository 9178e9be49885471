import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { CurrentUser, type SessionUser } from '../auth/session.guard.js';
import { ApiErrorResponse } from '../http/api-exception.js';
import { RequirePlan } from '../subscription/plan.guard.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import {
  type PullQuery,
  pullQuerySchema,
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from './sync.schemas.js';

@Controller('sync')
@RequirePlan()
@ApiErrorResponse()
export class SyncController {
  constructor(
    private readonly pullService: PullService,
    private readonly pushService: PushService,
  ) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'One page of the records that changed, or became unreadable, after the cursor.',
    standardSchema: pullResponseSchema,
  })
  pullChanges(
    @CurrentUser() user: SessionUser,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullResponse> {
    return this.pullService.pullChanges(user, query.since);
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    description:
      'The stored version of each pushed record that the user can read, even if rejected.',
    standardSchema: pushResponseSchema,
  })
  pushChanges(
    @CurrentUser() user: SessionUser,
    @Body({ schema: pushRequestSchema }) request: PushRequest,
  ): Promise<PushResponse> {
    return this.pushService.pushChanges(user, request);
  }
}
