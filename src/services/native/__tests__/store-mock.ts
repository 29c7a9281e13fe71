import { UNLOCK_PRODUCT_ID } from '../../billing'

export const { ErrorCode } = jest.requireActual('expo-iap')

/** Google Play, as expo-iap presents it. */
export const store = { displayPrice: '', purchases: [] }
let updateListener

export function resetStore() {
  Object.assign(store, { displayPrice: '4,99 €', purchases: [] })
}

export function addPaidPurchase() {
  const purchase = { id: 'GPA.1', productId: UNLOCK_PRODUCT_ID, purchaseState: 'purchased' }
  store.purchases.push({ ...purchase, isAcknowledgedAndroid: false })
}

export const initConnection = async () => true
export const purchaseUpdatedListener = listener => (updateListener = listener)
export const purchaseErrorListener = jest.fn()
export const restorePurchases = async () => undefined
export const getAvailablePurchases = async () => store.purchases

export async function fetchProducts({ skus }) {
  return skus.map(id => ({ id, displayPrice: store.displayPrice }))
}

/** The outcome arrives as an event, after the call has resolved. */
export async function requestPurchase() {
  setTimeout(() => {
    addPaidPurchase()
    updateListener(store.purchases[0])
  })
  return null
}

export async function finishTransaction({ purchase }) {
  purchase.isAcknowledgedAndroid = true
}
