import isEqual from 'fast-deep-equal'

import type { BackupManifest } from './backup-manifest'
import { getCatPhotos, getCats, type Library } from './library'
import {
  DEFAULT_SETTINGS,
  preferencesSchema,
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

/**
 * Returns `lastBackupAt` once a whole backup is restored: the backup's time, unless the phone has
 * a later one, or has earlier photos of a cat that the backup lacks.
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
  const hasUncoveredPhoto = getCats(library)
    .filter(cat => !manifest.cats.some(({ id }) => id === cat.id || cat.mergedCatIds.includes(id)))
    .some(cat => getCatPhotos(library, cat.id).some(photo => isBefore(photo.createdAt, backupAt)))
  const isLatest = lastBackupAt === null || isBefore(lastBackupAt, backupAt)
  return isLatest && !hasUncoveredPhoto ? backupAt : lastBackupAt
}
