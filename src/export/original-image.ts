import { strFromU8, strToU8 } from 'fflate'
import piexif from 'piexifjs'

import { UnreadableImageError } from '@/domain/errors'
import type { Photo } from '@/domain/schemas'
import type { FileStorage } from '@/services/files'
import { getPhotoUri } from '@/storage/photo-files'

const ORIENTATIONS_BY_ROTATION = { 0: 1, 90: 6, 180: 3, 270: 8 } as const
const OFFSET_TIME_ORIGINAL_TAG = 0x9011
const IS_LATIN_1 = true

// The tag table of piexifjs predates Exif 2.31, which added the UTC offset.
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL_TAG] = { name: 'OffsetTimeOriginal', type: 'Ascii' }

function createExifSegment({ takenAt, rotationDegrees }: Photo): string {
  const localTime = takenAt.slice(0, 'YYYY-MM-DDTHH:MM:SS'.length)
  const dateTime = localTime.replace(/-/g, ':').replace('T', ' ')
  const offset = takenAt.endsWith('Z') ? '+00:00' : takenAt.slice(-'+HH:MM'.length)
  return piexif.dump({
    '0th': {
      [piexif.ImageIFD.Orientation]: ORIENTATIONS_BY_ROTATION[rotationDegrees],
      [piexif.ImageIFD.DateTime]: dateTime,
    },
    Exif: {
      [piexif.ExifIFD.ExifVersion]: '0231',
      [piexif.ExifIFD.DateTimeOriginal]: dateTime,
      [piexif.ExifIFD.DateTimeDigitized]: dateTime,
      [OFFSET_TIME_ORIGINAL_TAG]: offset,
    },
  })
}

/**
 * Returns the stored JPEG with the photo's date and rotation as its only EXIF data. The compressed
 * image data is copied unchanged.
 */
export async function readOriginalImage(files: FileStorage, photo: Photo): Promise<Uint8Array> {
  const uri = getPhotoUri(files, photo.id)
  const exifSegment = createExifSegment(photo)
  try {
    const jpeg = strFromU8(await files.readBytes(uri), IS_LATIN_1)
    return strToU8(piexif.insert(exifSegment, jpeg), IS_LATIN_1)
  } catch (cause) {
    throw new UnreadableImageError(`JPEG read failed: uri=${uri}`, { cause })
  }
}
