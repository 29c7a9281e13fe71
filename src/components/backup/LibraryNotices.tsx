import type { JSX } from 'react'

import { listMissingPartNumbers } from '@/domain/restore-rules'
import { useAppContext, useAppState } from '@/hooks/use-app-context'
import { useAsyncAction } from '@/hooks/use-async-action'
import { strings } from '@/i18n/strings'
import { updateSettings } from '@/store/settings-actions'

import { BackupReminderBanner } from './BackupReminderBanner'
import type { LibraryTasks } from './use-library-tasks'
import { Banner } from '../ui/Banner'

/** The banners about the safety of the library, for the top of the cat list. */
export function LibraryNotices({ tasks }: { tasks: LibraryTasks }): JSX.Element | null {
  const context = useAppContext()
  const repairedCounts = useAppState(state => state.repairedCounts)
  const unreadableCount = useAppState(state => state.unreadableKeys.length)
  const orphanCount = useAppState(state => state.orphanPhotoIds.length)
  const unfinishedRestore = useAppState(state => state.settings.unfinishedRestore)
  const dismissRestore = useAsyncAction(() => updateSettings(context, { unfinishedRestore: null }))
  const { repair, restore, orphans, unreadable, formatRecordCounts } = strings.backup
  const startRestore = (): void => tasks.restore.run()
  if (tasks.restore.isRunning) return null

  return (
    <>
      {repairedCounts && (
        <Banner
          icon="lifebuoy"
          title={repair.title}
          message={repair.formatMessage(formatRecordCounts(repairedCounts))}
          onDismiss={() => context.store.setState({ repairedCounts: null })}
        />
      )}
      {unfinishedRestore && (
        <Banner
          icon="archive-alert-outline"
          title={restore.unfinished.title}
          message={restore.unfinished.formatMessage(
            unfinishedRestore.partCount > 1 ? listMissingPartNumbers(unfinishedRestore) : []
          )}
          action={{ label: restore.unfinished.action, onPress: startRestore }}
          onDismiss={() => dismissRestore.run()}
        />
      )}
      {orphanCount > 0 && !unfinishedRestore && (
        <Banner
          icon="image-search-outline"
          title={orphans.formatBannerTitle(orphanCount)}
          message={orphans.bannerMessage}
          action={{ label: orphans.action, onPress: () => tasks.orphanAssignment.run() }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          icon="alert-outline"
          title={unreadable.formatTitle(unreadableCount)}
          message={unreadable.message}
          action={{ label: unreadable.action, onPress: startRestore }}
        />
      )}
      {!unfinishedRestore && <BackupReminderBanner onBackUp={() => tasks.backup.run()} />}
    </>
  )
}
