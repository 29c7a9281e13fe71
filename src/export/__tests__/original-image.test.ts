import piexif from 'piexifjs'

import { UnreadableImageError } from '@/domain/errors'
import { getPhotoUri } from '@/storage/photo-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { seedPhoto } from '../../../testing/library'
import { readOriginalImage } from '../original-image'

const OFFSET_TIME_ORIGINAL_TAG = 36881

let services

beforeEach(() => {
  services = createFakeServices()
})

function decodeLatin1(bytes) {
  return Buffer.from(bytes).toString('latin1')
}

async function exportExif(fields, frame = undefined) {
  const photo = await seedPhoto(services, fields, frame)
  return piexif.load(decodeLatin1(await readOriginalImage(services.files, photo)))
}

test.each([
  ['2025-03-10T23:50:07.123-08:00', '2025:03:10 23:50:07', '-08:00'],
  ['2025-03-10T00:10:00+05:45', '2025:03:10 00:10:00', '+05:45'],
  ['2025-03-10T12:00:00.000Z', '2025:03:10 12:00:00', '+00:00'],
])('writes %s as a local time and an offset', async (takenAt, dateTime, offset) => {
  const { Exif } = await exportExif({ takenAt })

  expect(Exif[piexif.ExifIFD.DateTimeOriginal]).toBe(dateTime)
  expect(Exif[OFFSET_TIME_ORIGINAL_TAG]).toBe(offset)
})

test.each([
  [0, 1],
  [90, 6],
  [180, 3],
  [270, 8],
])('writes a rotation of %i° as orientation %i', async (rotationDegrees, orientation) => {
  const exif = await exportExif({ rotationDegrees })

  expect(exif['0th'][piexif.ImageIFD.Orientation]).toBe(orientation)
})

test('changes no byte outside the EXIF segment', async () => {
  const photo = await seedPhoto(services, { rotationDegrees: 90 })

  const exportedBytes = await readOriginalImage(services.files, photo)

  const storedBytes = services.files.getBytes(getPhotoUri(services.files, photo.id))
  expect(piexif.remove(decodeLatin1(exportedBytes))).toBe(decodeLatin1(storedBytes))
})

test('drops GPS tags of the stored file', async () => {
  const frame = createSolidFrame(1)
  const gpsSegment = piexif.dump({ GPS: { [piexif.GPSIFD.GPSLatitudeRef]: 'N' } })
  const bytes = Buffer.from(piexif.insert(gpsSegment, decodeLatin1(frame.bytes)), 'latin1')

  const exif = await exportExif({}, { ...frame, bytes })

  expect(exif.GPS).toEqual({})
})

test('rejects a file that is not a JPEG', async () => {
  const photo = await seedPhoto(services, {})
  services.files.setBytes(getPhotoUri(services.files, photo.id), new Uint8Array(100))

  await expect(readOriginalImage(services.files, photo)).rejects.toThrow(UnreadableImageError)
})
