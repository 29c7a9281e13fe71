import type { Rect } from '@/domain/geometry'
import type { VideoShape, VideoStyle } from '@/domain/video-timeline'

import type { TextOptions } from './text'
import type { WatermarkOptions } from './watermark'

// Lengths are pixels of `VIDEO_SIZES`. Other apps cover a Story above y=250 and below y=1728.

export interface TextSlot extends Rect, Pick<TextOptions, 'fontSize' | 'align'> {}

interface SequenceLayout {
  name: TextSlot
  age: TextSlot
  progressBar: Rect
  watermark: WatermarkOptions
}

export interface PrintsLayout extends SequenceLayout {
  print: Omit<Rect, 'height'>
}

export interface FullFrameLayout extends SequenceLayout {
  photo: Rect
  day: TextSlot
  /** The owner's caption, which lies over the photo. */
  caption: TextSlot
}

export interface ClosingLayout {
  title: TextSlot
  pair: Rect
  watermark: WatermarkOptions
}

interface VideoLayout extends Record<VideoStyle, SequenceLayout> {
  prints: PrintsLayout
  fullFrame: FullFrameLayout
  closing: ClosingLayout
}

const STORY_TITLE: TextSlot = {
  x: 80,
  y: 262,
  width: 920,
  height: 140,
  fontSize: 136,
  align: 'center',
}
const STORY_WATERMARK: WatermarkOptions = {
  bottomRight: { x: 990, y: 1722 },
  height: 52,
  background: 'paper',
}
const SQUARE_WATERMARK: WatermarkOptions = {
  bottomRight: { x: 1064, y: 1050 },
  height: 44,
  background: 'paper',
}

export const VIDEO_LAYOUTS: Record<VideoShape, VideoLayout> = {
  story: {
    prints: {
      name: STORY_TITLE,
      age: { x: 80, y: 404, width: 920, height: 50, fontSize: 34, align: 'center' },
      print: { x: 108, y: 520, width: 864 },
      progressBar: { x: 152, y: 1622, width: 776, height: 8 },
      watermark: STORY_WATERMARK,
    },
    fullFrame: {
      name: { ...STORY_TITLE, height: 124, fontSize: 120 },
      photo: { x: 0, y: 410, width: 1080, height: 1080 },
      caption: { x: 80, y: 1360, width: 920, height: 110, fontSize: 58, align: 'center' },
      day: { x: 80, y: 1504, width: 920, height: 104, fontSize: 100, align: 'center' },
      age: { x: 80, y: 1606, width: 920, height: 44, fontSize: 30, align: 'center' },
      progressBar: { x: 152, y: 1668, width: 776, height: 8 },
      watermark: { bottomRight: { x: 1056, y: 486 }, height: 52, background: 'photo' },
    },
    closing: {
      title: { ...STORY_TITLE, fontSize: 120 },
      pair: { x: 50, y: 440, width: 980, height: 1170 },
      watermark: STORY_WATERMARK,
    },
  },
  square: {
    prints: {
      name: { x: 60, y: 28, width: 960, height: 96, fontSize: 92, align: 'center' },
      age: { x: 60, y: 124, width: 960, height: 40, fontSize: 26, align: 'center' },
      print: { x: 212, y: 200, width: 656 },
      progressBar: { x: 248, y: 1024, width: 584, height: 8 },
      watermark: SQUARE_WATERMARK,
    },
    fullFrame: {
      photo: { x: 0, y: 0, width: 1080, height: 1080 },
      caption: { x: 56, y: 790, width: 968, height: 80, fontSize: 52, align: 'left' },
      name: { x: 56, y: 872, width: 580, height: 104, fontSize: 100, align: 'left' },
      day: { x: 660, y: 872, width: 364, height: 104, fontSize: 88, align: 'right' },
      age: { x: 56, y: 974, width: 968, height: 42, fontSize: 28, align: 'left' },
      progressBar: { x: 56, y: 1032, width: 968, height: 8 },
      watermark: { bottomRight: { x: 1056, y: 76 }, height: 52, background: 'photo' },
    },
    closing: {
      title: { x: 60, y: 110, width: 960, height: 130, fontSize: 120, align: 'center' },
      pair: { x: 36, y: 270, width: 1008, height: 680 },
      watermark: SQUARE_WATERMARK,
    },
  },
}
