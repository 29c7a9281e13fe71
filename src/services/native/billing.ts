import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase as StorePurchase,
} from 'expo-iap'

import { type Billing, type Purchase, type PurchaseOutcome, UNLOCK_PRODUCT_ID } from '../billing'
import { createErrorLogger, type Logger } from '../logger'
import { classifyPurchaseError } from './purchase-errors'
import { createStoreConnection } from './store-connection'

interface PurchaseRequest {
  resolve: (storePurchase: StorePurchase) => void
  reject: (error: unknown) => void
}

function isUnlockPurchase(storePurchase: StorePurchase): boolean {
  return storePurchase.productId === UNLOCK_PRODUCT_ID
}

function isPaid(storePurchase: StorePurchase): boolean {
  return storePurchase.purchaseState === 'purchased'
}

function isAcknowledged(storePurchase: StorePurchase): boolean {
  return 'isAcknowledgedAndroid' in storePurchase && storePurchase.isAcknowledgedAndroid === true
}

async function fetchUnlockPrice(): Promise<string> {
  const products = await fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' })
  const price = products?.[0]?.displayPrice
  // For a product that it does not list, Google Play returns a placeholder with an empty price.
  if (!price) throw new Error(`store returned no price: productId=${UNLOCK_PRODUCT_ID}`)
  return price
}

async function isPurchasePending(): Promise<boolean> {
  const storePurchases = await getAvailablePurchases()
  return storePurchases.filter(isUnlockPurchase).some(item => item.purchaseState === 'pending')
}

export function createBilling(logger: Logger): Billing {
  const connection = createStoreConnection(() => {
    purchaseUpdatedListener(handlePurchaseUpdate)
    purchaseErrorListener(error => activeRequest?.reject(error))
  })
  const subscribers = new Set<(purchase: Purchase) => void>()
  /** By transaction ID: `finishTransaction` needs the store's own object. */
  const paidPurchases = new Map<string, StorePurchase>()
  const finishedTransactionIds = new Set<string>()
  let activeRequest: PurchaseRequest | null = null
  let activeOutcome: Promise<PurchaseOutcome> | null = null

  function trackPurchase(storePurchase: StorePurchase): Purchase {
    paidPurchases.set(storePurchase.id, storePurchase)
    return { productId: storePurchase.productId, transactionId: storePurchase.id }
  }

  function handlePurchaseUpdate(storePurchase: StorePurchase): void {
    if (!isUnlockPurchase(storePurchase)) return
    if (activeRequest) {
      activeRequest.resolve(storePurchase)
    } else if (isPaid(storePurchase) && !paidPurchases.has(storePurchase.id)) {
      const purchase = trackPurchase(storePurchase)
      subscribers.forEach(subscriber => subscriber(purchase))
    }
  }

  /** Settles with the first of: an update event, an error event, or the call's own result. */
  function requestUnlock(): Promise<StorePurchase> {
    return new Promise<StorePurchase>((resolve, reject) => {
      activeRequest = { resolve, reject }
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: UNLOCK_PRODUCT_ID }, google: { skus: [UNLOCK_PRODUCT_ID] } },
      }).then(result => {
        // iOS emits no event for a transaction that it has already reported.
        const storePurchase = Array.isArray(result) ? result.find(isUnlockPurchase) : result
        if (storePurchase) resolve(storePurchase)
      }, reject)
    }).finally(() => {
      activeRequest = null
    })
  }

  function getOutcome(storePurchase: StorePurchase): PurchaseOutcome {
    if (!isPaid(storePurchase)) return { status: 'pending' }
    return { status: 'purchased', ...trackPurchase(storePurchase) }
  }

  async function purchaseUnlock(): Promise<PurchaseOutcome> {
    try {
      return getOutcome(await requestUnlock())
    } catch (error) {
      const errorKind = classifyPurchaseError(error)
      if (errorKind === 'unreachable') throw error
      if (errorKind === 'refused') logger.logError('purchaseUnlock', error)
      if (errorKind !== 'alreadyOwned') return { status: errorKind }
      const ownedPurchase = (await getAvailablePurchases()).find(isUnlockPurchase)
      return ownedPurchase ? getOutcome(ownedPurchase) : { status: 'refused' }
    }
  }

  async function listOwnedPurchases(): Promise<Purchase[]> {
    const storePurchases = await getAvailablePurchases()
    return storePurchases.filter(isUnlockPurchase).filter(isPaid).map(trackPurchase)
  }

  async function restoreOwnedPurchases(): Promise<Purchase[]> {
    await restorePurchases()
    const purchases = await listOwnedPurchases()
    // Google Play answers from a cache, so an empty list counts only if the store is reachable.
    if (purchases.length === 0) await fetchUnlockPrice()
    return purchases
  }

  async function finishPurchase({ transactionId }: Purchase): Promise<void> {
    if (finishedTransactionIds.has(transactionId)) return
    if (!paidPurchases.has(transactionId)) await listOwnedPurchases()
    const storePurchase = paidPurchases.get(transactionId)
    if (!storePurchase || isAcknowledged(storePurchase)) return
    await finishTransaction({ purchase: storePurchase, isConsumable: false })
    finishedTransactionIds.add(transactionId)
  }

  return {
    getProduct: () => connection.run('getProduct', fetchUnlockPrice),
    getOwnedPurchases: () => connection.run('getOwnedPurchases', listOwnedPurchases),
    isPurchasePending: () => connection.run('isPurchasePending', isPurchasePending),
    restore: () => connection.run('restore', restoreOwnedPurchases),
    finishPurchase: purchase => connection.run('finishPurchase', () => finishPurchase(purchase)),

    purchase() {
      // Events do not identify their request, so concurrent calls share one.
      activeOutcome ??= connection.run('purchase', purchaseUnlock).finally(() => {
        activeOutcome = null
      })
      return activeOutcome
    },

    subscribeToPurchases(listener) {
      subscribers.add(listener)
      // Events need an open connection. After a failure, the next store call reconnects.
      connection
        .run('subscribeToPurchases', async () => undefined)
        .catch(createErrorLogger(logger, 'subscribeToPurchases'))
      return () => {
        subscribers.delete(listener)
      }
    },
  }
}
