import { z } from 'zod';

const accountSchema = z.object({
  userId: z.string(),
  userCode: z.string(),
  provider: z.enum(['apple', 'google']),
});

const subscriptionSchema = z.object({
  status: z.enum(['none', 'active', 'past_due', 'canceled']),
  /** The end of plan access, grace periods and refunds included. */
  currentPeriodEnd: z.number().nullable(),
});

export const sessionSchema = z.object({
  status: z.enum(['signedOut', 'signedIn', 'expired']),
  /** The account that signed in last. It and its subscription outlive a sign-out. */
  account: accountSchema.nullable(),
  subscription: subscriptionSchema,
  /** The `currentPeriodEnd` for which the user closed the lapsed-plan banner. */
  dismissedPeriodEnd: z.number().nullish(),
});

export type Account = z.infer<typeof accountSchema>;
export type AuthProvider = Account['provider'];
export type Subscription = z.infer<typeof subscriptionSchema>;
export type Session = z.infer<typeof sessionSchema>;

export const INITIAL_SESSION: Session = {
  status: 'signedOut',
  account: null,
  subscription: { status: 'none', currentPeriodEnd: null },
};

export function getSignedInAccount({ status, account }: Session): Account | null {
  return status === 'signedIn' ? account : null;
}

export function hasPlanAccess({ status, currentPeriodEnd }: Subscription, now: number): boolean {
  return status !== 'none' && currentPeriodEnd !== null && currentPeriodEnd > now;
}

/** True while the store will try to charge again. */
export function isRenewing({ status }: Subscription): boolean {
  return status === 'active' || status === 'past_due';
}
