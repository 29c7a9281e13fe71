import fc from 'fast-check'

import { getAlignmentTransform } from '../alignment'
import {
  getContentSize,
  getCoveringCrop,
  getFramingZoom,
  getPrintFraming,
  getZoomCrop,
} from '../crop'
import { getPhotoPlacement } from '../photo-placement'

const VIEW_SIZE = { width: 300, height: 300 }
const PHOTO = { width: 800, height: 600, rotationDegrees: 0, alignment: null, crop: null }

const fraction = fc.integer({ min: 0, max: 1000 }).map(value => value / 1000)
const side = fc.integer({ min: 200, max: 2732 })
const croppedPhoto = fc
  .record({
    width: side,
    height: side,
    rotationDegrees: fc.constantFrom(0, 90, 180, 270),
    crop: fc.record({
      center: fc.record({ x: fraction, y: fraction }),
      zoom: fraction.map(value => 1 + 7 * value),
    }),
  })
  .map(photo => ({ ...photo, alignment: null, crop: getCoveringCrop(photo.crop, photo) }))

function getLimits(photo) {
  const contentSize = getContentSize(photo, photo.rotationDegrees, VIEW_SIZE, 'cover')
  return { viewSize: VIEW_SIZE, contentSize, maxScale: 8 }
}

test('a crop always covers the square', () => {
  fc.assert(fc.property(croppedPhoto, photo => getPhotoPlacement(photo).filler === null))
})

test('the print shows what the editor showed', () => {
  fc.assert(
    fc.property(croppedPhoto, photo => {
      const zoom = getFramingZoom(photo, getLimits(photo))

      const { frame } = getPhotoPlacement(photo)

      expect((frame.x + frame.width / 2 - 0.5) * VIEW_SIZE.width).toBeCloseTo(zoom.x)
      expect((frame.y + frame.height / 2 - 0.5) * VIEW_SIZE.height).toBeCloseTo(zoom.y)
    })
  )
})

test('opening the editor and saving changes nothing', () => {
  fc.assert(
    fc.property(croppedPhoto, photo => {
      const framing = getPrintFraming(photo)
      const limits = getLimits(photo)

      const crop = getZoomCrop(getFramingZoom(framing, limits), framing.rotationDegrees, limits)

      const { center, zoom } = photo.crop
      expect(crop).toEqual({
        center: { x: expect.closeTo(center.x), y: expect.closeTo(center.y) },
        zoom: expect.closeTo(zoom),
      })
    })
  )
})

test('the editor opens a sideways face upright, at the size that its print shows', () => {
  const eyePoints = [0.45, 0.545].map(y => ({ x: 0.5, y }))
  const photo = { ...PHOTO, rotationDegrees: 270, alignment: { eyePoints, isScaleMatched: true } }

  expect(getPrintFraming(photo)).toMatchObject({
    rotationDegrees: 270,
    crop: { zoom: expect.closeTo(2) },
  })
})

test('an alignment takes precedence over a crop', () => {
  const eyePoints = [0.4, 0.6].map(x => ({ x, y: 0.4 }))
  const photo = { ...PHOTO, alignment: { eyePoints, isScaleMatched: true } }
  const crop = { center: { x: 0.2, y: 0.2 }, zoom: 4 }

  expect(getAlignmentTransform({ ...photo, crop })).toEqual(getAlignmentTransform(photo))
})
