import { UNLOCK_PRODUCT_ID, type Purchase, type PurchaseOutcome } from '@/services/billing'
import { createErrorLogger } from '@/services/logger'

import { getCurrentTimestamp, isUnlocked, type AppContext, type AppState } from './app-context'
import { updateSettings } from './settings-actions'
import { commitChanges, runTransaction } from './transactions'

/** The App Store never reports a declined Ask to Buy request, which expires after a day. */
const PENDING_PURCHASE_LIFETIME_MS = 24 * 60 * 60 * 1000

type RestoreOutcome = 'restored' | 'pending' | 'none'

/** True for a day after the store last reported a purchase that waits for approval. */
export function isAwaitingApproval({ settings }: AppState, now: Date): boolean {
  if (settings.purchasePendingAt === null) return false
  const ageMs = Math.abs(now.getTime() - Date.parse(settings.purchasePendingAt))
  return ageMs < PENDING_PURCHASE_LIFETIME_MS
}

/** Changes the state first, so that the Unlock sheet follows it on a full disk too. */
async function setPurchasePendingAt(
  context: AppContext,
  purchasePendingAt: string | null
): Promise<void> {
  context.store.setState(({ settings }) => ({ settings: { ...settings, purchasePendingAt } }))
  await updateSettings(context, {}).catch(
    createErrorLogger(context.services.logger, 'setPurchasePendingAt')
  )
}

function recordPendingPurchase(context: AppContext): Promise<void> {
  return setPurchasePendingAt(context, getCurrentTimestamp(context))
}

/** Allows another attempt. The store never charges twice for a non-consumable product. */
export function clearPendingPurchase(context: AppContext): Promise<void> {
  return setPurchasePendingAt(context, null)
}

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

/** Grants the unlock if `purchases` include it, and otherwise asks for a pending one. */
async function reconcilePurchases(context: AppContext, purchases: Purchase[]): Promise<void> {
  if (await grantOwnedUnlock(context, purchases)) return
  if (await context.services.billing.isPurchasePending()) await recordPendingPurchase(context)
}

export async function purchaseUnlock(context: AppContext): Promise<PurchaseOutcome['status']> {
  const outcome = await context.services.billing.purchase()
  if (outcome.status === 'purchased') await grantPurchase(context, outcome)
  if (outcome.status === 'pending') await recordPendingPurchase(context)
  return outcome.status
}

export async function restorePurchases(context: AppContext): Promise<RestoreOutcome> {
  const { billing, clock } = context.services
  await reconcilePurchases(context, await billing.restore())
  const state = context.store.getState()
  if (isUnlocked(state)) return 'restored'
  return isAwaitingApproval(state, clock.getCurrentTime()) ? 'pending' : 'none'
}

/**
 * Grants purchases that complete outside the Unlock sheet: now, whenever the app returns to the
 * foreground, and when the store reports one. Returns the function that stops it.
 */
export function startPurchaseReconciliation(context: AppContext): () => void {
  const { billing, device, logger } = context.services
  const queryPurchases = (): void => {
    billing
      .getOwnedPurchases()
      .then(purchases => reconcilePurchases(context, purchases))
      .catch(createErrorLogger(logger, 'reconcilePurchases'))
  }
  const unsubscribeFromPurchases = billing.subscribeToPurchases(purchase => {
    grantOwnedUnlock(context, [purchase]).catch(createErrorLogger(logger, 'grantReportedPurchase'))
  })
  const unsubscribeFromForeground = device.subscribeToForeground(isForeground => {
    if (isForeground) queryPurchases()
  })
  queryPurchases()
  return () => {
    unsubscribeFromPurchases()
    unsubscribeFromForeground()
  }
}
