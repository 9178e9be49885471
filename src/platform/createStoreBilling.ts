import { Platform } from 'react-native';

import { StoreBilling, type NativePurchase } from '../../modules/store-billing';
import type { Billing, PurchaseStatus } from '../services/Billing';

const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function createStoreBilling(productId: string): Billing {
  const storeName = Platform.OS === 'ios' ? 'apple' : 'google';

  async function finishPurchase(): Promise<void> {
    await StoreBilling.finishTransactions?.(productId);
  }

  function toPurchaseStatus(purchase: NativePurchase): PurchaseStatus {
    return purchase.state === 'purchased' ? { ...purchase, finish: finishPurchase } : purchase;
  }

  return {
    storeName,
    manageUrl: MANAGE_URLS[storeName],
    getPrice: () => StoreBilling.getPrice(productId),
    getStatus: async () => toPurchaseStatus(await StoreBilling.getUnfinishedPurchase(productId)),
    purchase: async (userId) => toPurchaseStatus(await StoreBilling.purchase(productId, userId)),
    restore: async () => toPurchaseStatus(await StoreBilling.restore(productId)),
    addListener(listener) {
      const subscription = StoreBilling.addListener('onPurchaseUpdate', listener);

      return () => subscription.remove();
    },
  };
}
