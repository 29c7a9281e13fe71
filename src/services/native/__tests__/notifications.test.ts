import * as ExpoNotifications from 'expo-notifications'

import { createReminder } from '@/domain/reminders'

import { createNotifications } from '../notifications'

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const SUNDAY_DATE = '2025-03-09'
const notifications = createNotifications()

beforeEach(() => jest.clearAllMocks())

function createRequest(trigger) {
  return { catId: 'miso', title: 'Title', body: 'Body', trigger }
}

function createDelivered(catId, date = 1) {
  return { date, request: { identifier: `id-${catId}`, content: { data: { catId } } } }
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response)

  expect(await notifications.getPermission()).toBe(expected)
})

test('reads a channel that is turned off as denied', async () => {
  const importance = ExpoNotifications.AndroidImportance.NONE
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true })
  ExpoNotifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance })

  expect(await notifications.getPermission()).toBe('denied')
})

test.each([
  [createReminder('daily', SUNDAY_DATE), { type: 'daily', hour: 10, minute: 0 }],
  [createReminder('weekly', SUNDAY_DATE), { type: 'weekly', weekday: 1 }],
  [createReminder('monthly', SUNDAY_DATE), { type: 'monthly', day: 9 }],
  [
    { frequency: 'once', date: new Date(5000) },
    { type: 'date', date: new Date(5000) },
  ],
])('converts trigger %#', async (trigger, expected) => {
  await notifications.replaceScheduled([createRequest(trigger)])

  expect(ExpoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { data: { catId: 'miso' } }, trigger: expected }],
  ])
})

test('schedules the other requests when one is rejected', async () => {
  ExpoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('past date'))
  const request = createRequest(createReminder('daily', SUNDAY_DATE))

  await expect(notifications.replaceScheduled([request, request])).rejects.toThrow('past date')
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2)
})

test('dismisses only the delivered notifications of other cats', async () => {
  const delivered = [createDelivered('miso'), createDelivered('yuzu')]
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue(delivered)

  await notifications.dismissDeliveredExcept(['miso'])

  expect(ExpoNotifications.dismissNotificationAsync.mock.calls).toEqual([['id-yuzu']])
})

describe('after a press has launched the app', () => {
  const listener = jest.fn()

  function emitPress(notification) {
    const [[reportPress]] = ExpoNotifications.addNotificationResponseReceivedListener.mock.calls
    reportPress({ notification })
  }

  beforeEach(() => {
    const notification = createDelivered('miso')
    ExpoNotifications.getLastNotificationResponse.mockReturnValue({ notification })
    notifications.subscribeToPresses(listener)
  })

  test('reports it once, although it also arrives as an event', () => {
    emitPress(createDelivered('miso'))

    expect(listener.mock.calls).toEqual([['miso']])
  })

  test('reports a press on the next delivery of the same request', () => {
    emitPress(createDelivered('miso', 2))

    expect(listener).toHaveBeenCalledTimes(2)
  })
})
