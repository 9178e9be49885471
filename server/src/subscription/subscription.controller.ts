import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  ApiConflictResponse,
  ApiOkResponse,
  ApiServiceUnavailableResponse,
  ApiUnprocessableEntityResponse,
} from '@nestjs/swagger';

import { CurrentUser, RequireSession, type SessionUser } from '../auth/session.guard.js';
import { ApiErrorResponse, apiErrorSchema } from '../http/api-exception.js';
import type { Plan } from './plan.js';
import {
  type Subscription,
  subscriptionSchema,
  type VerifyReceiptRequest,
  verifyReceiptRequestSchema,
} from './subscription.schemas.js';
import { SubscriptionService } from './subscription.service.js';

function serializePlan({ status, currentPeriodEnd }: Plan): Subscription {
  return { status, currentPeriodEnd: currentPeriodEnd?.toISOString() ?? null };
}

@Controller('subscription')
@RequireSession()
@ApiErrorResponse()
export class SubscriptionController {
  constructor(private readonly subscriptionService: SubscriptionService) {}

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({
    description: 'Asks the store again when the period has ended or the last check is a day old.',
    standardSchema: subscriptionSchema,
  })
  async getSubscription(@CurrentUser() user: SessionUser): Promise<Subscription> {
    return serializePlan(await this.subscriptionService.getPlan(user.id));
  }

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    description: 'The subscription, after the store has confirmed receipt.',
    standardSchema: subscriptionSchema,
  })
  @ApiConflictResponse({
    description: 'purchase_in_use: receipt belongs to another account.',
    standardSchema: apiErrorSchema,
  })
  @ApiUnprocessableEntityResponse({
    description: 'invalid_receipt: receipt is not a purchase of the monthly plan in this app.',
    standardSchema: apiErrorSchema,
  })
  @ApiServiceUnavailableResponse({
    description: 'store_unavailable: send the same receipt again later.',
    standardSchema: apiErrorSchema,
  })
  async verifyReceipt(
    @CurrentUser() user: SessionUser,
    @Body({ schema: verifyReceiptRequestSchema }) body: VerifyReceiptRequest,
  ): Promise<Subscription> {
    return serializePlan(await this.subscriptionService.verifyReceipt(user.id, body));
  }
}
