import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'
import type { SkCanvas } from '@shopify/react-native-skia'

import type { FontSet } from '@/services/fonts'
import { BOOK_COLORS } from '@/theme/book-themes'
import { paperColors } from '@/theme/colors'

import { getRowBounds, PAGE_MARGIN, PAGE_SIZE } from './book-layout'
import type { ClosingPage, CoverPage, FootItem, InnerPage } from './book-pages'
import { drawSvgPath } from './primitives'
import { drawText, type TextSpan } from './text'
import { drawPaw } from './watermark'
import { drawWeightChart } from './weight-chart'

export const FOOTER_HEIGHT = 20

const FOOTER_TOP = PAGE_SIZE.height - PAGE_MARGIN - FOOTER_HEIGHT
const FOOT_BOUNDS = getRowBounds(712, 60)
const CURVE_BOUNDS = getRowBounds(514, 236, 76)
/** Keeps the cover's words clear of its paw prints. */
const COVER_TEXT_INSET = 84

const HANDWRITING = { font: 'handwriting', color: paperColors.ink, align: 'center' } as const
const LABEL = { font: 'label', color: paperColors.inkVariant, align: 'center' } as const
const CAPITALS = { ...LABEL, fontSize: 13, letterSpacing: 0.12 } as const

const NO_BREAK_SPACE = '\u00A0'
/** A space at the end of a line takes no width, so wrapped lines stay centered. */
const FOOT_ITEM_SEPARATOR = '    '

export function drawCoverText(canvas: SkCanvas, fonts: FontSet, page: CoverPage): void {
  const { title, dateRange, dedication } = page
  drawText(canvas, fonts, title, getRowBounds(50, 138, COVER_TEXT_INSET), {
    ...HANDWRITING,
    fontSize: 72,
    lineHeight: 1.1,
    maxLineCount: 3,
  })
  if (dateRange !== null) {
    const bounds = getRowBounds(dedication === null ? 704 : 674, 24, COVER_TEXT_INSET)
    drawText(canvas, fonts, dateRange.toLocaleUpperCase(), bounds, { ...CAPITALS, fontSize: 14 })
  }
  if (dedication !== null) {
    drawText(canvas, fonts, dedication, getRowBounds(704, 78, COVER_TEXT_INSET), {
      ...HANDWRITING,
      fontSize: 29,
      lineHeight: 1.15,
      maxLineCount: 4,
    })
  }
}

/** A line breaks only between two items. */
function createFootSpans(items: readonly FootItem[], iconColor: string): TextSpan[] {
  return items.flatMap(({ icon, text }, index) => [
    { text: index === 0 ? '' : FOOT_ITEM_SEPARATOR },
    { text: String.fromCodePoint(glyphMap[icon]), font: 'icon', color: iconColor },
    { text: ` ${text}`.replaceAll(' ', NO_BREAK_SPACE) },
  ])
}

/** Closes a page that has neither milestones nor a weight. */
function drawFootOrnament(canvas: SkCanvas, color: string): void {
  const [x, y] = [PAGE_SIZE.width / 2, FOOT_BOUNDS.y + FOOT_BOUNDS.height / 2]
  drawSvgPath(canvas, `M${x - 96} ${y}h72M${x + 24} ${y}h72`, { color, strokeWidth: 2 })
  drawPaw(canvas, { x: x - 13, y: y - 13, width: 26, height: 26 }, color)
}

export function drawInnerText(canvas: SkCanvas, fonts: FontSet, page: InnerPage): void {
  const { tint, accent } = BOOK_COLORS[page.theme]
  const heading = getRowBounds(46, 52)
  const monthsBounds = { ...heading, width: 310 }
  const agesBounds = {
    ...heading,
    x: heading.x + 322,
    y: heading.y + 6,
    width: heading.width - 322,
  }
  drawText(canvas, fonts, page.months, monthsBounds, {
    ...HANDWRITING,
    fontSize: 40,
    align: 'left',
  })
  // A line breaks only between the two ages of a range.
  const ages = page.ages.split(' to ').map(age => age.replaceAll(' ', NO_BREAK_SPACE))
  drawText(canvas, fonts, ages.join(' to ').toUpperCase(), agesBounds, {
    ...CAPITALS,
    align: 'right',
    maxLineCount: ages.length,
  })
  if (page.footItems.length === 0) drawFootOrnament(canvas, tint)
  else {
    drawText(canvas, fonts, createFootSpans(page.footItems, accent), FOOT_BOUNDS, {
      ...HANDWRITING,
      fontSize: 23,
      maxLineCount: 4,
    })
  }
  const footerStyle = { ...LABEL, fontSize: 12 }
  drawText(
    canvas,
    fonts,
    String(page.pageNumber),
    getRowBounds(FOOTER_TOP, FOOTER_HEIGHT),
    footerStyle
  )
  if (page.unlockNote !== null) {
    drawText(canvas, fonts, page.unlockNote, getRowBounds(FOOTER_TOP - 18, 18), footerStyle)
  }
}

export function drawClosingText(canvas: SkCanvas, fonts: FontSet, page: ClosingPage): void {
  drawText(canvas, fonts, page.title, getRowBounds(60, 84), { ...HANDWRITING, fontSize: 58 })
  drawText(canvas, fonts, page.summary.toUpperCase(), getRowBounds(760, 24), CAPITALS)
  if (page.curve === null) return
  drawWeightChart(canvas, fonts, page.curve.weights, CURVE_BOUNDS, {
    ...page.curve,
    fontSize: 14,
    colors: {
      line: BOOK_COLORS[page.theme].accent,
      grid: paperColors.edge,
      label: paperColors.inkVariant,
      background: paperColors.white,
    },
  })
}
