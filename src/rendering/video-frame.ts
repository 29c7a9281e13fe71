import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'
import type { Cat, Photo } from '@/domain/schemas'
import {
  VIDEO_SIZES,
  type VideoFrame,
  type VideoShape,
  type VideoStyle,
} from '@/domain/video-timeline'
import { formatAge } from '@/i18n/ages'
import { getPrintCaption } from '@/i18n/captions'
import { strings } from '@/i18n/strings'
import type { FontSet } from '@/services/fonts'
import { paperColors } from '@/theme/colors'

import type { PrintContent } from './placed-print'
import { createSkiaRect, drawRoundedRect, drawWithPaint } from './primitives'
import { drawPrintFrame } from './print'
import { getPrintLayout } from './print-layout'
import { drawPrintPair } from './print-pair'
import { drawText } from './text'
import { VIDEO_LAYOUTS, type TextSlot } from './video-layout'
import type { Slide } from './video-slide'
import { drawWatermark } from './watermark'

export const VIDEO_BACKGROUND_COLOR = '#FFF2E1'

/** Dark enough for white text to keep a contrast of 4.5 over a white photo. */
const SCRIM_PAINT = { color: 'black', opacity: 0.58 }
const SCRIM_BLUR_SIGMA = 60
const STACK_TILTS_DEGREES = [-3.2, 2.6]
const PAPER_PALETTE = { title: paperColors.ink, detail: paperColors.inkVariant, track: '#D9CDBC' }
const PHOTO_PALETTE = { title: 'white', detail: 'white', track: 'rgba(255, 255, 255, 0.35)' }

type Palette = Record<'title' | 'detail' | 'track', string>

/** Everything that determines the frames of a video. */
export interface VideoContent {
  cat: Cat
  dayOneDate: string
  /** Oldest first, and no more than fit in `maxSeconds`. */
  photos: readonly Photo[]
  style: VideoStyle
  shape: VideoShape
  maxSeconds: number
  hasWatermark: boolean
}

export interface VideoScene {
  fonts: FontSet
  content: VideoContent
  frame: VideoFrame
  /** Returns one of the photos that `frame` shows. */
  getSlide: (photoIndex: number) => Slide
}

function getFrameBounds({ content }: VideoScene): Rect {
  return { x: 0, y: 0, ...VIDEO_SIZES[content.shape] }
}

function drawHandwriting(
  canvas: SkCanvas,
  fonts: FontSet,
  text: string,
  slot: TextSlot,
  color: string
): void {
  const { fontSize, align } = slot
  const options = { fontSize, align, color, lineHeight: 1, maxLineCount: 2 }
  drawText(canvas, fonts, text, slot, { font: 'handwriting', ...options })
}

function drawImage(canvas: SkCanvas, image: SkImage, rect: Rect, opacity: number): void {
  const source = Skia.XYWHRect(0, 0, image.width(), image.height())
  const target = createSkiaRect(rect)
  drawWithPaint({ color: 'black', opacity }, paint =>
    canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.None, paint)
  )
}

function drawCrossfade(
  canvas: SkCanvas,
  scene: VideoScene,
  part: 'square' | 'backdrop',
  rect: Rect
): void {
  const { photoIndex, photoOpacity } = scene.frame
  if (photoOpacity < 1) drawImage(canvas, scene.getSlide(photoIndex - 1)[part], rect, 1)
  drawImage(canvas, scene.getSlide(photoIndex)[part], rect, photoOpacity)
}

/** Draws the name, the age, the progress bar and the watermark, which both styles share. */
function drawLabels(canvas: SkCanvas, scene: VideoScene, palette: Palette): void {
  const { fonts, content, frame } = scene
  const { name, age, progressBar, watermark } = VIDEO_LAYOUTS[content.shape][content.style]
  drawHandwriting(canvas, fonts, content.cat.name, name, palette.title)
  const ageText = formatAge(content, scene.getSlide(frame.captionIndex).photo.takenAt)
  if (ageText !== null) {
    drawText(canvas, fonts, ageText.toUpperCase(), age, {
      font: 'label',
      fontSize: age.fontSize,
      align: age.align,
      color: palette.detail,
      letterSpacing: 0.12,
    })
  }
  const radius = progressBar.height / 2
  const playedBar = { ...progressBar, width: progressBar.width * frame.progress }
  drawRoundedRect(canvas, progressBar, radius, { color: palette.track })
  drawRoundedRect(canvas, playedBar, radius, { color: paperColors.coral })
  if (content.hasWatermark) drawWatermark(canvas, fonts, watermark)
}

/** Draws the blank prints beneath a print of `width` at the origin. */
function drawStack(canvas: SkCanvas, width: number): void {
  const { frame, cornerRadius } = getPrintLayout(width)
  for (const tiltDegrees of STACK_TILTS_DEGREES) {
    canvas.save()
    canvas.rotate(tiltDegrees, frame.width / 2, frame.height / 2)
    drawRoundedRect(canvas, frame, cornerRadius, { color: paperColors.paper })
    drawRoundedRect(canvas, frame, cornerRadius, { color: paperColors.edge, strokeWidth: 2.5 })
    canvas.restore()
  }
}

function drawPrintsStyle(canvas: SkCanvas, scene: VideoScene): void {
  const { fonts, content, frame } = scene
  const { x, y, width } = VIDEO_LAYOUTS[content.shape].prints.print
  const caption = getPrintCaption(content.dayOneDate, scene.getSlide(frame.captionIndex).photo)
  drawRoundedRect(canvas, getFrameBounds(scene), 0, { color: VIDEO_BACKGROUND_COLOR })
  canvas.save()
  canvas.translate(x, y)
  drawStack(canvas, width)
  drawPrintFrame(canvas, fonts, { width, caption })
  drawCrossfade(canvas, scene, 'square', getPrintLayout(width).photo)
  canvas.restore()
  drawLabels(canvas, scene, PAPER_PALETTE)
}

/** Darkens `photoBounds` from `textTop` down, with a soft upper edge. `strength` is 0 to 1. */
function drawScrim(canvas: SkCanvas, photoBounds: Rect, textTop: number, strength: number): void {
  const { x, width, height } = photoBounds
  // Only the upper edge of this rectangle lies inside the photo.
  const rect = { x: x - width, y: textTop - SCRIM_BLUR_SIGMA, width: 3 * width, height }
  const opacity = SCRIM_PAINT.opacity * strength
  canvas.save()
  canvas.clipRect(createSkiaRect(photoBounds), ClipOp.Intersect, false)
  drawRoundedRect(canvas, rect, 0, { ...SCRIM_PAINT, opacity, blurSigma: SCRIM_BLUR_SIGMA })
  canvas.restore()
}

/** Returns the part of the crossfade, from 0 to 1, that photos with a caption contribute. */
function getCaptionedFraction({ content, frame, getSlide }: VideoScene): number {
  const hasCaption = (photoIndex: number): boolean =>
    getPrintCaption(content.dayOneDate, getSlide(photoIndex).photo).text !== undefined
  const { photoIndex, photoOpacity } = frame
  const incomingFraction = hasCaption(photoIndex) ? photoOpacity : 0
  const outgoingFraction = photoOpacity < 1 && hasCaption(photoIndex - 1) ? 1 - photoOpacity : 0
  return incomingFraction + outgoingFraction
}

/** A caption's scrim fades with its photo. A Square always has one under the name, which grows. */
function drawCaptionScrim(canvas: SkCanvas, scene: VideoScene): void {
  const { photo, caption, name } = VIDEO_LAYOUTS[scene.content.shape].fullFrame
  const captionedFraction = getCaptionedFraction(scene)
  if (scene.content.shape === 'square') {
    drawScrim(canvas, photo, name.y + (caption.y - name.y) * captionedFraction, 1)
  } else if (captionedFraction > 0) {
    drawScrim(canvas, photo, caption.y, captionedFraction)
  }
}

function drawFullFrameStyle(canvas: SkCanvas, scene: VideoScene): void {
  const { fonts, content, frame } = scene
  const layout = VIDEO_LAYOUTS[content.shape].fullFrame
  const caption = getPrintCaption(content.dayOneDate, scene.getSlide(frame.captionIndex).photo)
  if (content.shape === 'story') {
    const { width, height } = VIDEO_SIZES.story
    drawCrossfade(canvas, scene, 'backdrop', {
      x: (width - height) / 2,
      y: 0,
      width: height,
      height,
    })
    drawRoundedRect(canvas, getFrameBounds(scene), 0, SCRIM_PAINT)
  }
  drawCrossfade(canvas, scene, 'square', layout.photo)
  drawCaptionScrim(canvas, scene)
  if (caption.text !== undefined) {
    drawHandwriting(canvas, fonts, caption.text, layout.caption, PHOTO_PALETTE.title)
  }
  drawHandwriting(canvas, fonts, caption.title, layout.day, PHOTO_PALETTE.title)
  drawLabels(canvas, scene, PHOTO_PALETTE)
}

function getPairedPrint(scene: VideoScene, photoIndex: number): PrintContent {
  const { square, photo } = scene.getSlide(photoIndex)
  return {
    caption: getPrintCaption(scene.content.dayOneDate, photo),
    image: square,
    geometry: { width: 1, height: 1, rotationDegrees: 0, alignment: null },
  }
}

function drawClosing(canvas: SkCanvas, scene: VideoScene): void {
  const { fonts, content, frame } = scene
  const { title, pair, watermark } = VIDEO_LAYOUTS[content.shape].closing
  drawRoundedRect(canvas, getFrameBounds(scene), 0, { color: VIDEO_BACKGROUND_COLOR })
  drawHandwriting(canvas, fonts, strings.comparison.closingTitle, title, PAPER_PALETTE.title)
  drawPrintPair(canvas, fonts, {
    bounds: pair,
    earlier: getPairedPrint(scene, 0),
    later: getPairedPrint(scene, frame.photoIndex),
  })
  if (content.hasWatermark) drawWatermark(canvas, fonts, watermark)
}

/** Draws one frame at the size that `VIDEO_SIZES` gives, for the preview and for the export. */
export function drawVideoFrame(canvas: SkCanvas, scene: VideoScene): void {
  const { closingOpacity } = scene.frame
  if (closingOpacity === 1) return drawClosing(canvas, scene)
  if (scene.content.style === 'prints') drawPrintsStyle(canvas, scene)
  else drawFullFrameStyle(canvas, scene)
  if (closingOpacity === 0) return
  drawWithPaint({ color: 'black', opacity: closingOpacity }, paint => canvas.saveLayer(paint))
  drawClosing(canvas, scene)
  canvas.restore()
}
