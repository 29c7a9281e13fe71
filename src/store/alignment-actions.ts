import { getUnalignedRotation } from '@/domain/alignment'
import type { Photo } from '@/domain/schemas'

import type { AppContext } from './app-context'
import { dequeuePhotos } from './auto-alignment-actions'
import { updatePhoto } from './photo-actions'
import { updateSettings } from './settings-actions'

/** Stores the owner's alignment of `photo`, or its absence. Automatic alignment then skips it. */
export function saveAlignment(
  context: AppContext,
  photo: Photo,
  { alignment, rotationDegrees }: Pick<Photo, 'alignment' | 'rotationDegrees'>
): Promise<void> {
  return updatePhoto(context, photo, current => ({
    alignment: alignment && {
      ...alignment,
      previousRotationDegrees: getUnalignedRotation(current),
    },
    rotationDegrees,
    alignmentStatus: 'manual',
    suggestedEyePoints: null,
  }))
}

/** Hides the cat's prompt until a photo newer than `photos` is imported, and stops their alignment. */
export async function dismissAlignmentPrompt(
  context: AppContext,
  catId: string,
  photos: readonly Photo[]
): Promise<void> {
  await dequeuePhotos(context, { catId, photoIds: photos.map(photo => photo.id) })
  const { alignmentPromptDismissals } = context.store.getState().settings
  const latestCreatedAt = photos
    .map(photo => photo.createdAt)
    .concat(alignmentPromptDismissals[catId] ?? [])
    .reduce((latest, next) => (Date.parse(next) > Date.parse(latest) ? next : latest))
  await updateSettings(context, {
    alignmentPromptDismissals: { ...alignmentPromptDismissals, [catId]: latestCreatedAt },
  })
}
