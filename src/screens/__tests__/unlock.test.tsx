import { act, fireEvent, screen } from '@testing-library/react-native'
import { addHours } from 'date-fns/addHours'
import ActionSheet from 'react-native-actions-sheet'

import { createFakeServices } from '../../../dev/services.fake'
import {
  flushAsyncWork,
  pressControl,
  renderApp,
  restartApp,
  waitUntilSheetCloses,
} from '../../../testing/app'
import { readStoredRecords, seedCat, seedEntitlement } from '../../../testing/library'
import { openMapTab, seedRoom } from '../../../testing/rooms'

const BUY_LABEL = 'Unlock for $4.99'

let services

beforeEach(() => {
  services = createFakeServices()
})

async function openSettings() {
  await renderApp(services)
  await pressControl('Settings')
}

async function purchaseUnlock(billingMode) {
  await openSettings()
  await pressControl('Unlock full version')
  await screen.findByRole('button', { name: BUY_LABEL })
  services.billing.mode = billingMode
  await pressControl(BUY_LABEL)
}

async function dismissSheet() {
  fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }))
  await waitUntilSheetCloses()
}

const readEntitlement = async () => (await readStoredRecords(services)).entitlement
const findUnlockedHeading = () => screen.findByRole('heading', { name: 'Full version unlocked' })

test('says at the room limit whose home is the free room', async () => {
  await seedRoom(services)
  await openMapTab(services)

  await pressControl('Add a room')

  expect(await screen.findByText('Miso’s home is your free room')).toBeOnTheScreen()
})

describe('purchase', () => {
  test('stores the entitlement', async () => {
    await purchaseUnlock('ok')
    await findUnlockedHeading()

    expect(await readEntitlement()).toEqual({
      unlocked: true,
      productId: 'purrlapse.full_version',
      transactionId: 'fake-transaction-1',
      verifiedAt: '2025-03-10T12:00:00.000Z',
    })
  })

  test.each([
    ['refuse', 'The store declined the purchase'],
    ['pending', 'Waiting for approval'],
    ['offline', "Can't reach the store, try again"],
  ])('stays locked with a message in %s mode', async (mode, message) => {
    await purchaseUnlock(mode)

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(await readEntitlement()).toBeNull()
  })

  test('changes nothing when cancelled', async () => {
    await purchaseUnlock('cancel')

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen()
    expect(await readEntitlement()).toBeNull()
  })

  test('unlocks when the store confirms a pending purchase', async () => {
    await purchaseUnlock('pending')

    await act(async () => services.billing.approvePendingPurchase())

    expect(await findUnlockedHeading()).toBeOnTheScreen()
  })

  test('buys once for a double tap', async () => {
    services.billing.delayMs = 50
    await openSettings()
    await pressControl('Unlock full version')
    const button = await screen.findByRole('button', { name: BUY_LABEL })
    services.billing.mode = 'slow'

    fireEvent.press(button)
    fireEvent.press(button)
    await findUnlockedHeading()

    expect(services.billing.purchaseCallCount).toBe(1)
  })

  test('leaves the transaction unfinished when the entitlement cannot be stored', async () => {
    services.disk.fault = 'full'
    await purchaseUnlock('ok')

    expect(await screen.findByText(/Your purchase is safe/)).toBeOnTheScreen()
    expect(services.billing.finishedPurchases).toEqual([])
  })

  test('loads the price on a retry after the store was unreachable', async () => {
    services.billing.mode = 'offline'
    await openSettings()
    await pressControl('Unlock full version')
    await screen.findByText("Can't reach the store, try again")

    services.billing.mode = 'ok'
    await pressControl('Try again')

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen()
  })
})

describe('a late outcome', () => {
  let resolvePurchase

  beforeEach(async () => {
    services.billing.purchase = () => new Promise(resolve => (resolvePurchase = resolve))
    await purchaseUnlock('ok')
  })

  test.each([
    ['refused', 'The store declined the purchase'],
    ['pending', 'Waiting for approval'],
  ])('is shown when %s after the sheet has closed', async (status, message) => {
    await dismissSheet()

    await act(async () => resolvePurchase({ status }))

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  test('is shown when refused during the closing animation', async () => {
    // The mocked animation has no duration, so this sends the event of its start.
    act(() => screen.UNSAFE_getByType(ActionSheet).props.onBeforeClose())
    await act(async () => resolvePurchase({ status: 'refused' }))

    await dismissSheet()

    expect(screen.getByText('The store declined the purchase')).toBeOnTheScreen()
  })
})

describe('a pending purchase', () => {
  async function reopenSheet() {
    await restartApp(services)
    await pressControl('Settings')
    await pressControl('Unlock full version')
  }

  /** Like an Ask to Buy request in the App Store. */
  async function startUnlistedPurchase() {
    await purchaseUnlock('pending')
    await screen.findByText('Waiting for approval')
    services.billing.hasPendingPurchase = false
  }

  function advanceClock(hourCount) {
    services.clock.setTime(addHours(services.clock.getCurrentTime(), hourCount))
  }

  test('replaces the buy button after a restart', async () => {
    await startUnlistedPurchase()

    await reopenSheet()

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull()
  })

  test('is what Restore purchase reports', async () => {
    await startUnlistedPurchase()
    await dismissSheet()

    await pressControl('Restore purchase')

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen()
  })

  test('can be tried again after a day without an answer', async () => {
    await startUnlistedPurchase()
    advanceClock(24)

    await reopenSheet()

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen()
  })

  test('can be tried again as soon as the owner says that it was declined', async () => {
    await startUnlistedPurchase()

    await pressControl('My request was declined')
    await reopenSheet()

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen()
  })

  test('lasts for as long as the store lists it', async () => {
    await purchaseUnlock('pending')
    advanceClock(72)

    await reopenSheet()

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen()
  })

  test('is shown on a full disk', async () => {
    services.disk.fault = 'full'

    await purchaseUnlock('pending')

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen()
  })
})

describe('restore', () => {
  test('acceptance 11: restoring offline says so and leaves the data unchanged', async () => {
    await seedCat(services, { photoDates: ['2025-03-02'] })
    services.billing.mode = 'offline'
    await openSettings()
    const expectedValues = new Map(services.records.values)
    await pressControl('Restore purchase')

    expect(await screen.findByText("Can't reach the store, try again")).toBeOnTheScreen()
    expect(services.records.values).toEqual(expectedValues)
  })

  test('unlocks for an owned purchase', async () => {
    await openSettings()
    services.billing.addOwnedPurchase()
    await pressControl('Restore purchase')

    expect(await screen.findByText('Full version unlocked')).toBeOnTheScreen()
  })

  test('says when there is nothing to restore', async () => {
    await openSettings()
    await pressControl('Restore purchase')

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen()
  })
})

describe('launch', () => {
  test('finishes a purchase that an earlier run left unfinished', async () => {
    const purchase = services.billing.addOwnedPurchase()
    await renderApp(services)
    await flushAsyncWork()

    expect(await readEntitlement()).toMatchObject({ unlocked: true })
    expect(services.billing.finishedPurchases).toEqual([purchase])
  })

  test('shows the first screen while the store has not answered', async () => {
    services.billing.getOwnedPurchases = () => new Promise(() => undefined)
    await renderApp(services)

    expect(screen.getByText('Add your first cat')).toBeOnTheScreen()
  })

  test.each(['offline', 'ok'])('trusts a stored entitlement that %s mode omits', async mode => {
    await seedEntitlement(services)
    services.billing.mode = mode
    await openSettings()

    expect(screen.getByText('Full version unlocked')).toBeOnTheScreen()
  })
})
