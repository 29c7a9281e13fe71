import {
  applyDetectedFace,
  correctCapture,
  createDetectedFace,
  isAwaitingAlignment,
  type DetectedFace,
} from '@/domain/auto-alignment'
import { CancellationError, UnreadableImageError } from '@/domain/errors'
import { detectEyes } from '@/domain/eye-detection/detect-eyes'
import { getCatPhotos, getCats } from '@/domain/library'
import { filterByIds } from '@/domain/record-lists'
import type { Photo } from '@/domain/schemas'
import { loadDetectionImage } from '@/rendering/detection-image'
import { createErrorLogger } from '@/services/logger'
import { getPhotoUri } from '@/storage/photo-files'
import { throwIfCancelled, type TaskOptions } from '@/utils/async'
import { runInSlices } from '@/utils/time-slices'

import type { AppContext, AppState } from './app-context'
import { commitChanges, runTransaction } from './transactions'

// Nothing here is an edit by the owner, so nothing here raises `updatedAt`.

export interface PhotoSelection {
  catId: string
  photoIds: readonly string[]
}

function listPhotos({ library }: AppState, { catId, photoIds }: PhotoSelection): Photo[] {
  return filterByIds(getCatPhotos(library, catId), photoIds)
}

function getSelection({ catId, id }: Photo): PhotoSelection {
  return { catId, photoIds: [id] }
}

function isQueued(photo: Photo): boolean {
  return photo.alignmentStatus === 'queued' && photo.alignment === null
}

/** An `unsure` photo without a suggestion was unreadable, which a restore can have repaired. */
function isDetectionNeeded(photo: Photo): boolean {
  return isAwaitingAlignment(photo) && !isQueued(photo) && photo.suggestedEyePoints === null
}

/** Stores what `getUpdate` returns for the latest record of each photo, unless that is null. */
function updatePhotos(
  context: AppContext,
  selection: PhotoSelection,
  getUpdate: (photo: Photo, state: AppState) => Photo | null
): Promise<void> {
  return runTransaction(context, async state => {
    const photos = listPhotos(state, selection).flatMap(photo => getUpdate(photo, state) ?? [])
    if (photos.length > 0) await commitChanges(context, { photos })
  })
}

/** Resolves with null when the photo's file is unreadable. */
async function detectFace(
  { services }: AppContext,
  photo: Photo,
  signal: AbortSignal
): Promise<DetectedFace | null> {
  try {
    const image = await loadDetectionImage(services, getPhotoUri(services.files, photo.id), signal)
    return createDetectedFace(await runInSlices(detectEyes(image), signal), image)
  } catch (error) {
    if (!(error instanceof UnreadableImageError)) throw error
    services.logger.logError('loadDetectionImage', error)
    return null
  }
}

/** Does nothing when another task, or the owner, has taken the photo out of the queue. */
function alignQueuedPhoto(context: AppContext, photo: Photo, signal: AbortSignal): Promise<void> {
  const selection = getSelection(photo)
  return context.detectionQueue.add(async () => {
    throwIfCancelled(signal)
    if (!listPhotos(context.store.getState(), selection).some(isQueued)) return
    const face = await detectFace(context, photo, signal)
    await updatePhotos(context, selection, (current, { settings }) =>
      isQueued(current) ? applyDetectedFace(current, face, settings.isScaleMatched) : null
    )
  })
}

/**
 * Aligns the selected photos that need detection, oldest first. They are stored as `queued`
 * first, so that whatever is left after a rejection resumes at the next launch.
 */
export async function alignPhotos(
  context: AppContext,
  selection: PhotoSelection,
  { signal, onProgress }: TaskOptions
): Promise<void> {
  await updatePhotos(context, selection, photo =>
    isDetectionNeeded(photo) ? { ...photo, alignmentStatus: 'queued' } : null
  )
  const photos = listPhotos(context.store.getState(), selection).filter(isQueued)
  for (const [index, photo] of photos.entries()) {
    onProgress({ completedCount: index, totalCount: photos.length })
    await alignQueuedPhoto(context, photo, signal)
  }
  onProgress({ completedCount: photos.length, totalCount: photos.length })
}

/** Takes the selected photos out of the queue. Those already aligned stay aligned. */
export function dequeuePhotos(context: AppContext, selection: PhotoSelection): Promise<void> {
  return updatePhotos(context, selection, photo =>
    photo.alignmentStatus === 'queued' ? { ...photo, alignmentStatus: 'none' } : null
  )
}

function listQueuedPhotos({ library }: AppState): Photo[] {
  return getCats(library).flatMap(cat => getCatPhotos(library, cat.id).filter(isQueued))
}

/** Turning automatic alignment off also empties the queue. */
export function setAutoAlignmentEnabled(context: AppContext, isEnabled: boolean): Promise<void> {
  return runTransaction(context, state => {
    const photos = isEnabled ? [] : listQueuedPhotos(state)
    return commitChanges(context, {
      settings: { isAutoAlignmentEnabled: isEnabled },
      photos: photos.map(photo => ({ ...photo, alignmentStatus: 'none' })),
    })
  })
}

async function alignQueuedPhotos(context: AppContext, signal: AbortSignal): Promise<void> {
  for (;;) {
    const state = context.store.getState()
    const [photo] = listQueuedPhotos(state)
    if (!photo || !state.settings.isAutoAlignmentEnabled) return
    await alignQueuedPhoto(context, photo, signal)
  }
}

/** Resumes, in the background, what the previous launch left queued. Returns the stop function. */
export function startQueuedAlignment(context: AppContext): () => void {
  const controller = new AbortController()
  alignQueuedPhotos(context, controller.signal).catch((error: unknown) => {
    if (error instanceof CancellationError) return
    context.services.logger.logError('alignQueuedPhotos', error)
  })
  return () => controller.abort()
}

async function applyCaptureCorrection(context: AppContext, photo: Photo): Promise<void> {
  const face = await detectFace(context, photo, new AbortController().signal)
  if (face === null) return
  await updatePhotos(context, getSelection(photo), (current, { settings }) =>
    isAwaitingAlignment(current) ? correctCapture(current, face, settings.isScaleMatched) : null
  )
}

/** Corrects a saved capture in the background. After any failure it stays as it was framed. */
export function startCaptureCorrection(context: AppContext, photo: Photo): void {
  if (!context.store.getState().settings.isAutoAlignmentEnabled) return
  context.detectionQueue
    .add(() => applyCaptureCorrection(context, photo))
    .catch(createErrorLogger(context.services.logger, 'applyCaptureCorrection'))
}
