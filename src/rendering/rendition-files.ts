import { getAlignmentTransform, type PhotoGeometry } from '@/domain/alignment'
import type { FileInfo, FileStorage } from '@/services/files'
import { getRenditionDirectoryUri } from '@/storage/cache-files'
import { yieldToEventLoop } from '@/utils/async'

/** The side of a grid tile's square, in pixels. */
export const THUMBNAIL_SIZE = 320
/** The side of a full print's square, in pixels. */
export const DISPLAY_SIZE = 1080

export type RenditionSize = typeof THUMBNAIL_SIZE | typeof DISPLAY_SIZE

/** The sizes of a rendition's longer side, in pixels. */
const FRAME_SIZES = [400, 720, 1080, 1440]
/** A rendition enlarged by this much still looks sharp. */
const MAX_ENLARGEMENT = 1.2
/** Bounds the memory that a grid of distant faces decodes: a tile never needs the stored photo. */
const MAX_FRAME_TO_SQUARE_RATIO = 5
/** Version 1.0.0 kept square renditions in these directories. */
const LEGACY_DIRECTORY_NAMES = ['320', '1080']

/**
 * Returns the longer side of the smallest rendition that fills a square of `squareSize` pixels
 * sharply, or null when only the stored photo does.
 */
export function getFrameSize(photo: PhotoGeometry, squareSize: number): number | null {
  const storedSize = Math.max(photo.width, photo.height)
  const drawnSize = storedSize * getAlignmentTransform(photo).scale * squareSize
  const requiredSize = Math.min(drawnSize, storedSize, squareSize * MAX_FRAME_TO_SQUARE_RATIO)
  return FRAME_SIZES.find(size => size * MAX_ENLARGEMENT >= requiredSize) ?? null
}

/** The last two digits of the id name one of 256 directories, so that no listing is long. */
export function getRenditionUri(files: FileStorage, photoId: string, frameSize: number): string {
  return `${getRenditionDirectoryUri(files)}${photoId.slice(-2)}/${photoId}-${frameSize}.jpg`
}

export function listPhotoRenditionUris(files: FileStorage, photoId: string): string[] {
  return FRAME_SIZES.map(frameSize => getRenditionUri(files, photoId, frameSize))
}

export async function deleteLegacyRenditions(files: FileStorage): Promise<void> {
  const directoryUri = getRenditionDirectoryUri(files)
  for (const { name } of files.listDirectory(directoryUri)) {
    if (LEGACY_DIRECTORY_NAMES.includes(name))
      await files.deleteDirectory(`${directoryUri}${name}/`)
  }
}

interface RenditionFile extends FileInfo {
  uri: string
}

/** Lists every rendition, oldest first, and yields between directories. */
export async function listRenditionFiles(files: FileStorage): Promise<RenditionFile[]> {
  const renditionFiles: RenditionFile[] = []
  for (const shard of files.listDirectory(getRenditionDirectoryUri(files))) {
    await yieldToEventLoop()
    const shardUri = `${getRenditionDirectoryUri(files)}${shard.name}/`
    for (const { name } of files.listDirectory(shardUri)) {
      const info = files.getInfo(shardUri + name)
      if (info) renditionFiles.push({ uri: shardUri + name, ...info })
    }
  }
  return renditionFiles.sort((first, second) => first.modifiedAt - second.modifiedAt)
}
