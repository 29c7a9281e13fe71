import { AlphaType, ColorType } from '@shopify/react-native-skia'
import fc from 'fast-check'

import { getPageCount } from '@/domain/book'

import { FakeFontLoader } from '../../../dev/fonts.fake'
import { createPhoto } from '../../../testing/library'
import { drawBookPage } from '../book'
import { PAGE_SIZE } from '../book-layout'
import { getBookPage, listPagePhotos } from '../book-pages'
import { renderOffscreen } from '../offscreen'

/** 10 mm in points, after the printer scales the page to 99%. */
const MIN_MARGIN = Math.ceil(((10 / 25.4) * 72) / 0.99)

function createContent(photoCount, fields = {}) {
  const photos = Array.from({ length: photoCount }, () => createPhoto())
  const names = { title: 'Tiny days', catName: 'Miso' }
  return {
    ...names,
    photos,
    coverPhoto: photos[0],
    dayOneDate: '2025-03-01',
    isUnlocked: false,
    ...fields,
  }
}

/** Returns the smallest distance between a pixel that is not white and an edge of the page. */
async function measureMargin(page) {
  const fonts = await new FakeFontLoader().loadFonts()
  const { width, height } = PAGE_SIZE
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const pixels = renderOffscreen(
    PAGE_SIZE,
    canvas => drawBookPage(canvas, fonts, { page, images: new Map(), width }),
    image => image.readPixels(0, 0, format)
  )
  let margin = Infinity
  for (let index = 0; index < width * height; index++) {
    if (pixels[index * 4 + 2] === 255) continue
    const [x, y] = [index % width, Math.floor(index / width)]
    margin = Math.min(margin, x, y, width - 1 - x, height - 1 - y)
  }
  return margin
}

test('puts every photo on exactly one inner page, in order', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200 }), photoCount => {
      const content = createContent(photoCount)

      const pages = Array.from({ length: getPageCount(photoCount) - 1 }, (_, index) =>
        getBookPage(content, index + 1)
      )

      expect(pages.flatMap(listPagePhotos)).toEqual(content.photos)
    }),
    { numRuns: 20 }
  )
})

test('captions a print with its day and date', () => {
  expect(getBookPage(createContent(1), 1).prints[0].caption).toEqual({
    title: 'Day 5',
    date: 'Mar 5, 2025',
  })
})

test('puts the closing note on page 1 of a truncated export', () => {
  expect(getBookPage(createContent(9), 1).closingNote).toContain('all 4 pages')
})

test.each([
  ['four photos', createContent(4), 1],
  ['the full version', createContent(9, { isUnlocked: true }), 1],
  ['page 2', createContent(9), 2],
])('has no closing note for %s', (_, content, pageIndex) => {
  expect(getBookPage(content, pageIndex).closingNote).toBeNull()
})

test.each([1, 2, 3, 4, 9])('keeps a 10 mm margin on page 1 of %i photos', async photoCount => {
  const margin = await measureMargin(getBookPage(createContent(photoCount), 1))

  expect(margin).toBeGreaterThanOrEqual(MIN_MARGIN)
})

test.each(['W'.repeat(60), 'Ŵf '.repeat(20)])('keeps the margin with the title %s', async title => {
  const margin = await measureMargin(getBookPage(createContent(1, { title }), 0))

  expect(margin).toBeGreaterThanOrEqual(MIN_MARGIN)
})
