import { FakeNotifications } from '../notifications.fake'

const PERMISSION_KEY = 'notificationPermission'

/** The dev menu lists and presses its notifications. The permission survives a reload. */
export function createNotifications(): FakeNotifications {
  const notifications = new FakeNotifications()
  const storedPermission = localStorage.getItem(PERMISSION_KEY)
  if (storedPermission === 'granted' || storedPermission === 'denied') {
    notifications.permission = storedPermission
  }
  window.addEventListener('pagehide', () =>
    localStorage.setItem(PERMISSION_KEY, notifications.permission)
  )
  return notifications
}
