import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { createReminder } from '@/domain/reminders'
import { REMINDER_FREQUENCIES, type Reminder } from '@/domain/schemas'
import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { useToday } from '@/hooks/use-today'
import { formatReminderSchedule } from '@/i18n/reminder-captions'
import { strings } from '@/i18n/strings'
import { requestNotificationPermission } from '@/store/reminder-actions'
import { spacing } from '@/theme/tokens'

import { NotificationNotice } from './NotificationNotice'
import { ScheduleFields } from './ScheduleFields'
import { FieldFrame } from '../ui/FieldFrame'
import { Icon } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { SegmentedControl } from '../ui/SegmentedControl'

const FREQUENCY_OPTIONS = (['off', ...REMINDER_FREQUENCIES] as const).map(value => ({
  value,
  label: strings.reminders.frequencies[value],
}))

interface ReminderFieldProps {
  reminder: Reminder | null
  onChange: (reminder: Reminder | null) => void
}

/** Asks for the notification permission when the reminder is turned on. */
export function ReminderField({ reminder, onChange }: ReminderFieldProps): JSX.Element {
  const context = useAppContext()
  const today = useToday()
  const [isExpanded, setIsExpanded] = useState(false)
  const permissionRequest = useAsyncAction(() => requestNotificationPermission(context))

  function changeFrequency(frequency: Reminder['frequency'] | 'off'): void {
    if (frequency === 'off') {
      onChange(null)
    } else if (reminder) {
      onChange({ ...reminder, frequency })
    } else {
      onChange(createReminder(frequency, today))
      permissionRequest.run()
    }
  }

  return (
    <View style={styles.field}>
      <FieldFrame label={strings.reminders.title} isActive={false}>
        <View style={styles.content}>
          <View style={styles.frequency}>
            <SegmentedControl
              label={strings.reminders.title}
              options={FREQUENCY_OPTIONS}
              value={reminder?.frequency ?? 'off'}
              onChange={changeFrequency}
            />
          </View>
          {reminder && (
            <View style={styles.summary}>
              <ListRow
                icon="bell-outline"
                title={formatReminderSchedule(reminder)}
                detail={strings.reminders.skipHint}
                hasChevron={!isExpanded}
                trailing={
                  isExpanded && <Icon name="chevron-down" size={22} color="onSurfaceVariant" />
                }
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </View>
          )}
          {reminder && isExpanded && (
            <View style={styles.schedule}>
              <ScheduleFields reminder={reminder} onChange={onChange} />
            </View>
          )}
        </View>
      </FieldFrame>
      {reminder && !permissionRequest.isRunning && <NotificationNotice />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // The margin cancels the frame's padding for a trailing button.
  content: { flex: 1, marginRight: -spacing.xs },
  frequency: { padding: spacing.sm },
  summary: { marginTop: -spacing.sm },
  schedule: { gap: spacing.md, padding: spacing.md, paddingTop: 0 },
})
