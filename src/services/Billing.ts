export type StoreName = 'apple' | 'google';

export type PurchaseStatus =
  | { state: 'none' }
  /** The user closed the store's sheet. */
  | { state: 'canceled' }
  /** The store waits for an approval or a slow payment. */
  | { state: 'pending' }
  /** `getStatus` keeps returning a new purchase until the server has it and `finish` is called. */
  | { state: 'purchased'; receipt: string; finish: () => Promise<void> };

/** The monthly plan in this phone's app store. Each method rejects when the store fails. */
export interface Billing {
  storeName: StoreName;
  /** The store's page for canceling the plan or changing its payment method. */
  manageUrl: string;
  /** Returns the monthly price, formatted by the store. */
  getPrice(): Promise<string>;
  /** Returns the purchase that is pending or unfinished. It never prompts the user. */
  getStatus(): Promise<PurchaseStatus>;
  /** Binds the purchase to `userId`. */
  purchase(userId: string): Promise<PurchaseStatus>;
  /** Returns the store account's current purchase. It may ask for the store password. */
  restore(): Promise<PurchaseStatus>;
  /** Reports a purchase that completes outside `purchase`. Returns a function that removes the listener. */
  addListener(listener: () => void): () => void;
}
