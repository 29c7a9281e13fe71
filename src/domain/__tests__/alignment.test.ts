import fc from 'fast-check'

import {
  getAlignmentTransform,
  getEyePointStatus,
  getNextRotation,
  isSquareCovered,
} from '../alignment'
import {
  applyEyeDrag,
  createEyeDrag,
  createViewport,
  getEyePoint,
  getViewportPosition,
} from '../alignment-viewport'

const SIZE = { width: 2000, height: 1500 }
const fraction = fc.integer({ min: 0, max: 1000 }).map(value => value / 1000)
const point = fc.record({ x: fraction, y: fraction })
const rotation = fc.constantFrom(0, 90, 180, 270)
const eyePointPair = fc
  .tuple(point, point)
  .filter(points => getEyePointStatus(points, SIZE) === 'complete')

function createGeometry(eyePoints, { rotationDegrees = 0, isScaleMatched = true } = {}) {
  return { ...SIZE, rotationDegrees, alignment: eyePoints && { eyePoints, isScaleMatched } }
}

function createLevelPoints(leftX, rightX, y) {
  return [leftX, rightX].map(x => ({ x, y }))
}

function getAngleCosine(first, second) {
  return Math.cos(((first.rotationDegrees - second.rotationDegrees) * Math.PI) / 180)
}

describe('getAlignmentTransform', () => {
  test('gives the same orientation for either order of the eyes', () => {
    fc.assert(
      fc.property(eyePointPair, rotation, ([first, second], rotationDegrees) => {
        const forward = getAlignmentTransform(createGeometry([first, second], { rotationDegrees }))
        const reversed = getAlignmentTransform(createGeometry([second, first], { rotationDegrees }))

        expect(getAngleCosine(forward, reversed)).toBeCloseTo(1)
      })
    )
  })

  test('keeps the unaligned scale when scale matching is off', () => {
    fc.assert(
      fc.property(eyePointPair, eyePoints => {
        const { scale } = getAlignmentTransform(
          createGeometry(eyePoints, { isScaleMatched: false })
        )

        expect(scale).toBe(getAlignmentTransform(createGeometry(null)).scale)
      })
    )
  })

  test('has a finite scale for coincident points', () => {
    const { scale } = getAlignmentTransform(createGeometry(createLevelPoints(0.5, 0.5, 0.5)))

    expect(Number.isFinite(scale)).toBe(true)
  })
})

describe('getNextRotation', () => {
  test('turns an unaligned photo by 90 degrees', () => {
    expect(getNextRotation(createGeometry(null, { rotationDegrees: 270 }))).toBe(0)
  })

  test('always turns the print of an aligned photo by 180 degrees', () => {
    fc.assert(
      fc.property(eyePointPair, rotation, (eyePoints, rotationDegrees) => {
        const before = createGeometry(eyePoints, { rotationDegrees })
        const after = { ...before, rotationDegrees: getNextRotation(before) }

        expect(
          getAngleCosine(getAlignmentTransform(before), getAlignmentTransform(after))
        ).toBeCloseTo(-1)
      })
    )
  })
})

describe('isSquareCovered', () => {
  test.each([0, 90, 180, 270])('is true for an unaligned photo at %d degrees', rotationDegrees => {
    const transform = getAlignmentTransform(createGeometry(null, { rotationDegrees }))

    expect(isSquareCovered(transform, SIZE)).toBe(true)
  })

  test.each([
    ['in the middle', 0.5, true],
    ['near the top edge', 0.1, false],
  ])('reports coverage for a small face %s', (_, y, expected) => {
    const transform = getAlignmentTransform(createGeometry(createLevelPoints(0.45, 0.55, y)))

    expect(isSquareCovered(transform, SIZE)).toBe(expected)
  })
})

describe('viewport', () => {
  const viewport = createViewport({ width: 400, height: 500 }, SIZE, 0)
  const eyePoints = createLevelPoints(0.25, 0.75, 0.5)

  test('converts a position back to its eye point at every rotation', () => {
    fc.assert(
      fc.property(point, rotation, (eyePoint, rotationDegrees) => {
        const rotated = createViewport({ width: 400, height: 500 }, SIZE, rotationDegrees)

        expect(getEyePoint(rotated, getViewportPosition(rotated, eyePoint))).toEqual({
          x: expect.closeTo(eyePoint.x),
          y: expect.closeTo(eyePoint.y),
        })
      })
    )
  })

  test('ignores a touch outside the image', () => {
    expect(createEyeDrag(viewport, [], { x: 200, y: 20 })).toBeNull()
  })

  test('does not move a point when it is grabbed off center', () => {
    const position = { x: 310, y: 240 }
    const drag = createEyeDrag(viewport, eyePoints, position)

    expect(applyEyeDrag(viewport, drag, position)).toEqual(eyePoints)
  })

  test('moves the nearer point to a touch away from both', () => {
    const position = { x: 0, y: 100 }
    const drag = createEyeDrag(viewport, eyePoints, position)

    expect(applyEyeDrag(viewport, drag, position)).toEqual([{ x: 0, y: 0 }, eyePoints[1]])
  })

  test('starts over at a touch away from both suggested points', () => {
    const position = { x: 0, y: 100 }
    const drag = createEyeDrag(viewport, eyePoints, position, true)

    expect(applyEyeDrag(viewport, drag, position)).toEqual([{ x: 0, y: 0 }])
  })

  test('keeps a dragged point inside the image', () => {
    const drag = createEyeDrag(viewport, [], { x: 200, y: 250 })

    expect(applyEyeDrag(viewport, drag, { x: 900, y: 900 })).toEqual([{ x: 1, y: 1 }])
  })
})
