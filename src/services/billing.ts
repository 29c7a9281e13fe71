export const UNLOCK_PRODUCT_ID = 'purrlapse.full_version'

/** A completed store transaction. */
export interface Purchase {
  productId: string
  transactionId: string
}

export type PurchaseOutcome =
  | ({ status: 'purchased' } & Purchase)
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'refused' }

/** The app store's billing. A method that cannot reach it rejects with `StoreUnreachableError`. */
export interface Billing {
  /** Resolves with the localized price of the unlock. */
  getProduct(): Promise<string>
  purchase(): Promise<PurchaseOutcome>
  /** Synchronizes with the store, which can ask the user to sign in, and lists owned products. */
  restore(): Promise<Purchase[]>
  /** Lists owned products, finished or not, without prompting the user. */
  getOwnedPurchases(): Promise<Purchase[]>
  /** True when the store lists an unpaid purchase of the unlock. The App Store lists none. */
  isPurchasePending(): Promise<boolean>
  /** Acknowledges `purchase`. Call it only after the entitlement is stored; it is idempotent. */
  finishPurchase(purchase: Purchase): Promise<void>
  /** Reports purchases that complete outside `purchase()`. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (purchase: Purchase) => void): () => void
}
