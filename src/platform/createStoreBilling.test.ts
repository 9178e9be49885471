import assert from 'node:assert';
import { Platform } from 'react-native';

import { StoreBilling } from '../../modules/store-billing';
import { createStoreBilling } from './createStoreBilling';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    getPrice: jest.fn(async (productId) => `price of ${productId}`),
    getUnfinishedPurchase: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    addListener: jest.fn(),
    finishTransactions: process.env.EXPO_OS === 'ios' ? jest.fn() : undefined,
  }),
}));

const nativeModule = jest.mocked(StoreBilling);
const billing = createStoreBilling('monthly');
const isIos = Platform.OS === 'ios';

it('names the platform’s store', () => {
  expect(billing.storeName).toBe(isIos ? 'apple' : 'google');
});

it('returns the store’s price of the product', async () => {
  expect(await billing.getPrice()).toBe('price of monthly');
});

it('passes the product ID and the user ID to the store', async () => {
  nativeModule.purchase.mockResolvedValue({ state: 'canceled' });

  await billing.purchase('user-id');

  expect(nativeModule.purchase).toHaveBeenCalledWith('monthly', 'user-id');
});

it('reports a pending purchase', async () => {
  nativeModule.getUnfinishedPurchase.mockResolvedValue({ state: 'pending' });

  expect(await billing.getStatus()).toEqual({ state: 'pending' });
});

it('returns the receipt of a restored purchase', async () => {
  nativeModule.restore.mockResolvedValue({ state: 'purchased', receipt: 'receipt' });

  expect(await billing.restore()).toMatchObject({ state: 'purchased', receipt: 'receipt' });
});

it('finishes transactions only on iOS', async () => {
  nativeModule.restore.mockResolvedValue({ state: 'purchased', receipt: 'receipt' });
  const status = await billing.restore();
  assert(status.state === 'purchased');

  await status.finish();

  const finishCalls = jest.mocked(StoreBilling.finishTransactions)?.mock.calls ?? [];
  expect(finishCalls).toEqual(isIos ? [['monthly']] : []);
});

it('removes its native listener', () => {
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });

  const removeListener = billing.addListener(jest.fn());
  removeListener();

  expect(remove).toHaveBeenCalled();
});
