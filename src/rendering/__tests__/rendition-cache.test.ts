import { UnreadableImageError } from '@/domain/errors'
import { getRenditionDirectoryUri } from '@/storage/cache-files'
import { getPhotoUri } from '@/storage/photo-files'
import { waitMilliseconds } from '@/utils/async'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { createPhoto } from '../../../testing/library'
import { decodePixels } from '../../../testing/pixels'
import { createRenditionCache } from '../rendition-cache'
import { DISPLAY_SIZE, getFrameSize, THUMBNAIL_SIZE } from '../rendition-files'

const { signal } = new AbortController()
const FRAME = createSolidFrame(1, { width: 800, height: 600 })
const IMPORT_SIZE = { width: 2732, height: 2049 }

let services, cache, photo

function storePhoto(fields = {}) {
  const newPhoto = createPhoto({ width: FRAME.width, height: FRAME.height, ...fields })
  services.files.setBytes(getPhotoUri(services.files, newPhoto.id), FRAME.bytes)
  return newPhoto
}

/** Returns an alignment whose eyes are `eyeDistance` of the photo's width apart. */
function createLevelAlignment(eyeDistance) {
  const eyePoints = [0.4, 0.4 + eyeDistance].map(x => ({ x, y: 0.4 }))
  return { eyePoints, isScaleMatched: true }
}

const loadThumbnail = item => cache.loadRendition(item, THUMBNAIL_SIZE, signal)
const isCached = item => cache.getCachedUri(item, THUMBNAIL_SIZE) !== null

beforeEach(() => {
  services = createFakeServices()
  cache = createRenditionCache(services)
  photo = storePhoto()
})

test('a rendition keeps the whole frame', async () => {
  const uri = await loadThumbnail(photo)

  expect(decodePixels(services.files.getBytes(uri))).toMatchObject({ width: 400, height: 300 })
})

test('rotating and aligning a photo builds nothing', async () => {
  await loadThumbnail(photo)

  await loadThumbnail({ ...photo, rotationDegrees: 180, alignment: createLevelAlignment(0.15) })

  expect(services.images.conversionCount).toBe(1)
})

test.each([
  { eyeDistance: 0.3, squareSize: THUMBNAIL_SIZE, expected: 400 },
  { eyeDistance: 0.08, squareSize: THUMBNAIL_SIZE, expected: 720 },
  { eyeDistance: 0.02, squareSize: THUMBNAIL_SIZE, expected: 1440 },
  { eyeDistance: 0.3, squareSize: DISPLAY_SIZE, expected: 720 },
  { eyeDistance: 0.14, squareSize: DISPLAY_SIZE, expected: 1440 },
  { eyeDistance: 0.08, squareSize: DISPLAY_SIZE, expected: null },
])(
  'eyes $eyeDistance apart in a $squareSize px square need the frame size $expected',
  ({ eyeDistance, squareSize, expected }) => {
    const geometry = createPhoto({ ...IMPORT_SIZE, alignment: createLevelAlignment(eyeDistance) })

    expect(getFrameSize(geometry, squareSize)).toBe(expected)
  }
)

test('a much enlarged face is shown from the stored photo', async () => {
  const distantPhoto = storePhoto({ ...IMPORT_SIZE, alignment: createLevelAlignment(0.05) })

  const uri = await cache.loadRendition(distantPhoto, DISPLAY_SIZE, signal)

  expect(uri).toBe(getPhotoUri(services.files, distantPhoto.id))
})

test('a much enlarged face without a file is unreadable', async () => {
  const missingPhoto = createPhoto({ ...IMPORT_SIZE, alignment: createLevelAlignment(0.05) })

  await expect(cache.loadRendition(missingPhoto, DISPLAY_SIZE, signal)).rejects.toThrow(
    UnreadableImageError
  )
})

test('the stored photo stands in on a full disk', async () => {
  services.disk.fault = 'full'

  expect(await loadThumbnail(photo)).toBe(getPhotoUri(services.files, photo.id))
})

test('a rendition is rebuilt after the cache is purged', async () => {
  const uri = await loadThumbnail(photo)
  services.files.purgeCache()

  await loadThumbnail(photo)

  expect(services.files.getInfo(uri)).not.toBeNull()
})

test('concurrent requests build once', async () => {
  await Promise.all([loadThumbnail(photo), loadThumbnail(photo)])

  expect(services.images.conversionCount).toBe(1)
})

test('a print is built before the tiles that wait', async () => {
  const tiles = [photo, storePhoto()].map(loadThumbnail)
  const lastTile = storePhoto()
  tiles.push(loadThumbnail(lastTile))

  await cache.loadRendition(storePhoto(), DISPLAY_SIZE, signal)

  expect(isCached(lastTile)).toBe(false)
  await Promise.all(tiles)
})

test('a request that is aborted while it waits builds nothing', async () => {
  const controller = new AbortController()
  const request = cache.loadRendition(photo, THUMBNAIL_SIZE, controller.signal)
  controller.abort()

  await expect(request).rejects.toThrow('task cancelled')
  expect(services.images.conversionCount).toBe(0)
})

test('a deletion also removes the renditions of version 1.0.0', async () => {
  const legacyUri = `${getRenditionDirectoryUri(services.files)}1080/17/${photo.id}-0-0.jpg`
  services.files.setBytes(legacyUri, FRAME.bytes)

  await cache.deleteRenditions(photo.id)

  expect(services.files.getInfo(legacyUri)).toBeNull()
})

describe('with room for three renditions', () => {
  let photos, maxByteCount

  beforeEach(async () => {
    maxByteCount = 3 * services.files.getInfo(await loadThumbnail(photo)).byteCount
    await cache.deleteRenditions(photo.id)
    cache = createRenditionCache(services, maxByteCount)
    photos = Array.from({ length: 5 }, () => storePhoto())
    for (const item of photos.slice(0, 3)) {
      services.clock.advanceTime(1000)
      await loadThumbnail(item)
    }
  })

  test('a fourth evicts the least recently used', async () => {
    await loadThumbnail(photos[0])

    await loadThumbnail(photos[3])

    expect(photos.map(isCached)).toEqual([true, false, true, true, false])
  })

  test('the files of an earlier launch count, and go first unless they were used', async () => {
    cache = createRenditionCache(services, maxByteCount)
    await loadThumbnail(photos[0])
    await loadThumbnail(photos[3])
    // The listing yields once for each directory.
    for (let turn = 0; turn < photos.length; turn++) await waitMilliseconds(0)

    await loadThumbnail(photos[4])

    expect(photos.map(isCached)).toEqual([true, false, false, true, true])
  })
})
