import { getCenterSquare, getReducedSize, type Rect, type Size } from '@/domain/geometry'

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
  return { sourceRect, outputSize: getReducedSize(sourceRect, maxSize) }
}
