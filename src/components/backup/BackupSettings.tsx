import { useNavigation } from '@react-navigation/native'
import { useMemo, type JSX } from 'react'

import { sumByteCounts } from '@/domain/backup-parts'
import { getBackupAgeDays } from '@/domain/backup-reminder'
import { getDeletedPhotos, listLiveRecords } from '@/domain/library'
import type { Photo } from '@/domain/schemas'
import { useAppState } from '@/hooks/use-app-context'
import { useToday } from '@/hooks/use-today'
import { joinDetails } from '@/i18n/captions'
import { strings } from '@/i18n/strings'

import { useBackup } from './use-backup'
import { useRestore } from './use-restore'
import { GalleryCopyRow } from '../camera/GalleryCopyRow'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'

function formatBackupStatus(
  photos: readonly Photo[],
  lastBackupAt: string | null,
  today: string
): string {
  const { neverBackedUp, formatLastBackup, formatNewPhotos, formatSize } = strings.backup
  const size = photos.length > 0 ? formatSize(sumByteCounts(photos)) : null
  if (lastBackupAt === null) return joinDetails(neverBackedUp, size)
  const backupTime = Date.parse(lastBackupAt)
  const newPhotoCount = photos.filter(photo => Date.parse(photo.createdAt) > backupTime).length
  return joinDetails(
    formatLastBackup(strings.time.formatDaysAgo(getBackupAgeDays(lastBackupAt, today))),
    newPhotoCount > 0 ? formatNewPhotos(newPhotoCount) : size
  )
}

export function BackupSettings(): JSX.Element {
  const navigation = useNavigation()
  const backup = useBackup()
  const restore = useRestore()
  const today = useToday()
  const lastBackupAt = useAppState(state => state.settings.lastBackupAt)
  const library = useAppState(state => state.library)
  const status = useMemo(
    () => formatBackupStatus(listLiveRecords(library).photos, lastBackupAt, today),
    [library, lastBackupAt, today]
  )
  const deletedCount = getDeletedPhotos(library).length
  const { recentlyDeleted } = strings.photoChanges
  return (
    <ListGroup heading={strings.backup.heading}>
      <ListRow
        icon="archive-arrow-up-outline"
        title={strings.backup.start}
        detail={status}
        onPress={() => backup.run()}
      />
      <ListRow
        icon="archive-arrow-down-outline"
        title={strings.backup.restore.open}
        onPress={() => restore.run()}
      />
      <GalleryCopyRow />
      <ListRow
        icon="trash-can-outline"
        title={recentlyDeleted.title}
        detail={
          deletedCount > 0 ? strings.common.formatPhotoCount(deletedCount) : recentlyDeleted.none
        }
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListGroup>
  )
}
