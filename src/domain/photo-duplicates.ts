import isEqual from 'fast-deep-equal'

import { indexById } from './record-lists'
import type { RecordSet } from './record-types'
import { compareUpdateTimes, inheritCaptionAndFavorite } from './record-versions'
import type { Book, Photo } from './schemas'

export interface DuplicateRules {
  /** A photo whose file is missing or damaged never replaces one whose file is intact. */
  hasIntactFile: (photo: Photo) => boolean
  /** True for two prints that the owner kept side by side, which both stay. */
  areKeptTogether: (first: Photo, second: Photo) => boolean
}

function listHashes({ contentHash, sourceHash }: Photo): string[] {
  return sourceHash === null ? [contentHash] : [contentHash, sourceHash]
}

function isInSameTimeline(first: Photo | undefined, second: Photo | undefined): boolean {
  return first?.deletedAt === null && second?.deletedAt === null && first.catId === second.catId
}

/** Returns `previous` when only the cat differs, because a move is no edit of the print. */
function getVersionBeforeMove(photo: Photo, previous: Photo | undefined): Photo {
  const { catId, updatedAt } = photo
  return previous && isEqual({ ...previous, catId, updatedAt }, photo) ? previous : photo
}

/** Prefers an intact file, a real record, an edited one, and then the later version. */
function sortByPrecedence(
  pair: [Photo, Photo],
  previousById: ReadonlyMap<string, Photo>,
  rules: DuplicateRules
): [Photo, Photo] {
  const getVersion = (photo: Photo): Photo =>
    getVersionBeforeMove(photo, previousById.get(photo.id))
  const compareBy = (isPreferred: (photo: Photo) => boolean, first: Photo, second: Photo): number =>
    Number(isPreferred(second)) - Number(isPreferred(first))
  return pair.sort(
    (first, second) =>
      compareBy(rules.hasIntactFile, first, second) ||
      compareBy(photo => !photo.isPlaceholder, first, second) ||
      compareBy(photo => getVersion(photo).updatedAt !== photo.createdAt, first, second) ||
      compareUpdateTimes(getVersion(second), getVersion(first)) ||
      (first.id < second.id ? -1 : 1)
  )
}

/** Returns `photo` with the owner's alignment or crop of `other`, unless it has its own. */
function inheritManualFraming(photo: Photo, other: Photo): Photo {
  // The points are fractions of the stored image, so they fit only an identical file.
  const isInherited =
    photo.contentHash === other.contentHash &&
    photo.alignmentStatus !== 'manual' &&
    other.alignmentStatus === 'manual'
  if (!isInherited) return photo
  const { alignment, alignmentStatus, suggestedEyePoints, crop, rotationDegrees } = other
  return { ...photo, alignment, alignmentStatus, suggestedEyePoints, crop, rotationDegrees }
}

function replaceBookPhoto(book: Book, removedId: string, remainingId: string): Book {
  if (!book.photoIds.includes(removedId)) return book
  const replaceId = (id: string): string => (id === removedId ? remainingId : id)
  return {
    ...book,
    photoIds: [...new Set(book.photoIds.map(replaceId))],
    coverPhotoId: book.coverPhotoId && replaceId(book.coverPhotoId),
  }
}

/**
 * Leaves one print of each picture that `next` brings into a timeline that already has it, by
 * source or content hash. Books follow the remaining print.
 */
export function removeDuplicatePhotos(
  previous: RecordSet,
  next: RecordSet,
  rules: DuplicateRules
): RecordSet {
  const previousById = indexById(previous.photos)
  const addedPhotos = next.photos.filter(
    photo => photo.deletedAt === null && !isInSameTimeline(photo, previousById.get(photo.id))
  )
  const idsByHash = new Map(addedPhotos.flatMap(listHashes).map(hash => [hash, [] as string[]]))
  for (const photo of next.photos) {
    for (const hash of listHashes(photo)) idsByHash.get(hash)?.push(photo.id)
  }

  const photosById = indexById(next.photos)
  const findDuplicate = (photo: Photo): Photo | undefined =>
    listHashes(photo)
      .flatMap(hash => idsByHash.get(hash) ?? [])
      .flatMap(id => photosById.get(id) ?? [])
      .find(
        other =>
          other.id !== photo.id &&
          other.catId === photo.catId &&
          !isInSameTimeline(previousById.get(photo.id), previousById.get(other.id)) &&
          !rules.areKeptTogether(photo, other)
      )

  let { books } = next
  for (const { id } of addedPhotos) {
    const photo = photosById.get(id)
    const duplicate = photo && findDuplicate(photo)
    if (!duplicate) continue
    const [remaining, removed] = sortByPrecedence([photo, duplicate], previousById, rules)
    photosById.delete(removed.id)
    photosById.set(remaining.id, {
      ...inheritManualFraming(inheritCaptionAndFavorite(remaining, removed), removed),
      deletedAt: null,
      overdueDates: [],
    })
    books = books.map(book => replaceBookPhoto(book, removed.id, remaining.id))
  }
  if (photosById.size === next.photos.length) return next
  return { ...next, photos: [...photosById.values()], books }
}
