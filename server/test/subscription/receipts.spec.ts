import { decodeJwt } from 'jose';

import { createAppStoreSigner } from '../support/vendors/app-store-signer.js';
import { addApplePurchase, addGooglePurchase, STORES } from '../support/vendors/store-purchases.js';
import { it } from '../support/vendors/subscriber-fixture.js';

const REFUSAL = { status: 422, body: { code: 'invalid_receipt' } };
const OUTAGE = { status: 503, body: { code: 'store_unavailable' } };

describe.for(STORES)('a receipt of $storeName', ({ addPurchase }) => {
  it('is refused for another product', async ({ user, vendors }) => {
    const request = await addPurchase(vendors, { productId: 'another_product' });

    expect(await user.verifyReceipt(request)).toMatchObject(REFUSAL);
  });

  it.for(['dev:active', '..', 'unknown'])(
    'is refused when it is "%s"',
    async (receipt, { user, vendors }) => {
      const { store } = await addPurchase(vendors);

      expect(await user.verifyReceipt({ store, receipt })).toMatchObject(REFUSAL);
      expect(await user.getSubscription()).toEqual({ status: 'none', currentPeriodEnd: null });
    },
  );

  it.for(['failing', 'unresponsive'] as const)(
    'gets 503 while the store is %s',
    async (availability, { user, vendors }) => {
      vendors.availability = availability;

      expect(await user.verifyReceipt(await addPurchase(vendors))).toMatchObject(OUTAGE);
    },
  );
});

describe('an App Store receipt', () => {
  it('is refused for another app', async ({ user, vendors }) => {
    const request = await addApplePurchase(vendors, { transaction: { bundleId: 'another.app' } });

    expect(await user.verifyReceipt(request)).toMatchObject(REFUSAL);
  });

  it('gets 503, not a refusal, while the App Store does not list it yet', async ({
    user,
    vendors,
  }) => {
    const request = await addApplePurchase(vendors);
    vendors.appStoreItems.clear();

    expect(await user.verifyReceipt(request)).toMatchObject(OUTAGE);
  });

  it('is refused when its signature belongs to another payload', async ({ user, vendors }) => {
    const [header, payload] = (await addApplePurchase(vendors)).receipt.split('.');
    const [, , signature] = (await addApplePurchase(vendors)).receipt.split('.');
    const receipt = `${header}.${payload}.${signature}`;

    expect(await user.verifyReceipt({ store: 'apple', receipt })).toMatchObject(REFUSAL);
  });

  it.for(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
    'is refused when an untrusted root signed it for %s',
    async (environment, { user, vendors }) => {
      const request = await addApplePurchase(vendors, { environment });
      const untrustedSigner = await createAppStoreSigner();
      const receipt = await untrustedSigner.signPayload(decodeJwt(request.receipt));

      expect(await user.verifyReceipt({ ...request, receipt })).toMatchObject(REFUSAL);
    },
  );
});

describe('a Google Play purchase', () => {
  it('is acknowledged once it is granted', async ({ user, vendors }) => {
    const request = await addGooglePurchase(vendors);

    await user.verifyReceipt(request);

    expect(vendors.acknowledgedTokens).toEqual([request.receipt]);
  });

  it('is acknowledged at the next check when the first attempt failed', async ({
    user,
    vendors,
  }) => {
    const request = await addGooglePurchase(vendors);
    vendors.isAcknowledgementFailing = true;
    await user.verifyReceipt(request).expect(503);
    vendors.isAcknowledgementFailing = false;
    await user.ageSubscription({ checkedDaysAgo: 1, endsInDays: 29 });

    await user.getSubscription();

    expect(vendors.acknowledgedTokens).toEqual([request.receipt]);
  });

  it.for([
    ['unpaid', { state: 'PENDING' }],
    [
      'already acknowledged',
      { fields: { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' } },
    ],
  ] as const)('is not acknowledged when it is %s', async ([, options], { user, vendors }) => {
    await user.verifyReceipt(await addGooglePurchase(vendors, options)).expect(200);

    expect(vendors.acknowledgedTokens).toEqual([]);
  });

  it('gets 503, not a refusal, when Google refuses the service account', async ({
    user,
    vendors,
  }) => {
    vendors.isServiceAccountValid = false;

    expect(await user.verifyReceipt(await addGooglePurchase(vendors))).toMatchObject(OUTAGE);
  });
});
