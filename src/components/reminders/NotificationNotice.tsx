import type { JSX } from 'react'

import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { requestNotificationPermission } from '@/store/reminder-actions'

import { Banner } from '../ui/Banner'

/** Says that reminders cannot be delivered. Mount it only while a reminder is on. */
export function NotificationNotice(): JSX.Element | null {
  const context = useAppContext()
  const permission = useAppState(state => state.notificationPermission)
  const request = useAsyncAction(() => requestNotificationPermission(context))
  const openSettings = useAsyncAction(() => context.services.device.openAppSettings())
  if (permission === null || permission === 'granted') return null

  const permissionStrings = strings.reminders.permission
  return (
    <Banner
      icon="bell-off-outline"
      title={permissionStrings.title}
      message={permissionStrings.message}
      action={
        permission === 'denied'
          ? { label: permissionStrings.openSettings, onPress: openSettings.run }
          : { label: permissionStrings.allow, onPress: request.run }
      }
    />
  )
}
