import { z } from 'zod';

import { STORE_NAMES, SUBSCRIPTION_STATUSES } from './subscription.table.js';

export const verifyReceiptRequestSchema = z
  .object({
    store: z.enum(STORE_NAMES),
    receipt: z
      .string()
      .min(1)
      .max(32_768)
      .describe('A signed StoreKit transaction, or a Google Play purchase token.'),
  })
  .meta({ id: 'VerifyReceiptRequest' });

export const subscriptionSchema = z
  .object({
    status: z.enum(SUBSCRIPTION_STATUSES),
    currentPeriodEnd: z.iso
      .datetime()
      .nullable()
      .describe('The end of plan access, grace periods and refunds included.'),
  })
  .meta({ id: 'Subscription' });

export type VerifyReceiptRequest = z.infer<typeof verifyReceiptRequestSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
