import type { Point, Size } from '@/domain/geometry'

import type { BookPage } from './book-pages'

/** A4 in points, the unit of every length in a page's layout. */
export const PAGE_SIZE: Size = { width: 595, height: 842 }
/** 11.3 mm, which leaves over 10 mm after the printer scales the page to 99%. */
export const PAGE_MARGIN = 32

export interface PrintPlacement {
  center: Point
  width: number
  tiltDegrees: number
}

const CENTER_X = PAGE_SIZE.width / 2
const GRID_PRINT_WIDTH = 244
const [LEFT_X, RIGHT_X] = [CENTER_X - 136, CENTER_X + 136]
const [TOP_Y, BOTTOM_Y] = [230, 566]

function createPlacement(
  x: number,
  y: number,
  tiltDegrees: number,
  width: number = GRID_PRINT_WIDTH
): PrintPlacement {
  return { center: { x, y }, width, tiltDegrees }
}

const COVER_PLACEMENTS = [createPlacement(CENTER_X, 438, -2.2, 372)]
const TOP_ROW = [createPlacement(LEFT_X, TOP_Y, -1.4), createPlacement(RIGHT_X, TOP_Y, 1.1)]

/** A page with fewer than four prints is balanced around its center instead of leaving gaps. */
const PLACEMENTS_BY_PRINT_COUNT: Record<number, PrintPlacement[]> = {
  1: [createPlacement(CENTER_X, 398, 1.5, 340)],
  2: [
    createPlacement(CENTER_X - 88, 226, -2.2, 270),
    createPlacement(CENTER_X + 88, 572, 1.8, 270),
  ],
  3: [...TOP_ROW, createPlacement(CENTER_X, BOTTOM_Y, -0.8)],
  4: [...TOP_ROW, createPlacement(LEFT_X, BOTTOM_Y, 0.9), createPlacement(RIGHT_X, BOTTOM_Y, -1.2)],
}

/** Returns one placement for each of `page.prints`, in the same order. */
export function getPrintPlacements(page: BookPage): PrintPlacement[] {
  if (page.kind === 'cover') return COVER_PLACEMENTS
  return PLACEMENTS_BY_PRINT_COUNT[page.prints.length] ?? []
}

export function getPageHeight(width: number): number {
  return Math.round((width * PAGE_SIZE.height) / PAGE_SIZE.width)
}
