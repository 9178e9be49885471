import { type DynamicModule, Module } from '@nestjs/common';

import { RECEIPT_VERIFIERS, type ReceiptVerifiers } from './receipt-verifier.js';
import { SubscriptionController } from './subscription.controller.js';
import { SubscriptionRepository } from './subscription.repository.js';
import { SubscriptionService } from './subscription.service.js';

/** Global, so that any controller can use `@RequirePlan()`. */
@Module({})
export class SubscriptionModule {
  static register(receiptVerifiers: ReceiptVerifiers): DynamicModule {
    return {
      module: SubscriptionModule,
      global: true,
      controllers: [SubscriptionController],
      providers: [
        { provide: RECEIPT_VERIFIERS, useValue: receiptVerifiers },
        SubscriptionRepository,
        SubscriptionService,
      ],
      exports: [SubscriptionService],
    };
  }
}
