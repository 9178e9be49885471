import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';

import { ApiErrorResponse } from '../http/api-exception.js';
import { AccountService } from './account.service.js';
import { CurrentUser, RequireSession, type SessionUser } from './session.guard.js';

@Controller('account')
@RequireSession()
@ApiErrorResponse()
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The account and its data are deleted.' })
  deleteAccount(@CurrentUser() user: SessionUser): Promise<void> {
    return this.accountService.deleteAccount(user);
  }
}
