import type { SkCanvas, SkImage } from '@shopify/react-native-skia'

import type { PhotoGeometry } from '@/domain/alignment'
import type { PrintCaption } from '@/i18n/captions'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import { drawPhoto } from './photo'
import { drawRoundedRect } from './primitives'
import { getPrintLayout } from './print-layout'
import { drawText } from './text'

export interface PrintFrameOptions {
  width: number
  caption: PrintCaption
  hasTape?: boolean
  /** `outline` suits white paper, where a white frame and its shadow would not print well. */
  edge?: 'shadow' | 'outline'
}

const SHADOW_COLOR = '#3C2814'
const OUTLINED_PAPER_COLOR = '#FFFBF3'
/** The height and font sizes of the row with the title and the date, as fractions of the width. */
const HEADING_SIZES = { height: 0.235, title: 0.125, date: 0.072 }
const HEADING_SIZES_ABOVE_TEXT = { height: 0.122, title: 0.105, date: 0.065 }

function drawPaper(canvas: SkCanvas, { width, edge = 'shadow' }: PrintFrameOptions): void {
  const { frame, cornerRadius } = getPrintLayout(width)
  if (edge === 'outline') {
    drawRoundedRect(canvas, frame, cornerRadius, { color: OUTLINED_PAPER_COLOR })
    const stroke = { color: paperColors.edge, strokeWidth: width * 0.005 }
    drawRoundedRect(canvas, frame, cornerRadius, stroke)
    return
  }
  for (const { offset, blur, opacity } of [
    { offset: 0.018, blur: 0.02, opacity: 0.16 },
    { offset: 0.003, blur: 0.004, opacity: 0.18 },
  ]) {
    const shadow = { color: SHADOW_COLOR, opacity, blurSigma: width * blur }
    drawRoundedRect(canvas, { ...frame, y: width * offset }, cornerRadius, shadow)
  }
  drawRoundedRect(canvas, frame, cornerRadius, { color: paperColors.paper })
}

function drawTape(canvas: SkCanvas, width: number): void {
  const tape = { x: width * 0.37, y: width * -0.036, width: width * 0.26, height: width * 0.08 }
  canvas.save()
  canvas.rotate(-2.5, width / 2, 0)
  drawRoundedRect(canvas, tape, 0, { color: paperColors.tape, opacity: 0.82 })
  canvas.restore()
}

function drawCaption(canvas: SkCanvas, fonts: FontSet, options: PrintFrameOptions): void {
  const { width, caption } = options
  const { captionBand } = getPrintLayout(width)
  const sizes = caption.text === undefined ? HEADING_SIZES : HEADING_SIZES_ABOVE_TEXT
  const heading = { ...captionBand, height: width * sizes.height }
  const dateWidth = caption.date === null ? 0 : width * 0.4
  const titleBounds = { ...heading, width: heading.width - dateWidth }
  drawText(canvas, fonts, caption.title, titleBounds, {
    font: 'handwriting',
    fontSize: width * sizes.title,
    color: paperColors.ink,
    lineHeight: 1.1,
    maxLineCount: caption.date === null ? 2 : 1,
  })
  if (caption.date !== null) {
    const dateBounds = { ...heading, x: heading.x + titleBounds.width, width: dateWidth }
    drawText(canvas, fonts, caption.date, dateBounds, {
      font: 'handwriting',
      fontSize: width * sizes.date,
      color: paperColors.inkVariant,
      align: 'right',
    })
  }
  if (caption.text !== undefined) {
    const textBounds = { ...captionBand, y: captionBand.y + width * 0.113, height: width * 0.102 }
    drawText(canvas, fonts, caption.text, textBounds, {
      font: 'handwriting',
      fontSize: width * 0.068,
      lineHeight: 0.92,
      color: paperColors.ink,
      maxLineCount: 2,
    })
  }
}

/** Draws a print without its photo, with the frame's top left corner at the origin. */
export function drawPrintFrame(canvas: SkCanvas, fonts: FontSet, options: PrintFrameOptions): void {
  drawPaper(canvas, options)
  drawCaption(canvas, fonts, options)
  if (options.hasTape) drawTape(canvas, options.width)
}

export interface PrintOptions extends PrintFrameOptions {
  /** The photo's whole frame, at any resolution. */
  image: SkImage
  geometry: PhotoGeometry
}

export function drawPrint(canvas: SkCanvas, fonts: FontSet, options: PrintOptions): void {
  drawPrintFrame(canvas, fonts, options)
  drawPhoto(canvas, options.image, options.geometry, getPrintLayout(options.width).photo)
}
