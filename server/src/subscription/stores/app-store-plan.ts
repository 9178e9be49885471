import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';

import { createEndedPlan, type Plan } from '../plan.js';
import { StoreUnavailableException } from '../receipt-verifier.js';

export function getAppStorePlan(
  status: Status | undefined,
  { expiresDate, revocationDate }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): Plan {
  if (expiresDate === undefined) {
    throw new StoreUnavailableException('the transaction has no expiresDate');
  }

  switch (status) {
    case Status.ACTIVE:
      return {
        status: autoRenewStatus === AutoRenewStatus.OFF ? 'canceled' : 'active',
        currentPeriodEnd: new Date(expiresDate),
      };
    case Status.BILLING_GRACE_PERIOD:
      return {
        status: 'past_due',
        currentPeriodEnd: new Date(gracePeriodExpiresDate ?? expiresDate),
      };
    case Status.BILLING_RETRY:
      return createEndedPlan('past_due', gracePeriodExpiresDate ?? expiresDate);
    case Status.EXPIRED:
    case Status.REVOKED:
      return createEndedPlan('canceled', revocationDate ?? expiresDate);
    default:
      throw new StoreUnavailableException(`unknown subscription status ${String(status)}`);
  }
}
