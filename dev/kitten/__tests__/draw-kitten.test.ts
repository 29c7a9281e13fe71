import { AlphaType, ColorType } from '@shopify/react-native-skia'
import fc from 'fast-check'

import { EYE_TARGETS } from '@/domain/geometry'
import { renderOffscreen } from '@/rendering/offscreen'

import { drawKitten } from '../draw-kitten'
import { createKittenPose, getKittenEyePoints } from '../kitten-pose'

const SQUARE = { width: 400, height: 400 }
const SIZES = [SQUARE, { width: 401, height: 700 }, { width: 900, height: 400 }]

const poseArbitrary = fc
  .tuple(fc.integer(), fc.double({ min: 0, max: 1, noNaN: true }))
  .map(([seed, growth]) => createKittenPose(seed, growth))

/** Returns RGBA bytes, row by row. */
function renderPixels(size, pose) {
  const imageInfo = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  return renderOffscreen(
    size,
    canvas => drawKitten(canvas, size, pose),
    image => Buffer.from(image.readPixels(0, 0, imageInfo))
  )
}

/** Counts the pixels that depend on the coat, which are the kitten's. */
function countCoatPixels(pose) {
  const gingerPixels = renderPixels(SQUARE, { ...pose, coat: 'ginger' })
  const grayPixels = renderPixels(SQUARE, { ...pose, coat: 'gray' })
  return gingerPixels.filter((red, index) => index % 4 === 0 && red !== grayPixels[index]).length
}

test('the kitten covers more pixels as growth increases', () => {
  const [kittenArea, juvenileArea, adultArea] = [0, 0.5, 1].map(growth =>
    countCoatPixels(createKittenPose(0, growth))
  )

  expect(juvenileArea).toBeGreaterThan(kittenArea * 1.15)
  expect(adultArea).toBeGreaterThan(juvenileArea * 1.15)
})

test.each(SIZES)('the eye points are on the pupils in a $width x $height frame', size => {
  const property = fc.property(poseArbitrary, pose => {
    const pixels = renderPixels(size, pose)
    for (const { x, y } of getKittenEyePoints(size, pose)) {
      const offset = (Math.floor(y) * size.width + Math.floor(x)) * 4
      expect(Math.max(...pixels.subarray(offset, offset + 3))).toBeLessThan(60)
    }
  })

  fc.assert(property, { numRuns: 6 })
})

test('the eye points are within 3% of the eye guides', () => {
  const property = fc.property(poseArbitrary, pose => {
    getKittenEyePoints(SQUARE, pose).forEach(({ x, y }, index) => {
      const target = EYE_TARGETS[index]
      const distance = Math.hypot(x / SQUARE.width - target.x, y / SQUARE.height - target.y)
      expect(distance).toBeLessThan(0.03)
    })
  })

  fc.assert(property)
})

test.each(SIZES)('every pixel of a $width x $height frame is opaque', size => {
  const pixels = renderPixels(size, createKittenPose(1, 0.5))

  expect(pixels.findIndex((alpha, index) => index % 4 === 3 && alpha !== 255)).toBe(-1)
})

test('the same seed and growth give the same pixels', () => {
  const firstPixels = renderPixels(SQUARE, createKittenPose(7, 0.3))
  const secondPixels = renderPixels(SQUARE, createKittenPose(7, 0.3))

  expect(firstPixels.equals(secondPixels)).toBe(true)
})
