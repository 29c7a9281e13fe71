import type { Services } from '@/services'
import type { FileStorage } from '@/services/files'

type CacheServices = Pick<Services, 'clock' | 'device' | 'files'>

/** A share recipient can read an export after the share sheet closes, so it is kept this long. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000

function getTemporaryDirectoryUri(files: FileStorage): string {
  return `${files.cacheDirectoryUri}temporary/`
}

function getExportDirectoryUri(files: FileStorage): string {
  return `${files.cacheDirectoryUri}exports/`
}

export function getRenditionDirectoryUri(files: FileStorage): string {
  return `${files.cacheDirectoryUri}renditions/`
}

/** Returns an unused URI for a file that lives only during one operation. */
export function createTemporaryUri({ device, files }: CacheServices, extension: string): string {
  return `${getTemporaryDirectoryUri(files)}${device.createUuid()}.${extension}`
}

/**
 * Start-up empties the temporary directory, so a file there does not outlive a killed app.
 * Returns the file's new URI, or `uri` when the move fails.
 */
export async function moveToTemporaryDirectory(services: Services, uri: string): Promise<string> {
  const temporaryUri = createTemporaryUri(services, /\.(\w+)$/.exec(uri)?.[1] ?? 'jpg')
  try {
    await services.files.move(uri, temporaryUri)
    return temporaryUri
  } catch (error) {
    services.logger.logError('moveToTemporaryDirectory', error)
    return uri
  }
}

/** Returns an unused URI that ends with `fileName`. Its directory's name holds the current time. */
export function createExportUri({ clock, device, files }: CacheServices, fileName: string): string {
  const directoryName = `${clock.getCurrentTime().getTime()}-${device.createUuid()}`
  return `${getExportDirectoryUri(files)}${directoryName}/${encodeURIComponent(fileName)}`
}

/** Deletes the exports whose file names start with `prefix`, whatever their age. */
export async function deleteExportsByPrefix(files: FileStorage, prefix: string): Promise<void> {
  const exportDirectoryUri = getExportDirectoryUri(files)
  for (const { name } of files.listDirectory(exportDirectoryUri)) {
    const directoryUri = `${exportDirectoryUri}${name}/`
    const isMatch = files.listDirectory(directoryUri).some(entry => entry.name.startsWith(prefix))
    if (isMatch) await files.deleteDirectory(directoryUri)
  }
}

/** Deletes expired exports and every temporary file. Call it at start-up only. */
export async function deleteExpiredCacheFiles({ clock, files }: CacheServices): Promise<void> {
  await files.deleteDirectory(getTemporaryDirectoryUri(files))
  const now = clock.getCurrentTime().getTime()
  const exportDirectoryUri = getExportDirectoryUri(files)
  for (const { name } of files.listDirectory(exportDirectoryUri)) {
    const ageMs = Math.abs(now - Number.parseInt(name, 10))
    if (ageMs > EXPORT_RETENTION_MS) await files.deleteDirectory(`${exportDirectoryUri}${name}/`)
  }
}
