import type { Photo } from '@/domain/schemas'
import type { FileReader, FileStorage } from '@/services/files'

import { getPhotoUri } from './photo-files'
import { findJpegDataOffset, readHeader, readImageFile, readText } from './picked-images'

/** An encoder writes at most a JFIF header, a few EXIF tags and a color profile. */
const MAX_STORED_METADATA_BYTE_COUNT = 8192
const BLOCK_BYTE_COUNT = 64 * 1024

/** Compares the JPEG in `reader` with the one that starts its image data at `copyOffset`. */
async function hasSameImageData(
  reader: FileReader,
  copyReader: FileReader,
  copyOffset: number
): Promise<boolean> {
  const byteCount = copyReader.byteCount - copyOffset
  const offset = await findJpegDataOffset(reader)
  if (offset === null || reader.byteCount - offset !== byteCount) return false
  for (let position = 0; position < byteCount; position += BLOCK_BYTE_COUNT) {
    const block = await readText(reader, offset + position, BLOCK_BYTE_COUNT)
    if (block !== (await readText(copyReader, copyOffset + position, BLOCK_BYTE_COUNT)))
      return false
  }
  return true
}

/**
 * Finds the photo whose stored file equals the file at `uri` apart from metadata, as its copy in
 * the gallery does. It opens only the files whose pixel count and byte count fit.
 */
export function findCopiedPhoto(
  files: FileStorage,
  uri: string,
  photos: readonly Photo[]
): Promise<Photo | undefined> {
  return readImageFile(files, uri, async copyReader => {
    const copyOffset = await findJpegDataOffset(copyReader)
    const header = await readHeader(copyReader)
    if (copyOffset === null || header === null) return undefined
    for (const photo of photos) {
      if (photo.width * photo.height !== header.width * header.height) continue
      const metadataByteCount = photo.byteCount - (copyReader.byteCount - copyOffset)
      if (metadataByteCount < 0 || metadataByteCount > MAX_STORED_METADATA_BYTE_COUNT) continue
      const photoUri = getPhotoUri(files, photo.id)
      if (files.getInfo(photoUri) === null) continue
      const isCopy = await readImageFile(files, photoUri, reader =>
        hasSameImageData(reader, copyReader, copyOffset)
      )
      if (isCopy) return photo
    }
    return undefined
  })
}
