import { UNLOCK_PRODUCT_ID, type Purchase, type PurchaseOutcome } from '@/services/billing'
import { createErrorLogger } from '@/services/logger'

import { getCurrentTimestamp, isUnlocked, type AppContext } from './app-context'
import { commitChanges, runTransaction } from './transactions'

/**
 * Stores the entitlement, and only then finishes the transaction: the store reports an unfinished
 * purchase again, so a failed write cannot lose it.
 */
async function grantPurchase(context: AppContext, purchase: Purchase): Promise<void> {
  const { productId, transactionId } = purchase
  await runTransaction(context, async state => {
    if (isUnlocked(state)) return
    const verifiedAt = getCurrentTimestamp(context)
    await commitChanges(context, {
      entitlement: { unlocked: true, productId, transactionId, verifiedAt },
    })
  })
  // The next reconciliation finishes it again.
  await context.services.billing
    .finishPurchase({ productId, transactionId })
    .catch(createErrorLogger(context.services.logger, 'finishPurchase'))
}

/** Resolves with true when `purchases` include the unlock. An empty list never revokes it. */
async function grantOwnedUnlock(context: AppContext, purchases: Purchase[]): Promise<boolean> {
  const purchase = purchases.find(({ productId }) => productId === UNLOCK_PRODUCT_ID)
  if (purchase) await grantPurchase(context, purchase)
  return purchase !== undefined
}

export async function purchaseUnlock(context: AppContext): Promise<PurchaseOutcome['status']> {
  const outcome = await context.services.billing.purchase()
  if (outcome.status === 'purchased') await grantPurchase(context, outcome)
  return outcome.status
}

/** Resolves with true when the store account owns the unlock. */
export async function restorePurchases(context: AppContext): Promise<boolean> {
  return grantOwnedUnlock(context, await context.services.billing.restore())
}

/**
 * Grants purchases that complete outside the Unlock sheet: now, whenever the app returns to the
 * foreground, and when the store reports one. Returns the function that stops it.
 */
export function startPurchaseReconciliation(context: AppContext): () => void {
  const { billing, device, logger } = context.services
  const reconcilePurchases = (): void => {
    billing
      .getOwnedPurchases()
      .then(purchases => grantOwnedUnlock(context, purchases))
      .catch(createErrorLogger(logger, 'reconcilePurchases'))
  }
  const unsubscribeFromPurchases = billing.subscribeToPurchases(purchase => {
    grantOwnedUnlock(context, [purchase]).catch(createErrorLogger(logger, 'grantReportedPurchase'))
  })
  const unsubscribeFromForeground = device.subscribeToForeground(isForeground => {
    if (isForeground) reconcilePurchases()
  })
  reconcilePurchases()
  return () => {
    unsubscribeFromPurchases()
    unsubscribeFromForeground()
  }
}
