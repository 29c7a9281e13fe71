import { act, screen, waitFor } from '@testing-library/react-native'

import { createReminder } from '@/domain/reminders'

import { createFakeServices } from '../../../dev/services.fake'
import {
  flushAsyncWork,
  openCat,
  pickDate,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../../../testing/app'
import { createId, readStoredRecords, seedCat } from '../../../testing/library'
import { createPickedPhoto, finishImport, openReview } from '../../../testing/photo-import'

const WEEKLY = createReminder('weekly', '2025-03-09')
const OFFER_TITLE = 'Watch Miso grow'

let services
let notifications

beforeEach(() => {
  services = createFakeServices()
  notifications = services.notifications
})

async function openEditForm() {
  await seedCat(services)
  await renderApp(services)
  await openCat()
  await pressControl('More for Miso')
  await pressControl('Edit Miso')
}

async function takeFirstPhoto() {
  await seedCat(services)
  await renderApp(services)
  await pressControl('Take a photo of Miso')
  await pressControl('Take photo')
  await screen.findByText(OFFER_TITLE)
}

async function pressNotification(catId) {
  await act(async () => notifications.press(catId))
  await flushAsyncWork()
}

describe('the cat form', () => {
  test('asks for no permission while the reminder is off', async () => {
    await openEditForm()
    await pressControl('Save')

    expect(notifications.promptCount).toBe(0)
  })

  test('schedules the chosen day and time', async () => {
    await openEditForm()
    await pressControl('Weekly', 'radio')
    await pressControl(/^Mondays at 10:00/)
    await pressControl('Friday', 'radio')
    await pressControl(/^Time,/)
    await pickDate('18:30')
    await pressControl('Save')

    expect(notifications.scheduled).toMatchObject([
      {
        title: 'Time for a photo of Miso',
        trigger: { frequency: 'weekly', weekday: 5, hour: 18, minute: 30 },
      },
    ])
  })

  test('offers the phone’s settings after a denial', async () => {
    notifications.promptResult = 'denied'
    await openEditForm()
    await pressControl('Daily', 'radio')
    await pressControl('Open phone settings')

    expect(services.device.openSettingsCount).toBe(1)
  })
})

test('the cat list asks for the permission that a restored reminder lacks', async () => {
  await seedCat(services, { reminder: WEEKLY })
  await renderApp(services)
  await pressControl('Allow notifications')

  expect(notifications.scheduled).toHaveLength(1)
  expect(screen.queryByText('Notifications are off')).toBeNull()
})

describe('a pressed notification', () => {
  test('opens that cat’s camera from a cold start', async () => {
    await seedCat(services)
    const { cat } = await seedCat(services, { name: 'Yuzu', reminder: WEEKLY })
    notifications.press(cat.id)
    await renderApp(services)
    await pressControl('Take photo')

    expect(await screen.findByRole('heading', { name: 'Yuzu' })).toBeOnTheScreen()
    expect((await readStoredRecords(services)).photos).toMatchObject([{ catId: cat.id }])
  })

  test('keeps the edits of an open form', async () => {
    const { cat } = await seedCat(services)
    await renderApp(services)
    await pressControl('Add a cat')
    await typeText('Name', 'Yuzu')
    await pressNotification(cat.id)
    await pressControl('Take photo')
    await pressControl('Back')

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Yuzu')
  })

  test('opens no second camera', async () => {
    const { cat } = await seedCat(services)
    await renderApp(services)
    await pressNotification(cat.id)
    await pressNotification(cat.id)
    await pressControl('Take photo')
    await pressControl('Back')

    expect(await screen.findByRole('heading', { name: 'Your cats' })).toBeOnTheScreen()
  })

  test('leaves a working camera under another cat’s', async () => {
    const { cat } = await seedCat(services)
    const other = await seedCat(services, { name: 'Yuzu' })
    await renderApp(services)
    await pressNotification(cat.id)
    await pressNotification(other.cat.id)

    await pressControl('Close')
    await pressControl('Back')

    await waitFor(() => expect(services.camera.activeFacing).toBe('back'))
  })

  test('of a deleted cat opens the cat list', async () => {
    notifications.press(createId())
    await renderApp(services)

    expect(screen.getByText('Add your first cat')).toBeOnTheScreen()
  })
})

describe('the offer after the first photo', () => {
  test('leaves the capture’s toast in place', async () => {
    await takeFirstPhoto()

    expect(screen.getByText('Photo saved')).toBeOnTheScreen()
  })

  test('also follows an import', async () => {
    await openReview(services, [createPickedPhoto(0, '2025:02:01')])
    await finishImport()

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen()
  })

  test('turns on a weekly reminder', async () => {
    await takeFirstPhoto()
    await pressControl('Remind me weekly')

    expect(notifications.scheduled).toMatchObject([
      { trigger: { frequency: 'weekly', weekday: 1 } },
    ])
    expect(screen.queryByText(OFFER_TITLE)).toBeNull()
  })

  test('does not return after a restart', async () => {
    await takeFirstPhoto()
    await restartApp(services)
    await openCat()

    expect(screen.queryByText(OFFER_TITLE)).toBeNull()
  })
})
