import {
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkTextStyle,
} from '@shopify/react-native-skia'

import type { Rect } from '@/domain/geometry'
import type { FontSet } from '@/services/fonts'

export interface TextOptions {
  font: 'handwriting' | 'label' | 'icon'
  /** The largest size: the text shrinks until it fits. */
  fontSize: number
  color: string
  align?: 'left' | 'center' | 'right'
  maxLineCount?: number
  /** As a fraction of the font size. */
  letterSpacing?: number
  /** As a multiple of the font size. The default is the font's own. */
  lineHeight?: number
}

/** A part of a paragraph with its own font or color. */
export interface TextSpan extends Partial<Pick<TextOptions, 'font' | 'color'>> {
  text: string
}

const SHRINK_FACTOR = 0.88
const MAX_SHRINK_STEP_COUNT = 14
/** A word that is still wider than the bounds after this many steps is split across lines. */
const WHOLE_WORD_STEP_COUNT = 6
/** The widths that `balanceLines` tries, as fractions of the bounds' width. */
const BALANCED_WIDTH_FRACTIONS = [0.55, 0.6, 0.65, 0.7, 0.75, 0.8, 0.85, 0.9, 0.95]
const TEXT_ALIGNS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right }

/** Pasted text can hold more line breaks than any font size fits into the bounds. */
const LINE_BREAKS = /[\n-\r\u0085\u2028\u2029]+/g
/** The blocks from Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** The first letter decides, which puts the final punctuation of a Hebrew title at its left. */
function getTextDirection(text: string): TextDirection {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? ''
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? TextDirection.RTL : TextDirection.LTR
}

function createTextStyle(fonts: FontSet, options: TextOptions): SkTextStyle {
  return {
    color: Skia.Color(options.color),
    fontFamilies: fonts[`${options.font}Families`],
    fontSize: options.fontSize,
    letterSpacing: (options.letterSpacing ?? 0) * options.fontSize,
    // The native parser rejects a property that is present but undefined.
    ...(options.lineHeight && { heightMultiplier: options.lineHeight, halfLeading: true }),
  }
}

/** A paragraph, unlike Skia's `Text`, falls back to system fonts for other scripts and emoji. */
function createParagraph(
  fonts: FontSet,
  text: string | readonly TextSpan[],
  width: number,
  options: TextOptions
): SkParagraph {
  const spans = typeof text === 'string' ? [{ text }] : text
  const paragraphStyle = {
    textAlign: TEXT_ALIGNS[options.align ?? 'left'],
    textDirection: getTextDirection(spans.map(span => span.text).join('')),
  }
  const builder = Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider)
  for (const span of spans) {
    builder.pushStyle(createTextStyle(fonts, { ...options, ...span }))
    builder.addText(span.text.replace(LINE_BREAKS, ' '))
    builder.pop()
  }
  const paragraph = builder.build()
  paragraph.layout(width)
  return paragraph
}

/** Narrows `paragraph` while it keeps its line count and splits no word. Returns its new width. */
function balanceLines(paragraph: SkParagraph, maxWidth: number): number {
  const lineCount = paragraph.getLineMetrics().length
  if (lineCount <= 1) return maxWidth
  const longestWordWidth = paragraph.getMinIntrinsicWidth()
  for (const fraction of BALANCED_WIDTH_FRACTIONS) {
    const width = fraction * maxWidth
    paragraph.layout(width)
    if (width > longestWordWidth && paragraph.getLineMetrics().length === lineCount) return width
  }
  paragraph.layout(maxWidth)
  return maxWidth
}

/** Draws `text` vertically centered in `bounds`, wrapping up to `maxLineCount` lines (default 1). */
export function drawText(
  canvas: SkCanvas,
  fonts: FontSet,
  text: string | readonly TextSpan[],
  bounds: Rect,
  options: TextOptions
): void {
  let paragraph = createParagraph(fonts, text, bounds.width, options)
  for (let step = 1; step <= MAX_SHRINK_STEP_COUNT; step++) {
    const lineCount = paragraph.getLineMetrics().length
    const isInBounds =
      lineCount <= (options.maxLineCount ?? 1) && paragraph.getHeight() <= bounds.height
    const isWordSplit = lineCount > 1 && paragraph.getMinIntrinsicWidth() > bounds.width
    if (isInBounds && (!isWordSplit || step > WHOLE_WORD_STEP_COUNT)) break
    paragraph.dispose()
    const fontSize = options.fontSize * SHRINK_FACTOR ** step
    paragraph = createParagraph(fonts, text, bounds.width, { ...options, fontSize })
  }
  const width = options.align === 'center' ? balanceLines(paragraph, bounds.width) : bounds.width
  const x = bounds.x + (bounds.width - width) / 2
  paragraph.paint(canvas, x, bounds.y + (bounds.height - paragraph.getHeight()) / 2)
  paragraph.dispose()
}
