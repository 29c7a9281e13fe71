import { ImageFormat } from '@shopify/react-native-skia'
import piexif from 'piexifjs'

import { CancellationError, StorageFullError } from '@/domain/errors'
import { renderJpeg, renderOffscreen } from '@/rendering/offscreen'
import { drawRoundedRect } from '@/rendering/primitives'
import { getPhotoUri } from '@/storage/photo-files'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { getStateRecords, restartStore, seedCat } from '../../../testing/library'
import { decodePixels, matchColor } from '../../../testing/pixels'
import { insertPngChunk } from '../../../testing/png-chunks'
import { importPhotos, inspectPickedFile, pickPhotos } from '../import-actions'

const UPRIGHT_SIZE = { width: 96, height: 64 }
/** For each EXIF orientation, the stored corners of the upright top left and top right. */
const STORED_CORNERS = [
  [1, [0, 0], [1, 0]],
  [2, [1, 0], [0, 0]],
  [3, [1, 1], [0, 1]],
  [4, [0, 1], [1, 1]],
  [5, [0, 0], [0, 1]],
  [6, [0, 1], [0, 0]],
  [7, [1, 1], [1, 0]],
  [8, [1, 0], [1, 1]],
]

let services
let context
let catId

beforeEach(async () => {
  services = createFakeServices()
  catId = (await seedCat(services)).cat.id
  context = await restartStore(services)
})

function createJpegs(count) {
  return Array.from({ length: count }, (_, index) => createSolidFrame(index).bytes)
}

async function pickSources(fileContents) {
  services.photoPicker.queuedResults.push(fileContents.map(bytes => ({ bytes })))
  return Promise.all(
    (await pickPhotos(context)).map(async ({ uri }, index) => ({
      uri,
      name: `${index}.jpg`,
      takenAt: '2025-03-05T12:00:00.000Z',
      sourceHash: await services.files.getHash(uri),
    }))
  )
}

function runImport(sources, options = {}) {
  const defaults = { signal: new AbortController().signal, onProgress: () => undefined }
  return importPhotos(context, catId, sources, { ...defaults, ...options })
}

async function importPixels(bytes) {
  const { photos } = await runImport(await pickSources([bytes]))
  return decodePixels(services.files.getBytes(getPhotoUri(services.files, photos[0].id)))
}

const createOrientationExif = orientation =>
  piexif.dump({ '0th': { [piexif.ImageIFD.Orientation]: orientation } })

/** Pixels that `draw` leaves uncovered are transparent. */
function renderPng(size, draw) {
  return Buffer.from(renderOffscreen(size, draw, image => image.encodeToBytes(ImageFormat.PNG)))
}

function getStoredSize(orientation) {
  const { width, height } = UPRIGHT_SIZE
  return orientation >= 5 ? { width: height, height: width } : UPRIGHT_SIZE
}

function drawQuadrants(canvas, size, cornersByColor) {
  for (const [color, [column, row]] of Object.entries(cornersByColor)) {
    const quadrant = { width: size.width / 2, height: size.height / 2 }
    const origin = { x: column * quadrant.width, y: row * quadrant.height }
    drawRoundedRect(canvas, { ...origin, ...quadrant }, 0, { color })
  }
}

function createOrientedJpeg(orientation, cornersByColor) {
  const size = getStoredSize(orientation)
  const bytes = renderJpeg(size, canvas => drawQuadrants(canvas, size, cornersByColor))
  const jpeg = piexif.insert(createOrientationExif(orientation), String.fromCharCode(...bytes))
  return Buffer.from(jpeg, 'latin1')
}

function createOrientedPng(orientation, cornersByColor) {
  const size = getStoredSize(orientation)
  const png = renderPng(size, canvas => drawQuadrants(canvas, size, cornersByColor))
  const tiffData = createOrientationExif(orientation).slice('Exif\0\0'.length)
  return insertPngChunk(png, 'eXIf', Buffer.from(tiffData, 'latin1'))
}

describe('after termination at 40 of 100 photos', () => {
  let jpegs

  beforeEach(async () => {
    jpegs = createJpegs(100)
    await runImport(await pickSources(jpegs), {
      onProgress: ({ completedCount }) => completedCount === 40 && services.disk.stopAtWrite(1),
    })
    context = await restartStore(services)
  })

  test('those 40 are stored', () => {
    expect(getStateRecords(context).photos).toHaveLength(40)
  })

  test('a retry adds no duplicates', async () => {
    await runImport(await pickSources(jpegs))

    const sourceHashes = getStateRecords(context).photos.map(photo => photo.sourceHash)
    expect(sourceHashes).toHaveLength(100)
    expect(new Set(sourceHashes).size).toBe(100)
  })
})

describe.each([
  ['JPEG', createOrientedJpeg],
  ['PNG with transparency', createOrientedPng],
])('a %s', (_, createFile) => {
  test.each(STORED_CORNERS)(
    'with EXIF orientation %d is stored upright',
    async (orientation, red, blue) => {
      const pixels = await importPixels(createFile(orientation, { red, blue }))

      expect(pixels).toMatchObject(UPRIGHT_SIZE)
      expect(pixels.getColor(10, 10)).toEqual(matchColor(255, 0, 0))
      expect(pixels.getColor(86, 10)).toEqual(matchColor(0, 0, 255))
    }
  )
})

test('imports a PNG whose EXIF data is damaged', async () => {
  const png = insertPngChunk(
    renderPng(UPRIGHT_SIZE, () => undefined),
    'eXIf',
    Buffer.from('MM')
  )

  expect(await importPixels(png)).toMatchObject(UPRIGHT_SIZE)
})

test('keeps the whole frame, at most 2732 px wide', async () => {
  const pixels = await importPixels(createSolidFrame(0, { width: 5464, height: 200 }).bytes)

  expect(pixels).toMatchObject({ width: 2732, height: 100 })
})

test('puts a transparent PNG on white', async () => {
  const png = renderPng(UPRIGHT_SIZE, canvas =>
    drawRoundedRect(canvas, { x: 0, y: 0, width: 48, height: 64 }, 0, { color: 'black' })
  )

  const pixels = await importPixels(png)

  expect(pixels.getColor(10, 10)).toEqual(matchColor(0, 0, 0))
  expect(pixels.getColor(86, 10)).toEqual(matchColor(255, 255, 255))
})

test('names an unreadable file and imports the files after it', async () => {
  const result = await runImport(await pickSources([new Uint8Array(64), ...createJpegs(2)]))

  expect(result.unreadableNames).toEqual(['0.jpg'])
  expect(result.photos).toHaveLength(2)
})

test('logs why a file is unreadable', async () => {
  await runImport(await pickSources([new Uint8Array(64)]))

  expect(await services.logger.readLog()).toContain('importPhoto\n  UnreadableImageError')
})

test('keeps the finished photos after a cancellation', async () => {
  const controller = new AbortController()

  const result = await runImport(await pickSources(createJpegs(5)), {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 2 && controller.abort(),
  })

  expect(result.stopReason).toBeInstanceOf(CancellationError)
  expect(getStateRecords(context).photos).toHaveLength(2)
})

test.each(['full', 'truncatedJpeg', 'rejectedRecordWrite'])(
  'stops without a photo on the disk fault %s',
  async fault => {
    const sources = await pickSources(createJpegs(2))
    services.disk.fault = fault

    const result = await runImport(sources)

    expect(result.stopReason).toBeInstanceOf(StorageFullError)
    expect(services.files.listFiles(`${services.files.documentDirectoryUri}photos/`)).toEqual([])
  }
)

test('does not call a file unreadable when its thumbnail cannot be saved', async () => {
  const [{ uri }] = await pickSources(createJpegs(1))
  services.disk.fault = 'full'

  expect(await inspectPickedFile(context, uri)).toMatchObject({
    isReadable: true,
    thumbnailUri: null,
  })
})

test('deletes the picked files at the next start when the app was terminated', async () => {
  await pickSources(createJpegs(2))

  await restartStore(services)

  expect(services.files.listFiles(services.files.cacheDirectoryUri)).toEqual([])
})
