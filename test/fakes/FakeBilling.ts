import type { Billing, PurchaseStatus } from '../../src/services/Billing';

/** Like a real store, it reports a purchase through `getStatus` until the purchase is finished. */
export class FakeBilling implements Billing {
  readonly storeName = 'apple';
  readonly manageUrl = 'https://store.invalid/subscriptions';
  status: PurchaseStatus = { state: 'none' };

  private readonly listeners = new Set<() => void>();

  getPrice = jest.fn(async () => '€2.49');
  getStatus = jest.fn(async () => this.status);
  purchase = jest.fn(async (_userId: string) => this.addPurchase());
  restore = jest.fn(async (): Promise<PurchaseStatus> => ({ state: 'none' }));

  addListener(listener: () => void) {
    this.listeners.add(listener);

    return () => void this.listeners.delete(listener);
  }

  /** `receipt` selects the status that the fake API reports, for example `dev:lapsed`. */
  addPurchase(receipt = 'dev:active'): PurchaseStatus {
    const finish = async () => {
      this.status = { state: 'none' };
    };
    this.status = { state: 'purchased', receipt, finish };

    return this.status;
  }

  notifyListeners() {
    this.listeners.forEach((listener) => listener());
  }
}
