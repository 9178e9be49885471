import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { HttpStatus } from '@nestjs/common';
import { z } from 'zod';

import type { VerifiersConfig } from '../../config/verifiers.config.js';
import { hasPlanAccess } from '../plan.js';
import {
  InvalidReceiptException,
  type Purchase,
  type ReceiptVerifier,
  StoreUnavailableException,
} from '../receipt-verifier.js';
import { getGooglePlayPlan } from './google-play-plan.js';
import { applyStoreTimeout, STORE_TIMEOUT_MS } from './store-timeout.js';

type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** The token becomes a segment of the request path. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.+/=-]*$/;
/** 410 means that the subscription expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [HttpStatus.BAD_REQUEST, HttpStatus.NOT_FOUND, HttpStatus.GONE];

const responseErrorSchema = z.object({ status: z.enum(HttpStatus) });

function getErrorStatus(error: unknown): HttpStatus | undefined {
  return responseErrorSchema.safeParse(error).data?.status;
}

/** Omits the library's message, which can hold the purchase token. */
function createOutageException(status: HttpStatus | undefined): StoreUnavailableException {
  return new StoreUnavailableException(status ? `status ${status}` : 'no valid response');
}

/** Its purchase IDs are Google Play's purchase tokens. */
export class GooglePlayVerifier implements ReceiptVerifier {
  private readonly purchases: androidpublisher_v3.Resource$Purchases;
  private readonly authClient: InstanceType<typeof auth.JWT>;

  constructor(
    private readonly config: VerifiersConfig,
    sendRequest: typeof fetch,
  ) {
    this.authClient = new auth.JWT({
      email: config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE.client_email,
      key: config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE.private_key,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      transporterOptions: { fetchImplementation: sendRequest, timeout: STORE_TIMEOUT_MS },
    });
    this.purchases = androidpublisher({
      version: 'v3',
      auth: this.authClient,
      retry: false,
    }).purchases;
  }

  async verifyReceipt(token: string): Promise<Purchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new InvalidReceiptException('not a purchase token');
    }

    const purchase = await this.fetchPurchase({ purchaseId: token });
    if (!purchase) {
      throw new InvalidReceiptException('Google Play does not know the purchase token');
    }

    return purchase;
  }

  async fetchPurchase({ purchaseId }: { purchaseId: string }): Promise<Purchase | null> {
    const subscription = await applyStoreTimeout(this.findSubscription(purchaseId));

    return subscription ? this.createPurchase(purchaseId, subscription) : null;
  }

  private async findSubscription(token: string): Promise<PlaySubscription | null> {
    // Authorizing first keeps a 400 for the service account from reading as an unknown token.
    await this.authClient.getAccessToken().catch((error: unknown) => {
      throw createOutageException(getErrorStatus(error));
    });

    try {
      const packageName = this.config.GOOGLE_PLAY_PACKAGE_NAME;

      return (await this.purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      const status = getErrorStatus(error);
      if (status && UNKNOWN_TOKEN_STATUSES.includes(status)) {
        return null;
      }

      throw createOutageException(status);
    }
  }

  private createPurchase(token: string, subscription: PlaySubscription): Purchase {
    const productId = this.config.PLAN_PRODUCT_ID;
    const lineItem = subscription.lineItems?.find((item) => item.productId === productId);
    if (!lineItem) {
      throw new InvalidReceiptException(`productId must be ${productId}`);
    }

    const plan = getGooglePlayPlan(subscription.subscriptionState ?? '', lineItem.expiryTime);
    const isGranted = hasPlanAccess(plan, new Date());
    const isAcknowledged = subscription.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING';
    // A resubscription in the Play Store app names the account of the expired purchase.
    const accountIds =
      subscription.externalAccountIdentifiers ??
      subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;

    return {
      purchaseId: token,
      buyerId: accountIds?.obfuscatedExternalAccountId,
      replacedPurchaseId: isGranted ? subscription.linkedPurchaseToken : null,
      acknowledge: isGranted && !isAcknowledged ? () => this.acknowledgePurchase(token) : undefined,
      ...plan,
    };
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  private async acknowledgePurchase(token: string): Promise<void> {
    try {
      await this.purchases.subscriptions.acknowledge({
        packageName: this.config.GOOGLE_PLAY_PACKAGE_NAME,
        subscriptionId: this.config.PLAN_PRODUCT_ID,
        token,
        requestBody: {},
      });
    } catch (error) {
      throw createOutageException(getErrorStatus(error));
    }
  }
}
