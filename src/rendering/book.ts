import { Skia, type SkCanvas } from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'
import { strings } from '@/i18n/strings'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import type { PageImages } from './book-images'
import { getPrintPlacements, PAGE_MARGIN, PAGE_SIZE } from './book-layout'
import type { BookPage, BookPrint, CoverPage, InnerPage } from './book-pages'
import { drawMascot } from './mascot'
import { drawPhoto } from './photo'
import { drawRoundedRect } from './primitives'
import { drawPrintFrame } from './print'
import { getPrintLayout } from './print-layout'
import { drawText } from './text'
import { drawWatermark } from './watermark'

export interface BookPageOptions {
  page: BookPage
  images: PageImages
  /** The page's width in canvas units. */
  width: number
}

const FOOTER_HEIGHT = 20
const FOOTER_TOP = PAGE_SIZE.height - PAGE_MARGIN - FOOTER_HEIGHT
const LABEL_STYLE = { font: 'label', color: paperColors.inkVariant, align: 'center' } as const

/** Returns a text box across the page. The inset leaves room for slanted glyphs. */
function getTextBounds(y: number, height: number): Rect {
  const inset = PAGE_MARGIN + 24
  return { x: inset, y, width: PAGE_SIZE.width - 2 * inset, height }
}

function drawPrintPhoto(
  canvas: SkCanvas,
  fonts: FontSet,
  { photo }: BookPrint,
  images: PageImages,
  bounds: Rect
): void {
  const image = photo && images.get(photo.id)
  if (image) {
    drawPhoto(canvas, image, photo, bounds)
    return
  }
  drawRoundedRect(canvas, bounds, 0, { color: paperColors.photoPlaceholder })
  if (photo) {
    const style = { ...LABEL_STYLE, color: paperColors.ink, fontSize: bounds.width * 0.11 }
    drawText(canvas, fonts, strings.books.page.photoMissing, bounds, style)
  } else {
    drawMascot(canvas, bounds)
  }
}

function drawPrints(canvas: SkCanvas, fonts: FontSet, { page, images }: BookPageOptions): void {
  getPrintPlacements(page).forEach(({ center, width, tiltDegrees }, index) => {
    const print = page.prints[index] as BookPrint
    const layout = getPrintLayout(width)
    canvas.save()
    canvas.translate(center.x, center.y)
    canvas.rotate(tiltDegrees, 0, 0)
    canvas.translate(-width / 2, -layout.frame.height / 2)
    drawPrintFrame(canvas, fonts, {
      width,
      caption: print.caption,
      edge: 'outline',
      hasTape: page.kind === 'cover',
    })
    drawPrintPhoto(canvas, fonts, print, images, layout.photo)
    canvas.restore()
  })
}

function drawCoverText(canvas: SkCanvas, fonts: FontSet, { title, dateRange }: CoverPage): void {
  drawText(canvas, fonts, title, getTextBounds(54, 144), {
    font: 'handwriting',
    fontSize: 64,
    color: paperColors.ink,
    align: 'center',
    maxLineCount: 3,
  })
  if (dateRange === null) return
  const style = { ...LABEL_STYLE, fontSize: 15, letterSpacing: 0.12 }
  drawText(canvas, fonts, dateRange.toLocaleUpperCase(), getTextBounds(700, 28), style)
}

function drawFooter(canvas: SkCanvas, fonts: FontSet, page: InnerPage): void {
  const style = { ...LABEL_STYLE, fontSize: 12 }
  drawText(canvas, fonts, String(page.pageNumber), getTextBounds(FOOTER_TOP, FOOTER_HEIGHT), style)
  if (page.closingNote === null) return
  const noteBounds = getTextBounds(FOOTER_TOP - FOOTER_HEIGHT - 6, FOOTER_HEIGHT)
  drawText(canvas, fonts, page.closingNote, noteBounds, style)
}

/** Fills the canvas with one page of a book. The preview and the export both draw with it. */
export function drawBookPage(canvas: SkCanvas, fonts: FontSet, options: BookPageOptions): void {
  const { page, width } = options
  canvas.drawColor(Skia.Color(paperColors.white))
  canvas.save()
  canvas.scale(width / PAGE_SIZE.width, width / PAGE_SIZE.width)
  drawPrints(canvas, fonts, options)
  if (page.kind === 'cover') drawCoverText(canvas, fonts, page)
  else drawFooter(canvas, fonts, page)
  if (page.hasWatermark) {
    const bottomRight = { x: PAGE_SIZE.width - PAGE_MARGIN, y: PAGE_SIZE.height - PAGE_MARGIN }
    drawWatermark(canvas, fonts, { bottomRight, height: FOOTER_HEIGHT, background: 'paper' })
  }
  canvas.restore()
}
