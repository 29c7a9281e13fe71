import type { JSX } from 'react'

import { getBackupAgeDays, isBackupDue } from '@/domain/backup-reminder'
import { countPhotos, getCats } from '@/domain/library'
import { useAppState } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-today'
import { strings } from '@/i18n/strings'

import { Banner } from '../ui/Banner'

export function BackupReminderBanner({ onBackUp }: { onBackUp: () => void }): JSX.Element | null {
  const hasCats = useAppState(state => getCats(state.library).length > 0)
  const photoCount = useAppState(state => countPhotos(state.library))
  const lastBackupAt = useAppState(state => state.settings.lastBackupAt)
  const today = useToday()
  if (!hasCats || !isBackupDue(lastBackupAt, photoCount, today)) return null

  const { title, action, formatNever, formatOverdue } = strings.backup.reminder
  const message =
    lastBackupAt === null
      ? formatNever(photoCount)
      : formatOverdue(strings.time.formatDaysAgo(getBackupAgeDays(lastBackupAt, today)))
  return (
    <Banner
      icon="archive-clock-outline"
      title={title}
      message={message}
      action={{ label: action, onPress: onBackUp }}
    />
  )
}
