import {
  applyDecorators,
  type CanActivate,
  type ExecutionContext,
  HttpStatus,
  Injectable,
  UseGuards,
} from '@nestjs/common';
import { ApiPaymentRequiredResponse } from '@nestjs/swagger';

import { getSessionUser, RequireSession } from '../auth/session.guard.js';
import { apiErrorSchema, ApiException } from '../http/api-exception.js';
import { SubscriptionService } from './subscription.service.js';

@Injectable()
class PlanGuard implements CanActivate {
  constructor(private readonly subscriptionService: SubscriptionService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (!(await this.subscriptionService.hasPlanAccess(getSessionUser(context).id))) {
      throw new ApiException(
        HttpStatus.PAYMENT_REQUIRED,
        'plan_required',
        'This route requires the monthly plan',
      );
    }

    return true;
  }
}

/** Requires a session, then plan access. */
export const RequirePlan = (): ClassDecorator & MethodDecorator =>
  applyDecorators(
    RequireSession(),
    UseGuards(PlanGuard),
    ApiPaymentRequiredResponse({
      description: 'plan_required: the user has no plan access.',
      standardSchema: apiErrorSchema,
    }),
  );
