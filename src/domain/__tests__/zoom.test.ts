import fc from 'fast-check'

import { applyPan, applyPinch, NO_ZOOM } from '../zoom'

const viewSize = { width: 400, height: 400 }
const limits = { viewSize, contentSize: viewSize, maxScale: 8 }
const center = { x: 200, y: 200 }

test('keeps the content under the focus of a pinch in position', () => {
  const coordinate = fc.integer({ min: 0, max: 400 })
  fc.assert(
    fc.property(coordinate, fc.double({ min: 1, max: 8, noNaN: true }), (x, scaleChange) => {
      const zoom = applyPinch(NO_ZOOM, scaleChange, { x, y: 200 }, limits)

      expect(200 + (x - 200) * zoom.scale + zoom.x).toBeCloseTo(x)
    })
  )
})

test('stops at the maximum scale', () => {
  expect(applyPinch(NO_ZOOM, 100, center, limits).scale).toBe(8)
})

test('centers the content after a pinch below scale 1', () => {
  expect(applyPinch({ scale: 2, x: 150, y: -90 }, 0.1, center, limits)).toEqual(NO_ZOOM)
})

test('pans no edge of the content into the view', () => {
  const zoom = applyPan({ ...NO_ZOOM, scale: 2 }, { x: 999, y: -999 }, limits)

  expect(zoom).toEqual({ scale: 2, x: 200, y: -200 })
})
