import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'

import { BOOK_THEMES } from '@/domain/schemas'
import { BOOK_COLORS } from '@/theme/book-themes'
import { paperColors } from '@/theme/colors'

import { FakeFontLoader } from '../../../dev/fonts.fake'
import { createBookContent, createPhotosOn } from '../../../testing/books'
import { createEntry } from '../../../testing/entries'
import { drawBookPage } from '../book'
import { PAGE_SIZE } from '../book-layout'
import { getBookPage } from '../book-pages'
import { renderOffscreen } from '../offscreen'

/** 10 mm in points, plus the 3 points that the export's full bleed can cut off. */
const MIN_MARGIN = Math.floor((10 / 25.4) * 72) + 3
const WEIGHTS = [550, 19_500].map((weightGrams, index) =>
  createEntry({ kind: 'weight', weightGrams, occurredAt: `2025-03-0${index + 1}T12:00:00.000Z` })
)
const LONG_FIRSTS = Array.from({ length: 20 }, () =>
  createEntry({ kind: 'milestone', milestoneType: 'custom', title: 'W'.repeat(40) })
)

/** Returns the smallest distance between a pixel that is not white and an edge of the page. */
async function measureMargin(photoCount, pageIndex, fields = {}) {
  const content = createBookContent(createPhotosOn(Array(photoCount).fill('2025-03-05')), fields)
  const page = getBookPage(content, pageIndex)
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

/** As WCAG defines it. */
function getLuminance(color) {
  const [red, green, blue] = Array.from(Skia.Color(color), value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(textColor, paperColor) {
  return (getLuminance(paperColor) + 0.05) / (getLuminance(textColor) + 0.05)
}

describe('keeps a 10 mm margin', () => {
  test.each([1, 2, 3, 4, 9])('on page 1 of %i photos', async photoCount => {
    expect(await measureMargin(photoCount, 1)).toBeGreaterThanOrEqual(MIN_MARGIN)
  })

  test('around the longest list of milestones', async () => {
    expect(await measureMargin(4, 1, { entries: LONG_FIRSTS })).toBeGreaterThanOrEqual(MIN_MARGIN)
  })

  test.each(['W', 'Ŵf '])('around the longest title and dedication of "%s"', async word => {
    const texts = { title: ''.padEnd(60, word), dedication: ''.padEnd(120, word) }

    expect(await measureMargin(3, 0, texts)).toBeGreaterThanOrEqual(MIN_MARGIN)
  })

  test.each([
    [1, 0],
    [1, 2],
    [2, 0],
    [2, 2],
  ])('on the closing page of %i photos and %i weights', async (photoCount, weightCount) => {
    const fields = { hasClosingPage: true, entries: WEIGHTS.slice(0, weightCount) }

    expect(await measureMargin(photoCount, 2, fields)).toBeGreaterThanOrEqual(MIN_MARGIN)
  })
})

test.each(BOOK_THEMES)('keeps a contrast of 4.5 in the %s theme', theme => {
  const { cover, accent } = BOOK_COLORS[theme]

  const contrasts = [
    getContrast(paperColors.ink, cover),
    getContrast(paperColors.inkVariant, cover),
    getContrast(accent, paperColors.white),
  ]

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
})
