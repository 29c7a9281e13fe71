import type { ReminderTrigger } from '@/domain/reminder-schedule'

/** `undetermined` means that a request would show the system's prompt. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied'

export interface ReminderNotification {
  catId: string
  title: string
  body: string
  trigger: ReminderTrigger
}

/** Local notifications. Nothing here reaches a push service. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  /** Replaces every pending notification. Call it one call at a time. */
  replaceScheduled(notifications: readonly ReminderNotification[]): Promise<void>
  /** Removes the delivered notifications of every other cat from the system's list. */
  dismissDeliveredExcept(catIds: readonly string[]): Promise<void>
  /** Reports each press once, also the one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (catId: string) => void): () => void
}
