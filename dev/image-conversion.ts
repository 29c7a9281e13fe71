import { getCenterSquare, type Rect, type Size } from '@/domain/geometry'

export type ConversionKind = 'cropToSquare' | 'resizeToFit'

export interface ImageConversion {
  sourceRect: Rect
  outputSize: Size
}

/** Returns the geometry of an `ImageProcessor` conversion of an upright image of `sourceSize`. */
export function getImageConversion(
  kind: ConversionKind,
  { width, height }: Size,
  maxSize: number
): ImageConversion {
  const sourceRect =
    kind === 'cropToSquare' ? getCenterSquare({ width, height }) : { x: 0, y: 0, width, height }
  const scale = Math.min(1, maxSize / Math.max(sourceRect.width, sourceRect.height))
  return {
    sourceRect,
    outputSize: {
      width: Math.max(1, Math.round(sourceRect.width * scale)),
      height: Math.max(1, Math.round(sourceRect.height * scale)),
    },
  }
}
