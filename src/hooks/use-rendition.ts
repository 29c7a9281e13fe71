import { useEffect, useMemo, useState } from 'react'

import type { Photo } from '@/domain/schemas'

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

/** Returns the image for a square of `squareSize` pixels, building it while the caller is mounted. */
export function useRendition(photo: Photo, squareSize: number): RenditionResult {
  const { renditions, services } = useAppContext()
  const [reloads, setReloads] = useState({ photo, count: 0 })
  const reloadCount = reloads.photo === photo ? reloads.count : 0
  const request = useMemo(() => {
    const cachedUri = renditions.getCachedUri(photo, squareSize)
    return { photo, squareSize, reloadCount, cachedUri }
  }, [photo, squareSize, reloadCount, renditions])
  const [result, setResult] = useState<{ request: object; uri: string | null } | null>(null)

  useEffect(() => {
    if (request.cachedUri !== null) return undefined
    const { logger } = services
    const controller = new AbortController()
    const finishRequest = (uri: string | null): void => {
      if (!controller.signal.aborted) setResult({ request, uri })
    }
    renditions
      .loadRendition(request.photo, request.squareSize, controller.signal)
      .then(finishRequest, (error: unknown) => {
        if (!controller.signal.aborted) logger.logError('loadRendition', error)
        finishRequest(null)
      })
    return () => controller.abort()
  }, [request, renditions, services])

  function reload(): void {
    const countReload = (): void => setReloads({ photo, count: reloadCount + 1 })
    if (reloadCount !== MAX_RELOAD_COUNT - 1) return countReload()
    // A purge does not explain a repeated failure, so the last attempt replaces the file.
    void renditions.deleteRenditions(photo.id).then(countReload)
  }

  const requestedUri = request.cachedUri ?? (result?.request === request ? result.uri : undefined)
  // Every rendition holds the whole frame, so the last one is shown while an edit loads another.
  const [lastReady, setLastReady] = useState({ photoId: photo.id, uri: requestedUri })
  if (requestedUri && requestedUri !== lastReady.uri) {
    setLastReady({ photoId: photo.id, uri: requestedUri })
  }
  const canReuseLastUri = lastReady.photoId === photo.id && reloadCount === 0
  const uri = requestedUri === undefined && canReuseLastUri ? lastReady.uri : requestedUri
  if (uri === null || reloadCount > MAX_RELOAD_COUNT) {
    return { rendition: { status: 'unreadable' }, reload }
  }
  if (uri === undefined) return { rendition: { status: 'loading' }, reload }
  const imageUri = services.files.getImageUri(uri)
  return { rendition: { status: 'ready', imageUri, reloadCount }, reload }
}
