import isEqual from 'fast-deep-equal'

import type { BackupManifest } from './backup-manifest'
import { getCatPhotos, getCats, type Library } from './library'
import {
  DEFAULT_SETTINGS,
  preferencesSchema,
  type Photo,
  type Preferences,
  type RestoreProgress,
  type Settings,
} from './schemas'

/** Returns `incoming` while every stored preference has its default value, and otherwise `stored`. */
export function selectPreferences(stored: Settings, incoming: Preferences): Preferences {
  const preferences = preferencesSchema.parse(stored)
  return isEqual(preferences, preferencesSchema.parse(DEFAULT_SETTINGS)) ? incoming : preferences
}

/** Returns the progress of restoring the backup that `manifest` is a part of. */
export function getRestoreProgress(settings: Settings, manifest: BackupManifest): RestoreProgress {
  const { createdAt, partCount } = manifest
  return settings.unfinishedRestore?.backupCreatedAt === createdAt
    ? settings.unfinishedRestore
    : { backupCreatedAt: createdAt, partCount, restoredPartNumbers: [] }
}

export function addRestoredPart(progress: RestoreProgress, partNumber: number): RestoreProgress {
  const restoredPartNumbers = [...new Set([...progress.restoredPartNumbers, partNumber])]
  return { ...progress, restoredPartNumbers }
}

export function listMissingPartNumbers(progress: RestoreProgress): number[] {
  return Array.from({ length: progress.partCount }, (_, index) => index + 1).filter(
    partNumber => !progress.restoredPartNumbers.includes(partNumber)
  )
}

/** One of several parts lists only its own photos, so there it is only the cats that are compared. */
function listUncoveredPhotos(library: Library, manifest: BackupManifest): Photo[] {
  const contentHashes = new Set(manifest.files.map(file => file.contentHash))
  return getCats(library).flatMap(cat => {
    const photos = getCatPhotos(library, cat.id)
    const hasCat = manifest.cats.some(({ id }) => id === cat.id || cat.mergedCatIds.includes(id))
    if (!hasCat) return photos
    return manifest.partCount > 1
      ? []
      : photos.filter(photo => !contentHashes.has(photo.contentHash))
  })
}

/**
 * Returns `lastBackupAt` once a whole backup is restored: the backup's time, unless the phone has
 * a later one, or has an earlier photo that the backup lacks.
 */
export function getRestoredBackupTime(
  library: Library,
  { lastBackupAt }: Settings,
  manifest: BackupManifest,
  now: string
): string | null {
  const isBefore = (first: string, second: string): boolean =>
    Date.parse(first) < Date.parse(second)
  const backupAt = isBefore(now, manifest.createdAt) ? now : manifest.createdAt
  const hasUncoveredPhoto = listUncoveredPhotos(library, manifest).some(photo =>
    isBefore(photo.createdAt, backupAt)
  )
  const isLatest = lastBackupAt === null || isBefore(lastBackupAt, backupAt)
  return isLatest && !hasUncoveredPhoto ? backupAt : lastBackupAt
}
