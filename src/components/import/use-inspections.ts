import { useEffect, useState } from 'react'

import type { Inspection } from '@/domain/import-review'
import { useAppContext } from '@/hooks/use-app-context'
import type { PickedPhoto } from '@/services/pickers'
import { discardImportFiles, inspectPickedFile } from '@/store/import-actions'
import { yieldToEventLoop } from '@/utils/async'

/**
 * Reads `pickedPhotos` one at a time, and returns the results so far in the same order. It owns
 * the files: unmounting deletes them and their thumbnails.
 */
export function useInspections(pickedPhotos: readonly PickedPhoto[]): readonly Inspection[] {
  const context = useAppContext()
  const [inspections, setInspections] = useState<readonly Inspection[]>([])

  useEffect(() => {
    const fileUris = pickedPhotos.map(photo => photo.uri)
    let isMounted = true

    async function inspectFiles(): Promise<void> {
      for (const { uri } of pickedPhotos) {
        await yieldToEventLoop()
        if (!isMounted) return
        const inspection = await inspectPickedFile(context, uri)
        if (inspection.isReadable && inspection.thumbnailUri) fileUris.push(inspection.thumbnailUri)
        setInspections(previous => [...previous, inspection])
      }
    }

    const completion = inspectFiles()
    return () => {
      isMounted = false
      void completion.then(() => discardImportFiles(context, fileUris))
    }
  }, [context, pickedPhotos])

  return inspections
}
