import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  UnauthorizedException,
  UseGuards,
} from '@nestjs/common';
import { ApiBearerAuth, ApiUnauthorizedResponse } from '@nestjs/swagger';
import type { Request } from 'express';

import { apiErrorSchema } from '../http/api-exception.js';
import { SessionService, type SessionUser } from './session.service.js';

export type { SessionUser };

type SessionRequest = Request & { user?: SessionUser | null };

const BEARER_PATTERN = /^Bearer (\S+)$/i;

@Injectable()
class SessionGuard implements CanActivate {
  constructor(private readonly sessionService: SessionService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];

    // The guard runs twice when both a controller and its route declare it.
    request.user ??= token ? await this.sessionService.findUser(token) : null;
    if (!request.user) {
      throw new UnauthorizedException('Authorization must hold a valid bearer session token');
    }

    return true;
  }
}

export function getSessionUser(context: ExecutionContext): SessionUser {
  const { user } = context.switchToHttp().getRequest<SessionRequest>();
  if (!user) {
    throw new Error(`Route ${context.getHandler().name} must declare @RequireSession()`);
  }

  return user;
}

export const CurrentUser = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  getSessionUser(context),
);

export const RequireSession = (): ClassDecorator & MethodDecorator =>
  applyDecorators(
    UseGuards(SessionGuard),
    ApiBearerAuth(),
    ApiUnauthorizedResponse({
      description: 'unauthorized: the session token is missing, invalid or expired.',
      standardSchema: apiErrorSchema,
    }),
  );
