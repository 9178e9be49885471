import { applyDecorators, Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse, ApiUnauthorizedResponse } from '@nestjs/swagger';

import { ApiErrorResponse, apiErrorSchema } from '../http/api-exception.js';
import { AccountService } from './account.service.js';
import {
  type Session,
  sessionSchema,
  type SignInRequest,
  signInRequestSchema,
} from './auth.schemas.js';
import { CurrentUser, RequireSession, type SessionUser } from './session.guard.js';
import { SessionService } from './session.service.js';

const ApiSignInResponses = (): MethodDecorator =>
  applyDecorators(
    ApiOkResponse({
      description: 'A session. The first sign-in creates the account.',
      standardSchema: sessionSchema,
    }),
    ApiUnauthorizedResponse({
      description: 'invalid_identity_token: identityToken failed verification.',
      standardSchema: apiErrorSchema,
    }),
  );

@Controller('auth')
@ApiErrorResponse()
export class AuthController {
  constructor(
    private readonly accountService: AccountService,
    private readonly sessionService: SessionService,
  ) {}

  @Post('apple')
  @HttpCode(HttpStatus.OK)
  @ApiSignInResponses()
  signInWithApple(@Body({ schema: signInRequestSchema }) body: SignInRequest): Promise<Session> {
    return this.accountService.signIn('apple', body);
  }

  @Post('google')
  @HttpCode(HttpStatus.OK)
  @ApiSignInResponses()
  signInWithGoogle(@Body({ schema: signInRequestSchema }) body: SignInRequest): Promise<Session> {
    return this.accountService.signIn('google', body);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @RequireSession()
  @ApiOkResponse({ description: 'A session with a new expiry.', standardSchema: sessionSchema })
  refreshSession(@CurrentUser() user: SessionUser): Promise<Session> {
    return this.sessionService.createSession(user);
  }
}
