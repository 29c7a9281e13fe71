import { Skia } from '@shopify/react-native-skia'

import { StorageFullError } from '@/domain/errors'
import { getCenterSquare } from '@/domain/geometry'
import { renderJpeg } from '@/rendering/offscreen'
import { drawRoundedRect } from '@/rendering/primitives'
import { DISPLAY_SIZE, THUMBNAIL_SIZE } from '@/rendering/rendition-files'
import { getPhotoUri } from '@/storage/photo-files'

import { createFakeServices } from '../../../dev/services.fake'
import {
  getStateRecords,
  restartStore,
  seedCat,
  waitForTransactions,
} from '../../../testing/library'
import { deletePhotos, purgeDeletedPhotos } from '../deleted-photo-actions'
import { addCapturedPhoto, rotatePhoto } from '../photo-actions'
import { updateSettings } from '../settings-actions'

const { signal } = new AbortController()

let services
let context
let cat
let photo

beforeEach(async () => {
  services = createFakeServices()
  const seeded = await seedCat(services, { photoDates: ['2025-03-02'] })
  cat = seeded.cat
  photo = seeded.photos[0]
  context = await restartStore(services)
})

/** A black frame with a white mark, 1% of the side, inside each corner of its center square. */
function createMarkedFrame(size) {
  const square = getCenterSquare(size)
  const markSize = square.width / 100
  const bytes = renderJpeg(size, canvas => {
    canvas.drawColor(Skia.Color('black'))
    for (const x of [square.x, square.x + square.width - markSize]) {
      for (const y of [square.y, square.y + square.height - markSize]) {
        drawRoundedRect(canvas, { x, y, width: markSize, height: markSize }, 0, { color: 'white' })
      }
    }
  })
  return { ...size, uri: services.files.writeCacheFile('capture', 'jpg', bytes) }
}

function readCornerBrightness(uri) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(services.files.getBytes(uri)))
  const pixels = image.readPixels()
  const side = image.width()
  const corners = [1, side - 2].flatMap(y => [1, side - 2].map(x => y * side + x))
  return corners.map(index => pixels[index * 4])
}

test.each([
  ['4:3', { width: 600, height: 800 }],
  ['16:9', { width: 1200, height: 675 }],
])('the saved square of a %s frame has the marks in its corners', async (_, size) => {
  const { id } = await addCapturedPhoto(context, cat.id, createMarkedFrame(size))

  expect(Math.min(...readCornerBrightness(getPhotoUri(services.files, id)))).toBeGreaterThan(200)
})

test('a photo loads after the document directory moves', async () => {
  services.files.moveDocumentDirectory()
  const { renditions } = await restartStore(services)

  const uri = await renditions.loadRendition(photo, DISPLAY_SIZE, signal)

  expect(services.files.getInfo(uri)).not.toBeNull()
})

test('a change that iOS retains after a failed write does not reach a later launch', async () => {
  services.disk.fault = 'retainedRecordWrite'
  await expect(rotatePhoto(context, photo)).rejects.toThrow(StorageFullError)
  services.disk.fault = null
  await updateSettings(context, { playbackSeconds: 2 })

  expect(getStateRecords(await restartStore(services)).photos).toEqual([photo])
})

test('purging a photo removes its file and its renditions', async () => {
  await context.renditions.loadRendition(photo, THUMBNAIL_SIZE, signal)

  await deletePhotos(context, [photo.id])
  await purgeDeletedPhotos(context, [photo.id])
  await waitForTransactions(context)

  expect(services.files.getInfo(getPhotoUri(services.files, photo.id))).toBeNull()
  expect(services.files.listFiles(services.files.cacheDirectoryUri)).toEqual([])
})
