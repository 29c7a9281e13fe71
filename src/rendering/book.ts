import { Skia, type SkCanvas } from '@shopify/react-native-skia'

import type { FontSet } from '@/services/fonts'
import { BOOK_COLORS } from '@/theme/book-themes'
import { paperColors } from '@/theme/colors'

import type { PageImages } from './book-images'
import {
  getClosingPlacement,
  getClosingPrintBounds,
  getPrintPlacements,
  PAGE_MARGIN,
  PAGE_SIZE,
} from './book-layout'
import { NO_CAPTION, type BookPage, type BookPrint } from './book-pages'
import { drawClosingText, drawCoverText, drawInnerText, FOOTER_HEIGHT } from './book-text'
import { drawPlacedPrint, type PrintContent, type PrintPicture } from './placed-print'
import { drawRoundedRect } from './primitives'
import { drawPrintPair } from './print-pair'
import { drawPaw, drawWatermark } from './watermark'

export interface BookPageOptions {
  page: BookPage
  images: PageImages
  /** The page's width in canvas units. */
  width: number
}

/** Completes the cover's stack when the book has fewer than three photos. */
const BLANK_PRINT: PrintContent = { placeholder: 'blank', caption: NO_CAPTION, edge: 'outline' }
const BAND_BOUNDS = { x: 0, y: 0, width: PAGE_SIZE.width, height: 12 }
const PAW_BOUNDS = { x: -21, y: -21, width: 42, height: 42 }
const COVER_PAWS = [
  { x: 58, y: 64, tiltDegrees: -18 },
  { x: 538, y: 118, tiltDegrees: 20 },
  { x: 54, y: 452, tiltDegrees: 10 },
  { x: 541, y: 520, tiltDegrees: -14 },
  { x: 56, y: 706, tiltDegrees: 24 },
  { x: 538, y: 744, tiltDegrees: -10 },
]

export function getPaperColor(page: BookPage): string {
  return page.kind === 'cover' ? BOOK_COLORS[page.theme].cover : paperColors.white
}

function drawDecoration(canvas: SkCanvas, page: BookPage): void {
  const { tint } = BOOK_COLORS[page.theme]
  if (page.kind !== 'cover') {
    // A home printer cannot print to the edge.
    if (page.theme !== 'white') drawRoundedRect(canvas, BAND_BOUNDS, 0, { color: tint })
    return
  }
  for (const { x, y, tiltDegrees } of COVER_PAWS) {
    canvas.save()
    canvas.translate(x, y)
    canvas.rotate(tiltDegrees, 0, 0)
    drawPaw(canvas, PAW_BOUNDS, tint)
    canvas.restore()
  }
}

function getPicture({ photo }: BookPrint, images: PageImages): PrintPicture {
  if (!photo) return { placeholder: 'mascot' }
  const image = images.get(photo.id)
  return image ? { image, geometry: photo } : { placeholder: 'unreadable' }
}

function drawPrints(canvas: SkCanvas, fonts: FontSet, { page, images }: BookPageOptions): void {
  const prints = page.prints.map((print, index): PrintContent => ({
    ...getPicture(print, images),
    caption: print.caption,
    edge: 'outline',
    hasTape: page.kind === 'cover' && index === 0,
  }))
  if (page.kind === 'closing') {
    const [earlier = BLANK_PRINT, later] = prints
    if (later) drawPrintPair(canvas, fonts, { bounds: getClosingPrintBounds(page), earlier, later })
    else drawPlacedPrint(canvas, fonts, earlier, getClosingPlacement(page))
    return
  }
  // The first print is drawn last, as the top of the cover's stack.
  for (const [index, placement] of [...getPrintPlacements(page).entries()].reverse()) {
    drawPlacedPrint(canvas, fonts, prints[index] ?? BLANK_PRINT, placement)
  }
}

/** Fills the canvas with one page of a book. The preview and the export both draw with it. */
export function drawBookPage(canvas: SkCanvas, fonts: FontSet, options: BookPageOptions): void {
  const { page, width } = options
  canvas.drawColor(Skia.Color(getPaperColor(page)))
  canvas.save()
  canvas.scale(width / PAGE_SIZE.width, width / PAGE_SIZE.width)
  drawDecoration(canvas, page)
  drawPrints(canvas, fonts, options)
  if (page.kind === 'cover') drawCoverText(canvas, fonts, page)
  if (page.kind === 'inner') drawInnerText(canvas, fonts, page)
  if (page.kind === 'closing') drawClosingText(canvas, fonts, page)
  if (page.hasWatermark) {
    const bottomRight = { x: PAGE_SIZE.width - PAGE_MARGIN, y: PAGE_SIZE.height - PAGE_MARGIN }
    drawWatermark(canvas, fonts, { bottomRight, height: FOOTER_HEIGHT, background: 'paper' })
  }
  canvas.restore()
}
