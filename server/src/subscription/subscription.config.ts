import { z } from 'zod';

export const subscriptionConfigSchema = z.object({});

export type SubscriptionConfig = z.infer<typeof subscriptionConfigSchema>;
