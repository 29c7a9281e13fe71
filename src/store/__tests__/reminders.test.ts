import { createReminder } from '@/domain/reminders'
import { yieldToEventLoop } from '@/utils/async'

import { createFakeServices } from '../../../dev/services.fake'
import { createArchive, restoreArchive, startEmptyLibrary } from '../../../testing/backup'
import { restartStore, seedCat } from '../../../testing/library'
import { deleteCat, updateCat } from '../cat-actions'
import { deletePhotos } from '../deleted-photo-actions'
import { startReminderSync } from '../reminder-actions'

const SUNDAYS = createReminder('weekly', '2025-03-09')

async function startSync(context) {
  context.services.notifications.permission = 'granted'
  startReminderSync(context)
  await yieldToEventLoop()
}

/** The clock starts on Monday, 10 March 2025. */
async function startWithReminder(photoDates = []) {
  const services = createFakeServices()
  const records = await seedCat(services, { reminder: SUNDAYS, photoDates })
  const context = await restartStore(services)
  await startSync(context)
  return { ...records, ...services, context }
}

async function getScheduled(context) {
  await yieldToEventLoop()
  return context.services.notifications.scheduled
}

test('schedules a stored reminder at launch', async () => {
  const { context, cat } = await startWithReminder()

  expect(await getScheduled(context)).toMatchObject([{ catId: cat.id, trigger: SUNDAYS }])
})

test('cancels a reminder that is turned off', async () => {
  const { context, cat } = await startWithReminder()
  await updateCat(context, cat.id, { reminder: null })

  expect(await getScheduled(context)).toEqual([])
})

test('uses a cat’s new name', async () => {
  const { context, cat } = await startWithReminder()
  await updateCat(context, cat.id, { name: 'Mochi' })

  expect(await getScheduled(context)).toMatchObject([{ title: 'Time for a photo of Mochi' }])
})

test('removes the pending and the delivered notifications of a deleted cat', async () => {
  const { context, cat, notifications } = await startWithReminder()
  notifications.deliveredCatIds = [cat.id]
  await deleteCat(context, cat.id)

  expect(await getScheduled(context)).toEqual([])
  expect(notifications.deliveredCatIds).toEqual([])
})

test('stops skipping a period when its photo is deleted', async () => {
  const { context, photos } = await startWithReminder(['2025-03-10'])
  await deletePhotos(context, [photos[0].id])

  expect(await getScheduled(context)).toMatchObject([{ trigger: SUNDAYS }])
})

test('keeps the local time after travel', async () => {
  const { context, device } = await startWithReminder(['2025-03-10'])
  setTimeZone('Asia/Tokyo')
  device.setForeground(true)

  const [{ trigger }] = await getScheduled(context)
  expect(trigger.date).toEqual(new Date('2025-03-23T10:00:00+09:00'))
})

test('plans again after the clock is set forward', async () => {
  const { context, clock, device } = await startWithReminder(['2025-03-10'])
  clock.setTime(new Date('2026-01-01T12:00:00Z'))
  device.setForeground(true)

  expect(await getScheduled(context)).toMatchObject([{ trigger: SUNDAYS }])
})

test('schedules a reminder that a restore brings to another phone', async () => {
  const archive = await createArchive((await startWithReminder(['2025-03-02'])).context)
  const context = await startEmptyLibrary()
  await startSync(context)
  await restoreArchive(context, archive)

  expect(await getScheduled(context)).toMatchObject([{ trigger: SUNDAYS }])
})

test('leaves the requests alone after an unrelated change', async () => {
  const { context, cat, notifications } = await startWithReminder()
  const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled')
  await updateCat(context, cat.id, { startDateType: 'birth' })
  await yieldToEventLoop()

  expect(replaceScheduled).not.toHaveBeenCalled()
})

test('tries again after the system has refused the requests', async () => {
  const { context, cat, device, notifications } = await startWithReminder()
  jest.spyOn(notifications, 'replaceScheduled').mockRejectedValueOnce(new Error('refused'))
  await updateCat(context, cat.id, { name: 'Mochi' })
  await yieldToEventLoop()
  device.setForeground(false)

  expect(await getScheduled(context)).toMatchObject([{ title: 'Time for a photo of Mochi' }])
})
