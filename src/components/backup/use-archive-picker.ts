import { useServices } from '@/hooks/use-app-context'
import { strings } from '@/i18n/strings'
import { createTemporaryUri } from '@/storage/cache-files'

import { useProgressTask } from '../ui/use-progress-task'

const MEGABYTE = 1_000_000

/**
 * Returns a function that picks a file and copies it behind the progress sheet. It resolves with
 * the copy's URI, which the caller deletes, or with null when nothing is picked.
 */
export function useArchivePicker(): () => Promise<string | null> {
  const services = useServices()
  const runProgressTask = useProgressTask()

  return async () => {
    const pickedDocument = await services.documentPicker.pickDocument()
    if (!pickedDocument) return null
    const uri = createTemporaryUri(services, 'zip')
    const title = strings.backup.restore.opening
    await runProgressTask(
      { title, icon: 'archive-arrow-down-outline', unit: 'megabyte' },
      ({ signal, onProgress }) =>
        pickedDocument.saveCopy(uri, {
          signal,
          onProgress: ({ completedCount, totalCount }) =>
            onProgress({
              completedCount: Math.floor(completedCount / MEGABYTE),
              totalCount: Math.ceil(totalCount / MEGABYTE),
            }),
        })
    )
    return uri
  }
}
