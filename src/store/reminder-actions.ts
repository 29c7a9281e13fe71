import isEqual from 'fast-deep-equal'

import { getCat, getCatPhotos, getCats } from '@/domain/library'
import { scheduleReminders, type ReminderSubject } from '@/domain/reminder-schedule'
import { getLastPhotoDate, isPhotoDue } from '@/domain/reminders'
import { createCalendarDate } from '@/domain/timestamps'
import { strings } from '@/i18n/strings'
import { createErrorLogger } from '@/services/logger'
import type { NotificationPermission } from '@/services/notifications'
import { createSerialQueue } from '@/utils/async'

import type { AppContext } from './app-context'
import { requireCat } from './cat-actions'
import { commitChanges, runTransaction } from './transactions'

/** Everything that the pending notifications depend on, except the time of day. */
interface ScheduleInput {
  subjects: (ReminderSubject & { name: string })[]
  permission: NotificationPermission | null
  today: string
}

function getScheduleInput({ services, store }: AppContext): ScheduleInput {
  const { library, notificationPermission } = store.getState()
  const today = createCalendarDate(services.clock.getCurrentTime())
  const subjects = getCats(library).flatMap(({ id, name, reminder }) => {
    if (reminder === null) return []
    const lastPhotoDate = getLastPhotoDate(getCatPhotos(library, id), today)
    return { catId: id, name, reminder, lastPhotoDate }
  })
  return { subjects, permission: notificationPermission, today }
}

async function applySchedule(context: AppContext): Promise<void> {
  const { clock, notifications } = context.services
  const { library } = context.store.getState()
  const { subjects, permission, today } = getScheduleInput(context)
  // iOS rejects a request without the permission.
  const permittedSubjects = permission === 'granted' ? subjects : []
  await notifications.replaceScheduled(
    scheduleReminders(permittedSubjects, clock.getCurrentTime()).map(scheduledReminder => ({
      ...scheduledReminder,
      title: strings.reminders.formatTitle(requireCat(library, scheduledReminder.catId).name),
      body: strings.reminders.body,
    }))
  )
  const dueSubjects = subjects.filter(({ reminder, lastPhotoDate }) =>
    isPhotoDue(reminder, lastPhotoDate, today)
  )
  await notifications.dismissDeliveredExcept(dueSubjects.map(({ catId }) => catId))
}

/**
 * Derives the system's pending notifications from the records: at launch, after a change that
 * affects them, and on each return to the foreground, when the clock, the time zone or the
 * permission can differ. Returns the function that stops it.
 */
export function startReminderSync(context: AppContext): () => void {
  const { device, logger, notifications } = context.services
  const queue = createSerialQueue()
  let appliedInput: ScheduleInput | null = null

  function syncSchedule(): void {
    queue
      .add(async () => {
        const input = getScheduleInput(context)
        if (input.permission === null || isEqual(input, appliedInput)) return
        appliedInput = null
        await applySchedule(context)
        appliedInput = input
      })
      .catch(createErrorLogger(logger, 'scheduleReminders'))
  }

  function refreshSchedule(): void {
    queue
      .add(async () => {
        const notificationPermission = await notifications.getPermission()
        appliedInput = null
        context.store.setState({ notificationPermission })
      })
      .catch(createErrorLogger(logger, 'getNotificationPermission'))
  }

  const unsubscribeFromStore = context.store.subscribe(syncSchedule)
  const unsubscribeFromDevice = device.subscribeToForeground(isForeground => {
    if (isForeground) refreshSchedule()
    else syncSchedule()
  })
  refreshSchedule()
  return () => {
    unsubscribeFromStore()
    unsubscribeFromDevice()
  }
}

/** Shows the system's prompt unless it has been answered. Resolves with true when granted. */
export async function requestNotificationPermission(context: AppContext): Promise<boolean> {
  const notificationPermission = await context.services.notifications.requestPermission()
  context.store.setState({ notificationPermission })
  return notificationPermission === 'granted'
}

export function markReminderOffered(context: AppContext, catId: string): Promise<void> {
  return runTransaction(context, ({ library, settings }) => {
    const remainingIds = settings.reminderOfferedCatIds.filter(id => getCat(library, id))
    return commitChanges(context, { settings: { reminderOfferedCatIds: [...remainingIds, catId] } })
  })
}
