import fc from 'fast-check'

import { createSeededRandom } from '../../../dev/kitten/seeded-random'
import {
  encodeGifFrame,
  GIF_FRAME_SIZE,
  MAX_GIF_BYTE_COUNT,
  MAX_GIF_FRAME_COUNT,
} from '../gif-encoder'
import { createIndexedImage } from '../gif-palette'

const PALETTE_OPTIONS = { maxColorCount: 256, flatColors: ['#FFF9F0', '#FFFEFB'] }

function createPixel(red, green, blue) {
  return (0xff << 24) | (blue << 16) | (green << 8) | red
}

function listIndexes(length) {
  return Array.from({ length }, (_, index) => index)
}

describe('createIndexedImage', () => {
  test('keeps the flat colors exact', () => {
    const pixels = Int32Array.of(createPixel(255, 249, 240), createPixel(255, 254, 251))

    const { palette, indexes } = createIndexedImage(pixels, 2, PALETTE_OPTIONS)

    expect([...indexes].map(index => palette[index])).toEqual([
      [255, 249, 240],
      [255, 254, 251],
    ])
  })

  test('reproduces the mean of each gray in a gradient, so that it has no bands', () => {
    const grays = listIndexes(248).map(index => index + 4)
    const blocks = grays.flatMap(gray => Array(16).fill(createPixel(gray, gray, gray)))

    const { palette, indexes } = createIndexedImage(Int32Array.from(blocks), 4, PALETTE_OPTIONS)

    const means = grays.map((_, blockIndex) =>
      indexes
        .subarray(blockIndex * 16, (blockIndex + 1) * 16)
        .reduce((mean, index) => mean + palette[index][1] / 16, 0)
    )
    expect(means).toEqual(grays)
  })

  test('returns only indexes into a palette of finite colors within the limit', () => {
    const images = fc.int32Array({ minLength: 1, maxLength: 400, size: 'max' })
    fc.assert(
      fc.property(images, fc.constantFrom(16, 64, 256), (pixels, maxColorCount) => {
        const options = { ...PALETTE_OPTIONS, maxColorCount }
        const { palette, indexes } = createIndexedImage(pixels, pixels.length, options)
        expect(palette.length).toBeLessThanOrEqual(maxColorCount)
        expect([...indexes].flatMap(index => palette[index]).every(Number.isInteger)).toBe(true)
      })
    )
  })
})

test('fits a frame of pure noise in its share of the size limit', () => {
  const getRandom = createSeededRandom(1)
  const length = GIF_FRAME_SIZE.width * GIF_FRAME_SIZE.height
  const pixels = Int32Array.from({ length }, () => (0xff << 24) | getRandom(0, 2 ** 24))
  const maxByteCount = MAX_GIF_BYTE_COUNT / MAX_GIF_FRAME_COUNT

  const bytes = encodeGifFrame(pixels, { isFirst: true, durationMs: 1000, maxByteCount })

  expect(bytes.length).toBeLessThanOrEqual(maxByteCount)
})
