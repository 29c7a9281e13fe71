import { useAppContext } from '@/hooks/use-app-context'
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action'
import { useOverlays } from '@/hooks/use-overlays'
import { strings } from '@/i18n/strings'
import type { PickedPhoto } from '@/services/pickers'
import { pickPhotos } from '@/store/import-actions'

/** Opens the system picker. `onPicked` must open the import review, which deletes the files. */
export function usePhotoPicker(onPicked: (pickedPhotos: PickedPhoto[]) => void): AsyncAction<[]> {
  const context = useAppContext()
  const { showToast } = useOverlays()
  return useAsyncAction(async () => {
    const pickedPhotos = await pickPhotos(context).catch((error: unknown) => {
      context.services.logger.logError('pickPhotos', error)
      return null
    })
    if (pickedPhotos === null) showToast({ ...strings.photoImport.pickerFailed, tone: 'error' })
    else if (pickedPhotos.length > 0) onPicked(pickedPhotos)
  })
}
