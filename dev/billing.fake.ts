import { StoreUnreachableError } from '@/domain/errors'
import {
  UNLOCK_PRODUCT_ID,
  type Billing,
  type Purchase,
  type PurchaseOutcome,
} from '@/services/billing'
import { waitMilliseconds } from '@/utils/async'

export const BILLING_MODES = ['ok', 'offline', 'refuse', 'slow', 'cancel', 'pending'] as const

export type BillingMode = (typeof BILLING_MODES)[number]

export class FakeBilling implements Billing {
  /** `offline` and `slow` affect every call; `refuse`, `cancel` and `pending` only `purchase`. */
  mode: BillingMode = 'ok'
  /** The duration of each call in `slow` mode. */
  delayMs = 3000
  price = '$4.99'

  readonly ownedPurchases: Purchase[] = []
  readonly finishedPurchases: Purchase[] = []
  purchaseCallCount = 0
  restoreCallCount = 0
  hasPendingPurchase = false

  private readonly listeners = new Set<(purchase: Purchase) => void>()

  async getProduct(): Promise<string> {
    await this.connectToStore()
    return this.price
  }

  async purchase(): Promise<PurchaseOutcome> {
    this.purchaseCallCount += 1
    await this.connectToStore()
    if (this.mode === 'refuse') return { status: 'refused' }
    if (this.mode === 'cancel') return { status: 'cancelled' }
    this.hasPendingPurchase = this.mode === 'pending'
    if (this.hasPendingPurchase) return { status: 'pending' }
    return { status: 'purchased', ...this.addOwnedPurchase() }
  }

  restore(): Promise<Purchase[]> {
    this.restoreCallCount += 1
    return this.getOwnedPurchases()
  }

  async getOwnedPurchases(): Promise<Purchase[]> {
    await this.connectToStore()
    return [...this.ownedPurchases]
  }

  async isPurchasePending(): Promise<boolean> {
    await this.connectToStore()
    return this.hasPendingPurchase
  }

  async finishPurchase({ productId, transactionId }: Purchase): Promise<void> {
    await this.connectToStore()
    if (this.finishedPurchases.some(purchase => purchase.transactionId === transactionId)) return
    this.finishedPurchases.push({ productId, transactionId })
  }

  subscribeToPurchases(listener: (purchase: Purchase) => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Makes the store account own the unlock, without notifying subscribers. It is idempotent. */
  addOwnedPurchase(): Purchase {
    const ownedPurchase = this.ownedPurchases.find(item => item.productId === UNLOCK_PRODUCT_ID)
    if (ownedPurchase) return ownedPurchase
    const purchase = { productId: UNLOCK_PRODUCT_ID, transactionId: 'fake-transaction-1' }
    this.ownedPurchases.push(purchase)
    return purchase
  }

  /** Completes the purchase that `pending` mode deferred, and notifies subscribers. */
  approvePendingPurchase(): void {
    if (!this.hasPendingPurchase) throw new Error('approval failed: hasPendingPurchase=false')
    this.hasPendingPurchase = false
    const purchase = this.addOwnedPurchase()
    this.listeners.forEach(listener => listener(purchase))
  }

  private async connectToStore(): Promise<void> {
    if (this.mode === 'slow') await waitMilliseconds(this.delayMs)
    if (this.mode === 'offline') throw new StoreUnreachableError('store unreachable: mode=offline')
  }
}
