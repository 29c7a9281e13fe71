import isEqual from 'fast-deep-equal'

import { VERSION_1_UPDATED_AT } from './record-migration'
import { RECORD_DEFINITIONS, type RecordsByType, type RecordType } from './record-types'
import { ALIGNMENT_STATUSES, type Book, type Cat, type Photo, type RoamLog } from './schemas'

type VersionPair<T> = [stored: T, incoming: T]

export interface SelectedVersion<T> {
  /** The stored record itself when nothing changes. */
  record: T
  /** True when two version 1 records differ. Their order is unknown, so the stored one stays. */
  isConflict: boolean
}

/** Returns a positive number when `first` is the later version. */
export function compareUpdateTimes(
  first: { updatedAt: string },
  second: { updatedAt: string }
): number {
  return Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
}

/** Returns `photo` with the `caption` and `isFavorite` of `other`, where its own are unset. */
export function inheritCaptionAndFavorite(photo: Photo, other: Photo): Photo {
  return {
    ...photo,
    caption: photo.caption ?? other.caption,
    isFavorite: photo.isFavorite || other.isFavorite,
  }
}

function reconcileCats(stored: Cat, incoming: Cat): VersionPair<Cat> {
  const mergedCatIds = [...new Set([...stored.mergedCatIds, ...incoming.mergedCatIds])].sort()
  return [
    { ...stored, mergedCatIds },
    { ...incoming, mergedCatIds },
  ]
}

function isAutomaticUpdate(previous: Photo, next: Photo): boolean {
  const getRank = (photo: Photo): number => ALIGNMENT_STATUSES.indexOf(photo.alignmentStatus)
  return (
    next.updatedAt === previous.updatedAt &&
    next.takenAt === previous.takenAt &&
    next.alignmentStatus !== 'manual' &&
    getRank(next) > getRank(previous)
  )
}

/** Returns the version that wins whatever `updatedAt` says, or null when that decides. */
function findOverridingPhoto(stored: Photo, incoming: Photo): Photo | null {
  if (stored.isPlaceholder && !incoming.isPlaceholder)
    return inheritCaptionAndFavorite(incoming, stored)
  if (incoming.isPlaceholder && !stored.isPlaceholder)
    return inheritCaptionAndFavorite(stored, incoming)
  // A photo's file is immutable, so a record with another hash must not replace it.
  if (stored.contentHash !== incoming.contentHash) return stored
  if (isAutomaticUpdate(stored, incoming)) return incoming
  return isAutomaticUpdate(incoming, stored) ? stored : null
}

function reconcilePhotos(stored: Photo, other: Photo): VersionPair<Photo> {
  const incoming = { ...other, deletedAt: stored.deletedAt, overdueDates: stored.overdueDates }
  const overridingPhoto = findOverridingPhoto(stored, incoming)
  return overridingPhoto ? [overridingPhoto, overridingPhoto] : [stored, incoming]
}

/** Version 1 removed a deleted photo from its books without raising their `updatedAt`. */
function reconcileBooks(stored: Book, incoming: Book): VersionPair<Book> {
  if (stored.updatedAt !== incoming.updatedAt) return [stored, incoming]
  const hasIncomingCover =
    incoming.coverPhotoId === null || stored.photoIds.includes(incoming.coverPhotoId)
  const photoFields = {
    photoIds: [...new Set([...stored.photoIds, ...incoming.photoIds])],
    coverPhotoId: hasIncomingCover ? stored.coverPhotoId : incoming.coverPhotoId,
  }
  return [
    { ...stored, ...photoFields },
    { ...incoming, ...photoFields },
  ]
}

/** Migration derives a version 1 log's anchor from its room, which can differ between two copies. */
function reconcileLogs(stored: RoamLog, incoming: RoamLog): VersionPair<RoamLog> {
  if (stored.updatedAt !== incoming.updatedAt) return [stored, incoming]
  const anchor = stored.anchor ?? incoming.anchor
  return [
    { ...stored, anchor },
    { ...incoming, anchor },
  ]
}

/** Each function settles the differences between two versions that are not the owner's edits. */
const RECONCILERS: {
  [Type in RecordType]?: (
    ...pair: VersionPair<RecordsByType[Type]>
  ) => VersionPair<RecordsByType[Type]>
} = { cats: reconcileCats, photos: reconcilePhotos, logs: reconcileLogs, books: reconcileBooks }

/** The one merge rule: of two versions of a record, the one with the later `updatedAt` wins. */
export function selectVersion<Type extends RecordType>(
  type: Type,
  storedRecord: RecordsByType[Type],
  incomingRecord: RecordsByType[Type]
): SelectedVersion<RecordsByType[Type]> {
  const [stored, incoming] = RECONCILERS[type]?.(storedRecord, incomingRecord) ?? [
    storedRecord,
    incomingRecord,
  ]
  const timeOrder = compareUpdateTimes(incoming, stored)
  const isTie = timeOrder === 0 && !isEqual(stored, incoming)
  const isConflict = isTie && stored.updatedAt === VERSION_1_UPDATED_AT
  // Any other tie is broken by content, so that the order of merges does not matter.
  const serializeRecord = (record: unknown): string =>
    JSON.stringify(RECORD_DEFINITIONS[type].schema.parse(record))
  const isIncomingSelected =
    timeOrder > 0 || (isTie && !isConflict && serializeRecord(incoming) > serializeRecord(stored))
  const record = isIncomingSelected ? incoming : stored
  return { record: isEqual(record, storedRecord) ? storedRecord : record, isConflict }
}
