import { MAX_PENDING_REQUEST_COUNT } from '@/domain/reminder-schedule'
import type {
  NotificationPermission,
  Notifications,
  ReminderNotification,
} from '@/services/notifications'

/** Keeps its requests in memory, with the limits of iOS. Nothing fires until `press`. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined'
  /** The user's answer to the system's prompt. */
  promptResult: NotificationPermission = 'granted'
  promptCount = 0
  scheduled: readonly ReminderNotification[] = []
  deliveredCatIds: string[] = []

  private pressListener: ((catId: string) => void) | null = null
  private launchCatId: string | null = null

  async getPermission(): Promise<NotificationPermission> {
    return this.permission
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1
      this.permission = this.promptResult
    }
    return this.permission
  }

  async replaceScheduled(notifications: readonly ReminderNotification[]): Promise<void> {
    this.scheduled = notifications.slice(0, MAX_PENDING_REQUEST_COUNT)
  }

  async dismissDeliveredExcept(catIds: readonly string[]): Promise<void> {
    this.deliveredCatIds = this.deliveredCatIds.filter(catId => catIds.includes(catId))
  }

  subscribeToPresses(listener: (catId: string) => void): () => void {
    this.pressListener = listener
    if (this.launchCatId !== null) listener(this.launchCatId)
    this.launchCatId = null
    return () => {
      this.pressListener = null
    }
  }

  /** While the app is not running, this is the press that launches it. */
  press(catId: string): void {
    if (this.pressListener) this.pressListener(catId)
    else this.launchCatId = catId
  }
}
