import { ImageFormat, Skia } from '@shopify/react-native-skia'
import piexif from 'piexifjs'

import { getImportedHashes } from '@/domain/import-review'
import { readOriginalImage } from '@/export/original-image'
import { renderOffscreen } from '@/rendering/offscreen'
import { validatePickedImage } from '@/storage/picked-images'

import { createSolidFrame } from '../../../dev/camera.fake'
import { createFakeServices } from '../../../dev/services.fake'
import { restartStore, seedCat, seedPhoto } from '../../../testing/library'
import { createBlankPng } from '../../../testing/png-chunks'
import { inspectPickedFile } from '../import-actions'

let services

beforeEach(() => {
  services = createFakeServices()
})

function writePickedFile(bytes) {
  return services.files.writeCacheFile('picked', 'jpg', bytes)
}

async function inspectBytes(bytes) {
  const context = await restartStore(services)
  return inspectPickedFile(context, writePickedFile(bytes))
}

/** Stripes of many colors make the image data much longer than the header. */
function encodeStripes(formatName) {
  const draw = canvas => {
    const paint = Skia.Paint()
    for (let index = 0; index < 200; index++) {
      paint.setColor(Skia.Color(`rgb(${(index * 53) % 251},${(index * 101) % 251},${index})`))
      canvas.drawLine(index, 0, 0, index, paint)
    }
  }
  const encode = image => image.encodeToBytes(ImageFormat[formatName], 90)
  return Buffer.from(renderOffscreen({ width: 128, height: 128 }, draw, encode))
}

function insertExif(jpeg, tags) {
  return Buffer.from(
    piexif.insert(piexif.dump(tags), Buffer.from(jpeg).toString('latin1')),
    'latin1'
  )
}

/** Returns a small JPEG whose header states `width` and `height`, after 1 MB of metadata. */
function createJpegWithStatedSize(width, height) {
  const jpeg = Buffer.from(createSolidFrame(0).bytes)
  const frameOffset = jpeg.indexOf(Buffer.of(0xff, 0xc0))
  jpeg.writeUInt16BE(height, frameOffset + 5)
  jpeg.writeUInt16BE(width, frameOffset + 7)
  const segment = Buffer.concat([Buffer.of(0xff, 0xe1, 0xff, 0xff), Buffer.alloc(0xffff - 2)])
  return Buffer.concat([jpeg.subarray(0, 2), ...Array(16).fill(segment), jpeg.subarray(2)])
}

describe('size limit', () => {
  test.each([
    ['PNG', createBlankPng],
    ['JPEG', createJpegWithStatedSize],
  ])('refuses a 30,000 px square %s without decoding it', async (_, createFile) => {
    const inspection = await inspectBytes(createFile(30_000, 30_000))

    expect(inspection).toEqual({ isReadable: false, reason: 'oversized' })
    expect(services.images.conversionCount).toBe(0)
  })

  test.each([
    ['a 200 MP photo', 16_320, 12_240],
    ['a panorama', 32_000, 4000],
  ])('accepts %s', async (_, width, height) => {
    const uri = writePickedFile(createJpegWithStatedSize(width, height))

    expect(await validatePickedImage(services.files, uri)).toMatchObject({ width, height })
  })
})

describe.each(['PNG', 'JPEG', 'WEBP'])('a %s file', formatName => {
  test('is unreadable when it is truncated', async () => {
    const bytes = encodeStripes(formatName)

    const inspection = await inspectBytes(bytes.subarray(0, Math.floor(bytes.length * 0.8)))

    expect(inspection).toEqual({ isReadable: false, reason: 'unreadable' })
  })

  test('is readable with data after its end', async () => {
    const bytes = Buffer.concat([encodeStripes(formatName), Buffer.alloc(600_000)])

    expect(await inspectBytes(bytes)).toMatchObject({ isReadable: true })
  })
})

describe('a gallery copy', () => {
  async function seedStoredJpeg(bytes, size = { width: 48, height: 64 }) {
    const { cat } = await seedCat(services)
    return seedPhoto(services, { catId: cat.id }, { bytes, ...size })
  }

  async function isImported(bytes, photo) {
    return getImportedHashes([photo]).has((await inspectBytes(bytes)).sourceHash)
  }

  test('counts as imported, also when the photo had another date and rotation', async () => {
    const photo = await seedStoredJpeg(createSolidFrame(0).bytes)
    const earlierPhoto = { ...photo, takenAt: '2024-01-01T00:00:00.000Z', rotationDegrees: 90 }

    expect(await isImported(await readOriginalImage(services.files, earlierPhoto), photo)).toBe(
      true
    )
  })

  test('counts as imported when the export replaced EXIF data of the stored file', async () => {
    const tags = { '0th': { [piexif.ImageIFD.Orientation]: 1 } }
    const photo = await seedStoredJpeg(insertExif(createSolidFrame(0).bytes, tags))

    expect(await isImported(await readOriginalImage(services.files, photo), photo)).toBe(true)
  })

  test('is not searched for among photos of another pixel count', async () => {
    const { bytes } = createSolidFrame(0)
    const photo = await seedStoredJpeg(bytes, { width: 96, height: 128 })
    const openReader = jest.spyOn(services.files, 'openReader')

    await inspectBytes(bytes)

    expect(openReader).not.toHaveBeenCalledWith(expect.stringContaining(photo.filePath))
  })

  test('is not mistaken for another picture of the same size', async () => {
    const bytes = encodeStripes('JPEG')
    const photo = await seedStoredJpeg(Buffer.from(bytes), { width: 128, height: 128 })
    bytes[bytes.length - 20] ^= 1

    expect(await isImported(bytes, photo)).toBe(false)
  })
})
