import { Skia } from '@shopify/react-native-skia'

import { createSolidFrame } from '../../../dev/camera.fake'
import { FakeFontLoader } from '../../../dev/fonts.fake'
import { createPhoto } from '../../../testing/library'
import { countMarkedPixels } from '../../../testing/viewer'
import { renderJpeg } from '../offscreen'
import { drawPrintFrame } from '../print'
import { PRINT_ASPECT_RATIO } from '../print-layout'
import { drawSharedPrint, SHARED_PRINT_SIZE } from '../shared-print'

const WIDTH = 600
const HEADING = { title: 'Day 122', date: 'Jun 30, 2026' }
const LONG_CAPTION = 'Discovered the top of the fridge and refused to come back in'

let fonts

beforeAll(async () => {
  fonts = await new FakeFontLoader().loadFonts()
})

/** Counts the ink in a region of a print, in fractions of its width. */
function countInk(caption, { left = 0.02, top, right = 0.98, bottom }) {
  const bytes = renderJpeg({ width: WIDTH, height: WIDTH * PRINT_ASPECT_RATIO }, canvas =>
    drawPrintFrame(canvas, fonts, { width: WIDTH, caption })
  )
  const region = { left, right, top: top / PRINT_ASPECT_RATIO, bottom: bottom / PRINT_ASPECT_RATIO }
  return countMarkedPixels(bytes, region)
}

describe('a caption', () => {
  test('is written under the day', () => {
    const caption = { ...HEADING, text: 'First purr' }

    expect(countInk(caption, { top: 1.075, bottom: 1.17 })).toBeGreaterThan(300)
  })

  test.each([
    ['first', 1.062, 1.105],
    ['second', 1.118, 1.165],
  ])('of 60 characters has a %s line', (_, top, bottom) => {
    const caption = { title: '', date: null, text: LONG_CAPTION }

    expect(countInk(caption, { top, bottom })).toBeGreaterThan(300)
  })

  test.each([LONG_CAPTION, 'W'.repeat(60)])('stays off the lower edge: %s', text => {
    expect(countInk({ ...HEADING, text }, { top: 1.168, bottom: 1.179 })).toBe(0)
  })
})

describe('a shared print', () => {
  function countMarks(options, region) {
    const { bytes } = createSolidFrame(1, { width: 64, height: 64 })
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
    const print = { caption: HEADING, image, geometry: createPhoto(), hasWatermark: true }
    const allOptions = { ...print, catName: 'Miso', ageText: '3 months old', ...options }
    const jpeg = renderJpeg(SHARED_PRINT_SIZE, canvas => drawSharedPrint(canvas, fonts, allOptions))
    return countMarkedPixels(jpeg, region)
  }

  test.each([
    ['name', { top: 0.02, bottom: 0.115 }],
    ['age', { top: 0.122, bottom: 0.15 }],
  ])('has the %s above the print', (_, rows) => {
    expect(countMarks({}, { left: 0, right: 1, ...rows })).toBeGreaterThan(3000)
  })

  test('has no watermark on the photo', () => {
    expect(countMarks({}, { left: 0.13, top: 0.22, right: 0.87, bottom: 0.755 })).toBe(0)
  })

  test('keeps a name of 40 characters within its margins', () => {
    const options = { catName: 'W'.repeat(40) }

    expect(countMarks(options, { left: 0.94, top: 0, right: 1, bottom: 0.16 })).toBe(0)
  })
})
