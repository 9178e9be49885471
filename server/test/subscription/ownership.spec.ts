import { addGooglePurchase, STORES } from '../support/vendors/store-purchases.js';
import { it } from '../support/vendors/subscriber-fixture.js';

const CONFLICT = { status: 409, body: { code: 'purchase_in_use' } };

describe.for(STORES)('the owner of a purchase in $storeName', ({ addPurchase }) => {
  it('is its buyer, even if another account sends the receipt first', async ({
    user,
    otherUser,
    vendors,
  }) => {
    const request = await addPurchase(vendors, { buyerId: user.userId });

    expect(await otherUser.verifyReceipt(request)).toMatchObject(CONFLICT);
    expect([await user.canSync(), await otherUser.canSync()]).toEqual([true, false]);
  });

  it('is the first account to send the receipt when it names no buyer', async ({
    user,
    otherUser,
    vendors,
  }) => {
    const request = await addPurchase(vendors);
    await user.verifyReceipt(request).expect(200);

    expect(await otherUser.verifyReceipt(request)).toMatchObject(CONFLICT);
  });

  it('is one account when two send the receipt concurrently', async ({
    user,
    otherUser,
    vendors,
  }) => {
    const request = await addPurchase(vendors);

    const responses = await Promise.all([
      user.verifyReceipt(request),
      otherUser.verifyReceipt(request),
    ]);

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 409]));
  });

  it('can be a new account once its buyer is deleted', async ({ user, otherUser, vendors }) => {
    const request = await addPurchase(vendors, { buyerId: user.userId });
    await user.verifyReceipt(request).expect(200);
    await user.deleteAccount();

    expect((await otherUser.verifyReceipt(request)).body.status).toBe('active');
  });

  it('changes when another account pays for it again', async ({ user, otherUser, vendors }) => {
    await user.verifyReceipt(await addPurchase(vendors, { id: '1001', buyerId: user.userId }));

    await otherUser.verifyReceipt(
      await addPurchase(vendors, { id: '1001', buyerId: otherUser.userId }),
    );

    expect([await user.canSync(), await otherUser.canSync()]).toEqual([false, true]);
  });
});

describe('a Google Play purchase that follows another', () => {
  it('retires the token that it replaces', async ({ user, otherUser, vendors }) => {
    const request = await addGooglePurchase(vendors, { buyerId: user.userId });
    await user.verifyReceipt(request).expect(200);
    const fields = { linkedPurchaseToken: request.receipt };

    await otherUser.verifyReceipt(
      await addGooglePurchase(vendors, { buyerId: otherUser.userId, fields }),
    );

    expect([await user.canSync(), await otherUser.canSync()]).toEqual([false, true]);
  });

  it('grants nothing when the replaced token is sent afterwards', async ({
    user,
    otherUser,
    vendors,
  }) => {
    const replacedRequest = await addGooglePurchase(vendors, { buyerId: user.userId });
    const fields = { linkedPurchaseToken: replacedRequest.receipt };
    await otherUser.verifyReceipt(
      await addGooglePurchase(vendors, { buyerId: otherUser.userId, fields }),
    );

    await user.verifyReceipt(replacedRequest);

    expect(await user.canSync()).toBe(false);
  });

  it('stays with the holder of the replaced token when it names no buyer', async ({
    user,
    otherUser,
    vendors,
  }) => {
    const replacedRequest = await addGooglePurchase(vendors);
    await user.verifyReceipt(replacedRequest).expect(200);
    const fields = { linkedPurchaseToken: replacedRequest.receipt };

    const response = await otherUser.verifyReceipt(await addGooglePurchase(vendors, { fields }));

    expect(response).toMatchObject(CONFLICT);
  });

  it('stays with the previous buyer when it is made in the Play Store app', async ({
    user,
    otherUser,
    vendors,
  }) => {
    const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: user.userId };
    const fields = { outOfAppPurchaseContext: { expiredExternalAccountIdentifiers } };

    const response = await otherUser.verifyReceipt(await addGooglePurchase(vendors, { fields }));

    expect(response).toMatchObject(CONFLICT);
  });
});
