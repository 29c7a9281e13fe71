import * as ExpoNotifications from 'expo-notifications'

import type { ReminderTrigger } from '@/domain/reminder-schedule'
import { strings } from '@/i18n/strings'

import type { NotificationPermission, Notifications, ReminderNotification } from '../notifications'

const CHANNEL_ID = 'photo-reminders'

/** On Android, the owner can turn the channel off while the permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID)
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE
}

async function getPermissionState(
  response: ExpoNotifications.NotificationPermissionsStatus
): Promise<NotificationPermission> {
  if (response.status === ExpoNotifications.PermissionStatus.GRANTED) {
    return (await isChannelBlocked()) ? 'denied' : 'granted'
  }
  // Android reports `denied` before the first request, and `granted: true` when only switched off.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied'
}

/** Android 13 shows no permission prompt until a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: strings.reminders.channelName,
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  })
}

function createTriggerInput(
  trigger: ReminderTrigger
): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY, MONTHLY } = ExpoNotifications.SchedulableTriggerInputTypes
  if (trigger.frequency === 'once') return { type: DATE, date: trigger.date, channelId: CHANNEL_ID }
  const fields = { hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID }
  switch (trigger.frequency) {
    case 'daily':
      return { ...fields, type: DAILY }
    case 'weekly':
      // The library counts from 1 for Sunday.
      return { ...fields, type: WEEKLY, weekday: trigger.weekday + 1 }
    case 'monthly':
      return { ...fields, type: MONTHLY, day: trigger.dayOfMonth }
  }
}

function getCatId({ request }: ExpoNotifications.Notification): string {
  return String(request.content.data?.catId)
}

async function replaceScheduled(notifications: readonly ReminderNotification[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync()
  if (notifications.length === 0) return
  await createChannel()
  // iOS rejects a date that has just passed, which must not cost the other requests.
  const results = await Promise.allSettled(
    notifications.map(({ catId, title, body, trigger }) =>
      ExpoNotifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { catId } },
        trigger: createTriggerInput(trigger),
      })
    )
  )
  const failure = results.find(result => result.status === 'rejected')
  if (failure) throw failure.reason
}

async function dismissDeliveredExcept(catIds: readonly string[]): Promise<void> {
  for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
    if (catIds.includes(getCatId(notification))) continue
    await ExpoNotifications.dismissNotificationAsync(notification.request.identifier)
  }
}

function subscribeToPresses(listener: (catId: string) => void): () => void {
  let lastPressKey: string | null = null
  const reportPress = ({ notification }: ExpoNotifications.NotificationResponse): void => {
    // The press that launched the app can arrive both as an event and as the last response.
    const pressKey = `${notification.request.identifier} ${notification.date}`
    ExpoNotifications.clearLastNotificationResponse()
    if (pressKey === lastPressKey) return
    lastPressKey = pressKey
    listener(getCatId(notification))
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportPress)
  const launchResponse = ExpoNotifications.getLastNotificationResponse()
  if (launchResponse) reportPress(launchResponse)
  return () => subscription.remove()
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  return {
    getPermission: async () => getPermissionState(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel()
      const permissions = { ios: { allowAlert: true, allowSound: true } }
      return getPermissionState(await ExpoNotifications.requestPermissionsAsync(permissions))
    },
    replaceScheduled,
    dismissDeliveredExcept,
    subscribeToPresses,
  }
}
