import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';

import type { VerifiersConfig } from '../../config/verifiers.config.js';
import {
  InvalidReceiptException,
  type Purchase,
  type ReceiptVerifier,
  StoreUnavailableException,
} from '../receipt-verifier.js';
import { getAppStorePlan } from './app-store-plan.js';
import { applyStoreTimeout } from './store-timeout.js';

const UNKNOWN_PURCHASE_ERRORS: APIException['apiError'][] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

function describeError(error: unknown): string {
  if (error instanceof VerificationException) {
    return VerificationStatus[error.status];
  }

  return error instanceof APIException ? `status ${error.httpStatusCode}` : 'no valid response';
}

/**
 * App Review buys in Sandbox, so production accepts it too. No other name may select a verifier:
 * for Xcode and LocalTesting, the library skips the signature check.
 */
function selectEnvironment(name: unknown): Environment {
  return name === Environment.SANDBOX ? Environment.SANDBOX : Environment.PRODUCTION;
}

/** Its purchase IDs are `<environment>:<originalTransactionId>`. */
export class AppStoreVerifier implements ReceiptVerifier {
  constructor(
    private readonly config: VerifiersConfig,
    private readonly ApiClient: typeof AppStoreServerAPIClient,
  ) {}

  /** The receipt only identifies the purchase. Its current state comes from the App Store. */
  async verifyReceipt(receipt: string): Promise<Purchase> {
    const { productId, environment, originalTransactionId } = await this.decodeReceipt(receipt);
    if (productId !== this.config.PLAN_PRODUCT_ID) {
      throw new InvalidReceiptException(`productId must be ${this.config.PLAN_PRODUCT_ID}`);
    }

    const purchaseId = `${environment}:${originalTransactionId}`;
    const purchase = await this.fetchPurchase({ purchaseId });
    if (!purchase) {
      throw new StoreUnavailableException('the App Store does not list the transaction yet');
    }

    return purchase;
  }

  async fetchPurchase({ purchaseId }: { purchaseId: string }): Promise<Purchase | null> {
    try {
      return await applyStoreTimeout(this.requestPurchase(purchaseId));
    } catch (error) {
      if (error instanceof APIException && UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) {
        return null;
      }

      throw error instanceof StoreUnavailableException
        ? error
        : new StoreUnavailableException(describeError(error));
    }
  }

  private async decodeReceipt(receipt: string): Promise<JWSTransactionDecodedPayload> {
    try {
      const environment = selectEnvironment(decodeJwt(receipt).environment);

      return await this.createDataVerifier(environment).verifyAndDecodeTransaction(receipt);
    } catch (error) {
      throw new InvalidReceiptException(
        error instanceof VerificationException ? describeError(error) : 'not a signed transaction',
      );
    }
  }

  private async requestPurchase(purchaseId: string): Promise<Purchase> {
    const [environmentName, originalTransactionId] = purchaseId.split(':');
    const environment = selectEnvironment(environmentName);

    const response =
      await this.createApiClient(environment).getAllSubscriptionStatuses(originalTransactionId);
    const item = response.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
      throw new StoreUnavailableException('the response does not list the subscription');
    }

    const dataVerifier = this.createDataVerifier(environment);
    const transaction = await dataVerifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
    const renewalInfo = await dataVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);

    return {
      purchaseId,
      buyerId: transaction.appAccountToken,
      ...getAppStorePlan(item.status, transaction, renewalInfo),
    };
  }

  private createDataVerifier(environment: Environment): SignedDataVerifier {
    // Owner and state come from Apple's API over TLS, so OCSP would only add a way to fail.
    const hasOnlineChecks = false;

    return new SignedDataVerifier(
      this.config.APP_STORE_ROOT_CERTIFICATE_FILES,
      hasOnlineChecks,
      environment,
      this.config.APPLE_BUNDLE_ID,
      this.config.APP_STORE_APP_ID,
    );
  }

  private createApiClient(environment: Environment): AppStoreServerAPIClient {
    return new this.ApiClient(
      this.config.APP_STORE_KEY_FILE.export({ type: 'pkcs8', format: 'pem' }).toString(),
      this.config.APP_STORE_KEY_ID,
      this.config.APP_STORE_ISSUER_ID,
      this.config.APPLE_BUNDLE_ID,
      environment,
    );
  }
}
