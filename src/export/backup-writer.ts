import {
  MANIFEST_ENTRY_NAME,
  MAX_ENTRY_BYTE_COUNT,
  type BackupManifest,
} from '@/domain/backup-manifest'
import { ZipLimitError } from '@/domain/errors'
import { indexById } from '@/domain/record-lists'
import { strings } from '@/i18n/strings'
import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'
import { createExportUri, deleteExportsByPrefix } from '@/storage/cache-files'
import { getPhotoUri } from '@/storage/photo-files'
import type { TaskOptions } from '@/utils/async'

import { writeZipFile, type ZipEntrySource } from './zip-writer'

/** Includes the time, because Android refuses to copy onto an existing name. */
function getArchiveName({ createdAt, partNumber, partCount }: BackupManifest): string {
  const { archivePrefix, formatPartSuffix } = strings.backup.fileNames
  const time = createdAt.slice(0, 'YYYY-MM-DDTHH:MM:SS'.length).replace('T', ' ').replace(/:/g, '.')
  const suffix = partCount > 1 ? formatPartSuffix(partNumber, partCount) : ''
  return `${archivePrefix}${time}${suffix}.zip`
}

/** Deletes the archives that earlier backups left in the cache directory. */
export function deleteBackupArchives(files: FileStorage): Promise<void> {
  return deleteExportsByPrefix(files, strings.backup.fileNames.archivePrefix)
}

/** Writes one part to the cache directory, and resolves with its URI. Progress counts photos. */
export async function createBackupArchive(
  services: Pick<Services, 'clock' | 'device' | 'files' | 'logger'>,
  manifest: BackupManifest,
  { signal, onProgress }: TaskOptions
): Promise<string> {
  const { files } = services
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest))
  if (manifestBytes.length > MAX_ENTRY_BYTE_COUNT) {
    throw new ZipLimitError(`manifest would not restore: byteCount=${manifestBytes.length}`)
  }
  const photosById = indexById(manifest.photos)
  const entries: ZipEntrySource[] = [
    {
      name: MANIFEST_ENTRY_NAME,
      modifiedAt: manifest.createdAt,
      loadBytes: async () => manifestBytes,
    },
    ...manifest.files.map(({ id, entryName }) => ({
      name: entryName,
      modifiedAt: photosById.get(id)?.takenAt ?? manifest.createdAt,
      loadBytes: () => files.readBytes(getPhotoUri(files, id)),
    })),
  ]
  const uri = createExportUri(services, getArchiveName(manifest))
  await writeZipFile(services, uri, entries, {
    signal,
    onProgress: ({ completedCount }) =>
      onProgress({
        completedCount: Math.max(completedCount - 1, 0),
        totalCount: manifest.files.length,
      }),
  })
  return uri
}
