import fc from 'fast-check'

import { createPhoto } from '../../../testing/library'
import { getAlignmentTransform, isSquareCovered, rotateVector } from '../alignment'
import { applyDetectedFace, correctCapture, createDetectedFace } from '../auto-alignment'
import { getUncoveredFraction } from '../square-coverage'

const capture = createPhoto({ width: 2048, height: 2048 })
const TARGET_EYE_DISTANCE = 0.19

/** Returns a face on a square photo that needs `scale`, and is tilted clockwise by `degrees`. */
function createFace({ scale = 1, degrees = 0, center = { x: 0.5, y: 0.42 } } = {}) {
  const { x, y } = rotateVector({ x: TARGET_EYE_DISTANCE / scale / 2, y: 0 }, degrees)
  const eyePoints = [-1, 1].map(sign => ({ x: center.x + sign * x, y: center.y + sign * y }))
  return { eyePoints, isConfident: true }
}

describe('a detected face', () => {
  test('is turned upright from any rotation', () => {
    fc.assert(
      fc.property(fc.integer({ min: -180, max: 180 }), degrees => {
        const photo = applyDetectedFace(capture, createFace({ degrees }), true)

        const { rotationDegrees } = getAlignmentTransform(photo)
        expect(rotateVector({ x: 1, y: 0 }, degrees + rotationDegrees).x).toBeCloseTo(1)
      })
    )
  })

  test('becomes a suggestion when the detector is unsure', () => {
    const face = { ...createFace({ degrees: 90 }), isConfident: false }

    expect(applyDetectedFace(capture, face, true)).toEqual({
      ...capture,
      alignmentStatus: 'unsure',
      suggestedEyePoints: face.eyePoints,
    })
  })

  test.each([
    [2048, 7, true, 'automatic'],
    [2048, 8, true, 'unsure'],
    [2048, 8, false, 'automatic'],
    [200, 1.2, true, 'automatic'],
    [200, 2, true, 'unsure'],
  ])('on %d px, needing scale %d, matching %s, is %s', (size, scale, isMatched, expected) => {
    const photo = createPhoto({ width: size, height: size })

    expect(applyDetectedFace(photo, createFace({ scale }), isMatched).alignmentStatus).toBe(
      expected
    )
  })

  test('is not confident with an eye outside the image', () => {
    const detection = { leftEye: { x: -5, y: 50 }, rightEye: { x: 40, y: 50 }, isConfident: true }

    expect(createDetectedFace(detection, { width: 100, height: 200 })).toEqual({
      eyePoints: [
        { x: 0, y: 0.25 },
        { x: 0.4, y: 0.25 },
      ],
      isConfident: false,
    })
  })
})

describe('a capture', () => {
  test.each([
    ['scale 1.32', { scale: 1.32 }],
    ['scale 0.96', { scale: 0.96 }],
    ['19° at scale 1.3', { degrees: -19, scale: 1.3 }],
    ['a shift that uncovers 9%', { center: { x: 0.59, y: 0.42 } }],
  ])('is corrected for %s', (_, options) => {
    expect(correctCapture(capture, createFace(options), true).alignmentStatus).toBe('automatic')
  })

  test.each([
    ['scale 1.34', { scale: 1.34 }],
    ['scale 0.9, which uncovers 19%', { scale: 0.9 }],
    ['21° at scale 1.3', { degrees: 21, scale: 1.3 }],
    ['a sideways face', { degrees: 90, scale: 1.3 }],
    ['an upside-down face', { degrees: 180, scale: 1.3 }],
    ['a shift that uncovers 11%', { center: { x: 0.61, y: 0.42 } }],
  ])('stays as framed for %s', (_, options) => {
    expect(correctCapture(capture, createFace(options), true)).toBeNull()
  })

  test('stays as framed when the detector is unsure', () => {
    expect(correctCapture(capture, { ...createFace(), isConfident: false }, true)).toBeNull()
  })

  test('keeps its scale without Match face size', () => {
    const photo = correctCapture(capture, createFace({ scale: 2 }), false)

    expect(getAlignmentTransform(photo).scale).toBe(1 / 2048)
  })

  test('is measured against the rotation that it already has', () => {
    const photo = { ...capture, rotationDegrees: 270 }
    const face = createFace({ degrees: 95, scale: 1.3, center: { x: 0.56, y: 0.5 } })

    expect(correctCapture(photo, face, true).rotationDegrees).toBe(270)
  })
})

describe('the uncovered fraction', () => {
  const center = { x: 0.5, y: 0.5 }
  const unitSize = { width: 1, height: 1 }

  test('of a square turned by 45° is its four corners', () => {
    const transform = { source: center, target: center, scale: 1, rotationDegrees: 45 }

    expect(getUncoveredFraction(transform, unitSize)).toBeCloseTo(3 - 2 * Math.SQRT2)
  })

  test('is zero exactly when the square is covered', () => {
    const size = { width: 1000, height: 1000 }
    const tenths = fc.integer({ min: 5, max: 20 })
    fc.assert(
      fc.property(tenths, fc.integer({ min: 0, max: 359 }), (scaleTenths, rotationDegrees) => {
        const source = { x: 500, y: 500 }
        const transform = { source, target: center, scale: scaleTenths / 10_000, rotationDegrees }

        expect(getUncoveredFraction(transform, size) < 1e-9).toBe(isSquareCovered(transform, size))
      })
    )
  })
})
