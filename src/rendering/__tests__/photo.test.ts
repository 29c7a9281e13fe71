import { Skia } from '@shopify/react-native-skia'
import fc from 'fast-check'

import { EYE_TARGETS } from '@/domain/geometry'

import { decodePixels, matchColor } from '../../../testing/pixels'
import { renderJpeg } from '../offscreen'
import { drawPhoto } from '../photo'
import { drawWithPaint } from '../primitives'
import { DISPLAY_SIZE } from '../rendition-files'

const SIZE = { width: 800, height: 600 }
const SEARCH_RADIUS = 40

/** Returns the pixels of the aligned 1080 px square of a photo that `draw` paints. */
function renderSquare(draw, { eyes, rotationDegrees = 0 }) {
  const eyePoints = eyes.map(({ x, y }) => ({ x: x / SIZE.width, y: y / SIZE.height }))
  const geometry = { ...SIZE, rotationDegrees, alignment: { eyePoints, isScaleMatched: true } }
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(renderJpeg(SIZE, draw, 100)))
  const bounds = { x: 0, y: 0, width: DISPLAY_SIZE, height: DISPLAY_SIZE }
  return decodePixels(renderJpeg(bounds, canvas => drawPhoto(canvas, image, geometry, bounds)))
}

function drawMarks(canvas, points, radius) {
  canvas.drawColor(Skia.Color('black'))
  for (const { x, y } of points) {
    drawWithPaint({ color: 'white' }, paint => canvas.drawCircle(x, y, radius, paint))
  }
}

/** Returns the distance from `target` to the centroid of the bright pixels around it. */
function getMarkError(pixels, target) {
  const center = { x: target.x * DISPLAY_SIZE, y: target.y * DISPLAY_SIZE }
  const sum = { x: 0, y: 0, count: 0 }
  for (let y = Math.round(center.y) - SEARCH_RADIUS; y < center.y + SEARCH_RADIUS; y++) {
    for (let x = Math.round(center.x) - SEARCH_RADIUS; x < center.x + SEARCH_RADIUS; x++) {
      if (pixels.getColor(x, y)[1] < 128) continue
      sum.x += x + 0.5
      sum.y += y + 0.5
      sum.count += 1
    }
  }
  return Math.hypot(sum.x / sum.count - center.x, sum.y / sum.count - center.y)
}

test('puts marks at random eye points within 1 px of the targets', () => {
  const point = fc.record({
    x: fc.integer({ min: 120, max: 680 }),
    y: fc.integer({ min: 120, max: 480 }),
  })
  const getDistance = ([first, second]) => Math.hypot(first.x - second.x, first.y - second.y)
  const eyePair = fc
    .tuple(point, point)
    .filter(eyes => getDistance(eyes) >= 60 && getDistance(eyes) <= 300)

  fc.assert(
    fc.property(eyePair, fc.constantFrom(0, 90, 180, 270), (eyes, rotationDegrees) => {
      const draw = canvas => drawMarks(canvas, eyes, getDistance(eyes) / 12)

      const pixels = renderSquare(draw, { eyes, rotationDegrees })

      for (const target of EYE_TARGETS) expect(getMarkError(pixels, target)).toBeLessThan(1)
    }),
    { numRuns: 12 }
  )
})

describe('with the eyes near the top edge', () => {
  // The top edge of the photo lands at y = 351 of the square.
  const eyes = [300, 500].map(x => ({ x, y: 100 }))

  const fillWithOrange = canvas => canvas.drawColor(Skia.Color('#C86432'))

  test('fills the uncovered area with a copy of the photo', () => {
    const pixels = renderSquare(fillWithOrange, { eyes })

    for (let y = 0; y < 330; y += 9) expect(pixels.getColor(2, y)).toEqual(matchColor(200, 100, 50))
  })

  test('draws a white edge around the photo', () => {
    const pixels = renderSquare(fillWithOrange, { eyes })

    expect(pixels.getColor(540, 344)).toEqual(matchColor(255, 255, 255))
  })

  test('blurs the copy, so that it shows no second pair of eyes', () => {
    const pixels = renderSquare(canvas => drawMarks(canvas, eyes, 15), { eyes })

    for (let x = 0; x < DISPLAY_SIZE; x += 9) {
      for (let y = 0; y < 330; y += 9) expect(pixels.getColor(x, y)[1]).toBeLessThan(64)
    }
  })
})
