import { createSafeFileName } from '@/domain/file-names'
import type { Photo } from '@/domain/schemas'
import { formatPhotoDay } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { Services } from '@/services'
import { createExportUri } from '@/storage/cache-files'
import { writeFile } from '@/storage/file-writes'

/** What names and captions the exports of one cat. */
export interface ExportSubject {
  catName: string
  dayOneDate: string
}

/** Resolves with a JPEG for `photo`. Rejects with `UnreadableImageError` when its file is unusable. */
export type PhotoEncoder = (photo: Photo) => Promise<Uint8Array>

/** Returns a file name without an extension, such as "Miso - Day 122". */
export function getExportBaseName(catName: string, description: string): string {
  return `${createSafeFileName(catName, strings.appName)} - ${description}`
}

export function getPhotoBaseName({ catName, dayOneDate }: ExportSubject, photo: Photo): string {
  return getExportBaseName(catName, formatPhotoDay(dayOneDate, photo.takenAt))
}

/** Writes `<baseName>.jpg` to the export directory, and resolves with its URI. */
export async function writeJpegExport(
  services: Services,
  baseName: string,
  bytes: Uint8Array
): Promise<string> {
  const uri = createExportUri(services, `${baseName}.jpg`)
  await writeFile(services, uri, bytes)
  return uri
}
