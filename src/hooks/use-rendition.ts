import { useEffect, useMemo, useState } from 'react'

import { StorageFullError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import { getRenditionUri, type RenditionSize } from '@/rendering/rendition-files'
import { discardFile } from '@/storage/file-writes'
import { getPhotoUri } from '@/storage/photo-files'

import { useAppContext } from './use-app-context'

export type Rendition =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'ready'; imageUri: string; reloadCount: number }

export interface RenditionResult {
  rendition: Rendition
  /** For an image view's error: builds the file again if it is purged or damaged. */
  reload: () => void
}

const MAX_RELOAD_COUNT = 2

/** Returns a photo's rendition, building it while the caller stays mounted. */
export function useRendition(photo: Photo, size: RenditionSize): RenditionResult {
  const { renditions, services } = useAppContext()
  const [reloads, setReloads] = useState({ photo, count: 0 })
  const reloadCount = reloads.photo === photo ? reloads.count : 0
  const request = useMemo(
    () => ({ photo, size, reloadCount, cachedUri: renditions.getCachedUri(photo, size) }),
    [photo, size, reloadCount, renditions]
  )
  const [result, setResult] = useState<{ request: object; uri: string | null } | null>(null)

  useEffect(() => {
    if (request.cachedUri !== null) return undefined
    const controller = new AbortController()
    void renditions
      .loadRendition(request.photo, request.size, controller.signal)
      // A full disk has no room for renditions, so the stored photo stands in.
      .catch((error: unknown) =>
        error instanceof StorageFullError ? getPhotoUri(services.files, request.photo.id) : null
      )
      .then(uri => {
        if (!controller.signal.aborted) setResult({ request, uri })
      })
    return () => controller.abort()
  }, [request, renditions, services])

  function reload(): void {
    const countReload = (): void => setReloads({ photo, count: reloadCount + 1 })
    if (reloadCount !== MAX_RELOAD_COUNT - 1) return countReload()
    // A purge does not explain a repeated failure, so the last attempt replaces the file.
    void discardFile(services.files, getRenditionUri(services.files, photo, size)).then(countReload)
  }

  const uri = request.cachedUri ?? (result?.request === request ? result.uri : undefined)
  if (uri === null || reloadCount > MAX_RELOAD_COUNT) {
    return { rendition: { status: 'unreadable' }, reload }
  }
  if (uri === undefined) return { rendition: { status: 'loading' }, reload }
  const imageUri = services.files.getImageUri(uri)
  return { rendition: { status: 'ready', imageUri, reloadCount }, reload }
}
