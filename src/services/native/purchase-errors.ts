import { ErrorCode } from 'expo-iap'

import { getErrorCode } from '../error-code'

type PurchaseErrorKind = 'alreadyOwned' | 'cancelled' | 'pending' | 'refused' | 'unreachable'

const ERROR_KINDS = new Map<string | null, PurchaseErrorKind>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  [ErrorCode.ConnectionClosed, 'unreachable'],
  [ErrorCode.InitConnection, 'unreachable'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.NotPrepared, 'unreachable'],
  [ErrorCode.QueryProduct, 'unreachable'],
  [ErrorCode.RemoteError, 'unreachable'],
  [ErrorCode.ServiceDisconnected, 'unreachable'],
  [ErrorCode.ServiceError, 'unreachable'],
  [ErrorCode.ServiceTimeout, 'unreachable'],
  [ErrorCode.SyncError, 'unreachable'],
])

/** Classifies an error event or a rejection of `requestPurchase`. */
export function classifyPurchaseError(error: unknown): PurchaseErrorKind {
  return ERROR_KINDS.get(getErrorCode(error)) ?? 'refused'
}
