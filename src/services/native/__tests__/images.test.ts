import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import fc from 'fast-check'

import { StorageFullError, UnreadableImageError } from '@/domain/errors'

import { createImageProcessor } from '../images'

jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.exists = uri !== 'missing'
    }
  },
}))
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const images = createImageProcessor()
const liveReferences = new Set()
/** Receives each saved bitmap, whose `sourceRect` is the area that it shows, in source pixels. */
const saveBitmap = jest.fn()
let decodedLongSides

function createReference(properties) {
  const reference = { ...properties, release: () => liveReferences.delete(reference) }
  liveReferences.add(reference)
  return reference
}

/** A test URI is the size of its image, such as `4032x3024`. */
async function loadImage(uri, { maxWidth, maxHeight }) {
  const [width, height] = uri.split('x').map(Number)
  const scale = Math.min(1, maxWidth / width, maxHeight / height)
  const bitmap = {
    width: Math.floor(width * scale),
    height: Math.floor(height * scale),
    sourceRect: { x: 0, y: 0, width, height },
  }
  decodedLongSides.push(Math.max(bitmap.width, bitmap.height))
  return createReference({ bitmap })
}

function cropBitmap(bitmap, { originX, originY, width, height }) {
  const scaleX = bitmap.sourceRect.width / bitmap.width
  const scaleY = bitmap.sourceRect.height / bitmap.height
  const sourceRect = {
    x: originX * scaleX,
    y: originY * scaleY,
    width: width * scaleX,
    height: height * scaleY,
  }
  return { width, height, sourceRect }
}

function createContext(source) {
  if (!liveReferences.has(source)) throw new Error('source was released')
  let { bitmap } = source
  async function saveAsync() {
    saveBitmap(bitmap)
    return { uri: 'file:///cache/result.jpg', width: bitmap.width, height: bitmap.height }
  }
  return createReference({
    crop: rect => (bitmap = cropBitmap(bitmap, rect)),
    resize: size => (bitmap = { ...bitmap, ...size }),
    renderAsync: async () => createReference({ ...bitmap, bitmap, saveAsync }),
  })
}

function failNextSave() {
  saveBitmap.mockImplementationOnce(() => {
    throw new Error('No space left on device')
  })
}

beforeEach(() => {
  jest.resetAllMocks()
  liveReferences.clear()
  decodedLongSides = []
  Image.loadAsync.mockImplementation(loadImage)
  ImageManipulator.manipulate.mockImplementation(createContext)
})

describe('cropToSquare', () => {
  it('rejects a missing file without calling loadAsync, which would block its URI', async () => {
    await expect(images.cropToSquare('missing', 320)).rejects.toThrow(UnreadableImageError)
    expect(Image.loadAsync).not.toHaveBeenCalled()
  })

  it.each([
    ['3024x4032', { x: 0, y: 504, width: 3024, height: 3024 }],
    ['4032x3024', { x: 504, y: 0, width: 3024, height: 3024 }],
    ['2268x4032', { x: 0, y: 882, width: 2268, height: 2268 }],
    ['1920x1080', { x: 420, y: 0, width: 1080, height: 1080 }],
  ])('case 7: saves the center square of a %s frame', async (uri, expectedRect) => {
    await images.cropToSquare(uri, 2048)
    const { sourceRect } = saveBitmap.mock.calls[0][0]
    for (const [name, expectedValue] of Object.entries(expectedRect)) {
      expect(Math.abs(sourceRect[name] - expectedValue)).toBeLessThan(expectedRect.width / 100)
    }
  })

  it('keeps maxSize pixels, or every pixel of a smaller image', async () => {
    const side = fc.integer({ min: 400, max: 1500 })
    const maxSizes = fc.constantFrom(320, 1080, 2048)
    const scales = fc.integer({ min: 1, max: 10 })
    await fc.assert(
      fc.asyncProperty(side, side, scales, maxSizes, async (width, height, scale, maxSize) => {
        const square = await images.cropToSquare(`${width * scale}x${height * scale}`, maxSize)
        const expectedSide = Math.min(width * scale, height * scale, maxSize)
        expect(square).toMatchObject({ width: expectedSide, height: expectedSide })
      })
    )
  })

  it.each([
    ['2048x2048', 320, 569],
    ['12240x16320', 2048, 3641],
  ])('decodes %s for %i pixels once, at %i pixels', async (uri, maxSize, expectedLongSide) => {
    await images.cropToSquare(uri, maxSize)
    expect(decodedLongSides).toEqual([expectedLongSide])
  })

  it('gives a panorama a full-size thumbnail', async () => {
    await expect(images.cropToSquare('2732x455', 320)).resolves.toMatchObject({ width: 320 })
  })

  it('limits the decoded size of a panorama', async () => {
    await images.cropToSquare('30000x3000', 2048)
    expect(Math.max(...decodedLongSides)).toBeLessThanOrEqual(8192)
  })
})

describe('resizeToFit', () => {
  it.each([
    ['8064x6048', { width: 2732, height: 2049 }],
    ['640x480', { width: 640, height: 480 }],
  ])('fits %s in 2732 pixels', async (uri, expectedSize) => {
    await expect(images.resizeToFit(uri, 2732)).resolves.toMatchObject(expectedSize)
  })
})

describe.each(['cropToSquare', 'resizeToFit'])('%s resources and failures', methodName => {
  const convertImage = (uri = '12000x3000') => images[methodName](uri, 2048)

  it('rejects an undecodable file with UnreadableImageError', async () => {
    Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'))
    await expect(convertImage()).rejects.toThrow(UnreadableImageError)
  })

  it('rejects an animated image on Android with UnreadableImageError', async () => {
    ImageManipulator.manipulate.mockImplementation(() => {
      throw new Error('The drawable cannot be converted to a bitmap')
    })
    await expect(convertImage()).rejects.toThrow(UnreadableImageError)
  })

  it('rejects a failed save with StorageFullError', async () => {
    failNextSave()
    await expect(convertImage()).rejects.toThrow(StorageFullError)
  })

  it('releases every reference', async () => {
    await convertImage()
    expect(liveReferences.size).toBe(0)
  })

  it('releases every reference after a failed save', async () => {
    failNextSave()
    await expect(convertImage()).rejects.toThrow()
    expect(liveReferences.size).toBe(0)
  })

  it('decodes an image only after the previous one is saved', async () => {
    await Promise.all([convertImage('640x480'), convertImage('640x480')])
    const [firstSaveOrder] = saveBitmap.mock.invocationCallOrder
    expect(Image.loadAsync.mock.invocationCallOrder[1]).toBeGreaterThan(firstSaveOrder)
  })
})

it.each(['cropToSquare', 'resizeToFit'])('%s leaves no source in the disk cache', async name => {
  const cachedUris = new Set()
  Image.loadAsync.mockImplementation((uri, options) => {
    cachedUris.add(uri)
    return loadImage(uri, options)
  })
  Image.clearDiskCache.mockImplementation(async () => cachedUris.clear())

  await images[name]('4032x3024', 320)

  expect(cachedUris).toEqual(new Set())
})
