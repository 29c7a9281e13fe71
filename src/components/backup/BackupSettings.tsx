import type { JSX } from 'react'

import { sumByteCounts } from '@/domain/backup-parts'
import { getBackupAgeDays } from '@/domain/backup-reminder'
import { listLiveRecords } from '@/domain/library'
import { useAppState } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-today'
import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'

import { useBackup } from './use-backup'
import { useRestore } from './use-restore'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

export function BackupSettings(): JSX.Element {
  const backup = useBackup()
  const restore = useRestore()
  const today = useToday()
  const lastBackupAt = useAppState(state => state.settings.lastBackupAt)
  const library = useAppState(state => state.library)
  const byteCount = sumByteCounts(listLiveRecords(library).photos)
  const { heading, start, neverBackedUp, formatLastBackup, formatSize } = strings.backup
  const status =
    lastBackupAt === null
      ? neverBackedUp
      : formatLastBackup(strings.time.formatDaysAgo(getBackupAgeDays(lastBackupAt, today)))
  return (
    <ListGroup heading={heading}>
      <ListRow
        icon="archive-arrow-up-outline"
        title={start}
        detail={joinDetails(status, byteCount > 0 ? formatSize(byteCount) : null)}
        onPress={() => backup.run()}
      />
      <ListRow
        icon="archive-arrow-down-outline"
        title={strings.backup.restore.open}
        onPress={() => restore.run()}
      />
    </ListGroup>
  )
}
