import { useState, type ReactElement } from 'react'

import type { ReminderTrigger } from '@/domain/reminder-schedule'
import { formatReminderSchedule } from '@/i18n/reminder-captions'

import type { DevSession } from '../dev-session'
import type { FakeNotifications } from '../notifications.fake'
import { MenuButton } from './MenuButton'
import { MenuSection } from './MenuSection'

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const

interface ReminderSectionProps {
  session: DevSession
  notifications: FakeNotifications
}

function formatTrigger(trigger: ReminderTrigger): string {
  return trigger.frequency === 'once'
    ? trigger.date.toLocaleString()
    : formatReminderSchedule(trigger)
}

/** Lists the stand-in's pending notifications. Pressing one acts as pressing it on a phone. */
export function ReminderSection({ session, notifications }: ReminderSectionProps): ReactElement {
  const [isColdStart, setIsColdStart] = useState(false)

  function restartApp(task: () => void): void {
    session.view.setState({ isMenuOpen: false })
    void session.restartApp(async () => task())
  }

  function pressNotification(catId: string): void {
    if (isColdStart) return restartApp(() => notifications.press(catId))
    session.view.setState({ isMenuOpen: false })
    notifications.press(catId)
  }

  return (
    <>
      <MenuSection title="Notification permission">
        {PERMISSIONS.map(permission => (
          <MenuButton
            key={permission}
            isHighlighted={permission === notifications.permission}
            label={permission}
            onPress={() => restartApp(() => Object.assign(notifications, { permission }))}
          />
        ))}
      </MenuSection>
      <MenuSection title={`Pending notifications: ${notifications.scheduled.length}`}>
        <MenuButton
          isHighlighted={isColdStart}
          label="Open from a cold start"
          onPress={() => setIsColdStart(!isColdStart)}
        />
        {notifications.scheduled.map(({ catId, title, trigger }, index) => (
          <MenuButton
            key={index}
            label={`${title}: ${formatTrigger(trigger)}`}
            onPress={() => pressNotification(catId)}
          />
        ))}
      </MenuSection>
    </>
  )
}
