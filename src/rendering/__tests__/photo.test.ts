import { Skia } from '@shopify/react-native-skia'
import fc from 'fast-check'

import { EYE_TARGETS } from '@/domain/geometry'

import { createFakeServices } from '../../../dev/services.fake'
import { createId, seedPhoto } from '../../../testing/library'
import { decodePixels, matchColor } from '../../../testing/pixels'
import { renderJpeg } from '../offscreen'
import { drawWithPaint } from '../primitives'
import { createRenditionFile, DISPLAY_SIZE, getRenditionUri } from '../rendition-files'

const SIZE = { width: 800, height: 600 }
const SEARCH_RADIUS = 40

/** Stores a photo that `draw` paints, and returns the pixels of its 1080 px rendition. */
async function renderRendition(draw, { eyes, rotationDegrees = 0 }) {
  const services = createFakeServices()
  const eyePoints = eyes.map(({ x, y }) => ({ x: x / SIZE.width, y: y / SIZE.height }))
  const fields = {
    catId: createId(),
    rotationDegrees,
    alignment: { eyePoints, isScaleMatched: true },
  }
  const photo = await seedPhoto(services, fields, { ...SIZE, bytes: renderJpeg(SIZE, draw, 100) })
  await createRenditionFile(services, photo, DISPLAY_SIZE)
  return decodePixels(services.files.getBytes(getRenditionUri(services.files, photo, DISPLAY_SIZE)))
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

test('puts marks at random eye points within 1 px of the targets', async () => {
  const point = fc.record({
    x: fc.integer({ min: 120, max: 680 }),
    y: fc.integer({ min: 120, max: 480 }),
  })
  const getDistance = ([first, second]) => Math.hypot(first.x - second.x, first.y - second.y)
  const eyePair = fc
    .tuple(point, point)
    .filter(eyes => getDistance(eyes) >= 60 && getDistance(eyes) <= 300)

  await fc.assert(
    fc.asyncProperty(eyePair, fc.constantFrom(0, 90, 180, 270), async (eyes, rotationDegrees) => {
      const draw = canvas => drawMarks(canvas, eyes, getDistance(eyes) / 12)

      const pixels = await renderRendition(draw, { eyes, rotationDegrees })

      for (const target of EYE_TARGETS) expect(getMarkError(pixels, target)).toBeLessThan(1)
    }),
    { numRuns: 12 }
  )
})

describe('with the eyes near the top edge', () => {
  // The top edge of the photo lands at y = 351 of the rendition.
  const eyes = [300, 500].map(x => ({ x, y: 100 }))

  test('fills the uncovered area with the color of the edge', async () => {
    const pixels = await renderRendition(canvas => canvas.drawColor(Skia.Color('#C86432')), {
      eyes,
    })

    for (let y = 0; y < DISPLAY_SIZE; y += 9) {
      expect(pixels.getColor(540, y)).toEqual(matchColor(200, 100, 50))
    }
  })

  test('does not mirror the photo into the uncovered area', async () => {
    const pixels = await renderRendition(canvas => drawMarks(canvas, eyes, 30), { eyes })

    expect(pixels.getColor(437, 248)).toEqual(matchColor(0, 0, 0))
  })
})
