import * as iap from 'expo-iap'

import { StoreUnreachableError } from '@/domain/errors'
import { yieldToEventLoop } from '@/utils/async'

import { UNLOCK_PRODUCT_ID } from '../../billing'
import { createBilling } from '../billing'

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}))

const PAID = { id: 'transaction-1', productId: UNLOCK_PRODUCT_ID, purchaseState: 'purchased' }
const PENDING = { ...PAID, purchaseState: 'pending' }
const PURCHASE = { productId: UNLOCK_PRODUCT_ID, transactionId: 'transaction-1' }
const PURCHASED_OUTCOME = { status: 'purchased', ...PURCHASE }

let billing

async function emitUpdate(storePurchase) {
  await yieldToEventLoop()
  iap.purchaseUpdatedListener.mock.calls[0][0](storePurchase)
}

async function emitError(code) {
  await yieldToEventLoop()
  iap.purchaseErrorListener.mock.calls[0][0]({ code })
}

async function purchaseWithEvent(emitEvent) {
  const [outcome] = await Promise.all([billing.purchase(), emitEvent()])
  return outcome
}

function addSubscriber() {
  const subscriber = jest.fn()
  billing.subscribeToPurchases(subscriber)
  return subscriber
}

beforeEach(() => {
  jest.resetAllMocks()
  iap.initConnection.mockResolvedValue(true)
  iap.fetchProducts.mockResolvedValue([{ id: UNLOCK_PRODUCT_ID, displayPrice: '4,99 €' }])
  iap.getAvailablePurchases.mockResolvedValue([])
  iap.requestPurchase.mockResolvedValue(null)
  billing = createBilling({ logError: jest.fn() })
})

it('reports the store as unreachable for a placeholder product without a price', async () => {
  iap.fetchProducts.mockResolvedValue([{ id: UNLOCK_PRODUCT_ID, displayPrice: '' }])
  await expect(billing.getProduct()).rejects.toThrow(StoreUnreachableError)
})

it.each([
  [PENDING, true],
  [PAID, false],
])('reports whether %j is pending', async (storePurchase, expected) => {
  iap.getAvailablePurchases.mockResolvedValue([storePurchase])
  await expect(billing.isPurchasePending()).resolves.toBe(expected)
})

describe('connection', () => {
  it('stays closed until the first call', () => {
    expect(iap.initConnection).not.toHaveBeenCalled()
  })

  it('opens once for concurrent calls', async () => {
    await Promise.all([billing.getProduct(), billing.getOwnedPurchases()])
    expect(iap.initConnection).toHaveBeenCalledTimes(1)
  })

  it('opens after both listeners are registered', async () => {
    iap.initConnection.mockImplementation(async () => {
      expect(iap.purchaseUpdatedListener).toHaveBeenCalled()
      expect(iap.purchaseErrorListener).toHaveBeenCalled()
      return true
    })
    await expect(billing.getOwnedPurchases()).resolves.toEqual([])
  })

  it.each(['getProduct', 'purchase', 'restore', 'getOwnedPurchases'])(
    'makes %s unreachable when it fails',
    async methodName => {
      iap.initConnection.mockRejectedValue({ code: 'init-connection' })
      await expect(billing[methodName]()).rejects.toThrow(StoreUnreachableError)
    }
  )

  it('is unreachable when initConnection resolves with false', async () => {
    iap.initConnection.mockResolvedValue(false)
    await expect(billing.getProduct()).rejects.toThrow(StoreUnreachableError)
  })

  it('reopens after a failure without duplicating listeners', async () => {
    iap.fetchProducts.mockRejectedValueOnce({ code: 'service-disconnected' })
    await expect(billing.getProduct()).rejects.toThrow('service-disconnected')
    await billing.getProduct()
    expect(iap.initConnection).toHaveBeenCalledTimes(2)
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1)
  })
})

describe('getProduct', () => {
  it('resolves with the localized price', async () => {
    await expect(billing.getProduct()).resolves.toBe('4,99 €')
  })

  it('is unreachable when the store lists no product', async () => {
    iap.fetchProducts.mockResolvedValue([])
    await expect(billing.getProduct()).rejects.toThrow(StoreUnreachableError)
  })
})

describe('purchase', () => {
  it('resolves with the transaction of an update event', async () => {
    await expect(purchaseWithEvent(() => emitUpdate(PAID))).resolves.toEqual(PURCHASED_OUTCOME)
  })

  it.each([[PAID], [[PAID]]])('resolves from the result %j without an event', async result => {
    iap.requestPurchase.mockResolvedValue(result)
    await expect(billing.purchase()).resolves.toEqual(PURCHASED_OUTCOME)
  })

  it('leaves the transaction unfinished', async () => {
    await purchaseWithEvent(() => emitUpdate(PAID))
    expect(iap.finishTransaction).not.toHaveBeenCalled()
  })

  it.each(['pending', 'unknown'])('is pending in the state %s', async purchaseState => {
    const outcome = await purchaseWithEvent(() => emitUpdate({ ...PAID, purchaseState }))
    expect(outcome).toEqual({ status: 'pending' })
  })

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['billing-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('maps the error event %s to %s', async (code, status) => {
    await expect(purchaseWithEvent(() => emitError(code))).resolves.toEqual({ status })
  })

  it.each([
    'network-error',
    'service-error',
    'service-disconnected',
    'service-timeout',
    'init-connection',
    'sync-error',
  ])('is unreachable on the error event %s', async code => {
    await expect(purchaseWithEvent(() => emitError(code))).rejects.toThrow(StoreUnreachableError)
  })

  it('maps a rejection like an error event', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' })
    await expect(billing.purchase()).resolves.toEqual({ status: 'cancelled' })
  })

  it('keeps the first outcome when an error event follows', async () => {
    const outcome = billing.purchase()
    await emitUpdate(PAID)
    await emitError('network-error')
    await expect(outcome).resolves.toEqual(PURCHASED_OUTCOME)
  })

  it.each([
    [[PAID], PURCHASED_OUTCOME],
    [[PENDING], { status: 'pending' }],
    [[], { status: 'refused' }],
  ])('queries on already-owned, finding %j', async (storePurchases, expectedOutcome) => {
    iap.getAvailablePurchases.mockResolvedValue(storePurchases)
    await expect(purchaseWithEvent(() => emitError('already-owned'))).resolves.toEqual(
      expectedOutcome
    )
  })

  it('sends one request for concurrent calls', async () => {
    await Promise.all([billing.purchase(), billing.purchase(), emitUpdate(PAID)])
    expect(iap.requestPurchase).toHaveBeenCalledTimes(1)
  })

  it('sends a new request after a cancellation', async () => {
    await purchaseWithEvent(() => emitError('user-cancelled'))
    await expect(purchaseWithEvent(() => emitUpdate(PAID))).resolves.toEqual(PURCHASED_OUTCOME)
  })
})

describe('subscribeToPurchases', () => {
  it('reports a pending purchase once it is paid', async () => {
    const subscriber = addSubscriber()
    await purchaseWithEvent(() => emitUpdate(PENDING))
    await emitUpdate(PAID)
    expect(subscriber.mock.calls).toEqual([[PURCHASE]])
  })

  it('omits a purchase that purchase() returned', async () => {
    const subscriber = addSubscriber()
    iap.requestPurchase.mockResolvedValue(PAID)
    await billing.purchase()
    await emitUpdate(PAID)
    expect(subscriber).not.toHaveBeenCalled()
  })

  it.each([PENDING, { ...PAID, productId: 'other' }])('omits %j', async storePurchase => {
    const subscriber = addSubscriber()
    await emitUpdate(storePurchase)
    expect(subscriber).not.toHaveBeenCalled()
  })

  it('stops after unsubscribing', async () => {
    const subscriber = jest.fn()
    billing.subscribeToPurchases(subscriber)()
    await emitUpdate(PAID)
    expect(subscriber).not.toHaveBeenCalled()
  })
})

describe('restore', () => {
  it('lists the purchases that synchronization added', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([PAID])
    })
    await expect(billing.restore()).resolves.toEqual([PURCHASE])
  })

  it('resolves with an empty list when nothing is owned', async () => {
    await expect(billing.restore()).resolves.toEqual([])
  })

  it('is unreachable on sync-error', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'sync-error' })
    await expect(billing.restore()).rejects.toThrow(StoreUnreachableError)
  })

  it('is unreachable when an empty list came from the offline cache', async () => {
    iap.fetchProducts.mockRejectedValue({ code: 'network-error' })
    await expect(billing.restore()).rejects.toThrow(StoreUnreachableError)
  })
})

describe('getOwnedPurchases', () => {
  it('omits a pending purchase', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PENDING])
    await expect(billing.getOwnedPurchases()).resolves.toEqual([])
  })

  it('skips synchronization, which can prompt for sign-in', async () => {
    await billing.getOwnedPurchases()
    expect(iap.restorePurchases).not.toHaveBeenCalled()
  })
})

describe('finishPurchase', () => {
  const EXPECTED_CALLS = [[{ purchase: PAID, isConsumable: false }]]

  it('finishes a purchase once, without consuming it', async () => {
    await purchaseWithEvent(() => emitUpdate(PAID))
    await billing.finishPurchase(PURCHASE)
    await billing.finishPurchase(PURCHASE)
    expect(iap.finishTransaction.mock.calls).toEqual(EXPECTED_CALLS)
  })

  it('finishes a purchase of an earlier launch', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PAID])
    await billing.finishPurchase(PURCHASE)
    expect(iap.finishTransaction.mock.calls).toEqual(EXPECTED_CALLS)
  })

  it('skips a purchase that Google Play has acknowledged', async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PAID, isAcknowledgedAndroid: true }])
    await billing.finishPurchase(PURCHASE)
    expect(iap.finishTransaction).not.toHaveBeenCalled()
  })

  it('retries after a failure', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PAID])
    iap.finishTransaction.mockRejectedValueOnce({ code: 'service-error' })
    await expect(billing.finishPurchase(PURCHASE)).rejects.toThrow(StoreUnreachableError)
    await billing.finishPurchase(PURCHASE)
    expect(iap.finishTransaction).toHaveBeenCalledTimes(2)
  })
})
