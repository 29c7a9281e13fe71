import {
  createManifest,
  MANIFEST_ENTRY_NAME,
  type BackupFile,
  type BackupManifest,
} from '@/domain/backup-manifest'
import { splitIntoParts } from '@/domain/backup-parts'
import { getDayOneDate } from '@/domain/day-count'
import { createSafeFileName, createUniqueNameGenerator } from '@/domain/file-names'
import { getCat, getCatPhotos, getCats, listLiveRecords, type Library } from '@/domain/library'
import { preferencesSchema, type Photo, type Settings } from '@/domain/schemas'
import { getCalendarDate } from '@/domain/timestamps'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { FileServices } from '@/storage/file-writes'
import { inspectPhotoFile } from '@/storage/photo-files'
import { throwIfCancelled, type TaskOptions } from '@/utils/async'
import { createThrottledYield } from '@/utils/time-slices'

export interface BackupSource {
  library: Library
  settings: Settings
  /** Photo files without a record. They are backed up as they are. */
  unrecordedPhotoIds: readonly string[]
  unreadableRecordCount: number
  createdAt: string
}

export interface BackupPlan {
  /** One manifest for each archive. */
  parts: BackupManifest[]
  /** The entry names of photos whose files are missing or damaged. */
  skippedNames: string[]
  /** Records that are left out because their stored values are invalid. */
  unreadableRecordCount: number
  createdAt: string
}

interface NamedPhoto {
  id: string
  entryName: string
  record: Photo | null
}

/** Names each photo `<cat>/<date> Day N.jpg`. Photos without a cat share one directory. */
function listNamedPhotos({ library, unrecordedPhotoIds }: BackupSource): NamedPhoto[] {
  const { unnamedCat, orphanDirectory } = strings.backup.fileNames
  const createName = createUniqueNameGenerator()
  // A cat's directory must not take the manifest's name.
  createName(MANIFEST_ENTRY_NAME)

  const catPhotos = getCats(library).flatMap(cat => {
    const directoryName = createName(createSafeFileName(cat.name, unnamedCat))
    const photos = getCatPhotos(library, cat.id)
    const dayOneDate = getDayOneDate(cat, photos)
    return photos.map(record => {
      const date = getCalendarDate(record.takenAt)
      const baseName = `${directoryName}/${date} ${formatPhotoDay(dayOneDate ?? date, date)}`
      return { id: record.id, entryName: createName(baseName, '.jpg'), record }
    })
  })

  const directoryName = createName(orphanDirectory)
  const photosWithoutCat = listLiveRecords(library)
    .photos.filter(photo => !getCat(library, photo.catId))
    .map(record => {
      const baseName = `${directoryName}/${getCalendarDate(record.takenAt)}`
      return { id: record.id, entryName: createName(baseName, '.jpg'), record }
    })
  const photosWithoutRecord = unrecordedPhotoIds.map(id => ({
    id,
    entryName: `${directoryName}/${id}.jpg`,
    record: null,
  }))
  return [...catPhotos, ...photosWithoutCat, ...photosWithoutRecord]
}

/** Hashes every photo file, and divides the intact ones into parts. It writes nothing. */
export async function planBackupArchives(
  services: FileServices,
  source: BackupSource,
  { signal, onProgress }: TaskOptions
): Promise<BackupPlan> {
  const namedPhotos = listNamedPhotos(source)
  const intactFiles: BackupFile[] = []
  const skippedNames: string[] = []
  const yieldIfDue = createThrottledYield()
  for (const [index, { id, entryName, record }] of namedPhotos.entries()) {
    const file = await inspectPhotoFile(services, id)
    const isIntact = file !== null && (record === null || record.contentHash === file.contentHash)
    if (isIntact) intactFiles.push({ id, entryName, ...file })
    else skippedNames.push(entryName)
    onProgress({ completedCount: index + 1, totalCount: namedPhotos.length })
    await yieldIfDue()
    throwIfCancelled(signal)
  }

  const records = listLiveRecords(source.library)
  const sharedManifest = createManifest(
    { ...records, photos: [] },
    preferencesSchema.parse(source.settings),
    source.createdAt
  )
  const fileGroups = splitIntoParts(intactFiles, {
    freeByteCount: services.files.getFreeByteCount(),
    sharedByteCount: new TextEncoder().encode(JSON.stringify(sharedManifest)).length,
  })
  const parts = fileGroups.map((partFiles, index) => {
    const partIds = new Set(partFiles.map(file => file.id))
    return {
      ...sharedManifest,
      partNumber: index + 1,
      partCount: fileGroups.length,
      photos: records.photos.filter(photo => partIds.has(photo.id)),
      files: partFiles,
    }
  })
  const { unreadableRecordCount, createdAt } = source
  return { parts, skippedNames, unreadableRecordCount, createdAt }
}
